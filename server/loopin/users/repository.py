from collections.abc import Iterable
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from loopin.users.models import User


async def get_or_create_user(session: AsyncSession, email: str) -> User:
    await session.execute(
        insert(User).values(email=email).on_conflict_do_nothing(index_elements=[User.email])
    )
    return (await session.scalars(select(User).where(User.email == email))).one()


async def lock_users(session: AsyncSession, user_ids: Iterable[UUID]) -> dict[UUID, User]:
    """Lock and reload the users that still exist, in the order that loopin.locks requires."""
    users = await session.scalars(
        select(User)
        .where(User.id.in_(user_ids))
        .order_by(User.id)
        .with_for_update(key_share=True)
        .execution_options(populate_existing=True)
    )
    return {user.id: user for user in users}
