"""Rewrites typed hours and loosely formatted OSM values into `opening_hours` syntax."""

import re
import unicodedata
from collections.abc import Callable
from functools import lru_cache

WEEKDAY_PATTERNS = {
    "Mo": "mo|mon|mondays?",
    "Tu": "tu|tues?|tuesdays?",
    "We": "we|weds?|wednesdays?",
    "Th": "th|thu|thurs?|thursdays?",
    "Fr": "fr|fri|fridays?",
    "Sa": "sa|sat|saturdays?",
    "Su": "su|sun|sundays?",
    "Mo-Fr": "weekdays?|m-f",
    "Sa-Su": "weekends?",
    "Mo-Su": r"daily|every ?day|7 days(?: a week)?",
    "PH": "ph|(?:public |bank )?holidays",
}
MONTH_NAMES = [
    "January",
    "February",
    "March",
    "April",
    "May",
    "June",
    "July",
    "August",
    "September",
    "October",
    "November",
    "December",
]

WEEKDAY = r"(?:Mo|Tu|We|Th|Fr|Sa|Su|PH)"
WEEKDAY_LIST = rf"{WEEKDAY}(?:[,-]{WEEKDAY})*"
TIME_RANGE = r"\d\d:\d\d-\d\d:\d\d"

# Applied in order, ignoring case, before time ranges are read.
VOCABULARY_REWRITES: list[tuple[str, str | Callable[[re.Match[str]], str]]] = [
    (r"\s+", " "),
    (r"[\u2010-\u2015\u2212~\u301c]|\b(?:to|until|till|through|thru)\b", "-"),
    (r" ?(?:&|\band\b) ?", ","),
    (r" ?([,-]) ?", r"\1"),
    (r"\b([ap])\.m\b\.?", r"\1m"),
    (r"\b(?:12 ?)?noon\b", "12pm"),
    (r"\b(?:12 ?)?midnight\b", "12am"),
    (r"\b(?:always open|open all day|all day|24 ?(?:x ?7|h/24))\b", "00:00-24:00"),
    (r"(?<![\d:.-])24 ?(?:hours?|hrs?|h)\b(?: a day)?", "00:00-24:00"),
    (r"^open (?=\w)|\b(?:from|on) ", ""),
    *[(rf"\b(?:{pattern})\b\.?", day) for day, pattern in WEEKDAY_PATTERNS.items()],
    *[(rf"\b(?:{name}|{name[:3]})\b", name[:3]) for name in MONTH_NAMES],
    (r"\b(sunrise|sunset|dawn|dusk|closed|off)\b", lambda match: match[1].lower()),
]

# Applied in order, after time ranges are read.
STRUCTURE_REWRITES = [
    (rf"({WEEKDAY}): ?", r"\1 "),
    (rf"^({TIME_RANGE}),? ?({WEEKDAY_LIST})\.?$", r"\2 \1"),
    (rf"(^|[;,] ?)closed ({WEEKDAY_LIST})(?=\.?$|;)", r"\1\2 closed"),
    (rf"({TIME_RANGE}) (?={WEEKDAY_LIST} (?:\d|closed|off))", r"\1; "),
    # The parser reads "," as a list separator and ", " as a rule separator.
    (r"(:\d\d\+?|off|closed|open|sunset|dusk|24/7),(?=[A-Z]|week|\d{4} )", r"\1, "),
    (r"-(\d+ days?)", r" -\1"),
]

CLOCK_TIME = r"(\d{1,2})(?:[:.h]?([0-5]\d))? ?(am|pm|h)?"
TYPED_TIME_RANGE = re.compile(rf"(?<![\w:.\[]){CLOCK_TIME}-{CLOCK_TIME}(?![\w:\]/])", re.IGNORECASE)
# The remaining end of a range such as "6am-dusk".
TWELVE_HOUR_TIME = re.compile(r"\b(\d{1,2})(?:[:.]([0-5]\d))? ?(am|pm)\b", re.IGNORECASE)
# After these words, "10-20" is a range of days or weeks.
DATE_PREFIX = re.compile(rf"(?:week|{'|'.join(name[:3] for name in MONTH_NAMES)}) ?[\d,-]*$")
# Not valid in any expression, so the parser rejects the text instead of guessing.
AMBIGUITY_MARKER = "?"
# "1-5pm" starts at 13:00, but "6-10pm" may start at 06:00 or 18:00.
EARLIEST_MORNING_OPENING_MINUTES = 5 * 60


