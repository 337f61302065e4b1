from datetime import timedelta

from loopin.moderation.service import set_moderator
from tests.callers import STORY_TEXT

QUEUE = "/moderation/queue"


async def test_queue_has_one_item_with_content_author_and_reasons(
    owner, moderator, target, flag_as_new_users
):
    await flag_as_new_users(target.path, 1, "offensive")
    await flag_as_new_users(target.path, 2, "wrong")

    [item] = await moderator.list_items(QUEUE)

    expected = {
        "id": target.id,
        "targetType": target.type,
        "text": STORY_TEXT,
        "restroomType": "permanent",
        "visibility": "autoHidden",
        "reasonCounts": [{"reason": "wrong", "count": 2}, {"reason": "offensive", "count": 1}],
    }
    assert item.items() >= expected.items()
    assert item["author"]["id"] == str(owner.id)


async def test_queue_filters_by_type(owner, visitor, moderator, restroom_id):
    story_id = await owner.add_story(None)
    await visitor.post_flag(f"/stories/{story_id}")
    await visitor.post_flag(f"/restrooms/{restroom_id}")

    assert await moderator.list_ids(QUEUE, targetType="story") == [story_id]


async def test_queue_counts_ignore_the_type_filter(visitor, moderator, restroom_id):
    await visitor.post_flag(f"/restrooms/{restroom_id}")

    page = await moderator.get_json(QUEUE, targetType="story")

    assert page["counts"] == {"restroom": 1, "note": 0, "story": 0}


async def test_queue_is_paged_newest_first(clock, owner, visitor, moderator):
    older_id, newer_id = await owner.add_restroom(), await owner.add_restroom()
    await visitor.post_flag(f"/restrooms/{older_id}")
    clock.shift(timedelta(seconds=1))
    await visitor.post_flag(f"/restrooms/{newer_id}")

    first_page = await moderator.get_json(QUEUE, limit=1)

    assert first_page["items"][0]["id"] == newer_id
    assert await moderator.list_ids(QUEUE, cursor=first_page["nextCursor"]) == [older_id]


async def test_hide_moves_the_target_to_the_hidden_filter(guest, visitor, moderator, target):
    await visitor.post_flag(target.path)

    response = await moderator.post_review(target.id, "hide")

    [item] = await moderator.list_items(QUEUE, state="hidden")
    assert (response.status_code, item["visibility"]) == (204, "hidden")
    assert item["reasonCounts"] == [{"reason": "spam", "count": 1}]
    assert await moderator.list_ids(QUEUE) == []
    assert not await target.is_listed_for(guest)


async def test_restore_undoes_a_hide(guest, moderator, target):
    await moderator.post_review(target.id, "hide")

    await moderator.post_review(target.id, "restore")

    assert await target.is_listed_for(guest)
    assert await moderator.list_ids(QUEUE, state="hidden") == []


async def test_same_users_cannot_hide_a_restored_target(
    guest, moderator, target, flag_as_new_users
):
    flaggers = await flag_as_new_users(target.path, 3)
    await moderator.post_review(target.id, "restore")

    for flagger in flaggers:
        await flagger.post_flag(target.path, "other")

    [item] = await moderator.list_items(QUEUE)
    assert item["reasonCounts"] == [{"reason": "other", "count": 3}]
    assert await target.is_listed_for(guest)


async def test_new_users_can_hide_a_restored_target(guest, moderator, target, flag_as_new_users):
    await flag_as_new_users(target.path, 3)
    await moderator.post_review(target.id, "restore")

    await flag_as_new_users(target.path, 3)

    assert not await target.is_listed_for(guest)


async def test_restore_keeps_gone_reports(guest, moderator, create_callers, restroom_id):
    for caller in await create_callers(3):
        await caller.post_verification(restroom_id, "gone")
    await moderator.post_review(restroom_id, "hide")

    await moderator.post_review(restroom_id, "restore")

    assert (await guest.get_restroom(restroom_id))["status"] == "reportedGone"


async def test_deleted_target_leaves_the_queue(owner, visitor, moderator, target):
    await visitor.post_flag(target.path)

    await owner.delete(target.path)

    assert await moderator.list_ids(QUEUE) == []
    assert (await moderator.post_review(target.id, "hide")).status_code == 404


async def test_moderator_flag_applies_from_the_next_request(visitor, session_factory):
    statuses = []
    for is_moderator in (True, False):
        async with session_factory.begin() as session:
            await set_moderator(session, visitor.account.email.upper(), is_moderator=is_moderator)
        statuses.append((await visitor.request("GET", QUEUE)).status_code)

    assert statuses == [200, 403]
