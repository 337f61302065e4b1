"""Evaluates an hours text into the UTC intervals that clients compare instants with."""

import re
from datetime import UTC, datetime, time, timedelta, tzinfo
from typing import Any
from zoneinfo import ZoneInfo

from opening_hours import OpeningHours, State, validate

from loopin.hours.normalization import normalize_hours
from loopin.hours.schemas import OpeningInterval, OpeningSchedule, UtcOffset

SCHEDULE_DAY_COUNT = 14
# Every clock change in use falls on a multiple of this step.
OFFSET_SEARCH_STEP = timedelta(minutes=15)
OPEN_END = re.compile(r":\d\d\+")
# Matches outside quoted comments only.
FALLBACK_SEPARATOR = re.compile(r'\|\|(?=[^"]*(?:"[^"]*"[^"]*)*$)')
RULE_SEPARATOR = re.compile(r";|, ")
# The library refuses datetime.UTC.
UTC_ZONE = ZoneInfo("UTC")


def build_opening_schedule(
    hours: str | None, lat: float, lng: float, now: datetime
) -> dict[str, Any] | None:
    """Return an OpeningSchedule as JSON values, or None if `hours` is absent or not parsable.

    The result depends on `now` only through the restroom's local date.
    """
    if hours is None:
        return None
    expression = normalize_hours(hours)
    # The library reads "18:00+" as open until midnight, but it names no closing time.
    if OPEN_END.search(expression) or not validate(expression):
        return None

    # The library reads "Su closed" as always closed, but it says nothing about the other days.
    if all(rule.endswith((" closed", " off")) for rule in RULE_SEPARATOR.split(expression)):
        expression = f"24/7 unknown; {expression}"
    time_zone = _find_time_zone(lat, lng)
    midnight = datetime.combine(now.astimezone(time_zone).date(), time.min, time_zone)
    # Starting a day early keeps the present inside the schedule on a device with a slow clock.
    start = (midnight - timedelta(days=1)).astimezone(UTC_ZONE)
    end = (midnight + timedelta(days=SCHEDULE_DAY_COUNT + 1)).astimezone(UTC_ZONE)
    try:
        intervals = _list_intervals(expression, lat, lng, start, end)
    except BaseException as error:
        # Some valid expressions make the Rust library panic. PyO3 does not export that type.
        if type(error).__name__ != "PanicException":
            raise
        return None
    return OpeningSchedule(
        valid_until=end, intervals=intervals, utc_offsets=_list_utc_offsets(time_zone, start, end)
    ).model_dump(mode="json")


def _find_time_zone(lat: float, lng: float) -> tzinfo:
    # The library exposes the time zone that it infers only through the instants that it returns.
    interval_start = next(OpeningHours("24/7", coords=(lat, lng)).intervals())[0]
    return interval_start.tzinfo or UTC


def _list_intervals(
    expression: str, lat: float, lng: float, start: datetime, end: datetime
) -> list[OpeningInterval]:
    # The library applies a fallback rule to whole days only, so its times count as unknown.
    primary_rules, *fallback_rules = FALLBACK_SEPARATOR.split(expression)
    opening_hours = OpeningHours(primary_rules.strip(), coords=(lat, lng))

    intervals: list[OpeningInterval] = []
    for local_start, local_end, state, _ in opening_hours.intervals(start, end):
        if state == State.CLOSED and not fallback_rules:
            continue
        interval = OpeningInterval(
            start=local_start.astimezone(UTC),
            # The library resolves a local time that a clock change repeats to the later instant.
            end=min(local_end.astimezone(UTC), end),
            state="open" if state == State.OPEN else "unknown",
        )
        is_adjacent = intervals and intervals[-1].end == interval.start
        if is_adjacent and intervals[-1].state == interval.state:
            intervals[-1].end = interval.end
        elif interval.start < interval.end:
            intervals.append(interval)
    return intervals


def _list_utc_offsets(time_zone: tzinfo, start: datetime, end: datetime) -> list[UtcOffset]:
    def get_offset_minutes(instant: datetime) -> int:
        return (instant.astimezone(time_zone).utcoffset() or timedelta()) // timedelta(minutes=1)

    # No time zone changes its offset twice within one schedule.
    final_minutes = get_offset_minutes(end)
    last_change = start
    while get_offset_minutes(last_change) != final_minutes:
        last_change += OFFSET_SEARCH_STEP
    return [
        UtcOffset(start=instant, minutes=get_offset_minutes(instant))
        for instant in sorted({start, last_change})
    ]
