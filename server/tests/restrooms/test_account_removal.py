from sqlalchemy import select

from loopin.verifications.models import Verification


async def test_totals_lose_only_the_deleted_users_records(guest, create_callers, restroom_id):
    deleted, remaining = await create_callers(2)
    for caller, stars, fee in ((deleted, 1, "paid"), (remaining, 5, "free")):
        await caller.post_rating(restroom_id, stars)
        await caller.post_high_five(restroom_id)
        await caller.put_report(restroom_id, fee=fee)
        await caller.add_note(restroom_id)
        await caller.add_story(restroom_id)
    await deleted.put_report(restroom_id, wheelchair="yes", changingTable="no")
    await deleted.add_note(restroom_id)

    await deleted.post_account_deletion()

    expected = {
        "ratingAvg": 5,
        "ratingCount": 1,
        "highFiveCount": 1,
        "noteCount": 1,
        "storyCount": 1,
        "fee": "free",
        "wheelchair": "unknown",
        "changingTable": "unknown",
    }
    assert (await guest.get_restroom(restroom_id)).items() >= expected.items()


async def test_hidden_note_is_not_subtracted_twice(guest, visitor, moderator, restroom_id):
    await moderator.post_review(await visitor.add_note(restroom_id), "hide")

    await visitor.post_account_deletion()

    assert (await guest.get_restroom(restroom_id))["noteCount"] == 0
    assert await moderator.list_ids("/moderation/queue", state="hidden") == []


async def test_ownerless_pin_keeps_its_high_fives(guest, owner, visitor, restroom_id):
    await visitor.post_high_five(restroom_id)

    await owner.post_account_deletion()

    expected = {"createdBy": None, "contributor": None, "highFiveCount": 1}
    assert (await guest.get_restroom(restroom_id)).items() >= expected.items()


async def test_verifications_get_one_new_reporter_id_per_pin(owner, visitor, session_factory):
    for restroom_id in [await owner.add_restroom(), await owner.add_restroom()] * 2:
        await visitor.post_verification(restroom_id, "gone")

    await visitor.post_account_deletion()

    async with session_factory() as session:
        reporter_ids = (await session.scalars(select(Verification.reporter_id))).all()
    assert (len(reporter_ids), len(set(reporter_ids))) == (4, 2)
    assert visitor.id not in reporter_ids


async def test_case_closes_with_its_only_flag(visitor, moderator, restroom_id):
    await visitor.post_flag(f"/restrooms/{restroom_id}")

    await visitor.post_account_deletion()

    assert await moderator.list_ids("/moderation/queue") == []


async def test_case_stays_open_with_another_flag(create_callers, moderator, restroom_id):
    flaggers = await create_callers(2)
    for flagger in flaggers:
        await flagger.post_flag(f"/restrooms/{restroom_id}")

    await flaggers[0].post_account_deletion()

    [item] = await moderator.list_items("/moderation/queue")
    assert item["reasonCounts"] == [{"reason": "spam", "count": 1}]


async def test_auto_hidden_target_stays_reviewable_without_flags(
    create_callers, moderator, restroom_id
):
    flaggers = await create_callers(3)
    for flagger in flaggers:
        await flagger.post_flag(f"/restrooms/{restroom_id}")

    for flagger in flaggers:
        await flagger.post_account_deletion()

    assert await moderator.list_ids("/moderation/queue") == [restroom_id]
