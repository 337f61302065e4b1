from datetime import timedelta

from sqlalchemy import select

from dev.seed import seed_database_once
from loopin.clock import get_now
from loopin.points.ranks import RANKS, get_rank
from loopin.schemas import format_timestamp
from loopin.users.models import User
from tests.totals import list_inconsistent_totals

PREVIEW_AREA = {"lat": 60.1699, "lng": 24.9440, "radius": 2000}


async def test_sample_data_covers_every_rank_and_pin_state(
    client, engine, database_url, session_factory
):
    await seed_database_once(engine, database_url)

    restrooms = (await client.get("/restrooms", params=PREVIEW_AREA)).json()["items"]
    async with session_factory() as session:
        rank_ids = {get_rank(points).id for points in await session.scalars(select(User.points))}
    now, stale_before = map(format_timestamp, [get_now(), get_now() - timedelta(days=90)])
    gone = [r for r in restrooms if r["status"] == "reportedGone"]
    stale = [r for r in restrooms if (r["lastVerifiedAt"] or r["createdAt"]) < stale_before]
    assert rank_ids == {rank.id for rank in RANKS}
    assert {r["type"] for r in gone} == {r["type"] for r in stale} == {"portable", "permanent"}
    assert any((r["lockedUntil"] or "") > now for r in restrooms)
    assert restrooms[0]["openingSchedule"]["validUntil"] > now
    assert not await list_inconsistent_totals(session_factory)


async def test_database_with_a_user_is_not_seeded(client, engine, database_url, create_account):
    await create_account()

    await seed_database_once(engine, database_url)

    assert (await client.get("/restrooms", params=PREVIEW_AREA)).json()["items"] == []
