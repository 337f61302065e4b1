import logging
from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import delete, select
from sqlalchemy.ext.asyncio import AsyncSession

from loopin.clock import get_now
from loopin.notifications.events import LocatedRestroom
from loopin.notifications.models import Notification, NotificationKind
from loopin.notifications.push import PushMessage, PushRefusedError, PushService
from loopin.users.models import Block, User

logger = logging.getLogger(__name__)


async def notify_high_five(
    session: AsyncSession,
    push_service: PushService,
    owner: User,
    giver: User,
    restroom: LocatedRestroom,
) -> None:
    # The text carries the giver's display name, which the owner has chosen not to see.
    if await session.get(Block, (owner.id, giver.id)):
        return
    message = PushMessage(
        kind=NotificationKind.HIGH_FIVE_RECEIVED,
        title="You got a high-five",
        body=f"{giver.display_name} says thanks for a restroom you added.",
        restroom_id=restroom.id,
        actor_id=giver.id,
    )
    await _send_message(session, push_service, owner, message)


async def notify_promotion(
    session: AsyncSession, push_service: PushService, user: User, rank_name: str
) -> None:
    message = PushMessage(
        kind=NotificationKind.PROMOTION,
        title=f"You’re a {rank_name}",
        body="You reached a new rank. Somebody made it in time because of you.",
    )
    await _send_message(session, push_service, user, message)


async def list_pending_notifications(
    session: AsyncSession, user_id: UUID, limit: int
) -> Sequence[Notification]:
    """Return the oldest `limit` unacknowledged notifications."""
    notifications = await session.scalars(
        select(Notification)
        .where(Notification.user_id == user_id, Notification.expires_at > get_now())
        .order_by(Notification.created_at, Notification.id)
        .limit(limit)
    )
    return notifications.all()


async def acknowledge_notification(
    session: AsyncSession, user_id: UUID, notification_id: UUID
) -> None:
    await session.execute(
        delete(Notification).where(
            Notification.id == notification_id, Notification.user_id == user_id
        )
    )


async def delete_pending_notifications(session: AsyncSession, user_id: UUID) -> None:
    await session.execute(delete(Notification).where(Notification.user_id == user_id))


async def _send_message(
    session: AsyncSession, push_service: PushService, user: User, message: PushMessage
) -> None:
    if not user.push_enabled:
        return
    try:
        await push_service.send(session, user.id, message)
    except PushRefusedError:
        logger.warning("The push service refused a %s message", message.kind)
