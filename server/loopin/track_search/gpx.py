"""Reads a GPX file. No error message quotes the file, because it may hold a home address."""

from collections.abc import Sequence
from dataclasses import dataclass

import gpxpy
from gpxpy.geo import Location
from gpxpy.gpx import GPX, GPXException

from loopin.errors import ErrorCode
from loopin.track_search.errors import TrackError
from loopin.track_search.xml_filter import filter_gpx_elements

MAX_NAME_LENGTH = 120
FIT_SIGNATURE = b".FIT"
FIT_SIGNATURE_OFFSET = 8


@dataclass(frozen=True)
class GpxContent:
    name: str | None
    # Each segment is a non-empty list of (lat, lng).
    segments: list[list[tuple[float, float]]]


def read_gpx(data: bytes) -> GpxContent:
    """Return the file's tracks, or its routes if it has no track point."""
    gpx = _parse_gpx(data)
    track_points = [segment.points for track in gpx.tracks for segment in track.segments]
    route_points = [route.points for route in gpx.routes]
    # A planner that exports both describes the same path twice, and its track is the finer one.
    has_track = any(track_points)
    segments = list(filter(None, map(_list_positions, track_points if has_track else route_points)))
    if not segments and gpx.waypoints:
        raise TrackError(ErrorCode.TRACK_WAYPOINTS_ONLY, "gpxFile has waypoints but no track")
    if not segments:
        raise TrackError(ErrorCode.TRACK_EMPTY, "gpxFile has no track or route points")
    if not all(abs(lat) <= 90 and abs(lng) <= 180 for points in segments for lat, lng in points):
        raise TrackError(ErrorCode.TRACK_MALFORMED, "gpxFile has a lat or lon that is out of range")

    paths = gpx.tracks if has_track else gpx.routes
    # With several paths, the first one's name describes only a part of the file.
    names = [paths[0].name, gpx.name] if len(paths) == 1 else [gpx.name, paths[0].name]
    cleaned_names = (" ".join((name or "").split())[:MAX_NAME_LENGTH] for name in names)
    return GpxContent(name=next(filter(None, cleaned_names), None), segments=segments)


def _list_positions(points: Sequence[Location]) -> list[tuple[float, float]]:
    # A recorder without a fix writes 0,0, which would add thousands of kilometers.
    return [
        (point.latitude, point.longitude) for point in points if point.latitude or point.longitude
    ]


def _parse_gpx(data: bytes) -> GPX:
    if data.startswith(FIT_SIGNATURE, FIT_SIGNATURE_OFFSET):
        raise TrackError(ErrorCode.TRACK_FIT_FORMAT, "gpxFile is a FIT file, not GPX")
    if not data.strip():
        raise TrackError(ErrorCode.TRACK_EMPTY, "gpxFile is empty")

    try:
        return gpxpy.parse(filter_gpx_elements(data))
    except (GPXException, ValueError) as error:
        raise TrackError(
            ErrorCode.TRACK_MALFORMED, "gpxFile has a point with a missing or invalid lat or lon"
        ) from error
