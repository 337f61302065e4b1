from dataclasses import dataclass

from loopin.track_search.gpx import read_gpx
from loopin.track_search.schemas import TrackPoint
from loopin.track_search.simplification import simplify_track
from loopin.track_search.track import Sections, Track, build_track, split_into_sections


@dataclass(frozen=True)
class PreparedTrack:
    name: str | None
    track: Track
    sections: Sections
    line: list[TrackPoint]


def prepare_track(gpx_data: bytes) -> PreparedTrack:
    """Do all the work that needs no database. A worker process imports this module."""
    content = read_gpx(gpx_data)
    track = build_track(content.segments)
    return PreparedTrack(content.name, track, split_into_sections(track), simplify_track(track))
