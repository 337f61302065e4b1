from pydantic import Field

from loopin.restrooms.schemas import Restroom
from loopin.schemas import ApiModel


class TrackPoint(ApiModel):
    lat: float
    lng: float
    distance_along_meters: float


class TrackSearchItem(ApiModel):
    """One pass of the track by a restroom."""

    restroom: Restroom
    distance_along_meters: float = Field(description="From the start to the closest approach")
    offset_meters: float = Field(description="From the closest approach to the restroom")


class TrackSearchResult(ApiModel):
    name: str | None
    length_meters: float
    line: list[TrackPoint] = Field(description="Simplified; its distances follow the full track")
    items: list[TrackSearchItem] = Field(description="Ordered by distanceAlongMeters")
