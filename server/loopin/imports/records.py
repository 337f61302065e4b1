"""What every source is mapped to before it is compared with the stored restrooms."""

from collections.abc import Iterable
from dataclasses import dataclass
from datetime import date
from enum import StrEnum
from typing import NamedTuple

from loopin.imports.regions import Region
from loopin.restrooms.enums import AccessRestriction, Availability, Fee, RestroomType


class SourceRecord(NamedTuple):
    """The columns that a source owns. An import leaves moderation and community data alone."""

    external_id: str
    lat: float
    lng: float
    name: str | None = None
    type: RestroomType = RestroomType.PERMANENT
    fee: Fee = Fee.UNKNOWN
    wheelchair: Availability = Availability.UNKNOWN
    changing_table: Availability = Availability.UNKNOWN
    access_restriction: AccessRestriction = AccessRestriction.UNKNOWN
    hours: str | None = None
    access_note: str | None = None
    source_checked_on: date | None = None


class SkipReason(StrEnum):
    PRIVATE = "private"
    DISUSED = "disused"
    NOT_A_PUBLIC_TOILET = "not_a_public_toilet"
    UNAPPROVED = "unapproved"
    NO_COORDINATES = "no_coordinates"
    ZERO_COORDINATES = "zero_coordinates"
    INVALID = "invalid"
    DUPLICATE = "duplicate"


class SkippedRecord(NamedTuple):
    reason: SkipReason
    # With an id, the record counts as listed, so a stored restroom is not removed as absent.
    external_id: str | None = None


Record = SourceRecord | SkippedRecord


@dataclass(frozen=True)
class Listing:
    records: Iterable[Record]
    # Set only if `records` holds everything that the provider lists in this region.
    covered_region: Region | None = None


def find_position_defect(lat: float, lng: float) -> SkipReason | None:
    if lat == 0 and lng == 0:
        return SkipReason.ZERO_COORDINATES
    # Also false for NaN.
    is_in_range = abs(lat) <= 90 and abs(lng) <= 180
    return None if is_in_range else SkipReason.INVALID
