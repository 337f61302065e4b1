from collections.abc import Collection
from uuid import UUID

from geoalchemy2 import Geography
from sqlalchemy import Double, any_, cast, func, literal, select, true
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.ext.asyncio import AsyncSession

from loopin.errors import ErrorCode
from loopin.restrooms import schemas
from loopin.restrooms.models import Restroom
from loopin.restrooms.projection import RESTROOM_COLUMNS
from loopin.track_search.errors import TrackError
from loopin.track_search.passes import Candidate
from loopin.track_search.track import Sections

MAX_SECTION_MATCH_COUNT = 200_000


async def list_candidates(
    session: AsyncSession, sections: Sections, margin_meters: float
) -> list[Candidate]:
    """Return the public restrooms within `margin_meters` of a section's bounding circle."""
    arrays = (*sections.centers.T, sections.radii + margin_meters)
    circles = (
        func.unnest(*(literal(array.tolist(), ARRAY(Double)) for array in arrays))
        .table_valued("lat", "lng", "radius", with_ordinality="ordinal")
        .render_derived()
    )
    center = cast(func.ST_Point(circles.c.lng, circles.c.lat, 4326), Geography(srid=4326))
    # The inner LIMIT stops the planner from flattening the join, so each circle probes the index.
    nearby = (
        select(Restroom.id, Restroom.lat, Restroom.lng)
        .where(
            Restroom.is_public, func.ST_DWithin(Restroom.location, center, circles.c.radius, False)
        )
        .limit(MAX_SECTION_MATCH_COUNT + 1)
        .lateral()
    )
    matches = (
        select(nearby, circles.c.ordinal)
        .select_from(circles.join(nearby, true()))
        .limit(MAX_SECTION_MATCH_COUNT + 1)
        .subquery()
    )
    restroom_columns = (matches.c.id, matches.c.lat, matches.c.lng)
    rows = await session.execute(
        select(*restroom_columns, func.array_agg(matches.c.ordinal - 1)).group_by(*restroom_columns)
    )
    candidates = [Candidate(*row) for row in rows]
    if sum(len(candidate.section_indices) for candidate in candidates) > MAX_SECTION_MATCH_COUNT:
        raise TrackError(
            ErrorCode.TRACK_TOO_LONG,
            f"track sections must match restrooms at most {MAX_SECTION_MATCH_COUNT} times",
        )
    return candidates


async def get_restrooms_by_id(
    session: AsyncSession, restroom_ids: Collection[UUID]
) -> dict[UUID, schemas.Restroom]:
    id_array = literal(list(restroom_ids), ARRAY(Restroom.id.type))
    rows = await session.execute(
        select(*RESTROOM_COLUMNS).where(Restroom.id == any_(id_array), Restroom.is_public)
    )
    return {row.id: schemas.Restroom.model_validate(row) for row in rows}
