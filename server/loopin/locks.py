"""Locks that last until the transaction ends.

Every transaction locks in this order, and rows of one table in id order, so none can deadlock:

1. users
2. advisory locks
3. restrooms
4. notes and stories
5. moderation cases
"""

from typing import TypeVar
from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession

from loopin.database import Base

Model = TypeVar("Model", bound=Base)


async def lock_row(session: AsyncSession, model: type[Model], row_id: UUID) -> Model | None:
    """Lock a row and return its current state, or None if it does not exist."""
    # key_share renders FOR NO KEY UPDATE, which does not block other rows' foreign key checks.
    return await session.get(
        model, row_id, with_for_update={"key_share": True}, populate_existing=True
    )


async def acquire_advisory_lock(session: AsyncSession, key: str) -> None:
    await session.execute(select(func.pg_advisory_xact_lock(func.hashtextextended(key, 0))))
