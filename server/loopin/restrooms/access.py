"""Who may read a restroom or contribute to it."""

from uuid import UUID

from sqlalchemy import ColumnElement, and_, exists, or_, select
from sqlalchemy.ext.asyncio import AsyncSession

from loopin.errors import ApiException, ErrorCode, NotFoundException
from loopin.locks import lock_row
from loopin.restrooms.models import Restroom
from loopin.users.models import User


def is_readable_by(viewer: User | None) -> ColumnElement[bool]:
    """Return the condition for reads: a hidden restroom stays open to its owner and moderators."""
    if viewer is None:
        return and_(Restroom.is_public)
    if viewer.is_moderator:
        return Restroom.deleted_at.is_(None)
    is_own = and_(Restroom.created_by == viewer.id, Restroom.deleted_at.is_(None))
    return or_(Restroom.is_public, is_own)


async def require_readable_restroom(
    session: AsyncSession, viewer: User | None, restroom_id: UUID
) -> None:
    is_readable = exists().where(Restroom.id == restroom_id, is_readable_by(viewer))
    if not await session.scalar(select(is_readable)):
        raise NotFoundException("restroom", restroom_id)


async def lock_public_restroom(session: AsyncSession, restroom_id: UUID) -> Restroom:
    restroom = await lock_row(session, Restroom, restroom_id)
    if restroom is None or not restroom.is_public:
        raise NotFoundException("restroom", restroom_id)
    return restroom


async def lock_visited_restroom(
    session: AsyncSession, visitor: User, restroom_id: UUID
) -> Restroom:
    """Lock a public restroom for an action that its owner may not take."""
    restroom = await lock_public_restroom(session, restroom_id)
    if restroom.created_by == visitor.id:
        raise ApiException(ErrorCode.OWN_CONTENT, f"restroom {restroom_id} belongs to the caller")
    return restroom
