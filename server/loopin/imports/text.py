import re
from collections.abc import Iterable

from loopin.restrooms.schemas import MAX_ACCESS_NOTE_LENGTH, MAX_NAME_LENGTH

# Control characters and unpaired surrogates: JSON can hold them, and PostgreSQL refuses some.
UNPRINTABLE_CHARACTERS = re.compile(r"[\x00-\x08\x0e-\x1f\x7f\ud800-\udfff]")
SENTENCE_ENDINGS = tuple(".!?。！？")


def clean_text(text: str | None) -> str | None:
    """Return `text` on one line without surplus spaces, or None if it is blank."""
    if not text:
        return None
    return " ".join(UNPRINTABLE_CHARACTERS.sub("", text).split()) or None


def select_name(*candidates: str | None) -> str | None:
    """Return the first candidate that is not blank, shortened to fit."""
    name = next(filter(None, map(clean_text, candidates)), None)
    return name and _truncate_text(name, MAX_NAME_LENGTH)


def build_access_note(parts: Iterable[str | None]) -> str | None:
    """Join the distinct, non-blank parts as sentences, shortened to fit."""
    sentences = dict.fromkeys(
        part if part.endswith(SENTENCE_ENDINGS) else f"{part}."
        for part in filter(None, map(clean_text, parts))
    )
    return _truncate_text(" ".join(sentences), MAX_ACCESS_NOTE_LENGTH) or None


def _truncate_text(text: str, max_length: int) -> str:
    return text if len(text) <= max_length else text[: max_length - 1].rstrip() + "…"
