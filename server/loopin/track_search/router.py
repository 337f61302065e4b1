from datetime import timedelta
from typing import Annotated

from fastapi import APIRouter, File, Form, UploadFile

from loopin.database import UnqueuedDatabaseSession
from loopin.errors import ApiException, ErrorCode, declare_errors
from loopin.rate_limits.client_ip import ClientIp
from loopin.rate_limits.service import RateLimit, consume_rate_limit
from loopin.track_search.errors import TrackError
from loopin.track_search.schemas import TrackSearchResult
from loopin.track_search.service import find_restrooms_along_track

DEFAULT_CORRIDOR_METERS = 250
MAX_CORRIDOR_METERS = 1_000
# 20 MB of GPX and the multipart framing.
MAX_TRACK_UPLOAD_BYTES = 20 * 1024 * 1024 + 64 * 1024
TRACK_SEARCH_LIMIT = RateLimit("track_searches", 30, timedelta(hours=1))

router = APIRouter(tags=["track search"])


@router.post(
    "/track-search",
    responses=declare_errors(
        ErrorCode.VALIDATION_FAILED,
        ErrorCode.TRACK_EMPTY,
        ErrorCode.TRACK_WAYPOINTS_ONLY,
        ErrorCode.TRACK_MALFORMED,
        ErrorCode.TRACK_FIT_FORMAT,
        ErrorCode.TRACK_TCX_FORMAT,
        ErrorCode.TRACK_TOO_LONG,
        ErrorCode.RATE_LIMITED,
    ),
)
async def search_track(
    session: UnqueuedDatabaseSession,
    client_ip: ClientIp,
    gpx_file: Annotated[UploadFile, File(alias="gpxFile")],
    corridor_meters: Annotated[
        float, Form(alias="corridorMeters", gt=0, le=MAX_CORRIDOR_METERS)
    ] = DEFAULT_CORRIDOR_METERS,
) -> TrackSearchResult:
    """List the restrooms along a GPX track, once per pass. The track is not stored or logged."""
    await consume_rate_limit(session, TRACK_SEARCH_LIMIT, client_ip)
    # A refused file counts too, and no connection is held while the file is parsed.
    await session.commit()
    try:
        return await find_restrooms_along_track(session, await gpx_file.read(), corridor_meters)
    except TrackError as error:
        raise ApiException(error.code, error.message) from error
