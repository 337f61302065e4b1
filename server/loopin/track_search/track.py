"""A track's edges and distances, and the short sections that the database is searched with."""

from dataclasses import dataclass

import numpy as np

from loopin.errors import ErrorCode
from loopin.track_search.errors import TrackError
from loopin.track_search.geometry import (
    EARTH_RADIUS_METERS,
    Floats,
    Indices,
    compute_lengths,
    convert_to_coordinates,
    convert_to_vectors,
)

MAX_LENGTH_METERS = 2_000_000
MAX_SEGMENT_COUNT = 5_000
# Up to this length, a straight edge is within a millimeter of the Earth's surface.
MAX_EDGE_METERS = 200
SECTION_METERS = 500
SECTION_EDGE_COUNT = 256


@dataclass(frozen=True)
class Track:
    """Edge `i` runs from `starts[i]` to `ends[i]`. No edge joins one GPX segment to the next."""

    starts: Floats
    ends: Floats
    # One more entry than there are edges: the last is the track's length.
    distances: Floats


@dataclass(frozen=True)
class Sections:
    """Section `i` has edges `bounds[i]` to `bounds[i + 1]`, within `radii[i]` of `centers[i]`."""

    bounds: Indices
    centers: Floats
    radii: Floats


def build_track(segments: list[list[tuple[float, float]]]) -> Track:
    if len(segments) > MAX_SEGMENT_COUNT:
        raise TrackError(
            ErrorCode.TRACK_TOO_LONG,
            f"gpxFile must have at most {MAX_SEGMENT_COUNT} segments, got {len(segments)}",
        )
    vectors = [convert_to_vectors(np.array(segment)) for segment in segments]
    starts = np.concatenate([points[:-1] for points in vectors])
    ends = np.concatenate([points[1:] for points in vectors])
    half_chords = np.minimum(compute_lengths(ends - starts) / (2 * EARTH_RADIUS_METERS), 1)
    arc_lengths = 2 * EARTH_RADIUS_METERS * np.arcsin(half_chords)

    length_meters = arc_lengths.sum()
    if length_meters == 0:
        raise TrackError(ErrorCode.TRACK_EMPTY, "gpxFile has no segment with two distinct points")
    if length_meters > MAX_LENGTH_METERS:
        raise TrackError(
            ErrorCode.TRACK_TOO_LONG,
            f"track length must be at most {MAX_LENGTH_METERS} meters, got {length_meters:.0f}",
        )
    # A repeated point makes an edge of length 0, which gets no parts and disappears.
    return _subdivide_edges(starts, ends, np.ceil(arc_lengths / MAX_EDGE_METERS).astype(np.intp))


def _subdivide_edges(starts: Floats, ends: Floats, part_counts: Indices) -> Track:
    edges = np.repeat(np.arange(len(starts)), part_counts)
    part_indices = np.arange(len(edges)) - (np.cumsum(part_counts) - part_counts)[edges]

    def interpolate_points(steps: Indices) -> Floats:
        fractions = (steps / part_counts[edges])[:, np.newaxis]
        points = starts[edges] * (1 - fractions) + ends[edges] * fractions
        return points * (EARTH_RADIUS_METERS / compute_lengths(points))[:, np.newaxis]

    part_starts, part_ends = interpolate_points(part_indices), interpolate_points(part_indices + 1)
    distances = np.concatenate([[0], np.cumsum(compute_lengths(part_ends - part_starts))])
    return Track(part_starts, part_ends, distances)


def split_into_sections(track: Track) -> Sections:
    """Group consecutive edges, bounding both a section's extent and its edge count."""
    edge_count = len(track.starts)
    # Measured from start to start, so that a jump between segments also begins a section.
    extents = np.concatenate([[0], np.cumsum(compute_lengths(np.diff(track.starts, axis=0)))])
    keys = extents // SECTION_METERS + np.arange(edge_count) // SECTION_EDGE_COUNT
    first_edges = np.flatnonzero(np.diff(keys, prepend=-1))
    bounds = np.append(first_edges, edge_count)

    centers = track.starts[(bounds[:-1] + bounds[1:]) // 2]
    edge_centers = np.repeat(centers, np.diff(bounds), axis=0)
    edge_radii = np.maximum(
        compute_lengths(track.starts - edge_centers), compute_lengths(track.ends - edge_centers)
    )
    radii = np.maximum.reduceat(edge_radii, first_edges)
    return Sections(bounds, convert_to_coordinates(centers), radii)
