from datetime import timedelta
from uuid import uuid4

import pytest

from loopin.clock import get_now
from loopin.schemas import format_timestamp
from tests.callers import POSITION, read_error, read_json


@pytest.fixture
async def restroom_id(clock, owner):
    """A restroom that is older than the observations in these tests."""
    restroom_id = await owner.add_restroom()
    clock.shift(timedelta(days=3))
    return restroom_id


@pytest.fixture
def report_gone(create_callers, restroom_id):
    async def report_gone(user_count, **fields):
        for caller in await create_callers(user_count):
            read_json(await caller.post_verification(restroom_id, "gone", **fields))

    return report_gone


async def get_gone_state(caller, restroom_id):
    detail = await caller.get_restroom(restroom_id)
    return detail["status"], detail["goneReports"]


@pytest.mark.parametrize("outcome", ["present", "gone", "locked"])
async def test_any_outcome_awards_5_points(visitor, restroom_id, outcome):
    assert read_json(await visitor.post_verification(restroom_id, outcome))["pointsAwarded"] == 5


@pytest.mark.parametrize(("elapsed_seconds", "expected_points"), [(86_399, 0), (86_400, 5)])
async def test_points_are_awarded_once_in_24_hours(
    clock, visitor, restroom_id, elapsed_seconds, expected_points
):
    await visitor.post_verification(restroom_id, "present")
    clock.shift(timedelta(seconds=elapsed_seconds))

    verification = read_json(await visitor.post_verification(restroom_id, "gone"))

    assert verification["pointsAwarded"] == expected_points
    assert await visitor.get_count("verifications") == 2


async def test_award_window_ignores_the_observation_time(visitor, restroom_id):
    await visitor.post_verification(restroom_id, "present", ageSeconds=2 * 86_400)

    await visitor.post_verification(restroom_id, "present")

    assert await visitor.get_points() == 5


async def test_award_window_is_per_restroom(owner, visitor, restroom_id):
    await visitor.post_verification(restroom_id, "present")

    await visitor.post_verification(await owner.add_restroom(), "present")

    assert await visitor.get_points() == 10


async def test_last_verified_is_the_latest_present_observation(clock, visitor, restroom_id):
    await visitor.post_verification(restroom_id, "present", ageSeconds=60)
    await visitor.post_verification(restroom_id, "present", ageSeconds=3600)
    await visitor.post_verification(restroom_id, "gone")
    await visitor.post_verification(restroom_id, "locked")

    detail = await visitor.get_restroom(restroom_id)

    assert detail["lastVerifiedAt"] == format_timestamp(get_now() - timedelta(seconds=60))


@pytest.mark.parametrize(("user_count", "status"), [(2, "active"), (3, "reportedGone")])
async def test_three_users_report_a_pin_gone(guest, restroom_id, report_gone, user_count, status):
    await report_gone(user_count)

    [restroom] = await guest.list_items("/restrooms", **POSITION, radius=100)

    assert (restroom["status"], restroom["goneReports"]) == (status, user_count)


async def test_one_users_gone_reports_count_once(visitor, restroom_id):
    for _ in range(3):
        await visitor.post_verification(restroom_id, "gone")

    assert await get_gone_state(visitor, restroom_id) == ("active", 1)


async def test_one_present_reactivates_a_gone_pin(visitor, restroom_id, report_gone):
    await report_gone(3)

    await visitor.post_verification(restroom_id, "present")

    assert await get_gone_state(visitor, restroom_id) == ("active", 0)


async def test_older_present_does_not_undo_newer_gone_reports(visitor, restroom_id, report_gone):
    await report_gone(3)

    await visitor.post_verification(restroom_id, "present", ageSeconds=3600)

    assert await get_gone_state(visitor, restroom_id) == ("reportedGone", 3)


async def test_gone_reports_older_than_a_present_do_not_count(visitor, restroom_id, report_gone):
    await visitor.post_verification(restroom_id, "present")

    await report_gone(3, ageSeconds=3600)

    assert await get_gone_state(visitor, restroom_id) == ("active", 0)


async def test_locked_badge_ends_7_days_after_the_latest_observation(clock, visitor, restroom_id):
    await visitor.post_verification(restroom_id, "locked", ageSeconds=3600)
    await visitor.post_verification(restroom_id, "locked", ageSeconds=7200)

    detail = await visitor.get_restroom(restroom_id)

    assert detail["lockedUntil"] == format_timestamp(get_now() + timedelta(days=7, hours=-1))


async def test_repeat_is_stored_once_and_awards_nothing_even_days_later(
    clock, visitor, restroom_id
):
    verification_id = str(uuid4())
    first = read_json(await visitor.post_verification(restroom_id, "present", id=verification_id))
    clock.shift(timedelta(days=2))

    second = read_json(await visitor.post_verification(restroom_id, "present", id=verification_id))

    assert second == {**first, "pointsAwarded": 0}
    assert await visitor.get_count("verifications") == 1


async def test_id_of_another_users_verification_conflicts(create_callers, restroom_id):
    first, second = await create_callers(2)
    verification = read_json(await first.post_verification(restroom_id, "present"))

    response = await second.post_verification(restroom_id, "gone", id=verification["id"])

    assert read_error(response) == (409, "id_conflict")


async def test_observation_cannot_be_in_the_future(visitor, restroom_id):
    response = await visitor.post_verification(restroom_id, "present", ageSeconds=-1)

    assert list(response.json()["fieldErrors"]) == ["ageSeconds"]


async def test_observation_cannot_precede_the_restroom(owner, visitor):
    restroom_id = await owner.add_restroom()

    await visitor.post_verification(restroom_id, "present", ageSeconds=100 * 86_400)

    detail = await visitor.get_restroom(restroom_id)
    assert detail["lastVerifiedAt"] == detail["createdAt"]
