import asyncio
from datetime import timedelta

import pytest

from tests.callers import read_error


@pytest.mark.parametrize(("user_count", "is_listed"), [(2, True), (3, False)])
async def test_three_users_hide_a_target(guest, target, flag_as_new_users, user_count, is_listed):
    await flag_as_new_users(target.path, user_count)

    assert await target.is_listed_for(guest) is is_listed


async def test_one_users_flags_count_once(guest, visitor, moderator, target):
    for reason in ("spam", "wrong", "other"):
        assert (await visitor.post_flag(target.path, reason)).status_code == 201

    [item] = await moderator.list_items("/moderation/queue")

    assert item["reasonCounts"] == [{"reason": "other", "count": 1}]
    assert await target.is_listed_for(guest)


async def test_concurrent_flags_hide_a_note_once(guest, owner, create_callers, restroom_id):
    path = f"/notes/{await owner.add_note(restroom_id)}"

    responses = await asyncio.gather(*(user.post_flag(path) for user in await create_callers(6)))

    assert {response.status_code for response in responses} == {201}
    assert (await guest.get_restroom(restroom_id))["noteCount"] == 0


async def test_limit_of_5_flags_rolls_over_an_hour(clock, owner, visitor):
    *paths, sixth_path = [f"/restrooms/{await owner.add_restroom()}" for _ in range(6)]
    statuses = [(await visitor.post_flag(path)).status_code for path in paths]
    clock.shift(timedelta(seconds=3599))

    refused = await visitor.post_flag(sixth_path)
    clock.shift(timedelta(seconds=1))
    accepted = await visitor.post_flag(sixth_path)

    assert statuses == [201] * 5
    assert (read_error(refused), accepted.status_code) == ((429, "rate_limited"), 201)


async def test_author_sees_that_posts_are_hidden(owner, visitor, moderator, restroom_id):
    await moderator.post_review(await visitor.add_note(restroom_id), "hide")
    await moderator.post_review(await visitor.add_story(restroom_id), "hide")
    paths = [f"/restrooms/{restroom_id}/notes", f"/restrooms/{restroom_id}/stories"]

    own_posts = [
        post for path in [*paths, "/me/stories"] for post in await visitor.list_items(path)
    ]

    assert [post["status"] for post in own_posts] == ["hidden"] * 3
    assert [await owner.list_ids(path) for path in paths] == [[], []]


async def test_hidden_pin_is_open_to_its_owner_and_moderators(owner, moderator, restroom_id):
    await moderator.post_review(restroom_id, "hide")

    restrooms = [
        await owner.get_restroom(restroom_id),
        await moderator.get_restroom(restroom_id),
        *await owner.list_items("/me/restrooms"),
    ]

    assert [restroom["status"] for restroom in restrooms] == ["hidden"] * 3


@pytest.mark.parametrize("suffix", ["", "/notes", "/stories"])
async def test_hidden_pin_is_closed_to_others(guest, visitor, moderator, restroom_id, suffix):
    await moderator.post_review(restroom_id, "hide")

    for caller in (guest, visitor):
        response = await caller.request("GET", f"/restrooms/{restroom_id}{suffix}")
        assert read_error(response) == (404, "not_found")


async def test_story_does_not_name_a_hidden_pin(owner, visitor, moderator):
    restroom_id = await owner.add_restroom(name="Offensive name")
    await visitor.add_story(restroom_id)

    await moderator.post_review(restroom_id, "hide")

    [story] = await visitor.list_items("/me/stories")
    assert story["restroomName"] is None


async def test_editing_does_not_unhide(guest, owner, moderator, restroom_id):
    await moderator.post_review(restroom_id, "hide")

    await owner.patch_restroom(restroom_id, name="Edited")
    await owner.post_restroom(id=restroom_id)

    assert await guest.list_nearby_ids() == []
