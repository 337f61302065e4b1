"""Positions as Earth-centered vectors in meters, which have no antimeridian or poles."""

import numpy as np
from numpy.typing import NDArray

# The sphere that PostGIS measures on.
EARTH_RADIUS_METERS = 6_371_008.8

Floats = NDArray[np.float64]
Indices = NDArray[np.intp]


def convert_to_vectors(coordinates: Floats) -> Floats:
    """Convert rows of (lat, lng) to rows of (x, y, z)."""
    lat, lng = np.radians(coordinates).T
    directions = [np.cos(lat) * np.cos(lng), np.cos(lat) * np.sin(lng), np.sin(lat)]
    vectors: Floats = EARTH_RADIUS_METERS * np.column_stack(directions)
    return vectors


def convert_to_coordinates(vectors: Floats) -> Floats:
    """Convert rows of (x, y, z) to rows of (lat, lng)."""
    x, y, z = vectors.T
    radians: Floats = np.column_stack([np.arctan2(z, np.hypot(x, y)), np.arctan2(y, x)])
    return np.degrees(radians)


def compute_lengths(vectors: Floats) -> Floats:
    lengths: Floats = np.linalg.norm(vectors, axis=-1)
    return lengths


def project_onto_edges(points: Floats, starts: Floats, ends: Floats) -> tuple[Floats, Floats]:
    """Return each point's distance to its edge, and the fraction of the edge where it is least."""
    edges = ends - starts
    squared_lengths = np.maximum(np.sum(edges * edges, axis=-1), np.finfo(float).eps)
    fractions = np.clip(np.sum((points - starts) * edges, axis=-1) / squared_lengths, 0, 1)
    return compute_lengths(points - starts - fractions[:, np.newaxis] * edges), fractions
