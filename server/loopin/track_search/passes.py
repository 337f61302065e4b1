"""Finds each closest approach of a track to a restroom."""

import math
from collections.abc import Sequence
from dataclasses import dataclass
from typing import NamedTuple
from uuid import UUID

import numpy as np

from loopin.errors import ErrorCode
from loopin.track_search.errors import TrackError
from loopin.track_search.geometry import (
    Floats,
    compute_lengths,
    convert_to_vectors,
    project_onto_edges,
)
from loopin.track_search.track import Sections, Track

# Two approaches are separate passes if the track recedes this far between them. It exceeds GPS
# noise and is less than the width of a running track.
PASS_SEPARATION_METERS = 50
MAX_PASS_COUNT = 5_000


class Candidate(NamedTuple):
    """A restroom, with every section that may come within the corridor plus the separation."""

    restroom_id: UUID
    lat: float
    lng: float
    section_indices: Sequence[int]


@dataclass(frozen=True, order=True)
class TrackPass:
    distance_along_meters: float
    offset_meters: float
    restroom_id: UUID


def find_passes(
    track: Track, sections: Sections, candidates: list[Candidate], corridor_meters: float
) -> list[TrackPass]:
    """Return the passes within `corridor_meters`, in track order."""
    passes: list[TrackPass] = []
    for candidate in candidates:
        passes += _find_candidate_passes(track, sections, candidate, corridor_meters)
        if len(passes) > MAX_PASS_COUNT:
            raise TrackError(
                ErrorCode.TRACK_TOO_LONG,
                f"track must pass restrooms at most {MAX_PASS_COUNT} times",
            )
    return sorted(passes)


def _find_candidate_passes(
    track: Track, sections: Sections, candidate: Candidate, corridor_meters: float
) -> list[TrackPass]:
    position = convert_to_vectors(np.array([[candidate.lat, candidate.lng]]))
    edges = np.concatenate(
        [
            np.arange(sections.bounds[index], sections.bounds[index + 1])
            for index in sorted(candidate.section_indices)
        ]
    )
    starts, ends = track.starts[edges], track.ends[edges]
    offsets, fractions = project_onto_edges(position, starts, ends)
    # Along an edge, the distance peaks at its end points. Past an omitted section it is large.
    start_offsets = compute_lengths(starts - position)
    start_offsets[np.diff(edges, prepend=-1) > 1] = math.inf
    end_offsets = compute_lengths(ends - position)
    profile = np.column_stack([start_offsets, offsets, end_offsets])

    distances = track.distances[edges] + fractions * compute_lengths(ends - starts)
    minima = _find_separated_minima(profile.ravel(), corridor_meters)
    return [
        TrackPass(round(float(distances[row]), 1), round(offsets[row], 1), candidate.restroom_id)
        for row in (index // profile.shape[1] for index in minima)
    ]


def _find_separated_minima(values: Floats, max_value: float) -> list[int]:
    """Return the indices of the minima up to `max_value` that a rise separates from each other."""
    values = np.minimum(values, max_value + 2 * PASS_SEPARATION_METERS)
    # Only turning points matter, and most values are not one.
    changes = np.flatnonzero(np.diff(values, prepend=math.inf))
    is_rising = np.diff(values[changes], prepend=math.inf, append=math.inf) > 0
    turning_points = changes[is_rising[:-1] != is_rising[1:]]

    minima: list[int] = []
    lowest, highest = math.inf, math.inf
    for index, value in zip(turning_points.tolist(), values[turning_points].tolist(), strict=True):
        if highest >= max(lowest, value) + PASS_SEPARATION_METERS:
            minima.append(index)
            lowest = highest = value
        elif value < lowest:
            minima[-1] = index
            lowest = highest = value
        else:
            highest = max(highest, value)
    return [index for index in minima if values[index] <= max_value]
