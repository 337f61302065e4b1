import pytest

from tests.callers import read_error, read_json


async def get_rating_totals(caller, restroom_id):
    detail = await caller.get_restroom(restroom_id)
    return detail["ratingAvg"], detail["ratingCount"]


async def test_first_rating_awards_2_points(visitor, restroom_id):
    rating = read_json(await visitor.post_rating(restroom_id, 4))

    assert (rating["stars"], rating["pointsAwarded"]) == (4, 2)
    assert (await visitor.get_points(), await visitor.get_count("ratings")) == (2, 1)


async def test_second_rating_replaces_the_first_and_awards_nothing(visitor, restroom_id):
    await visitor.post_rating(restroom_id, 5)

    rating = read_json(await visitor.post_rating(restroom_id, 1))

    assert rating["pointsAwarded"] == 0
    assert await get_rating_totals(visitor, restroom_id) == (1, 1)


async def test_average_has_one_decimal(guest, create_callers, restroom_id):
    for caller, stars in zip(await create_callers(3), [5, 5, 4], strict=True):
        await caller.post_rating(restroom_id, stars)

    assert await get_rating_totals(guest, restroom_id) == (4.7, 3)


async def test_deletion_removes_only_the_callers_rating(create_callers, restroom_id):
    first, second = await create_callers(2)
    await first.post_rating(restroom_id, 1)
    await second.post_rating(restroom_id, 5)

    responses = [await first.delete(f"/restrooms/{restroom_id}/ratings") for _ in range(2)]

    assert [response.status_code for response in responses] == [204, 204]
    assert await get_rating_totals(first, restroom_id) == (5, 1)
    assert await first.get_count("ratings") == 0


async def test_rating_again_after_deletion_awards_nothing(visitor, restroom_id):
    await visitor.post_rating(restroom_id, 4)
    await visitor.delete(f"/restrooms/{restroom_id}/ratings")

    await visitor.post_rating(restroom_id, 4)

    assert await visitor.get_points() == 2


@pytest.mark.parametrize("stars", [0, 6, 4.5, True, "5", None])
async def test_stars_must_be_a_whole_number_from_1_to_5(visitor, restroom_id, stars):
    assert read_error(await visitor.post_rating(restroom_id, stars)) == (422, "validation_failed")
