import heapq

import numpy as np

from loopin.track_search.geometry import convert_to_coordinates, project_onto_edges
from loopin.track_search.schemas import TrackPoint
from loopin.track_search.track import Track

MAX_LINE_POINT_COUNT = 2_000
TOLERANCE_METERS = 5
# Douglas-Peucker is quadratic on laps, so its input is thinned to a constant size first.
SAMPLE_COUNT = 20_000
COORDINATE_DECIMALS = 5


def simplify_track(track: Track) -> list[TrackPoint]:
    """Return the line to draw: Douglas-Peucker, largest deviation first, up to a point budget."""
    sample_distances = np.linspace(0, track.distances[-1], SAMPLE_COUNT)
    samples = np.unique(np.searchsorted(track.distances, sample_distances))
    points = np.vstack([track.starts, track.ends[-1]])[samples]

    kept_indices = [0, len(points) - 1]
    splits: list[tuple[float, int, int, int]] = []

    def enqueue_split(first: int, last: int) -> None:
        deviations, _ = project_onto_edges(points[first:last], points[first], points[last])
        farthest = int(deviations.argmax())
        if deviations[farthest] > TOLERANCE_METERS:
            heapq.heappush(splits, (-deviations[farthest], first, first + farthest, last))

    enqueue_split(0, len(points) - 1)
    while splits and len(kept_indices) < MAX_LINE_POINT_COUNT:
        _, first, middle, last = heapq.heappop(splits)
        kept_indices.append(middle)
        enqueue_split(first, middle)
        enqueue_split(middle, last)

    kept_indices.sort()
    coordinates = convert_to_coordinates(points[kept_indices]).round(COORDINATE_DECIMALS)
    distances = track.distances[samples[kept_indices]].round(1)
    return [
        TrackPoint(lat=lat, lng=lng, distance_along_meters=distance)
        for (lat, lng), distance in zip(coordinates.tolist(), distances.tolist(), strict=True)
    ]
