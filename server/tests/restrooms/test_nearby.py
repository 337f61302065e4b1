import json
import random
from itertools import combinations

import pytest
from sqlalchemy import text

from loopin.restrooms.models import FILTER_PREDICATES
from loopin.restrooms.nearby import build_nearby_statement
from loopin.restrooms.schemas import RestroomList
from tests.callers import POSITION, read_error
from tests.restroom_rows import get_distance_meters, insert_restrooms, offset_north

QUERY = {**POSITION, "radius": 1000}


async def test_empty_area_returns_no_items(guest):
    assert await guest.get_json("/restrooms", **QUERY) == {"items": []}


async def test_radius_includes_its_inside_only(guest, session_factory):
    inside, _ = await insert_restrooms(session_factory, offset_north(999.9), offset_north(1000.1))

    assert await guest.list_nearby_ids(radius=1000) == [inside]


async def test_default_limit_keeps_the_500_nearest(guest, session_factory):
    ids = await insert_restrooms(session_factory, *map(offset_north, range(501, 0, -1)))

    assert await guest.list_nearby_ids() == ids[:0:-1]


@pytest.mark.parametrize(
    ("lat_range", "lng_range"),
    [
        pytest.param((60, 60.4), (24.6, 25.4), id="city"),
        pytest.param((-17, -16.6), (179.7, 180.3), id="antimeridian"),
        pytest.param((89.7, 90), (0, 360), id="north pole"),
        pytest.param((-90, -89.7), (0, 360), id="south pole"),
    ],
)
async def test_order_matches_a_brute_force_sort(guest, session_factory, lat_range, lng_range):
    generator = random.Random(1)
    positions = [
        {
            "lat": generator.uniform(*lat_range),
            "lng": (generator.uniform(*lng_range) + 180) % 360 - 180,
        }
        for _ in range(320)
    ]
    centers, rows = positions[:20], positions[20:]
    ids = await insert_restrooms(session_factory, *rows)

    for center in centers:
        distances = sorted(
            zip((get_distance_meters(center, row) for row in rows), ids, strict=True)
        )
        expected_ids = [row_id for distance, row_id in distances if distance <= 20_000][:50]
        assert expected_ids
        assert await guest.list_nearby_ids(**center, radius=20_000, limit=50) == expected_ids


@pytest.mark.parametrize(
    ("parameter", "column", "match", "mismatch"),
    [
        ("wheelchair", "wheelchair", "yes", "no"),
        ("changingTable", "changing_table", "yes", "no"),
        ("fee", "fee", "free", "paid"),
    ],
)
async def test_filter_matches_neither_no_nor_unknown(
    guest, session_factory, parameter, column, match, mismatch
):
    ids = await insert_restrooms(session_factory, {column: match}, {column: mismatch}, {})

    assert await guest.list_nearby_ids(**{parameter: match}) == ids[:1]


async def test_filters_combine_with_and(guest, session_factory):
    ids = await insert_restrooms(
        session_factory,
        {"wheelchair": "yes", "fee": "free"},
        {"wheelchair": "yes"},
        {"fee": "free"},
    )

    assert await guest.list_nearby_ids(wheelchair="yes", fee="free") == ids[:1]


async def test_json_from_postgresql_equals_the_pydantic_serialization(guest, owner, visitor):
    restroom_id = await owner.add_restroom(name='"Kiosk" 🚻', hours="Mo-Fr 08:00-18:00")
    await visitor.post_rating(restroom_id, 4)
    await visitor.post_verification(restroom_id, "present")
    await visitor.post_verification(restroom_id, "locked")
    await owner.add_restroom(**offset_north(100))

    body = await guest.get_json("/restrooms", **QUERY)

    assert len(body["items"]) == 2
    assert RestroomList.model_validate(body).model_dump(mode="json") == body


async def test_invalid_token_is_ignored(client):
    response = await client.get("/restrooms", params=QUERY, headers={"Authorization": "Bearer x"})

    assert response.status_code == 200


async def test_large_response_is_compressed(guest, session_factory):
    await insert_restrooms(session_factory, *map(offset_north, range(10)))

    response = await guest.request("GET", "/restrooms", **QUERY)

    assert response.headers["content-encoding"] == "gzip"


@pytest.mark.parametrize(
    "values", [{"lat": 90, "lng": 180}, {"lat": -90, "lng": -180}, {"radius": 50_000}]
)
async def test_parameter_at_its_limit_is_accepted(guest, values):
    assert await guest.list_nearby_ids(**values) == []


@pytest.mark.parametrize(
    ("field", "value"),
    [
        ("lat", 90.0001),
        ("lat", "nan"),
        ("lng", -180.0001),
        ("lng", "east"),
        ("radius", 0),
        ("radius", 50_000.1),
        ("radius", "inf"),
        ("limit", 0),
        ("limit", 501),
        ("changingTable", "no"),
    ],
)
async def test_invalid_parameter_is_named(guest, field, value):
    response = await guest.request("GET", "/restrooms", **{**QUERY, field: value})

    assert read_error(response) == (422, "validation_failed")
    assert list(response.json()["fieldErrors"]) == [field]


@pytest.mark.parametrize("plan_cache_mode", ["force_custom_plan", "force_generic_plan"])
async def test_each_filter_combination_reads_its_own_index_without_sorting(
    engine, session_factory, plan_cache_mode
):
    generator = random.Random(1)
    rows = [
        {
            **offset_north(meters),
            "wheelchair": generator.choice(["yes", "no"]),
            "changing_table": generator.choice(["yes", "no"]),
            "fee": generator.choice(["free", "paid"]),
        }
        for meters in range(5000)
    ]
    await insert_restrooms(session_factory, *rows)

    async with engine.connect() as connection:
        await connection.execute(text("REINDEX TABLE restrooms"))
        await connection.execute(text("ANALYZE restrooms"))
        await connection.execute(text(f"SET LOCAL plan_cache_mode = {plan_cache_mode}"))
        for filter_count in range(len(FILTER_PREDICATES) + 1):
            for names in combinations(FILTER_PREDICATES, filter_count):
                plan = await explain_nearby_statement(connection, names)
                assert '"' + "_".join(["ix_restrooms_location", *names]) + '"' in plan
                assert '"Sort"' not in plan


async def explain_nearby_statement(connection, filter_names):
    statement = build_nearby_statement(filter_names).params(**POSITION, radius=50_000, limit=500)
    compiled = statement.compile(connection)
    values = compiled.construct_params()
    arguments = ", ".join(f"$value${values[name]}$value$" for name in compiled.positiontup)
    driver = (await connection.get_raw_connection()).driver_connection
    await driver.execute(f"PREPARE nearby AS {compiled}")
    plan = await driver.fetchval(f"EXPLAIN (FORMAT JSON) EXECUTE nearby({arguments})")
    await driver.execute("DEALLOCATE nearby")
    return json.dumps(plan)
