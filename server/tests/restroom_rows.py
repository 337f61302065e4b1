"""Imported restrooms and the geometry that checks spatial queries."""

import math
from uuid import uuid4

from sqlalchemy import insert

from loopin.restrooms.models import Restroom
from tests.callers import POSITION

EARTH_RADIUS_METERS = 6_371_008.7714


def offset_north(meters):
    return {**POSITION, "lat": POSITION["lat"] + math.degrees(meters / EARTH_RADIUS_METERS)}


def get_distance_meters(first, second):
    first_lat, second_lat = math.radians(first["lat"]), math.radians(second["lat"])
    lng_difference = math.radians(second["lng"] - first["lng"])
    haversine = (
        math.sin((second_lat - first_lat) / 2) ** 2
        + math.cos(first_lat) * math.cos(second_lat) * math.sin(lng_difference / 2) ** 2
    )
    return 2 * EARTH_RADIUS_METERS * math.asin(math.sqrt(haversine))


async def insert_restrooms(session_factory, *columns):
    """Insert one imported restroom per mapping of column values, and return their ids."""
    defaults = {"source": "osm", "type": "permanent", **POSITION}
    rows = [{"id": uuid4(), "external_id": uuid4().hex, **defaults, **values} for values in columns]
    async with session_factory.begin() as session:
        await session.execute(insert(Restroom), rows)
    return [str(row["id"]) for row in rows]
