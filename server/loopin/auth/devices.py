"""Signed-in devices and the rotation of their refresh tokens."""

from datetime import timedelta
from uuid import UUID

from pydantic import SecretStr
from sqlalchemy import delete, select
from sqlalchemy.ext.asyncio import AsyncSession

from loopin.auth.models import Device, RefreshToken, WatchPlatform
from loopin.auth.schemas import TokenPair
from loopin.auth.tokens import (
    AccessClaims,
    encode_access_token,
    generate_opaque_token,
    hash_opaque_token,
)
from loopin.clock import get_now
from loopin.errors import ApiException, ErrorCode
from loopin.notifications.events import publish_account_change
from loopin.users.models import User

DEVICE_IDLE_LIFETIME = timedelta(days=180)
MAX_UNUSED_SUCCESSOR_COUNT = 10


async def sign_in_device(
    session: AsyncSession,
    user_id: UUID,
    secret: SecretStr,
    *,
    watch_name: str | None = None,
    watch_platform: WatchPlatform | None = None,
) -> TokenPair:
    device = Device(
        user_id=user_id,
        watch_name=watch_name,
        watch_platform=watch_platform,
        expires_at=get_now() + DEVICE_IDLE_LIFETIME,
    )
    session.add(device)
    await session.flush()
    return _issue_tokens(session, device, secret, generation=0)


async def rotate_tokens(session: AsyncSession, refresh_token: str, secret: SecretStr) -> TokenPair:
    """Exchange `refresh_token` for a successor.

    It stays valid until a successor is first used, so a client that lost the reply can retry.
    """
    token_hash = hash_opaque_token(refresh_token)
    device = await session.scalar(
        select(Device)
        .join(RefreshToken)
        .where(RefreshToken.token_hash == token_hash, Device.expires_at > get_now())
        .with_for_update(of=Device, key_share=True)
    )
    # Read after the lock is held: a concurrent rotation may have revoked the token.
    token = await session.get(RefreshToken, token_hash)
    if device is None or token is None:
        raise ApiException(ErrorCode.UNAUTHORIZED, "refreshToken is unknown, expired or revoked")

    await _revoke_superseded_tokens(session, token)
    device.expires_at = get_now() + DEVICE_IDLE_LIFETIME
    return _issue_tokens(session, device, secret, generation=token.generation + 1)


async def sign_out_device(session: AsyncSession, refresh_token: str) -> None:
    user_id = await session.scalar(
        delete(Device)
        .where(
            Device.id == RefreshToken.device_id,
            RefreshToken.token_hash == hash_opaque_token(refresh_token),
        )
        .returning(Device.user_id)
    )
    if user_id is not None:
        await publish_account_change(session, user_id)


async def find_signed_in_user(session: AsyncSession, claims: AccessClaims) -> User | None:
    """Return None once the device has signed out or the account has been deleted."""
    users = await session.scalars(select(User).join(Device).where(Device.id == claims.device_id))
    return users.one_or_none()


async def _revoke_superseded_tokens(session: AsyncSession, token: RefreshToken) -> None:
    """Keep `token` and its newest successors, leaving room for one more."""
    newest_successor_hashes = (
        select(RefreshToken.token_hash)
        .where(RefreshToken.device_id == token.device_id)
        .where(RefreshToken.generation > token.generation)
        .order_by(RefreshToken.created_at.desc())
        .limit(MAX_UNUSED_SUCCESSOR_COUNT - 1)
    )
    await session.execute(
        delete(RefreshToken).where(
            RefreshToken.device_id == token.device_id,
            RefreshToken.token_hash != token.token_hash,
            RefreshToken.token_hash.not_in(newest_successor_hashes),
        )
    )


def _issue_tokens(
    session: AsyncSession, device: Device, secret: SecretStr, generation: int
) -> TokenPair:
    refresh_token = generate_opaque_token()
    session.add(
        RefreshToken(
            token_hash=hash_opaque_token(refresh_token), device_id=device.id, generation=generation
        )
    )
    claims = AccessClaims(user_id=device.user_id, device_id=device.id)
    return TokenPair(
        access_token=encode_access_token(claims, secret),
        refresh_token=refresh_token,
        user_id=device.user_id,
    )
