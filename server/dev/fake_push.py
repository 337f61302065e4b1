from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from loopin.notifications.push import PushMessage, PushRefusedError


class FakePushService:
    """Logs messages instead of delivering them, or refuses them while `is_refusing` is set."""

    def __init__(self, *, is_refusing: bool = False) -> None:
        self.is_refusing = is_refusing
        self.sent: list[tuple[UUID, PushMessage]] = []

    async def send(self, session: AsyncSession, user_id: UUID, message: PushMessage) -> None:
        if self.is_refusing:
            raise PushRefusedError(f"simulated refusal of a {message.kind} message")
        self.sent.append((user_id, message))
        print(f"Push to {user_id}: {message.title}: {message.body}", flush=True)
