import asyncio
import random
from collections import Counter
from uuid import uuid4

import pytest

from tests.totals import list_inconsistent_totals

RECORD_ID = str(uuid4())


async def count_statuses(requests):
    return Counter(response.status_code for response in await asyncio.gather(*requests))


@pytest.mark.parametrize(
    ("send", "expected_points"),
    [
        pytest.param(lambda user, pin: user.post_high_five(pin), (11, 0), id="high-five"),
        pytest.param(lambda user, pin: user.post_rating(pin, 4), (10, 2), id="rating"),
        pytest.param(lambda user, pin: user.post_verification(pin, "gone"), (10, 5), id="verify"),
        pytest.param(
            lambda user, pin: user.post_verification(pin, "gone", id=RECORD_ID),
            (10, 5),
            id="verify with id",
        ),
        pytest.param(lambda user, pin: user.post_note(pin, id=RECORD_ID), (10, 2), id="note"),
        pytest.param(lambda user, _: user.post_restroom(id=RECORD_ID, lat=1), (10, 10), id="pin"),
    ],
)
async def test_20_concurrent_copies_award_points_once(
    owner, visitor, restroom_id, session_factory, send, expected_points
):
    statuses = await count_statuses(send(visitor, restroom_id) for _ in range(20))

    assert statuses == {201: 20}
    assert (await owner.get_points(), await visitor.get_points()) == expected_points
    assert await list_inconsistent_totals(session_factory) == []


async def test_40_concurrent_new_pins_leave_30(owner):
    statuses = await count_statuses(owner.post_restroom(allowDuplicate=True) for _ in range(40))

    assert statuses == {201: 30, 429: 10}
    assert (len(await owner.list_nearby_ids()), await owner.get_points()) == (30, 300)


async def test_one_of_the_users_who_race_for_an_id_gets_it(create_callers):
    callers = await create_callers(8)

    statuses = await count_statuses(caller.post_restroom(id=RECORD_ID) for caller in callers)

    assert statuses == {201: 1, 409: 7}


async def test_mutual_high_fives_do_not_deadlock(create_callers):
    callers = await create_callers(5)
    pins = {caller: await caller.add_restroom() for caller in callers}

    statuses = await count_statuses(
        giver.post_high_five(pins[owner]) for giver in callers for owner in pins.keys() - {giver}
    )

    assert statuses == {201: 20}
    assert [await caller.get_points() for caller in callers] == [14] * 5


@pytest.mark.parametrize("seed", range(2))
async def test_mixed_writes_and_account_deletions_keep_every_total(
    create_callers, moderator, session_factory, seed
):
    generator = random.Random(seed)
    choose = generator.choice
    callers = await create_callers(8)
    pins = [await caller.add_restroom() for caller in callers[:4]]
    notes = [await caller.add_note(choose(pins)) for caller in callers]
    stories = [await caller.add_story(choose([*pins, None])) for caller in callers]
    writes = [
        lambda user: user.post_rating(choose(pins), generator.randint(1, 5)),
        lambda user: user.delete(f"/restrooms/{choose(pins)}/ratings"),
        lambda user: user.post_verification(choose(pins), choose(["present", "gone", "gone"])),
        lambda user: user.post_high_five(choose(pins)),
        lambda user: user.put_report(choose(pins), fee=choose(["free", "paid", None])),
        lambda user: user.patch_restroom(choose(pins), name="Edited"),
        lambda user: user.post_note(choose(pins)),
        lambda user: user.post_story(choose(pins)),
        lambda user: user.delete(f"/notes/{choose(notes)}"),
        lambda user: user.post_flag(f"/notes/{choose(notes[:3])}"),
        lambda user: user.post_flag(f"/stories/{choose(stories[:3])}"),
        lambda user: user.request("PUT", f"/me/blocks/{choose(callers).id}"),
        lambda _: moderator.post_review(choose(notes + stories), choose(["hide", "restore"])),
    ]
    requests = [choose(writes)(choose(callers)) for _ in range(150)]
    for caller in generator.sample(callers, 5):
        requests.insert(generator.randrange(60, 130), caller.post_account_deletion())

    pending_requests = iter(requests)

    async def run_client():
        return [(await request).status_code for request in pending_requests]

    statuses_by_client = await asyncio.gather(*(run_client() for _ in range(10)))

    assert max(map(max, statuses_by_client)) < 500
    assert await list_inconsistent_totals(session_factory) == []
