from datetime import date
from uuid import uuid4

from tests.callers import read_error
from tests.restroom_rows import insert_restrooms


async def test_guest_sees_the_contributor_and_no_viewer(guest, owner, restroom_id):
    detail = await guest.get_restroom(restroom_id)

    assert detail["viewer"] is None
    assert detail["contributor"] == {
        "id": str(owner.id),
        "displayName": owner.account.display_name,
        "rank": {"id": 1, "name": "Potty Rookie", "minPoints": 0},
    }


async def test_imported_pin_has_its_source_and_no_contributor(guest, session_factory):
    columns = {"external_id": "node/42", "source_checked_on": date(2024, 5, 1)}
    [restroom_id] = await insert_restrooms(session_factory, columns)

    detail = await guest.get_restroom(restroom_id)

    expected = {"externalId": "node/42", "sourceCheckedOn": "2024-05-01", "contributor": None}
    assert detail.items() >= expected.items()


async def test_viewer_ignores_other_users_records(create_caller, visitor, restroom_id):
    await contribute(await create_caller(), restroom_id)

    assert (await visitor.get_restroom(restroom_id))["viewer"] == {
        "stars": None,
        "hasHighFived": False,
        "attributeReport": {"wheelchair": None, "changingTable": None, "fee": None},
        "availablePoints": {"rate": 2, "verify": 5, "note": 2},
    }


async def test_viewer_has_the_callers_records(visitor, restroom_id):
    await contribute(visitor, restroom_id)

    assert (await visitor.get_restroom(restroom_id))["viewer"] == {
        "stars": 4,
        "hasHighFived": True,
        "attributeReport": {"wheelchair": None, "changingTable": "yes", "fee": None},
        "availablePoints": {"rate": 0, "verify": 0, "note": 2},
    }


async def test_owner_can_earn_points_for_notes_only(owner, restroom_id):
    viewer = (await owner.get_restroom(restroom_id))["viewer"]

    assert viewer["availablePoints"] == {"rate": 0, "verify": 0, "note": 2}


async def test_unknown_id_is_not_found(guest):
    assert read_error(await guest.request("GET", f"/restrooms/{uuid4()}")) == (404, "not_found")


async def test_invalid_token_is_refused(client, restroom_id):
    response = await client.get(f"/restrooms/{restroom_id}", headers={"Authorization": "Bearer x"})

    assert read_error(response) == (401, "unauthorized")


async def contribute(caller, restroom_id):
    await caller.post_rating(restroom_id, 4)
    await caller.post_high_five(restroom_id)
    await caller.post_verification(restroom_id, "present")
    await caller.put_report(restroom_id, changingTable="yes")
