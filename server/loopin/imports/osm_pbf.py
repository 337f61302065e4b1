"""Streams the toilets of an .osm.pbf extract."""

from collections.abc import Iterator
from dataclasses import dataclass
from pathlib import Path
from tempfile import TemporaryDirectory

import osmium
from osmium.filter import IdFilter, TagFilter
from osmium.index import LocationTable
from osmium.osm import WAY, Node, Relation, Way

from loopin.imports.errors import ImportFailedError
from loopin.imports.osm_tags import (
    PUBLIC_ACCESS,
    RESTRICTED_ACCESS,
    Position,
    compute_center,
    map_osm_element,
)
from loopin.imports.records import Record

RELEVANT_TAGS = [
    ("amenity", "toilets"),
    ("disused:amenity", "toilets"),
    *(("toilets:access", value) for value in PUBLIC_ACCESS | RESTRICTED_ACCESS),
]


@dataclass(frozen=True)
class PendingRelation:
    external_id: str
    tags: dict[str, str]
    node_ids: list[int]
    way_ids: list[int]


def read_osm_pbf(path: Path) -> Iterator[Record]:
    # The index of node positions grows with the extract, so it is kept in a file.
    with TemporaryDirectory() as index_directory:
        locations = osmium.index.create_map(f"sparse_file_array,{index_directory}/nodes")
        try:
            yield from _read_elements(osmium.io.File(str(path), "pbf"), locations)
        except RuntimeError as error:
            raise ImportFailedError(
                f"{path.name} is truncated or is not an .osm.pbf file ({error})"
            ) from error


def _read_elements(file: osmium.io.File, locations: LocationTable) -> Iterator[Record]:
    relations: list[PendingRelation] = []
    # with_locations also accepts a LocationTable, which its annotation omits.
    processor = osmium.FileProcessor(file).with_locations(locations)  # type: ignore[arg-type]
    for element in processor.with_filter(TagFilter(*RELEVANT_TAGS)):
        tags = dict(element.tags)
        if isinstance(element, Node):
            position = (element.lat, element.lon) if element.location.valid() else None
            yield map_osm_element(f"node/{element.id}", tags, position)
        elif isinstance(element, Way):
            positions = [(node.lat, node.lon) for node in element.nodes if node.location.valid()]
            yield map_osm_element(f"way/{element.id}", tags, compute_center(positions))
        elif isinstance(element, Relation):
            # Osmium's indexes refuse the negative ids that an editor gives to new elements.
            members = [member for member in element.members if member.ref > 0]
            node_ids = [member.ref for member in members if member.type == "n"]
            way_ids = [member.ref for member in members if member.type == "w"]
            relations.append(PendingRelation(f"relation/{element.id}", tags, node_ids, way_ids))
    if relations:
        yield from _resolve_relations(file, locations, relations)


def _resolve_relations(
    file: osmium.io.File, locations: LocationTable, relations: list[PendingRelation]
) -> Iterator[Record]:
    """Read the file again for the member ways, which precede their relations and have no tags."""
    way_ids = [way_id for relation in relations for way_id in relation.way_ids]
    node_ids_by_way = {
        way.id: [node.ref for node in way.nodes]
        for way in osmium.FileProcessor(file, WAY).with_filter(IdFilter(way_ids))
        if isinstance(way, Way)
    }
    for relation in relations:
        node_ids = relation.node_ids + [
            node_id for way_id in relation.way_ids for node_id in node_ids_by_way.get(way_id, [])
        ]
        positions = [
            position for node_id in node_ids if (position := _find_position(locations, node_id))
        ]
        yield map_osm_element(relation.external_id, relation.tags, compute_center(positions))


def _find_position(locations: LocationTable, node_id: int) -> Position | None:
    try:
        location = locations.get(node_id)
    except KeyError:
        # An extract leaves out the nodes beyond its boundary.
        return None
    return (location.lat, location.lon) if location.valid() else None
