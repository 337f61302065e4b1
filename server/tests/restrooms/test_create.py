from datetime import timedelta
from uuid import uuid4

import pytest

from tests.callers import POSITION, read_error, read_json
from tests.restroom_rows import insert_restrooms, offset_north


async def test_new_pin_appears_and_awards_10_points(guest, owner):
    response = await owner.post_restroom(type="portable", fee="free")

    created = response.json()
    assert (response.status_code, created["pointsAwarded"]) == (201, 10)
    assert await guest.list_nearby_ids(fee="free") == [created["id"]]
    assert (await owner.get_points(), await owner.get_count("restrooms")) == (10, 1)


async def test_every_field_is_stored(guest, owner):
    fields = {
        "name": "Market hall",
        "type": "portable",
        "fee": "paid",
        "wheelchair": "yes",
        "changingTable": "no",
        "accessRestriction": "key",
        "hours": "24/7",
        "accessNote": "Ask at the counter.",
        **POSITION,
    }

    detail = await guest.get_restroom(await owner.add_restroom(**fields))

    assert detail.items() >= {**fields, "source": "community", "status": "active"}.items()
    assert detail["openingSchedule"]["intervals"][0]["state"] == "open"


async def test_client_cannot_set_server_fields(owner):
    response = await owner.post_restroom(source="osm", ratingCount=9, pointsAwarded=99)

    expected = {"source": "community", "ratingCount": 0, "pointsAwarded": 10}
    assert read_json(response).items() >= expected.items()


async def test_unparsable_hours_are_kept_without_a_schedule(owner):
    created = read_json(await owner.post_restroom(hours="whenever the cafe is"))

    assert (created["hours"], created["openingSchedule"]) == ("whenever the cafe is", None)


async def test_blank_optional_text_becomes_null(owner):
    created = read_json(await owner.post_restroom(name=" ", hours="", accessNote="\n\u3000"))

    assert (created["name"], created["hours"], created["accessNote"]) == (None, None, None)


@pytest.mark.parametrize(
    "fields",
    [
        {"lat": 90, "lng": 180, "hours": "sunrise-sunset"},
        {"lat": -90, "lng": -180, "hours": "24/7"},
        {"lat": 51.48, "lng": 0},
        {"lat": 0, "lng": 32.58},
        {"name": "🚻" * 80, "hours": "🚻" * 120, "accessNote": "🚻" * 280},
    ],
)
async def test_value_at_its_limit_is_accepted(owner, fields):
    assert read_json(await owner.post_restroom(**fields)).items() >= fields.items()


@pytest.mark.parametrize(
    "fields",
    [
        {"lat": 90.0001},
        {"lat": True},
        {"lng": -180.0001},
        {"lat": 0, "lng": 0},
        {"type": "tent"},
        {"name": "🚻" * 81},
        {"hours": "x" * 121},
        {"accessNote": "x" * 281},
        {"name": "a\0b"},
        {"id": "42"},
    ],
)
async def test_invalid_field_is_named(owner, fields):
    response = await owner.post_restroom(**fields)

    assert read_error(response) == (422, "validation_failed")
    assert response.json()["fieldErrors"].keys() == fields.keys()


async def test_pin_within_15_meters_is_a_duplicate(visitor, restroom_id):
    response = await visitor.post_restroom(**offset_north(14.99))

    assert read_error(response) == (409, "duplicate_restroom")
    assert response.json()["existingRestroom"].items() >= {"id": restroom_id, "name": None}.items()
    assert await visitor.get_points() == 0


@pytest.mark.parametrize(
    "fields", [offset_north(15.01), {"type": "portable"}, {"allowDuplicate": True}]
)
async def test_farther_different_or_confirmed_pin_is_no_duplicate(visitor, restroom_id, fields):
    assert (await visitor.post_restroom(**fields)).status_code == 201


@pytest.mark.parametrize("columns", [{"gone_reports": 3}, {"visibility": "hidden"}])
async def test_inactive_pin_causes_no_duplicate(visitor, session_factory, columns):
    await insert_restrooms(session_factory, columns)

    assert (await visitor.post_restroom()).status_code == 201


async def test_repeated_create_updates_and_awards_nothing(owner, restroom_id):
    response = await owner.post_restroom(id=restroom_id, name="Edited")

    assert response.status_code == 201
    assert response.json().items() >= {"name": "Edited", "pointsAwarded": 0}.items()
    assert await owner.list_nearby_ids() == [restroom_id]


async def test_repeated_create_keeps_the_fields_that_it_omits(owner, restroom_id):
    await owner.patch_restroom(restroom_id, name="Edited", fee="free")

    response = await owner.post_restroom(id=restroom_id)

    assert response.json().items() >= {"name": "Edited", "fee": "free"}.items()


async def test_repeated_create_does_not_restore_a_deleted_pin(owner, restroom_id):
    await owner.delete(f"/restrooms/{restroom_id}")

    response = await owner.post_restroom(id=restroom_id)

    assert read_error(response) == (404, "not_found")
    assert await owner.list_nearby_ids() == []


async def test_id_of_another_users_pin_conflicts(visitor, restroom_id):
    assert read_error(await visitor.post_restroom(id=restroom_id)) == (409, "id_conflict")


async def test_limit_of_30_pins_rolls_over_24_hours(clock, owner):
    for _ in range(30):
        await owner.add_restroom()
    clock.shift(timedelta(hours=24, seconds=-1))

    refused = await owner.post_restroom(allowDuplicate=True)
    clock.shift(timedelta(seconds=1))
    accepted = await owner.post_restroom(allowDuplicate=True)

    assert (read_error(refused), refused.headers["retry-after"]) == ((429, "rate_limited"), "1")
    assert accepted.status_code == 201


async def test_repeated_create_succeeds_at_the_limit(owner):
    restroom_id = str(uuid4())
    await owner.add_restroom(id=restroom_id)
    for _ in range(29):
        await owner.add_restroom()

    assert (await owner.post_restroom(id=restroom_id)).status_code == 201
