from datetime import timedelta
from uuid import UUID

from sqlalchemy import except_, func, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from loopin.clock import get_now
from loopin.errors import ApiException, ErrorCode, NotFoundException
from loopin.locks import lock_row
from loopin.moderation.enums import CaseState, FlagReason, FlagTargetType, Visibility
from loopin.moderation.models import Flag, ModerationCase
from loopin.moderation.schemas import CreatedFlag
from loopin.moderation.targets import (
    MODEL_BY_TARGET_TYPE,
    find_target_type,
    lock_content,
    set_visibility,
)
from loopin.points.service import NO_AWARD
from loopin.rate_limits.service import RateLimit, consume_rate_limit
from loopin.users.models import User

FLAG_LIMIT = RateLimit("flag", 5, timedelta(hours=1))
AUTO_HIDE_FLAG_COUNT = 3


async def flag_target(
    session: AsyncSession,
    user: User,
    target_type: FlagTargetType,
    target_id: UUID,
    reason: FlagReason,
) -> CreatedFlag:
    """Add a flag, or change the reason of the caller's unresolved one."""
    target = await lock_content(session, MODEL_BY_TARGET_TYPE[target_type], target_id)
    if target.deleted_at is not None or target.visibility is Visibility.HIDDEN:
        raise NotFoundException(target_type, target_id)
    if target.author_id == user.id:
        raise ApiException(
            ErrorCode.OWN_CONTENT, f"{target_type} {target_id} belongs to the caller"
        )
    await _set_case_state(session, target_type, target_id, CaseState.OPEN)
    flag = await session.scalar(
        select(Flag).filter_by(target_id=target_id, user_id=user.id, resolved=False)
    )
    if flag is None:
        await consume_rate_limit(session, FLAG_LIMIT, user.rate_limit_key)
        flag = Flag(target_id=target_id, user_id=user.id)
        session.add(flag)
    flag.reason = reason
    if await _count_unreviewed_flaggers(session, target_id) >= AUTO_HIDE_FLAG_COUNT:
        await set_visibility(session, target, Visibility.AUTO_HIDDEN)
    return CreatedFlag(
        id=flag.id,
        target_type=target_type,
        target_id=target_id,
        reason=reason,
        created_at=flag.created_at,
        **dict(NO_AWARD),
    )


async def hide_target(session: AsyncSession, target_id: UUID) -> None:
    await _review_target(session, target_id, Visibility.HIDDEN, CaseState.HIDDEN)


async def restore_target(session: AsyncSession, target_id: UUID) -> None:
    await _review_target(session, target_id, Visibility.VISIBLE, CaseState.CLOSED)


async def set_moderator(session: AsyncSession, email: str, *, is_moderator: bool) -> bool:
    """Return False if no user has `email`."""
    user_id = await session.scalar(
        update(User)
        .filter_by(email=email.strip().lower())
        .values(is_moderator=is_moderator)
        .returning(User.id)
    )
    return user_id is not None


async def _review_target(
    session: AsyncSession, target_id: UUID, visibility: Visibility, state: CaseState
) -> None:
    target_type = await find_target_type(session, target_id)
    if target_type is None:
        raise NotFoundException("target", target_id)
    target = await lock_content(session, MODEL_BY_TARGET_TYPE[target_type], target_id)
    # An import can soft-delete a flagged restroom, whose case must still be reviewable.
    if target.deleted_at is not None and await session.get(ModerationCase, target_id) is None:
        raise NotFoundException(target_type, target_id)
    await _set_case_state(session, target_type, target_id, state)
    await session.execute(
        update(Flag).filter_by(target_id=target_id, resolved=False).values(resolved=True)
    )
    await set_visibility(session, target, visibility)


async def _set_case_state(
    session: AsyncSession, target_type: FlagTargetType, target_id: UUID, state: CaseState
) -> None:
    case = await lock_row(session, ModerationCase, target_id)
    if case is None:
        case = ModerationCase(target_id=target_id, target_type=target_type)
        session.add(case)
    if case.state in (None, CaseState.CLOSED):
        case.flagged_at = get_now()
    case.state = state


async def _count_unreviewed_flaggers(session: AsyncSession, target_id: UUID) -> int:
    """Count the flaggers, except those whose earlier flag a moderator has already reviewed."""
    flaggers = select(Flag.user_id).filter_by(target_id=target_id)
    unreviewed = except_(flaggers.filter_by(resolved=False), flaggers.filter_by(resolved=True))
    result = await session.execute(select(func.count()).select_from(unreviewed.subquery()))
    return result.scalar_one()
