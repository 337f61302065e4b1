"""The only code that changes points. Callers hold the user's row lock."""

from datetime import timedelta
from uuid import UUID

from sqlalchemy import exists, select
from sqlalchemy.ext.asyncio import AsyncSession

from loopin.clock import get_now
from loopin.moderation.content import ModeratedContent
from loopin.notifications.push import PushService
from loopin.notifications.service import notify_promotion
from loopin.points.models import PointEvent, PointKind
from loopin.points.ranks import get_rank
from loopin.points.schemas import Award
from loopin.users.models import User

POINTS_BY_KIND = {
    PointKind.ADD_PIN: 10,
    PointKind.VERIFY: 5,
    PointKind.RATE: 2,
    PointKind.NOTE: 2,
    PointKind.HIGH_FIVE_RECEIVED: 1,
}
VERIFY_AWARD_INTERVAL = timedelta(hours=24)
REVERSAL_WINDOW = timedelta(minutes=10)

NO_AWARD = Award(points_awarded=0, promoted_rank=None)


async def get_available_points(
    session: AsyncSession, user_id: UUID, kind: PointKind, ref_id: UUID
) -> int:
    """Return the points of `kind`, or 0 if the user has already had them for `ref_id`."""
    if kind not in (PointKind.RATE, PointKind.VERIFY):
        return POINTS_BY_KIND[kind]
    earlier_award = exists().where(
        PointEvent.user_id == user_id, PointEvent.kind == kind, PointEvent.ref_id == ref_id
    )
    if kind is PointKind.VERIFY:
        earlier_award = earlier_award.where(
            PointEvent.created_at > get_now() - VERIFY_AWARD_INTERVAL
        )
    return 0 if await session.scalar(select(earlier_award)) else POINTS_BY_KIND[kind]


async def award_points(
    session: AsyncSession, push_service: PushService, user: User, kind: PointKind, ref_id: UUID
) -> Award:
    points = await get_available_points(session, user.id, kind, ref_id)
    if points == 0:
        return NO_AWARD
    previous_rank = get_rank(user.points)
    _add_event(session, user, kind, points, ref_id)
    rank = get_rank(user.points)
    if rank == previous_rank:
        return Award(points_awarded=points, promoted_rank=None)
    await notify_promotion(session, push_service, user, rank.name)
    return Award(points_awarded=points, promoted_rank=rank)


def reverse_recent_award(
    session: AsyncSession, user: User, kind: PointKind, content: ModeratedContent
) -> None:
    """Subtract the points for deleted `content` if it is at most REVERSAL_WINDOW old."""
    if get_now() - content.created_at <= REVERSAL_WINDOW:
        _add_event(session, user, kind, -POINTS_BY_KIND[kind], content.id)


def _add_event(
    session: AsyncSession, user: User, kind: PointKind, points: int, ref_id: UUID
) -> None:
    session.add(PointEvent(user_id=user.id, kind=kind, points=points, ref_id=ref_id))
    user.points += points
