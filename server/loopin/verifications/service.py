from datetime import datetime, timedelta
from uuid import UUID, uuid4

from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession

from loopin.clock import get_now
from loopin.errors import IdConflictException
from loopin.locks import acquire_advisory_lock
from loopin.notifications.events import publish_restroom_change
from loopin.notifications.push import PushService
from loopin.notifications.schemas import RestroomChange
from loopin.points.models import PointKind
from loopin.points.service import NO_AWARD, award_points
from loopin.rate_limits.service import RateLimit, consume_rate_limit
from loopin.restrooms.access import lock_visited_restroom
from loopin.restrooms.models import Restroom
from loopin.users.models import User
from loopin.verifications import schemas
from loopin.verifications.models import Verification, VerificationOutcome

VERIFICATION_LIMIT = RateLimit("verification", 100, timedelta(days=1))
LOCKED_BADGE_DURATION = timedelta(days=7)


async def verify_restroom(
    session: AsyncSession,
    push_service: PushService,
    user: User,
    restroom_id: UUID,
    body: schemas.VerificationCreate,
) -> schemas.CreatedVerification:
    verification_id = body.id or uuid4()
    await acquire_advisory_lock(session, str(verification_id))
    if verification := await session.get(Verification, verification_id):
        if (verification.reporter_id, verification.restroom_id) != (user.id, restroom_id):
            raise IdConflictException(verification_id)
        award = NO_AWARD
    else:
        restroom = await lock_visited_restroom(session, user, restroom_id)
        await consume_rate_limit(session, VERIFICATION_LIMIT, user.rate_limit_key)
        now = get_now()
        verification = Verification(
            id=verification_id,
            restroom_id=restroom_id,
            reporter_id=user.id,
            outcome=body.outcome,
            # An earlier "present" would make a new restroom stale.
            observed_at=max(now - timedelta(seconds=body.age_seconds), restroom.created_at),
            created_at=now,
        )
        session.add(verification)
        user.verification_count += 1
        await _apply_verification(session, restroom, verification)
        award = await award_points(session, push_service, user, PointKind.VERIFY, restroom_id)
    return schemas.CreatedVerification.combine(
        schemas.Verification.model_validate(verification), award
    )


async def _apply_verification(
    session: AsyncSession, restroom: Restroom, verification: Verification
) -> None:
    """Update the totals by observation time, since queued verifications arrive out of order."""
    observed_at = verification.observed_at
    if verification.outcome is VerificationOutcome.LOCKED:
        restroom.locked_until = _get_later_time(
            restroom.locked_until, observed_at + LOCKED_BADGE_DURATION
        )
    else:
        if verification.outcome is VerificationOutcome.PRESENT:
            restroom.last_verified_at = _get_later_time(restroom.last_verified_at, observed_at)
        restroom.gone_reports = await _count_gone_reporters(session, restroom)
    await publish_restroom_change(session, restroom, RestroomChange.CHANGED)


async def _count_gone_reporters(session: AsyncSession, restroom: Restroom) -> int:
    statement = select(func.count(Verification.reporter_id.distinct())).where(
        Verification.restroom_id == restroom.id, Verification.outcome == VerificationOutcome.GONE
    )
    if restroom.last_verified_at is not None:
        statement = statement.where(Verification.observed_at > restroom.last_verified_at)
    return (await session.execute(statement)).scalar_one()


def _get_later_time(current: datetime | None, candidate: datetime) -> datetime:
    return candidate if current is None else max(current, candidate)