# A few values, such as "24/7", make up most of the hours in open data.
@lru_cache(maxsize=1024)
def normalize_hours(hours: str) -> str:
    """Return `hours` in `opening_hours` syntax, or an invalid expression if it is unclear."""
    text = unicodedata.normalize("NFKC", hours).strip()
    # Odd indices hold quoted comments.
    parts = re.split(r'("[^"]*")', text)
    for index in range(0, len(parts), 2):
        rules = _normalize_rules(parts[index])
        is_before_comment = index + 1 < len(parts)
        if is_before_comment:
            rules = _add_default_modifier(rules)
        if index > 0 and rules.startswith(","):
            rules = ", " + rules[1:]
        parts[index] = rules
    return "".join(parts).strip(" ;,.")


def _normalize_rules(rules: str) -> str:
    rules = re.sub(r"(?<![;,])\s*\n", ";", rules)
    for pattern, replacement in VOCABULARY_REWRITES:
        rules = re.sub(pattern, replacement, rules, flags=re.IGNORECASE)
    rules = TYPED_TIME_RANGE.sub(_format_time_range, rules)
    rules = TWELVE_HOUR_TIME.sub(_format_twelve_hour_time, rules)
    for pattern, replacement in STRUCTURE_REWRITES:
        rules = re.sub(pattern, replacement, rules)
    return rules


def _add_default_modifier(rules: str) -> str:
    """OSM defines a commented rule without a modifier as unknown; the parser assumes open."""
    if re.search(r"(?:open|closed|off|unknown) ?$", rules):
        return rules
    return f"{rules.rstrip()} unknown "


def _format_time_range(match: re.Match[str]) -> str:
    """Return the matched range as HH:MM-HH:MM, unless it is a date range or ambiguous."""
    start_hour, start_minute, start_suffix, end_hour, end_minute, end_suffix = match.groups()
    has_time_notation = any((start_minute, start_suffix, end_minute, end_suffix))
    is_date = not has_time_notation and DATE_PREFIX.search(match.string, 0, match.start())
    is_year_range = re.fullmatch(r"20[2-9]\d-20[2-9]\d ?", match[0])
    if is_date or is_year_range:
        return match[0]

    start = _convert_to_minutes(start_hour, start_minute, start_suffix)
    end = _convert_to_minutes(end_hour, end_minute, end_suffix) or 24 * 60
    if (end_suffix or "").lower() == "pm" and not start_suffix and start + 12 * 60 < end:
        if start >= EARLIEST_MORNING_OPENING_MINUTES:
            return match[0] + AMBIGUITY_MARKER
        start += 12 * 60
    # "9:00-5:00" may end at 05:00 or 17:00, and "7am-11" at 11:00 or 23:00.
    is_end_before_start = len(end_hour) == 1 and end <= start < 13 * 60
    is_bare_morning_end = not end_minute and end < 12 * 60 and start < 13 * 60
    if not end_suffix and (is_end_before_start or is_bare_morning_end):
        return match[0] + AMBIGUITY_MARKER
    trailing_space = " " if match[0].endswith(" ") else ""
    return f"{_format_minutes(start)}-{_format_minutes(end)}{trailing_space}"


def _format_twelve_hour_time(match: re.Match[str]) -> str:
    return _format_minutes(_convert_to_minutes(match[1], match[2], match[3]))


def _format_minutes(minutes: int) -> str:
    return f"{minutes // 60:02}:{minutes % 60:02}"


def _convert_to_minutes(hour: str, minute: str | None, suffix: str | None) -> int:
    hours = int(hour)
    match (suffix or "").lower():
        case "am" if hours == 12:
            hours = 0
        case "pm" if hours < 12:
            hours += 12
    return hours * 60 + int(minute or 0)
