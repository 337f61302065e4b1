from collections.abc import Callable
from typing import TypeVar, TypeVarTuple

from anyio import CapacityLimiter, move_on_after, to_process
from sqlalchemy.ext.asyncio import AsyncSession

from loopin.errors import ApiException, ErrorCode
from loopin.track_search.passes import PASS_SEPARATION_METERS, find_passes
from loopin.track_search.preparation import prepare_track
from loopin.track_search.repository import get_restrooms_by_id, list_candidates
from loopin.track_search.schemas import TrackSearchItem, TrackSearchResult

PROCESS_TIMEOUT_SECONDS = 30
# Bounds the memory and the cores that large files take from other requests.
PROCESS_LIMITER = CapacityLimiter(2)

Arguments = TypeVarTuple("Arguments")
Result = TypeVar("Result")


async def find_restrooms_along_track(
    session: AsyncSession, gpx_data: bytes, corridor_meters: float
) -> TrackSearchResult:
    prepared = await _run_in_process(prepare_track, gpx_data)
    candidates = await list_candidates(
        session, prepared.sections, corridor_meters + PASS_SEPARATION_METERS
    )
    # Returns the connection to the pool while the worker process runs.
    await session.commit()
    passes = await _run_in_process(
        find_passes, prepared.track, prepared.sections, candidates, corridor_meters
    )
    restrooms = await get_restrooms_by_id(session, {item.restroom_id for item in passes})
    return TrackSearchResult(
        name=prepared.name,
        length_meters=prepared.line[-1].distance_along_meters,
        line=prepared.line,
        items=[
            TrackSearchItem(
                restroom=restrooms[item.restroom_id],
                distance_along_meters=item.distance_along_meters,
                offset_meters=item.offset_meters,
            )
            for item in passes
            # A restroom may have been hidden or deleted between the two queries.
            if item.restroom_id in restrooms
        ],
    )


async def _run_in_process(
    function: Callable[[*Arguments], Result], *arguments: *Arguments
) -> Result:
    """Run `function` in a worker process, because in a thread it would hold the GIL."""
    with move_on_after(PROCESS_TIMEOUT_SECONDS):
        return await to_process.run_sync(
            function, *arguments, cancellable=True, limiter=PROCESS_LIMITER
        )
    raise ApiException(
        ErrorCode.SERVICE_UNAVAILABLE, f"track search exceeded {PROCESS_TIMEOUT_SECONDS} seconds"
    )
