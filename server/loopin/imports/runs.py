"""The lock that serializes a source's imports, and the record of each run."""

from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

from sqlalchemy import func, select, update
from sqlalchemy.ext.asyncio import AsyncEngine

from loopin.clock import get_now
from loopin.database import create_session_factory
from loopin.imports.errors import ImportFailedError, ImportInProgressError
from loopin.imports.models import ImportOutcome, ImportRun
from loopin.notifications.events import publish_refresh_needed
from loopin.restrooms.enums import RestroomSource


@asynccontextmanager
async def lock_source(engine: AsyncEngine, source: RestroomSource) -> AsyncIterator[None]:
    """Hold the source's advisory lock, which PostgreSQL also releases if this process dies."""
    lock_id = func.hashtextextended(f"import:{source}", 0)
    async with engine.connect() as connection:
        if not await connection.scalar(select(func.pg_try_advisory_lock(lock_id))):
            raise ImportInProgressError(f"another {source} import is running")
        try:
            # No other process holds the lock, so a run that is still open has lost its process.
            await connection.execute(
                update(ImportRun)
                .where(ImportRun.source == source, ImportRun.outcome == ImportOutcome.RUNNING)
                .values(outcome=ImportOutcome.INTERRUPTED)
            )
            await connection.commit()
            yield
        finally:
            await connection.rollback()
            await connection.execute(select(func.pg_advisory_unlock(lock_id)))


@asynccontextmanager
async def record_run(engine: AsyncEngine, run: ImportRun) -> AsyncIterator[None]:
    """Save `run` before and after the block. The caller holds the source's lock."""
    async with create_session_factory(engine)() as session:
        session.add(run)
        await session.commit()
        try:
            yield
        except Exception as error:
            run.outcome = ImportOutcome.FAILED
            is_expected = isinstance(error, ImportFailedError)
            run.message = str(error) if is_expected else f"unexpected {type(error).__name__}"
            raise
        except BaseException:
            run.outcome = ImportOutcome.INTERRUPTED
            raise
        finally:
            run.finished_at = get_now()
            if run.created_count or run.updated_count or run.removed_count:
                await publish_refresh_needed(session)
            await session.commit()


async def list_runs(engine: AsyncEngine, limit: int) -> list[ImportRun]:
    """Return the latest runs, newest first."""
    async with create_session_factory(engine)() as session:
        runs = await session.scalars(select(ImportRun).order_by(ImportRun.id.desc()).limit(limit))
        return list(runs)


async def find_last_ended_run(
    engine: AsyncEngine, source: RestroomSource, region: str
) -> ImportRun | None:
    """Return the region's latest provider run that reached an outcome of its own."""
    async with create_session_factory(engine)() as session:
        return await session.scalar(
            select(ImportRun)
            .where(
                ImportRun.source == source,
                ImportRun.region == region,
                ImportRun.outcome.not_in([ImportOutcome.RUNNING, ImportOutcome.INTERRUPTED]),
            )
            .order_by(ImportRun.started_at.desc(), ImportRun.id.desc())
            .limit(1)
        )
