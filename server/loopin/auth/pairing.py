"""Watch pairing: a watch exchanges a phone's single-use code for tokens of its own."""

from datetime import timedelta
from uuid import UUID

from pydantic import SecretStr
from sqlalchemy import delete, select
from sqlalchemy.ext.asyncio import AsyncSession

from loopin.auth import schemas
from loopin.auth.devices import sign_in_device
from loopin.auth.models import Device, PairingCode
from loopin.auth.tokens import generate_opaque_token, hash_opaque_token
from loopin.clock import get_now
from loopin.errors import ApiException, ErrorCode
from loopin.notifications.events import publish_account_change
from loopin.rate_limits.service import RateLimit, consume_rate_limit
from loopin.users.repository import lock_users

PAIRING_CODE_LIFETIME = timedelta(minutes=10)
PAIRING_CODES_PER_USER = RateLimit("pairing_codes", 20, timedelta(hours=1))


async def issue_pairing_code(
    session: AsyncSession, user_id: UUID, device_id: UUID
) -> schemas.PairingCode:
    device = await session.get(Device, device_id, with_for_update={"read": True})
    # A lost watch could otherwise pair a replacement for itself before it is unpaired.
    if device is None or device.watch_platform is not None:
        raise ApiException(ErrorCode.FORBIDDEN, "only a signed-in phone can create a pairing code")
    await consume_rate_limit(session, PAIRING_CODES_PER_USER, str(user_id))

    code = generate_opaque_token()
    expires_at = get_now() + PAIRING_CODE_LIFETIME
    session.add(
        PairingCode(code_hash=hash_opaque_token(code), device_id=device.id, expires_at=expires_at)
    )
    return schemas.PairingCode(code=code, expires_at=expires_at)


async def pair_watch(
    session: AsyncSession, redemption: schemas.PairingCodeRedemption, secret: SecretStr
) -> schemas.TokenPair:
    user_id = await _consume_pairing_code(session, redemption.code)
    if user_id is None:
        raise ApiException(
            ErrorCode.INVALID_PAIRING_CODE, "code is unknown, expired or already used"
        )
    return await sign_in_device(
        session, user_id, secret, watch_name=redemption.name, watch_platform=redemption.platform
    )


async def list_paired_watches(session: AsyncSession, user_id: UUID) -> list[schemas.Watch]:
    rows = await session.execute(
        select(
            Device.id,
            Device.watch_name.label("name"),
            Device.watch_platform.label("platform"),
            Device.created_at.label("paired_at"),
        )
        .where(
            Device.user_id == user_id,
            Device.watch_platform.is_not(None),
            Device.expires_at > get_now(),
        )
        .order_by(Device.created_at.desc(), Device.id)
    )
    return [schemas.Watch.model_validate(row) for row in rows]


async def revoke_watch(session: AsyncSession, user_id: UUID, watch_id: UUID) -> None:
    await session.execute(
        delete(Device).where(
            Device.id == watch_id, Device.user_id == user_id, Device.watch_platform.is_not(None)
        )
    )
    await publish_account_change(session, user_id)


async def _consume_pairing_code(session: AsyncSession, code: str) -> UUID | None:
    """Delete a live `code` and return the id of the user who created it."""
    is_match = PairingCode.code_hash == hash_opaque_token(code)
    user_id = await session.scalar(
        select(Device.user_id).join(PairingCode).where(is_match, PairingCode.expires_at > get_now())
    )
    if user_id is None:
        return None
    # The user is locked before the code, in the same order as account deletion.
    await lock_users(session, [user_id])
    deleted = await session.scalar(delete(PairingCode).where(is_match).returning(PairingCode))
    return user_id if deleted else None
