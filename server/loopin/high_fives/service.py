from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from loopin.errors import ApiException, ErrorCode
from loopin.high_fives import schemas
from loopin.high_fives.models import HighFive
from loopin.notifications.events import publish_restroom_change
from loopin.notifications.push import PushService
from loopin.notifications.schemas import RestroomChange
from loopin.notifications.service import notify_high_five
from loopin.points.models import PointKind
from loopin.points.service import NO_AWARD, award_points
from loopin.restrooms.access import lock_visited_restroom
from loopin.restrooms.models import Restroom
from loopin.users.models import User
from loopin.users.repository import lock_users


async def give_high_five(
    session: AsyncSession, push_service: PushService, giver: User, restroom_id: UUID
) -> schemas.CreatedHighFive:
    """`giver` must be unlocked: both users are locked here, in id order."""
    owner = await _lock_giver_and_owner(session, giver, restroom_id)
    restroom = await lock_visited_restroom(session, giver, restroom_id)
    high_five = await session.scalar(
        select(HighFive).filter_by(restroom_id=restroom_id, from_user_id=giver.id)
    )
    if high_five is None:
        if owner is None:
            raise ApiException(ErrorCode.NO_OWNER, f"restroom {restroom_id} has no owner")
        high_five = HighFive(restroom_id=restroom_id, from_user_id=giver.id, to_user_id=owner.id)
        session.add(high_five)
        restroom.high_five_count += 1
        await session.flush()
        await notify_high_five(session, push_service, owner, giver, restroom)
        await award_points(session, push_service, owner, PointKind.HIGH_FIVE_RECEIVED, restroom_id)
        await publish_restroom_change(session, restroom, RestroomChange.CHANGED)
    return schemas.CreatedHighFive.combine(schemas.HighFive.model_validate(high_five), NO_AWARD)


async def _lock_giver_and_owner(
    session: AsyncSession, giver: User, restroom_id: UUID
) -> User | None:
    """Return the restroom's owner, if it has one."""
    owner_id = await session.scalar(select(Restroom.created_by).filter_by(id=restroom_id))
    users_by_id = await lock_users(session, [giver.id, owner_id or giver.id])
    if giver.id not in users_by_id:
        raise ApiException(ErrorCode.UNAUTHORIZED, "the caller's account has been deleted")
    return None if owner_id is None else users_by_id.get(owner_id)
