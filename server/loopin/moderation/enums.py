from enum import StrEnum


class Visibility(StrEnum):
    VISIBLE = "visible"
    AUTO_HIDDEN = "autoHidden"
    HIDDEN = "hidden"


class FlagTargetType(StrEnum):
    RESTROOM = "restroom"
    NOTE = "note"
    STORY = "story"


class FlagReason(StrEnum):
    WRONG = "wrong"
    OFFENSIVE = "offensive"
    SPAM = "spam"
    OTHER = "other"


class CaseState(StrEnum):
    OPEN = "open"
    HIDDEN = "hidden"
    CLOSED = "closed"
