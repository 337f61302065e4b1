from tests.callers import read_error, read_json
from tests.restroom_rows import insert_restrooms


async def test_owner_gains_the_point(owner, visitor, restroom_id):
    high_five = read_json(await visitor.post_high_five(restroom_id))

    assert high_five["pointsAwarded"] == 0
    assert (await owner.get_points(), await visitor.get_points()) == (11, 0)


async def test_second_high_five_changes_nothing(owner, visitor, restroom_id, push_service):
    first = await visitor.post_high_five(restroom_id)

    second = await visitor.post_high_five(restroom_id)

    assert (second.status_code, second.json()) == (201, first.json())
    assert (await visitor.get_restroom(restroom_id))["highFiveCount"] == 1
    assert (await owner.get_points(), len(push_service.sent)) == (11, 1)


async def test_promotion_by_a_high_five_goes_to_the_owner(create_caller, visitor, push_service):
    owner = await create_caller(points=39)

    high_five = read_json(await visitor.post_high_five(await owner.add_restroom()))

    assert high_five["promotedRank"] is None
    assert [(user_id, message.kind) for user_id, message in push_service.sent] == [
        (owner.id, "highFiveReceived"),
        (owner.id, "promotion"),
    ]


async def test_imported_pin_has_no_owner_to_high_five(visitor, session_factory):
    [restroom_id] = await insert_restrooms(session_factory, {})

    assert read_error(await visitor.post_high_five(restroom_id)) == (409, "no_owner")


async def test_deleted_owner_cannot_be_high_fived(owner, visitor, restroom_id):
    await owner.post_account_deletion()

    assert read_error(await visitor.post_high_five(restroom_id)) == (409, "no_owner")
