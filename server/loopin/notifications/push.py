from dataclasses import asdict, dataclass
from datetime import timedelta
from typing import Annotated, Protocol
from uuid import UUID

from fastapi import Depends, Request
from sqlalchemy.ext.asyncio import AsyncSession

from loopin.clock import get_now
from loopin.notifications.events import publish_account_change
from loopin.notifications.models import Notification, NotificationKind

NOTIFICATION_LIFETIME = timedelta(days=30)


@dataclass(frozen=True)
class PushMessage:
    kind: NotificationKind
    title: str
    body: str
    restroom_id: UUID | None = None
    actor_id: UUID | None = None


class PushRefusedError(Exception):
    """The push service did not accept the message."""


class PushService(Protocol):
    async def send(self, session: AsyncSession, user_id: UUID, message: PushMessage) -> None:
        """Deliver `message` if the transaction of `session` commits, or raise PushRefusedError."""


class WebSocketPushService:
    """Stores each message until a device acknowledges it on /events."""

    async def send(self, session: AsyncSession, user_id: UUID, message: PushMessage) -> None:
        expires_at = get_now() + NOTIFICATION_LIFETIME
        session.add(Notification(user_id=user_id, expires_at=expires_at, **asdict(message)))
        await publish_account_change(session, user_id)


async def get_push_service(request: Request) -> PushService:
    push_service: PushService = request.app.state.push_service
    return push_service


PushServiceDependency = Annotated[PushService, Depends(get_push_service)]
