from datetime import date
from typing import Annotated, Literal
from uuid import UUID

from pydantic import Field, Strict

from loopin.attribute_reports.schemas import AttributeReport
from loopin.hours.schemas import OpeningSchedule
from loopin.points.author import Author
from loopin.points.schemas import AvailablePoints, Award
from loopin.restrooms.enums import (
    AccessRestriction,
    Availability,
    Fee,
    RestroomSource,
    RestroomStatus,
    RestroomType,
)
from loopin.schemas import (
    OMITTED,
    ApiModel,
    Latitude,
    Longitude,
    RecordId,
    Timestamp,
    TrimmedOrNull,
)

MAX_RADIUS_METERS = 50_000
MAX_NEARBY_COUNT = 500
MAX_NAME_LENGTH = 80
MAX_HOURS_LENGTH = 120
MAX_ACCESS_NOTE_LENGTH = 280

StrictLatitude = Annotated[Latitude, Strict()]
StrictLongitude = Annotated[Longitude, Strict()]
Name = Annotated[Annotated[str, Field(max_length=MAX_NAME_LENGTH)] | None, TrimmedOrNull]
Hours = Annotated[Annotated[str, Field(max_length=MAX_HOURS_LENGTH)] | None, TrimmedOrNull]
AccessNote = Annotated[
    Annotated[str, Field(max_length=MAX_ACCESS_NOTE_LENGTH)] | None, TrimmedOrNull
]
AttributeName = Literal["wheelchair", "changingTable", "fee"]


class Restroom(ApiModel):
    """`fee`, `wheelchair` and `changingTable` fall back to the majority of visitors' reports."""

    id: UUID
    source: RestroomSource
    name: str | None
    type: RestroomType
    lat: float
    lng: float
    fee: Fee
    wheelchair: Availability
    changing_table: Availability
    access_restriction: AccessRestriction
    hours: str | None
    access_note: str | None
    opening_schedule: OpeningSchedule | None
    status: RestroomStatus
    created_by: UUID | None
    created_at: Timestamp
    last_verified_at: Timestamp | None
    locked_until: Timestamp | None
    rating_avg: float = Field(description="Rounded to one decimal; 0 when unrated")
    rating_count: int
    high_five_count: int
    gone_reports: int


class RestroomList(ApiModel):
    items: list[Restroom]


class RestroomPage(RestroomList):
    next_cursor: str | None


class RestroomViewer(ApiModel):
    """The caller's own records on a restroom."""

    stars: int | None
    has_high_fived: bool
    attribute_report: AttributeReport
    available_points: AvailablePoints


class RestroomDetail(Restroom):
    external_id: str | None
    updated_at: Timestamp
    source_checked_on: date | None
    note_count: int
    story_count: int
    contributor: Author | None
    visitor_reported_attributes: list[AttributeName]
    viewer: RestroomViewer | None


class CreatedRestroom(Award, RestroomDetail):
    pass


class NearbyQuery(ApiModel):
    lat: Latitude
    lng: Longitude
    radius: float = Field(gt=0, le=MAX_RADIUS_METERS, description="In meters")
    limit: int = Field(default=MAX_NEARBY_COUNT, ge=1, le=MAX_NEARBY_COUNT)
    wheelchair: Literal["yes"] | None = None
    changing_table: Literal["yes"] | None = None
    fee: Literal["free"] | None = None


class RestroomFields(ApiModel):
    type: RestroomType
    lat: StrictLatitude
    lng: StrictLongitude
    name: Name = None
    fee: Fee = Fee.UNKNOWN
    wheelchair: Availability = Availability.UNKNOWN
    changing_table: Availability = Availability.UNKNOWN
    access_restriction: AccessRestriction = AccessRestriction.UNKNOWN
    hours: Hours = None
    access_note: AccessNote = None


class RestroomCreate(RestroomFields):
    id: RecordId = None
    allow_duplicate: bool = False


class RestroomUpdate(ApiModel):
    """An absent field is unchanged."""

    type: RestroomType = OMITTED
    lat: StrictLatitude = OMITTED
    lng: StrictLongitude = OMITTED
    name: Name = None
    fee: Fee = OMITTED
    wheelchair: Availability = OMITTED
    changing_table: Availability = OMITTED
    access_restriction: AccessRestriction = OMITTED
    hours: Hours = None
    access_note: AccessNote = None
