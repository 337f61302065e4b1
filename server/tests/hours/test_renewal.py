from datetime import datetime, timedelta

import pytest
from sqlalchemy import select

from loopin.hours import renewal
from loopin.hours.renewal import renew_schedules
from loopin.restrooms.models import Restroom


@pytest.fixture
def add_restrooms(session_factory):
    async def add_restrooms(*hours_values):
        async with session_factory.begin() as session:
            session.add_all(
                Restroom(source="community", type="permanent", lat=60.17, lng=24.94, hours=hours)
                for hours in hours_values
            )

    return add_restrooms


async def get_schedule(session_factory):
    async with session_factory() as session:
        return await session.scalar(select(Restroom.opening_schedule))


async def test_renewal_extends_an_expired_schedule(engine, session_factory, add_restrooms, clock):
    await add_restrooms("24/7")
    await renew_schedules(engine)
    expired_schedule = await get_schedule(session_factory)
    clock.shift(timedelta(days=30))

    await renew_schedules(engine)

    renewed_schedule = await get_schedule(session_factory)
    extension = datetime.fromisoformat(renewed_schedule["validUntil"]) - datetime.fromisoformat(
        expired_schedule["validUntil"]
    )
    assert extension > timedelta(days=28)


async def test_second_renewal_on_one_day_rewrites_nothing(engine, add_restrooms, clock):
    await add_restrooms("24/7", "ask at the desk", None)

    assert [await renew_schedules(engine), await renew_schedules(engine)] == [1, 0]


async def test_renewal_reaches_every_batch(engine, add_restrooms, monkeypatch):
    monkeypatch.setattr(renewal, "BATCH_SIZE", 2)
    await add_restrooms(*["24/7"] * 5)

    assert await renew_schedules(engine) == 5
