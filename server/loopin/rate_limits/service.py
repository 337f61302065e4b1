import hashlib
import math
from dataclasses import dataclass
from datetime import timedelta

from sqlalchemy import delete, func, insert, select
from sqlalchemy.ext.asyncio import AsyncSession

from loopin.clock import get_now
from loopin.errors import ApiException, ErrorCode
from loopin.locks import acquire_advisory_lock
from loopin.rate_limits.models import RateLimitEvent


@dataclass(frozen=True)
class RateLimit:
    """At most `max_count` events per key in any rolling `window`."""

    name: str
    max_count: int
    window: timedelta


async def consume_rate_limit(session: AsyncSession, limit: RateLimit, key: str) -> int:
    """Count one event for `key` and return its id, or raise `rate_limited`."""
    await check_rate_limit(session, limit, key)
    return await record_rate_limit_event(session, limit, key)


async def check_rate_limit(session: AsyncSession, limit: RateLimit, key: str) -> int:
    """Return how many events `key` has left, or raise `rate_limited` if it has none.

    The key stays locked until the transaction ends, so the count holds across workers.
    """
    key_hash = _hash_key(limit, key)
    await acquire_advisory_lock(session, key_hash.hex())

    now = get_now()
    usage = await session.execute(
        select(func.count(), func.min(RateLimitEvent.expires_at)).where(
            RateLimitEvent.key_hash == key_hash, RateLimitEvent.expires_at > now
        )
    )
    event_count, earliest_expiry = usage.one()
    if event_count >= limit.max_count:
        raise ApiException(
            ErrorCode.RATE_LIMITED,
            f"rate limit {limit.name} allows {limit.max_count} "
            f"per {limit.window.total_seconds():.0f} seconds",
            retry_after_seconds=math.ceil((earliest_expiry - now).total_seconds()),
        )
    return limit.max_count - event_count


async def record_rate_limit_event(session: AsyncSession, limit: RateLimit, key: str) -> int:
    event_ids = await session.scalars(
        insert(RateLimitEvent)
        .values(key_hash=_hash_key(limit, key), expires_at=get_now() + limit.window)
        .returning(RateLimitEvent.id)
    )
    return event_ids.one()


async def delete_rate_limit_events(session: AsyncSession, event_ids: list[int]) -> None:
    await session.execute(delete(RateLimitEvent).where(RateLimitEvent.id.in_(event_ids)))


def _hash_key(limit: RateLimit, key: str) -> bytes:
    return hashlib.sha256(f"{limit.name}:{key}".encode()).digest()
