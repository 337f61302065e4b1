import osmium
import pytest
from osmium.osm.mutable import Node, Relation, Way
from sqlalchemy import text

from loopin.imports import staging
from loopin.imports.errors import ImportFailedError
from loopin.imports.service import import_osm_file
from tests.imports.builders import build_node, build_nodes

TOILETS = {"amenity": "toilets"}


@pytest.fixture
def pbf_path(tmp_path):
    path = tmp_path / "city.osm.pbf"
    with osmium.SimpleWriter(path) as writer:
        writer.add_node(Node(id=1, location=(24.0, 60.0)))
        writer.add_node(Node(id=2, location=(24.002, 60.004)))
        writer.add_node(Node(id=3, location=(24.5, 60.5), tags={"amenity": "bench"}))
        writer.add_node(Node(id=14_000_000_000, location=(24.94, 60.17), tags=TOILETS))
        # The extract lacks node 99 and way 99.
        writer.add_way(Way(id=1, nodes=[1, 2, 99], tags=TOILETS))
        writer.add_way(Way(id=2, nodes=[1, 3, 99]))
        members = [("w", 2, "outer"), ("w", 99, "outer")]
        writer.add_relation(Relation(id=1, members=members, tags=TOILETS))
    return path


def get_positions(restrooms):
    return {key: (restroom.lat, restroom.lng) for key, restroom in restrooms.items()}


async def test_pbf_nodes_ways_and_relations_are_imported(engine, pbf_path, get_restrooms):
    await import_osm_file(engine, pbf_path)

    assert get_positions(await get_restrooms()) == {
        "node/14000000000": (60.17, 24.94),
        "way/1": (60.002, 24.001),
        "relation/1": (60.25, 24.25),
    }


async def test_truncated_pbf_changes_nothing(engine, pbf_path, get_restrooms, monkeypatch):
    monkeypatch.setattr(staging, "BATCH_SIZE", 1)
    pbf_path.write_bytes(pbf_path.read_bytes()[:-10])

    with pytest.raises(ImportFailedError, match=r"city\.osm\.pbf is truncated"):
        await import_osm_file(engine, pbf_path)

    assert await get_restrooms() == {}


@pytest.mark.parametrize(
    ("content", "expected_message"),
    [
        ('{"elements": [{"type": "node", "id": 1, "la', "truncated or is not JSON"),
        ("", "truncated or is not JSON"),
        ('{"type": "FeatureCollection", "features": []}', 'no "elements" array'),
        ('{"elements": [], "remark": "runtime error: timed out"}', "timed out"),
    ],
)
async def test_wrong_json_file_is_refused(
    engine, session_factory, tmp_path, content, expected_message
):
    path = tmp_path / "toilets.json"
    path.write_text(content)

    with pytest.raises(ImportFailedError, match=expected_message):
        await import_osm_file(engine, path)


@pytest.mark.parametrize(
    "geometry_fields",
    [
        {"center": {"lat": 60.5, "lon": 24.5}},
        {"bounds": {"minlat": 60, "minlon": 24, "maxlat": 61, "maxlon": 25}},
        {"geometry": [{"lat": 60, "lon": 24}, None, {"lat": 61, "lon": 25}]},
    ],
)
async def test_way_is_placed_at_its_center(import_elements, get_restrooms, geometry_fields):
    await import_elements({"type": "way", "id": 1, "tags": TOILETS, **geometry_fields})

    assert get_positions(await get_restrooms()) == {"way/1": (60.5, 24.5)}


async def test_node_and_way_with_one_id_are_two_restrooms(import_elements, get_restrooms):
    way = {"type": "way", "id": 42, "center": {"lat": 60.2, "lon": 24.9}, "tags": TOILETS}

    await import_elements(build_node(42), way)

    assert set(await get_restrooms()) == {"node/42", "way/42"}


async def test_bad_records_are_skipped_and_counted_by_reason(import_elements):
    run = await import_elements(
        build_node(1),
        build_node(1),
        build_node(2, lat=None),
        build_node(3, lat=0, lon=0),
        build_node(4, lat="north"),
        "not an element",
    )

    assert run.created_count == 1
    assert run.skipped_counts == {
        "duplicate": 1,
        "no_coordinates": 1,
        "zero_coordinates": 1,
        "invalid": 2,
    }


async def test_second_import_rewrites_no_row(import_elements, session_factory):
    async def list_row_versions():
        async with session_factory() as session:
            query = text("SELECT ctid::text, xmin::text, xmax::text FROM restrooms ORDER BY id")
            return (await session.execute(query)).all()

    elements = [*build_nodes(2), build_node(3, opening_hours="24/7", check_date="2024-05-17")]
    await import_elements(*elements)
    row_versions = await list_row_versions()

    run = await import_elements(*elements)

    assert (run.created_count, run.updated_count, run.unchanged_count) == (0, 0, 3)
    assert await list_row_versions() == row_versions


async def test_hours_longer_than_the_forms_limit_are_parsed_whole(import_elements, get_restrooms):
    hours = "Mo-Fr 08:00-18:00; " * 7 + "Mo-Su 00:00-24:00"

    await import_elements(build_node(1, opening_hours=hours))

    restroom = (await get_restrooms())["node/1"]
    assert restroom.hours == hours
    assert len(restroom.opening_schedule["intervals"]) == 1


async def test_staff_toilet_is_not_offered_before_a_farther_public_one(client, import_elements):
    await import_elements(
        build_node(1, lat=60.1701, access="private", name="Staff"),
        build_node(2, lat=60.175, access="yes", name="Public"),
    )

    response = await client.get("/restrooms", params={"lat": 60.17, "lng": 24.94, "radius": 5000})

    assert [item["name"] for item in response.json()["items"]] == ["Public"]
