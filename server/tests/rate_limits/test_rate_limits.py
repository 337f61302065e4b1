import asyncio
from dataclasses import replace
from datetime import timedelta

import pytest

from loopin.errors import ApiException
from loopin.rate_limits.service import RateLimit, consume_rate_limit

LIMIT = RateLimit("test", 3, timedelta(hours=1))


@pytest.fixture
def consume_event(session_factory, clock):
    """Return a function that returns None if the event is allowed, else the seconds to wait."""

    async def consume_event(limit=LIMIT, key="key"):
        try:
            async with session_factory.begin() as session:
                await consume_rate_limit(session, limit, key)
        except ApiException as exception:
            return exception.retry_after_seconds
        return None

    return consume_event


async def test_concurrent_events_do_not_exceed_the_limit(consume_event):
    results = await asyncio.gather(*(consume_event() for _ in range(20)))

    assert results.count(None) == LIMIT.max_count


async def test_window_rolls_one_event_at_a_time(consume_event, clock):
    for _ in range(3):
        await consume_event()
        clock.shift(timedelta(minutes=10))

    assert await consume_event() == 30 * 60
    clock.shift(timedelta(minutes=30))
    assert [await consume_event(), await consume_event()] == [None, 10 * 60]


async def test_keys_and_limits_are_counted_separately(consume_event):
    for _ in range(3):
        await consume_event()

    assert await consume_event(key="other") is None
    assert await consume_event(limit=replace(LIMIT, name="other")) is None


async def test_rolled_back_event_does_not_count(session_factory, consume_event):
    async with session_factory() as session:
        for _ in range(3):
            await consume_rate_limit(session, LIMIT, "key")
        await session.rollback()

    assert await consume_event() is None
