from enum import StrEnum


class RestroomSource(StrEnum):
    COMMUNITY = "community"
    OSM = "osm"
    DIRECTORY = "directory"


class RestroomType(StrEnum):
    PORTABLE = "portable"
    PERMANENT = "permanent"


class Fee(StrEnum):
    FREE = "free"
    PAID = "paid"
    UNKNOWN = "unknown"


class Availability(StrEnum):
    YES = "yes"
    NO = "no"
    UNKNOWN = "unknown"


class AccessRestriction(StrEnum):
    NONE = "none"
    CUSTOMERS = "customers"
    KEY = "key"
    UNKNOWN = "unknown"


class RestroomStatus(StrEnum):
    ACTIVE = "active"
    REPORTED_GONE = "reportedGone"
    HIDDEN = "hidden"
