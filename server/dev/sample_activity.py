from collections.abc import Sequence
from datetime import timedelta
from random import Random
from uuid import UUID

import time_machine
from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from dev.sample_pins import add_usable_pins
from dev.sample_reports import add_flagged_content, add_unreliable_pins
from dev.sample_timeline import Timeline
from dev.sample_users import SAMPLE_USERS, SampleUser
from loopin.clock import get_now
from loopin.database import create_engine, create_session_factory
from loopin.restrooms.enums import RestroomSource
from loopin.restrooms.models import Restroom
from loopin.users.display_names import set_display_name
from loopin.users.models import User
from loopin.users.repository import get_or_create_user

ACCOUNT_AGE = timedelta(days=240)
ROUTINE_PERIOD_DAYS = 180
# The other imported restrooms stay unrated and unverified, as most real ones are.
VISITED_RESTROOM_COUNT = 12


async def create_sample_activity(database_url: str) -> None:
    """Create the sample users and their contributions. The imported restrooms must exist."""
    # SQLAlchemy discards prepared statements that predate their connection, so the replay needs
    # a new connection, opened at the earliest sample time.
    engine = create_engine(database_url)
    try:
        async with create_session_factory(engine).begin() as session:
            with time_machine.travel(get_now() - ACCOUNT_AGE):
                users = {sample: await _create_user(session, sample) for sample in SAMPLE_USERS}
            await _create_contributions(session, users)
    finally:
        await engine.dispose()


async def _create_contributions(session: AsyncSession, users: dict[SampleUser, User]) -> None:
    restroom_ids = await session.scalars(
        select(Restroom.id)
        .where(Restroom.source == RestroomSource.OSM)
        .order_by(Restroom.external_id)
        .limit(VISITED_RESTROOM_COUNT)
    )
    timeline = Timeline(session)
    add_usable_pins(timeline)
    add_unreliable_pins(timeline)
    add_flagged_content(timeline)
    _add_routine_visits(timeline, restroom_ids.all())
    await timeline.replay_actions(users)
    for user in users.values():
        user.push_enabled = True


async def _create_user(session: AsyncSession, sample: SampleUser) -> User:
    user = await get_or_create_user(session, sample.email)
    user.is_moderator = sample.is_moderator
    # Off during the replay, which would otherwise send months of notifications.
    user.push_enabled = False
    await set_display_name(session, user, sample.display_name)
    return user


def _add_routine_visits(timeline: Timeline, restroom_ids: Sequence[UUID]) -> None:
    for visitor in SAMPLE_USERS:
        random = Random(visitor.email)
        route = random.sample(restroom_ids, len(restroom_ids))
        for index in range(visitor.routine_visit_count):
            days_ago = (index + random.random()) * ROUTINE_PERIOD_DAYS / visitor.routine_visit_count
            restroom_id = route[index % len(route)]
            timeline.add_verification(days_ago, visitor, restroom_id)
            if index < len(route):
                timeline.add_rating(
                    days_ago, visitor, restroom_id, random.choice([2, 3, 4, 4, 4, 5])
                )
