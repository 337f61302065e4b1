"""Applies a listing to the stored restrooms. docs/data.md states the rules."""

from uuid import UUID, uuid4

from rich.progress import Progress
from sqlalchemy.ext.asyncio import AsyncConnection, AsyncEngine

from loopin.imports import staging
from loopin.imports.models import ImportOutcome, ImportRun
from loopin.imports.records import Listing, SourceRecord
from loopin.imports.regions import Region
from loopin.imports.repository import soft_delete_restrooms, upsert_restrooms

# A user's write waits for at most one batch.
BATCH_SIZE = 500
MAX_UNFORCED_ABSENT_COUNT = 5
MAX_UNFORCED_ABSENT_SHARE = 0.2


async def apply_listing(
    engine: AsyncEngine, run: ImportRun, listing: Listing, progress: Progress, *, force: bool
) -> None:
    """Write the differences, and set the outcome and the counts of `run`.

    The listing is read to its end first, so one that is truncated changes nothing.
    """
    async with engine.begin() as connection:
        importable_count, skipped_counts = await staging.stage_records(
            connection, progress.track(listing.records, description="Reading")
        )
        run.skipped_counts = dict(skipped_counts)
        removed_ids = await staging.list_withdrawn_ids(connection, run.source)
        if listing.covered_region:
            removed_ids += await _list_removable_ids(connection, run, listing.covered_region, force)
        elif run.region is not None:
            run.outcome = ImportOutcome.PARTIAL
            run.message = "the provider's pages changed during the crawl; nothing was removed"

        task = progress.add_task("Writing", total=importable_count)
        changes = await connection.stream(staging.select_changed_records(run.source))
        async for rows in changes.partitions(BATCH_SIZE):
            records_by_id = {row.id or uuid4(): SourceRecord(*row[1:]) for row in rows}
            await upsert_restrooms(engine, run.source, records_by_id)
            created_count = sum(row.id is None for row in rows)
            run.created_count += created_count
            run.updated_count += len(rows) - created_count
            progress.advance(task, len(rows))
        run.unchanged_count = importable_count - run.created_count - run.updated_count
        progress.advance(task, run.unchanged_count)

    for start in range(0, len(removed_ids), BATCH_SIZE):
        batch = removed_ids[start : start + BATCH_SIZE]
        await soft_delete_restrooms(engine, batch)
        run.removed_count += len(batch)
    if run.outcome is ImportOutcome.RUNNING:
        run.outcome = ImportOutcome.SUCCEEDED


async def _list_removable_ids(
    connection: AsyncConnection, run: ImportRun, region: Region, force: bool
) -> list[UUID]:
    """Return the absent restrooms, unless so many are absent that the provider may be wrong."""
    absent_ids = await staging.list_absent_ids(connection, run.source, region)
    if force or len(absent_ids) <= MAX_UNFORCED_ABSENT_COUNT:
        return absent_ids
    live_count = await staging.count_live_restrooms(connection, run.source, region)
    if len(absent_ids) <= MAX_UNFORCED_ABSENT_SHARE * live_count:
        return absent_ids
    run.outcome = ImportOutcome.NEEDS_FORCE
    run.message = (
        f"{len(absent_ids)} of {live_count} restrooms are absent and were kept; "
        "run the import with --force to remove them"
    )
    return []
