from uuid import UUID

from sqlalchemy import delete, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from loopin.errors import ApiException, ErrorCode
from loopin.pagination import PageQuery, fetch_page
from loopin.points.author import Author
from loopin.users.models import Block, User
from loopin.users.repository import lock_users
from loopin.users.schemas import BlockedUserPage

MAX_BLOCK_COUNT = 1000


async def list_blocked_authors(
    session: AsyncSession, blocker_id: UUID, page: PageQuery
) -> BlockedUserPage:
    statement = (
        select(User).join(Block, Block.blocked_id == User.id).where(Block.blocker_id == blocker_id)
    )
    rows, next_cursor = await fetch_page(
        session, statement, page, Block.created_at, Block.blocked_id
    )
    return BlockedUserPage(
        items=[Author.from_user(row["User"]) for row in rows], next_cursor=next_cursor
    )


async def create_block(session: AsyncSession, blocker_id: UUID, blocked_id: UUID) -> None:
    if blocker_id == blocked_id:
        raise ApiException(ErrorCode.OWN_CONTENT, "userId must not be the caller's id")
    if (await lock_users(session, [blocker_id, blocked_id])).keys() != {blocker_id, blocked_id}:
        raise ApiException(ErrorCode.NOT_FOUND, f"user {blocked_id} does not exist")
    if await session.get(Block, (blocker_id, blocked_id)):
        return
    block_counts = await session.scalars(select(func.count()).where(Block.blocker_id == blocker_id))
    if block_counts.one() >= MAX_BLOCK_COUNT:
        raise ApiException(ErrorCode.FORBIDDEN, f"a user can block at most {MAX_BLOCK_COUNT} users")
    session.add(Block(blocker_id=blocker_id, blocked_id=blocked_id))


async def delete_block(session: AsyncSession, blocker_id: UUID, blocked_id: UUID) -> None:
    await session.execute(
        delete(Block).where(Block.blocker_id == blocker_id, Block.blocked_id == blocked_id)
    )
