import pytest

from loopin.attribute_reports.service import ATTRIBUTE_REPORT_LIMIT
from loopin.notes.service import NOTE_LIMIT
from loopin.rate_limits.service import record_rate_limit_event
from loopin.ratings.service import RATING_LIMIT
from loopin.stories.service import STORY_LIMIT
from loopin.verifications.service import VERIFICATION_LIMIT
from tests.callers import read_error

CASES = [
    (NOTE_LIMIT, 100, lambda caller, pin: caller.post_note(pin)),
    (STORY_LIMIT, 100, lambda caller, pin: caller.post_story(pin)),
    (RATING_LIMIT, 100, lambda caller, pin: caller.post_rating(pin, 3)),
    (VERIFICATION_LIMIT, 100, lambda caller, pin: caller.post_verification(pin, "gone")),
    (ATTRIBUTE_REPORT_LIMIT, 300, lambda caller, pin: caller.put_report(pin, fee="free")),
]


@pytest.mark.parametrize(
    ("limit", "max_count", "send"), CASES, ids=[limit.name for limit, *_ in CASES]
)
async def test_request_past_the_daily_limit_is_refused(
    clock, owner, visitor, session_factory, limit, max_count, send
):
    async with session_factory.begin() as session:
        for _ in range(max_count - 1):
            await record_rate_limit_event(session, limit, visitor.account.email)

    accepted = await send(visitor, await owner.add_restroom())
    refused = await send(visitor, await owner.add_restroom())

    assert accepted.is_success
    assert (read_error(refused), refused.headers["retry-after"]) == ((429, "rate_limited"), "86400")


async def test_account_deletion_does_not_reset_a_limit(owner, create_caller):
    for _ in range(30):
        await owner.add_restroom()
    await owner.post_account_deletion()
    recreated_owner = await create_caller(email=owner.account.email)

    response = await recreated_owner.post_restroom(allowDuplicate=True)

    assert read_error(response) == (429, "rate_limited")
