from typing import Any

from sqlalchemy import ColumnElement, RowMapping, Select, and_, case, exists, or_, select
from sqlalchemy.ext.asyncio import AsyncSession

from loopin.pagination import PageQuery, fetch_page
from loopin.points.author import Author
from loopin.posts.models import Post
from loopin.posts.schemas import ContentStatus
from loopin.users.models import Block, User


def select_posts(model: type[Post], viewer: User | None) -> Select[*tuple[Any, ...]]:
    """Select the fields of schemas.Post from the posts that `viewer` may read."""
    status = case((model.is_public, ContentStatus.VISIBLE.value), else_=ContentStatus.HIDDEN.value)
    return (
        select(model.id, model.text, model.created_at, status.label("status"), User)
        .join(User, User.id == model.user_id)
        .where(_is_readable_by(model, viewer))
    )


async def fetch_post(session: AsyncSession, statement: Select[*tuple[Any, ...]]) -> dict[str, Any]:
    return _add_author((await session.execute(statement)).mappings().one())


async def fetch_post_page(
    session: AsyncSession, model: type[Post], statement: Select[*tuple[Any, ...]], page: PageQuery
) -> dict[str, Any]:
    rows, next_cursor = await fetch_page(session, statement, page, model.created_at, model.id)
    return {"items": [_add_author(row) for row in rows], "next_cursor": next_cursor}


def _add_author(row: RowMapping) -> dict[str, Any]:
    return {**row, "author": Author.from_user(row["User"])}


def _is_readable_by(model: type[Post], viewer: User | None) -> ColumnElement[bool]:
    if viewer is None:
        return and_(model.is_public)
    is_blocked = exists().where(Block.blocker_id == viewer.id, Block.blocked_id == model.user_id)
    return and_(
        model.deleted_at.is_(None), or_(model.is_public, model.user_id == viewer.id), ~is_blocked
    )
