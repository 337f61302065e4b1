from typing import Literal

from pydantic import Field

from loopin.schemas import ApiModel, Timestamp


class OpeningInterval(ApiModel):
    """Includes `start` and excludes `end`."""

    start: Timestamp
    end: Timestamp
    state: Literal["open", "unknown"]


class UtcOffset(ApiModel):
    """The restroom's offset from UTC, from `start` until the next entry."""

    start: Timestamp
    minutes: int


class OpeningSchedule(ApiModel):
    """Begins at the restroom's local midnight of the day before it was built."""

    valid_until: Timestamp = Field(description="The state after this time is unknown")
    intervals: list[OpeningInterval] = Field(description="Sorted; any other time is closed")
    utc_offsets: list[UtcOffset]
