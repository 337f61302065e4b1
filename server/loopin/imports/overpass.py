"""The Overpass API and its JSON format."""

from collections.abc import Iterator
from typing import Literal

from pydantic import BaseModel, ValidationError

from loopin.imports.errors import ImportFailedError
from loopin.imports.json_documents import parse_json
from loopin.imports.osm_tags import Position, compute_center, map_osm_element
from loopin.imports.provider_client import ProviderClient
from loopin.imports.records import Listing, Record, SkippedRecord, SkipReason
from loopin.imports.regions import Region

QUERY_TIMEOUT_SECONDS = 180
# The server may queue a request for 15 seconds before the query's own timeout starts.
REQUEST_TIMEOUT_SECONDS = QUERY_TIMEOUT_SECONDS + 60


class Point(BaseModel):
    lat: float
    lon: float


class Bounds(BaseModel):
    minlat: float
    minlon: float
    maxlat: float
    maxlon: float


class ElementKey(BaseModel):
    type: Literal["node", "way", "relation"]
    id: int


class Element(ElementKey):
    tags: dict[str, str] = {}
    lat: float | None = None
    lon: float | None = None
    center: Point | None = None
    # `out geom` writes these two, with null for a point outside its clipping box.
    bounds: Bounds | None = None
    geometry: list[Point | None] = []


async def fetch_overpass_region(client: ProviderClient, url: str, region: Region) -> Listing:
    box = f"({region.south:.7f},{region.west:.7f},{region.north:.7f},{region.east:.7f})"
    # Private and disused elements are requested too, so that a known one is removed at once.
    query = (
        f"[out:json][timeout:{QUERY_TIMEOUT_SECONDS}];("
        f'nwr["amenity"="toilets"]{box};'
        f'nwr["disused:amenity"="toilets"]{box};'
        f'nwr["toilets:access"]{box};'
        ");out center;"
    )
    response = await client.send_request(
        "POST", url, form={"data": query}, timeout_seconds=REQUEST_TIMEOUT_SECONDS
    )
    return Listing(read_overpass_json(response.content, "the Overpass response"), region)


def read_overpass_json(data: bytes, origin: str) -> Iterator[Record]:
    document = parse_json(data, origin)
    if not isinstance(document, dict) or not isinstance(document.get("elements"), list):
        raise ImportFailedError(f'{origin} is not Overpass JSON: it has no "elements" array')
    # Overpass reports a timeout as HTTP 200 with partial elements and a "remark" field.
    if "remark" in document:
        raise ImportFailedError(f"{origin} is incomplete: {document['remark']!r}")
    return map(_map_element, document["elements"])


def _map_element(value: object) -> Record:
    external_id = None
    try:
        key = ElementKey.model_validate(value)
        # Nodes, ways and relations are numbered independently.
        external_id = f"{key.type}/{key.id}"
        element = Element.model_validate(value)
    except ValidationError:
        return SkippedRecord(SkipReason.INVALID, external_id)
    return map_osm_element(external_id, element.tags, _find_position(element))


def _find_position(element: Element) -> Position | None:
    if element.lat is not None and element.lon is not None:
        return element.lat, element.lon
    if element.center:
        return element.center.lat, element.center.lon
    if bounds := element.bounds:
        return compute_center([(bounds.minlat, bounds.minlon), (bounds.maxlat, bounds.maxlon)])
    return compute_center([(point.lat, point.lon) for point in element.geometry if point])
