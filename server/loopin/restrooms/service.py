from datetime import timedelta
from typing import Any
from uuid import UUID, uuid4

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from loopin.clock import get_now
from loopin.errors import ApiException, ErrorCode, NotFoundException
from loopin.hours.schedule import build_opening_schedule
from loopin.moderation.targets import find_repeated_content, lock_own_content, soft_delete_content
from loopin.notifications.events import publish_restroom_change
from loopin.notifications.push import PushService
from loopin.notifications.schemas import RestroomChange
from loopin.pagination import PageQuery, fetch_page
from loopin.points.models import PointKind
from loopin.points.service import NO_AWARD, award_points, reverse_recent_award
from loopin.rate_limits.service import RateLimit, consume_rate_limit
from loopin.restrooms import schemas
from loopin.restrooms.detail import get_restroom_detail
from loopin.restrooms.enums import RestroomSource
from loopin.restrooms.models import Restroom
from loopin.restrooms.nearby import DUPLICATE_RADIUS_METERS, find_duplicate
from loopin.restrooms.projection import RESTROOM_COLUMNS
from loopin.users.models import User

NEW_RESTROOM_LIMIT = RateLimit("new_restroom", 30, timedelta(days=1))


async def create_restroom(
    session: AsyncSession, push_service: PushService, user: User, body: schemas.RestroomCreate
) -> schemas.CreatedRestroom:
    """Create a restroom, or update it if its owner repeats the request."""
    restroom_id = body.id or uuid4()
    # Without the defaults, so that a delayed repeat of a Quick Pin does not erase later edits.
    values = body.model_dump(by_alias=False, exclude_unset=True, exclude={"id", "allow_duplicate"})
    if restroom := await find_repeated_content(session, Restroom, user, restroom_id):
        await _update_restroom(session, restroom, values)
        award = NO_AWARD
    else:
        restroom = Restroom(id=restroom_id, source=RestroomSource.COMMUNITY, created_by=user.id)
        _assign_fields(restroom, values)
        if not body.allow_duplicate:
            await _refuse_duplicate(session, body)
        await consume_rate_limit(session, NEW_RESTROOM_LIMIT, user.rate_limit_key)
        session.add(restroom)
        user.restroom_count += 1
        award = await award_points(session, push_service, user, PointKind.ADD_PIN, restroom_id)
        await publish_restroom_change(session, restroom, RestroomChange.ADDED)
    detail = await get_restroom_detail(session, user, restroom_id)
    return schemas.CreatedRestroom.combine(detail, award)


async def update_restroom(
    session: AsyncSession, user: User, restroom_id: UUID, body: schemas.RestroomUpdate
) -> schemas.RestroomDetail:
    restroom = await lock_own_content(session, Restroom, user, restroom_id)
    if restroom.deleted_at is not None:
        raise NotFoundException("restroom", restroom_id)
    await _update_restroom(session, restroom, body.model_dump(by_alias=False, exclude_unset=True))
    return await get_restroom_detail(session, user, restroom_id)


async def delete_restroom(session: AsyncSession, user: User, restroom_id: UUID) -> None:
    restroom = await lock_own_content(session, Restroom, user, restroom_id)
    if restroom.deleted_at is not None:
        return
    _assign_fields(restroom, {"name": None, "hours": None, "access_note": None})
    await soft_delete_content(session, restroom)
    user.restroom_count -= 1
    reverse_recent_award(session, user, PointKind.ADD_PIN, restroom)


async def list_own_restrooms(
    session: AsyncSession, user: User, page: PageQuery
) -> schemas.RestroomPage:
    statement = select(*RESTROOM_COLUMNS).where(
        Restroom.created_by == user.id, Restroom.deleted_at.is_(None)
    )
    rows, next_cursor = await fetch_page(session, statement, page, Restroom.created_at, Restroom.id)
    return schemas.RestroomPage(
        items=[schemas.Restroom.model_validate(row) for row in rows], next_cursor=next_cursor
    )


async def _update_restroom(
    session: AsyncSession, restroom: Restroom, values: dict[str, Any]
) -> None:
    # Subscribers to the old position must also learn that the restroom has moved away.
    await publish_restroom_change(session, restroom, RestroomChange.CHANGED)
    _assign_fields(restroom, values)
    await publish_restroom_change(session, restroom, RestroomChange.CHANGED)


def _assign_fields(restroom: Restroom, values: dict[str, Any]) -> None:
    for name, value in values.items():
        setattr(restroom, name, value)
    # Devices without a fix report 0,0. A PATCH can reach it one coordinate at a time.
    if restroom.lat == 0 and restroom.lng == 0:
        message = "lat and lng must not both be 0"
        raise ApiException(
            ErrorCode.VALIDATION_FAILED, message, field_errors={"lat": message, "lng": message}
        )
    restroom.updated_at = get_now()
    restroom.opening_schedule = build_opening_schedule(
        restroom.hours, restroom.lat, restroom.lng, restroom.updated_at
    )


async def _refuse_duplicate(session: AsyncSession, fields: schemas.RestroomFields) -> None:
    if duplicate := await find_duplicate(session, fields):
        raise ApiException(
            ErrorCode.DUPLICATE_RESTROOM,
            f"restroom {duplicate.id} of the same type is within {DUPLICATE_RADIUS_METERS} m",
            existing_restroom=duplicate,
        )
