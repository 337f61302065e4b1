from collections import defaultdict
from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession

from loopin.moderation.enums import CaseState, FlagTargetType
from loopin.moderation.models import Flag, ModerationCase
from loopin.moderation.schemas import (
    ModerationCounts,
    ModerationItem,
    ModerationQueuePage,
    ModerationQueueQuery,
    ReasonCount,
)
from loopin.notes.models import Note
from loopin.pagination import fetch_page
from loopin.points.author import Author
from loopin.restrooms.models import Restroom
from loopin.stories.models import Story
from loopin.users.models import User

# Ids are unique across the three tables, so at most one of Note and Story joins.
ITEMS = (
    select(
        ModerationCase.target_id.label("id"),
        ModerationCase.target_type,
        ModerationCase.flagged_at,
        func.coalesce(Note.text, Story.text, Restroom.name).label("text"),
        func.coalesce(Note.visibility, Story.visibility, Restroom.visibility).label("visibility"),
        Restroom.id.label("restroom_id"),
        Restroom.name.label("restroom_name"),
        Restroom.type.label("restroom_type"),
        User,
    )
    .select_from(ModerationCase)
    .outerjoin(Note, Note.id == ModerationCase.target_id)
    .outerjoin(Story, Story.id == ModerationCase.target_id)
    .outerjoin(
        Restroom,
        Restroom.id == func.coalesce(Note.restroom_id, Story.restroom_id, ModerationCase.target_id),
    )
    .outerjoin(User, User.id == func.coalesce(Note.user_id, Story.user_id, Restroom.created_by))
)


async def list_moderation_queue(
    session: AsyncSession, query: ModerationQueueQuery
) -> ModerationQueuePage:
    state = CaseState(query.state)
    statement = ITEMS.where(ModerationCase.state == state)
    if query.target_type is not None:
        statement = statement.where(ModerationCase.target_type == query.target_type)
    rows, next_cursor = await fetch_page(
        session, statement, query, ModerationCase.flagged_at, ModerationCase.target_id
    )
    reason_counts = await _count_reasons(session, state, [row["id"] for row in rows])
    items = [
        ModerationItem.model_validate(
            {
                **row,
                "author": row["User"] and Author.from_user(row["User"]),
                "reason_counts": reason_counts[row["id"]],
            }
        )
        for row in rows
    ]
    counts = await _count_cases(session, state)
    return ModerationQueuePage(items=items, next_cursor=next_cursor, counts=counts)


async def _count_reasons(
    session: AsyncSession, state: CaseState, target_ids: list[UUID]
) -> defaultdict[UUID, list[ReasonCount]]:
    """Return each target's reasons, most frequent first. An open case omits reviewed flags."""
    statement = select(Flag.target_id, Flag.reason, func.count()).where(
        Flag.target_id.in_(target_ids)
    )
    if state is CaseState.OPEN:
        statement = statement.where(~Flag.resolved)
    rows = await session.execute(
        statement.group_by(Flag.target_id, Flag.reason).order_by(func.count().desc(), Flag.reason)
    )
    reason_counts = defaultdict(list)
    for target_id, reason, count in rows:
        reason_counts[target_id].append(ReasonCount(reason=reason, count=count))
    return reason_counts


async def _count_cases(session: AsyncSession, state: CaseState) -> ModerationCounts:
    counts = (
        func.count().filter(ModerationCase.target_type == target_type).label(target_type)
        for target_type in FlagTargetType
    )
    result = await session.execute(select(*counts).where(ModerationCase.state == state))
    return ModerationCounts.model_validate(result.mappings().one())
