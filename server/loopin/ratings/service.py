from datetime import timedelta
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from loopin.errors import NotFoundException
from loopin.locks import lock_row
from loopin.notifications.events import publish_restroom_change
from loopin.notifications.push import PushService
from loopin.notifications.schemas import RestroomChange
from loopin.points.models import PointKind
from loopin.points.service import award_points
from loopin.rate_limits.service import RateLimit, consume_rate_limit
from loopin.ratings import schemas
from loopin.ratings.models import Rating
from loopin.restrooms.access import lock_visited_restroom
from loopin.restrooms.models import Restroom
from loopin.users.models import User

RATING_LIMIT = RateLimit("rating", 100, timedelta(days=1))


async def rate_restroom(
    session: AsyncSession, push_service: PushService, user: User, restroom_id: UUID, stars: int
) -> schemas.CreatedRating:
    restroom = await lock_visited_restroom(session, user, restroom_id)
    rating = await _find_rating(session, user, restroom_id)
    if rating is None or rating.stars != stars:
        await consume_rate_limit(session, RATING_LIMIT, user.rate_limit_key)
        await publish_restroom_change(session, restroom, RestroomChange.CHANGED)
    if rating is None:
        rating = Rating(restroom_id=restroom_id, user_id=user.id, stars=stars)
        session.add(rating)
        restroom.rating_sum += stars
        restroom.rating_count += 1
        user.rating_count += 1
    else:
        restroom.rating_sum += stars - rating.stars
        rating.stars = stars
    await session.flush()
    award = await award_points(session, push_service, user, PointKind.RATE, restroom_id)
    return schemas.CreatedRating.combine(schemas.Rating.model_validate(rating), award)


async def delete_rating(session: AsyncSession, user: User, restroom_id: UUID) -> None:
    restroom = await lock_row(session, Restroom, restroom_id)
    if restroom is None:
        raise NotFoundException("restroom", restroom_id)
    if rating := await _find_rating(session, user, restroom_id):
        await session.delete(rating)
        restroom.rating_sum -= rating.stars
        restroom.rating_count -= 1
        user.rating_count -= 1
        await publish_restroom_change(session, restroom, RestroomChange.CHANGED)


async def _find_rating(session: AsyncSession, user: User, restroom_id: UUID) -> Rating | None:
    return await session.scalar(select(Rating).filter_by(restroom_id=restroom_id, user_id=user.id))
