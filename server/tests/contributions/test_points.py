from datetime import timedelta

import pytest

from loopin.points.ranks import get_next_rank, get_rank
from tests.callers import read_json


@pytest.mark.parametrize(
    ("points", "name"),
    [
        (0, "Potty Rookie"),
        (49, "Potty Rookie"),
        (50, "Stall Scout"),
        (199, "Stall Scout"),
        (200, "Flush Finder"),
        (499, "Flush Finder"),
        (500, "Throne Tracker"),
        (999, "Throne Tracker"),
        (1000, "Porcelain Legend"),
    ],
)
def test_rank_is_the_highest_one_reached(points, name):
    assert get_rank(points).name == name


def test_only_the_top_rank_has_no_next_rank():
    assert (get_next_rank(999).min_points, get_next_rank(1000)) == (1000, None)


async def test_guest_lists_the_ranks(guest):
    ranks = await guest.list_items("/ranks")

    assert [rank["minPoints"] for rank in ranks] == [0, 50, 200, 500, 1000]


async def test_response_names_the_rank_reached(create_caller, restroom_id):
    caller = await create_caller(points=48)

    note = read_json(await caller.post_note(restroom_id))

    assert note["promotedRank"]["name"] == note["author"]["rank"]["name"] == "Stall Scout"


async def test_promotion_is_pushed(create_caller, restroom_id, push_service):
    caller = await create_caller(points=48)

    await caller.add_note(restroom_id)

    [(user_id, message)] = push_service.sent
    assert (user_id, message.kind) == (caller.id, "promotion")


async def test_one_point_short_of_a_rank_is_no_promotion(create_caller, restroom_id, push_service):
    caller = await create_caller(points=47)

    note = read_json(await caller.post_note(restroom_id))

    assert (note["promotedRank"], push_service.sent) == (None, [])


@pytest.mark.parametrize(("age_seconds", "expected_points"), [(600, 0), (601, 10)])
async def test_deleting_a_pin_reverses_points_for_10_minutes(
    clock, owner, restroom_id, age_seconds, expected_points
):
    clock.shift(timedelta(seconds=age_seconds))

    await owner.delete(f"/restrooms/{restroom_id}")

    assert await owner.get_points() == expected_points


@pytest.mark.parametrize(("age_seconds", "expected_points"), [(600, 0), (601, 2)])
async def test_deleting_a_note_reverses_points_for_10_minutes(
    clock, visitor, restroom_id, age_seconds, expected_points
):
    note_id = await visitor.add_note(restroom_id)
    clock.shift(timedelta(seconds=age_seconds))

    await visitor.delete(f"/notes/{note_id}")

    assert await visitor.get_points() == expected_points


async def test_repeated_deletion_reverses_points_once(owner, restroom_id):
    note_id = await owner.add_note(restroom_id)

    responses = [
        await owner.delete(path) for path in [f"/notes/{note_id}", f"/restrooms/{restroom_id}"] * 2
    ]

    assert [response.status_code for response in responses] == [204] * 4
    assert await owner.get_points() == 0


async def test_reversal_can_lower_the_rank(create_caller):
    caller = await create_caller(points=45)
    restroom_id = await caller.add_restroom()

    await caller.delete(f"/restrooms/{restroom_id}")

    assert (await caller.get_json("/me"))["rank"]["name"] == "Potty Rookie"
