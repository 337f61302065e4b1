"""Writes imported restrooms. Each call is one short transaction that locks rows in id order."""

from collections.abc import Mapping, Sequence
from uuid import UUID

from sqlalchemy import bindparam, update
from sqlalchemy.ext.asyncio import AsyncEngine

from loopin.clock import get_now
from loopin.hours.schedule import build_opening_schedule
from loopin.imports.bulk_insert import build_bulk_insert
from loopin.imports.records import SourceRecord
from loopin.restrooms.enums import RestroomSource
from loopin.restrooms.models import Restroom

REFRESHED_COLUMN_NAMES = (*SourceRecord._fields, "opening_schedule", "updated_at", "deleted_at")


async def upsert_restrooms(
    engine: AsyncEngine, source: RestroomSource, records_by_id: Mapping[UUID, SourceRecord]
) -> None:
    now = get_now()
    rows = [
        {
            **record._asdict(),
            "id": restroom_id,
            "source": source,
            "opening_schedule": build_opening_schedule(record.hours, record.lat, record.lng, now),
            "created_at": now,
            "updated_at": now,
            "deleted_at": None,
        }
        for restroom_id, record in sorted(records_by_id.items())
    ]
    statement = build_bulk_insert(Restroom.metadata.tables[Restroom.__tablename__], rows)
    statement = statement.on_conflict_do_update(
        index_elements=[Restroom.id],
        # Naming a column of a unique key would take a lock that blocks users' foreign keys.
        set_={
            name: statement.excluded[name]
            for name in REFRESHED_COLUMN_NAMES
            if name != "external_id"
        },
    )
    async with engine.begin() as connection:
        await connection.execute(statement)


async def soft_delete_restrooms(engine: AsyncEngine, restroom_ids: Sequence[UUID]) -> None:
    now = get_now()
    async with engine.begin() as connection:
        await connection.execute(
            update(Restroom)
            .where(Restroom.id == bindparam("restroom_id"))
            .values(deleted_at=now, updated_at=now),
            [{"restroom_id": restroom_id} for restroom_id in sorted(restroom_ids)],
        )
