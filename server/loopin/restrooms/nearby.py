"""Spatial queries. Distances are on a sphere, so the antimeridian and poles need no handling."""

from functools import cache
from typing import Any

from geoalchemy2 import Geography
from sqlalchemy import Double, Integer, Select, Text, bindparam, cast, false, func, select, text
from sqlalchemy.ext.asyncio import AsyncSession

from loopin.restrooms import schemas
from loopin.restrooms.models import FILTER_PREDICATES, Restroom
from loopin.restrooms.projection import GONE_REPORT_THRESHOLD, RESTROOM_COLUMNS

DUPLICATE_RADIUS_METERS = 15

# The planner cannot see the value of a scalar subquery. Given the values, it sorts every row in
# a large radius instead of reading the index in distance order.
CENTER = select(
    cast(
        func.ST_Point(bindparam("lng", type_=Double), bindparam("lat", type_=Double), 4326),
        Geography(geometry_type=None),
    )
).scalar_subquery()
RADIUS = select(bindparam("radius", type_=Double)).scalar_subquery()

NEAREST_FIRST: Select[*tuple[Any, ...]] = (
    select(*RESTROOM_COLUMNS)
    .where(Restroom.is_public, func.ST_DWithin(Restroom.location, CENTER, RADIUS, false()))
    # A second sort key would discard the index order, so clients break ties.
    .order_by(Restroom.location.distance_centroid(CENTER))
)


async def render_nearby_restrooms(session: AsyncSession, query: schemas.NearbyQuery) -> str:
    """Return a RestroomList as JSON. PostgreSQL builds it several times faster than Pydantic."""
    filters = {
        "wheelchair": query.wheelchair,
        "changing_table": query.changing_table,
        "free": query.fee,
    }
    statement = build_nearby_statement(tuple(name for name, value in filters.items() if value))
    items = await session.scalar(
        statement, query.model_dump(include={"lat", "lng", "radius", "limit"})
    )
    return f'{{"items":{items or "[]"}}}'


@cache
def build_nearby_statement(filter_names: tuple[str, ...]) -> Select[str]:
    """Return the statement whose parameters are `lat`, `lng`, `radius` and `limit`."""
    nearest = (
        NEAREST_FIRST.where(*(text(FILTER_PREDICATES[name]) for name in filter_names))
        .limit(bindparam("limit", type_=Integer))
        .subquery("nearest")
    )
    return select(cast(func.json_agg(nearest.table_valued()), Text))


async def find_duplicate(
    session: AsyncSession, fields: schemas.RestroomFields
) -> schemas.Restroom | None:
    """Return the nearest active restroom of the same type within DUPLICATE_RADIUS_METERS."""
    result = await session.execute(
        NEAREST_FIRST.where(
            Restroom.type == fields.type, Restroom.gone_reports < GONE_REPORT_THRESHOLD
        ).limit(1),
        {"lat": fields.lat, "lng": fields.lng, "radius": DUPLICATE_RADIUS_METERS},
    )
    row = result.mappings().first()
    return None if row is None else schemas.Restroom.model_validate(row)
