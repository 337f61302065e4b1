"""Holds a listing in a temporary table, so that PostgreSQL compares it and memory stays flat."""

from collections import Counter
from collections.abc import Iterable
from itertools import islice
from typing import Any
from uuid import UUID

from sqlalchemy import (
    Column,
    MetaData,
    Select,
    Table,
    Text,
    and_,
    exists,
    func,
    or_,
    select,
    text,
    tuple_,
)
from sqlalchemy.ext.asyncio import AsyncConnection

from loopin.imports.bulk_insert import build_bulk_insert
from loopin.imports.records import Record, SkippedRecord, SkipReason, SourceRecord
from loopin.imports.regions import Region, build_region_filter
from loopin.restrooms.enums import RestroomSource
from loopin.restrooms.models import Restroom

BATCH_SIZE = 5_000
WITHDRAWAL_REASONS = (SkipReason.PRIVATE, SkipReason.DISUSED)
SOURCE_COLUMNS = [Restroom.__table__.c[name] for name in SourceRecord._fields]

staged_records = Table(
    "staged_records",
    MetaData(),
    *(
        Column(column.name, column.type, primary_key=column.name == "external_id")
        for column in SOURCE_COLUMNS
    ),
    Column("skip_reason", Text),
    prefixes=["TEMPORARY"],
    postgresql_on_commit="DROP",
)


async def stage_records(
    connection: AsyncConnection, records: Iterable[Record]
) -> tuple[int, Counter[str]]:
    """Fill the table until the transaction ends. Return the importable and skipped counts."""
    await connection.run_sync(staged_records.create)
    skipped_counts = Counter[str]()
    identified_count = 0
    iterator = iter(records)
    while batch := list(islice(iterator, BATCH_SIZE)):
        rows = []
        for record in batch:
            if isinstance(record, SourceRecord):
                rows.append(record._asdict() | {"skip_reason": None})
            elif record.external_id is None:
                skipped_counts[record.reason] += 1
            else:
                rows.append(_build_skipped_row(record))
        if rows:
            await connection.execute(
                build_bulk_insert(staged_records, rows).on_conflict_do_nothing()
            )
        identified_count += len(rows)

    # With statistics from before an earlier bulk import, the comparison gets a quadratic plan.
    await connection.execute(text("ANALYZE staged_records, restrooms (source, external_id)"))
    reason = staged_records.c.skip_reason
    result = await connection.execute(select(reason, func.count()).group_by(reason))
    staged_counts = dict(result.all())
    skipped_counts[SkipReason.DUPLICATE] = identified_count - sum(staged_counts.values())
    importable_count = staged_counts.pop(None, 0)
    return importable_count, skipped_counts + Counter(staged_counts)


def _build_skipped_row(record: SkippedRecord) -> dict[str, Any]:
    identity = {"external_id": record.external_id, "skip_reason": record.reason}
    return dict.fromkeys(SourceRecord._fields) | identity


def select_changed_records(source: RestroomSource) -> Select[*tuple[Any, ...]]:
    """Select the stored restroom's id, or NULL, and the fields of each new or changed record."""
    staged_columns = [staged_records.c[name] for name in SourceRecord._fields]
    is_match = and_(Restroom.source == source, Restroom.external_id == staged_records.c.external_id)
    return (
        select(Restroom.id, *staged_columns)
        .select_from(staged_records.outerjoin(Restroom, is_match))
        .where(
            staged_records.c.skip_reason.is_(None),
            or_(
                tuple_(*staged_columns).is_distinct_from(tuple_(*SOURCE_COLUMNS)),
                Restroom.deleted_at.is_not(None),
            ),
        )
    )


async def list_withdrawn_ids(connection: AsyncConnection, source: RestroomSource) -> list[UUID]:
    """Return the restrooms whose record has become private or disused."""
    ids = await connection.scalars(
        _select_live_ids(source).where(
            Restroom.external_id == staged_records.c.external_id,
            staged_records.c.skip_reason.in_(WITHDRAWAL_REASONS),
        )
    )
    return list(ids)


async def list_absent_ids(
    connection: AsyncConnection, source: RestroomSource, region: Region
) -> list[UUID]:
    is_listed = exists().where(staged_records.c.external_id == Restroom.external_id)
    ids = await connection.scalars(
        _select_live_ids(source).where(build_region_filter(region), ~is_listed)
    )
    return list(ids)


async def count_live_restrooms(
    connection: AsyncConnection, source: RestroomSource, region: Region
) -> int:
    query = _select_live_ids(source).where(build_region_filter(region))
    return (await connection.scalars(query.with_only_columns(func.count(Restroom.id)))).one()


def _select_live_ids(source: RestroomSource) -> Select[UUID]:
    return select(Restroom.id).where(Restroom.source == source, Restroom.deleted_at.is_(None))
