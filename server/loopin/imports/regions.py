from typing import NamedTuple

from sqlalchemy import ColumnElement, and_, or_

from loopin.restrooms.models import Restroom
from loopin.schemas import Latitude, Longitude


class Region(NamedTuple):
    """A bounding box in GeoJSON order. `west` exceeds `east` across the antimeridian."""

    west: Longitude
    south: Latitude
    east: Longitude
    north: Latitude


WORLD = Region(-180, -90, 180, 90)


def build_region_filter(region: Region) -> ColumnElement[bool]:
    combine = and_ if region.west <= region.east else or_
    return and_(
        Restroom.lat.between(region.south, region.north),
        combine(Restroom.lng >= region.west, Restroom.lng <= region.east),
    )
