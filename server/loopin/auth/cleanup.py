from sqlalchemy import delete
from sqlalchemy.ext.asyncio import AsyncSession

from loopin.auth.models import Device, PairingCode, SignInCode
from loopin.clock import get_now
from loopin.notifications.models import Notification
from loopin.rate_limits.models import RateLimitEvent


async def delete_expired_records(session: AsyncSession) -> None:
    """Delete expired codes, devices with their tokens, notifications and rate-limit events."""
    now = get_now()
    for model in (SignInCode, PairingCode, Device, Notification, RateLimitEvent):
        await session.execute(delete(model).where(model.expires_at <= now))
