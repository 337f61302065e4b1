from datetime import timedelta
from uuid import UUID

from loopin.restrooms.models import Restroom
from tests.callers import read_error, read_json
from tests.restroom_rows import offset_north


async def test_patch_changes_only_the_fields_sent(owner):
    restroom_id = await owner.add_restroom(name="Kiosk", fee="paid", accessNote="Downstairs")

    updated = read_json(await owner.patch_restroom(restroom_id, fee="free", accessNote=None))

    assert updated.items() >= {"name": "Kiosk", "fee": "free", "accessNote": None}.items()


async def test_patch_refuses_null_for_a_required_field(owner, restroom_id):
    response = await owner.patch_restroom(restroom_id, type=None, lat=None)

    assert response.json()["fieldErrors"].keys() == {"type", "lat"}


async def test_patch_cannot_reach_zero_zero_in_two_steps(owner):
    restroom_id = await owner.add_restroom(lat=51.48, lng=0)

    response = await owner.patch_restroom(restroom_id, lat=0)

    assert read_error(response) == (422, "validation_failed")
    assert (await owner.get_restroom(restroom_id))["lat"] == 51.48


async def test_moved_pin_is_found_at_its_new_position_only(owner, restroom_id):
    await owner.patch_restroom(restroom_id, **offset_north(5000))

    assert await owner.list_nearby_ids(radius=100) == []
    assert await owner.list_nearby_ids(**offset_north(5000), radius=100) == [restroom_id]


async def test_move_renews_the_schedule_in_the_new_time_zone(owner):
    restroom_id = await owner.add_restroom(hours="08:00-18:00")

    moved = read_json(await owner.patch_restroom(restroom_id, lat=35.68, lng=139.76))

    assert moved["openingSchedule"]["utcOffsets"][0]["minutes"] == 9 * 60


async def test_deleted_pin_is_absent_from_every_read(owner, restroom_id):
    response = await owner.delete(f"/restrooms/{restroom_id}")

    assert response.status_code == 204
    assert await owner.list_nearby_ids() == await owner.list_ids("/me/restrooms") == []
    assert await owner.get_count("restrooms") == 0
    for suffix in ("", "/notes", "/stories"):
        assert (await owner.request("GET", f"/restrooms/{restroom_id}{suffix}")).status_code == 404


async def test_deleted_pin_cannot_be_edited(owner, restroom_id):
    await owner.delete(f"/restrooms/{restroom_id}")

    assert read_error(await owner.patch_restroom(restroom_id, name="x")) == (404, "not_found")


async def test_deletion_clears_the_text(owner, session_factory):
    restroom_id = await owner.add_restroom(name="Home", hours="24/7", accessNote="Ring twice")

    await owner.delete(f"/restrooms/{restroom_id}")

    async with session_factory() as session:
        row = await session.get_one(Restroom, UUID(restroom_id))
    assert (row.name, row.hours, row.access_note, row.opening_schedule) == (None,) * 4


async def test_visitor_keeps_points_after_deletion(owner, visitor, restroom_id):
    await visitor.post_rating(restroom_id, 5)

    await owner.delete(f"/restrooms/{restroom_id}")

    assert await visitor.get_points() == 2


async def test_story_stays_without_its_deleted_restroom(owner, visitor, restroom_id):
    story_id = await visitor.add_story(restroom_id)

    await owner.delete(f"/restrooms/{restroom_id}")

    [story] = await visitor.list_items("/me/stories")
    assert (story["id"], story["restroomId"], story["restroomName"]) == (story_id, None, None)


async def test_my_restrooms_pages_the_callers_pins_newest_first(clock, owner, visitor):
    await visitor.add_restroom()
    ids = []
    for _ in range(3):
        clock.shift(timedelta(seconds=1))
        ids.insert(0, await owner.add_restroom())

    first_page = await owner.get_json("/me/restrooms", limit=2)
    second_page = await owner.get_json("/me/restrooms", cursor=first_page["nextCursor"])

    assert [item["id"] for item in first_page["items"] + second_page["items"]] == ids
    assert second_page["nextCursor"] is None
