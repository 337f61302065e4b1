"""Locking, ownership and visibility of restrooms, notes and stories."""

from typing import TypeVar
from uuid import UUID

from sqlalchemy import delete, literal, select, union_all
from sqlalchemy.ext.asyncio import AsyncSession

from loopin.clock import get_now
from loopin.errors import ApiException, ErrorCode, IdConflictException, NotFoundException
from loopin.locks import acquire_advisory_lock, lock_row
from loopin.moderation.enums import FlagTargetType, Visibility
from loopin.moderation.models import ModerationCase
from loopin.notes.models import Note
from loopin.notifications.events import publish_restroom_change
from loopin.notifications.schemas import RestroomChange
from loopin.posts.models import Post
from loopin.restrooms.models import Restroom
from loopin.stories.models import Story
from loopin.users.models import User

Target = Restroom | Post
Content = TypeVar("Content", bound=Target)

MODEL_BY_TARGET_TYPE: dict[FlagTargetType, type[Target]] = {
    FlagTargetType.RESTROOM: Restroom,
    FlagTargetType.NOTE: Note,
    FlagTargetType.STORY: Story,
}


async def find_target_type(session: AsyncSession, content_id: UUID) -> FlagTargetType | None:
    lookups = (
        select(literal(target_type.value)).where(model.id == content_id)
        for target_type, model in MODEL_BY_TARGET_TYPE.items()
    )
    target_type = await session.scalar(union_all(*lookups))
    return None if target_type is None else FlagTargetType(target_type)


async def lock_content(session: AsyncSession, model: type[Content], content_id: UUID) -> Content:
    """Lock a row, soft-deleted or not. A post's restroom is locked first, as it holds the count."""
    if issubclass(model, Post):
        restroom_id = await session.scalar(select(model.restroom_id).filter_by(id=content_id))
        if restroom_id is not None:
            await lock_row(session, Restroom, restroom_id)
    content = await lock_row(session, model, content_id)
    if content is None:
        raise NotFoundException(model.__name__.lower(), content_id)
    return content


async def lock_own_content(
    session: AsyncSession, model: type[Content], user: User, content_id: UUID
) -> Content:
    content = await lock_content(session, model, content_id)
    if content.author_id != user.id:
        raise ApiException(
            ErrorCode.FORBIDDEN,
            f"{model.__name__.lower()} {content_id} does not belong to the caller",
        )
    return content


async def find_repeated_content(
    session: AsyncSession, model: type[Content], user: User, content_id: UUID
) -> Content | None:
    """Lock what `user` has already created under `content_id`, or reserve the id and return None.

    Moderation addresses a target by its id alone, so an id is unique across the three tables.
    """
    await acquire_advisory_lock(session, str(content_id))
    target_type = await find_target_type(session, content_id)
    if target_type is None:
        return None
    if MODEL_BY_TARGET_TYPE[target_type] is not model:
        raise IdConflictException(content_id)
    content = await lock_content(session, model, content_id)
    if content.author_id != user.id:
        raise IdConflictException(content_id)
    if content.deleted_at is not None:
        raise NotFoundException(target_type, content_id)
    return content


async def soft_delete_content(session: AsyncSession, content: Target) -> None:
    """The row stays, so that a delayed repeat of its create request cannot restore it."""
    was_public = content.is_public
    content.deleted_at = get_now()
    await session.execute(delete(ModerationCase).filter_by(target_id=content.id))
    if was_public:
        await propagate_visibility_change(session, content, is_public=False)


async def set_visibility(session: AsyncSession, content: Target, visibility: Visibility) -> None:
    was_public = content.is_public
    content.visibility = visibility
    if content.is_public != was_public:
        await propagate_visibility_change(session, content, is_public=content.is_public)


async def propagate_visibility_change(
    session: AsyncSession, content: Target, *, is_public: bool
) -> None:
    """Update counts and subscribers after `content` has entered or left public reads."""
    if isinstance(content, Restroom):
        change = RestroomChange.ADDED if is_public else RestroomChange.REMOVED
        await publish_restroom_change(session, content, change)
    elif content.restroom_id is not None:
        restroom = await session.get_one(Restroom, content.restroom_id)
        difference = 1 if is_public else -1
        if isinstance(content, Note):
            restroom.note_count += difference
        else:
            restroom.story_count += difference
        await publish_restroom_change(session, restroom, RestroomChange.CHANGED)
