"""Keyset pagination, newest first: a page costs the same at any depth."""

from collections.abc import Sequence
from datetime import UTC, datetime, timedelta
from typing import Annotated, Any
from uuid import UUID

from fastapi import Query
from pydantic import Field
from sqlalchemy import RowMapping, Select, tuple_
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import InstrumentedAttribute

from loopin.schemas import ApiModel

EPOCH = datetime(1970, 1, 1, tzinfo=UTC)
MICROSECOND = timedelta(microseconds=1)


class PageQuery(ApiModel):
    cursor: str | None = Field(
        default=None,
        pattern=r"^[0-9]{1,17}_[0-9a-f]{32}$",
        description="`nextCursor` of the previous page",
    )
    limit: int = Field(default=20, ge=1, le=100)


PageParameters = Annotated[PageQuery, Query()]


async def fetch_page(
    session: AsyncSession,
    statement: Select[*tuple[Any, ...]],
    page: PageQuery,
    time_column: InstrumentedAttribute[datetime],
    id_column: InstrumentedAttribute[UUID],
) -> tuple[Sequence[RowMapping], str | None]:
    """Return one page of `statement`'s rows, and the cursor of the next page if there is one."""
    if page.cursor is not None:
        statement = statement.where(tuple_(time_column, id_column) < _decode_cursor(page.cursor))
    result = await session.execute(
        statement.add_columns(time_column.label("cursor_time"), id_column.label("cursor_id"))
        .order_by(time_column.desc(), id_column.desc())
        .limit(page.limit + 1)
    )
    rows = result.mappings().all()
    if len(rows) <= page.limit:
        return rows, None
    last_row = rows[page.limit - 1]
    return rows[: page.limit], _encode_cursor(last_row["cursor_time"], last_row["cursor_id"])


def _encode_cursor(time: datetime, record_id: UUID) -> str:
    return f"{(time - EPOCH) // MICROSECOND}_{record_id.hex}"


def _decode_cursor(cursor: str) -> tuple[datetime, UUID]:
    microseconds, record_id = cursor.split("_")
    return EPOCH + int(microseconds) * MICROSECOND, UUID(record_id)
