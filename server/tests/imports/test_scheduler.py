from datetime import timedelta

import pytest
from sqlalchemy import func, select

from loopin.clock import get_now
from loopin.imports.errors import ImportInProgressError
from loopin.imports.models import ImportRun
from loopin.imports.runs import list_runs, lock_source
from loopin.imports.settings import ImportSettings
from loopin.rate_limits.models import RateLimitEvent
from loopin.restrooms.enums import RestroomSource
from loopin.scheduler import create_scheduler, run_cleanup, run_due_imports


@pytest.fixture
def run_import_job(engine, session_factory):
    """Each call stands for a new scheduler process, since the job keeps no state of its own."""
    return lambda: run_due_imports(engine, ImportSettings())


async def list_outcomes(engine):
    return [run.outcome for run in reversed(await list_runs(engine, 10))]


async def test_every_job_is_due_at_startup(engine, clock):
    jobs = create_scheduler(engine, ImportSettings()).get_jobs()

    assert {job.name: job.next_run_time for job in jobs} == dict.fromkeys(
        ["run_due_imports", "run_schedule_renewal", "run_cleanup"], get_now()
    )


async def test_restart_does_not_repeat_a_recent_import(provider, run_import_job, clock):
    await run_import_job()
    clock.shift(timedelta(days=6))

    await run_import_job()

    assert len(provider.requests) == 1


async def test_import_missed_while_stopped_runs_once(provider, run_import_job, clock):
    await run_import_job()
    clock.shift(timedelta(days=30))

    await run_import_job()
    await run_import_job()

    assert len(provider.requests) == 2


async def test_import_whose_process_died_runs_again(engine, session_factory, run_import_job):
    async with session_factory.begin() as session:
        session.add(ImportRun(source=RestroomSource.OSM, region="helsinki"))

    await run_import_job()

    assert await list_outcomes(engine) == ["interrupted", "succeeded"]


async def test_failed_import_is_retried_after_an_hour(engine, provider, run_import_job, clock):
    provider.overrides = {1: (500, "")}
    await run_import_job()
    await run_import_job()
    assert await list_outcomes(engine) == ["failed"]
    clock.shift(timedelta(hours=1))

    await run_import_job()

    assert await list_outcomes(engine) == ["failed", "succeeded"]


async def test_scheduled_import_waits_for_a_running_one(engine, provider, run_import_job):
    async with lock_source(engine, RestroomSource.OSM):
        await run_import_job()

    assert provider.requests == []


async def test_manual_import_is_refused_beside_a_running_one(engine, import_elements):
    async with lock_source(engine, RestroomSource.OSM):
        with pytest.raises(ImportInProgressError):
            await import_elements()


@pytest.mark.parametrize(
    ("is_enabled", "expected_sources"), [("false", {"osm"}), ("true", {"osm", "directory"})]
)
async def test_directory_import_is_switchable(
    engine, run_import_job, monkeypatch, is_enabled, expected_sources
):
    monkeypatch.setenv("DIRECTORY_IMPORT_ENABLED", is_enabled)

    await run_import_job()

    assert {run.source for run in await list_runs(engine, 10)} == expected_sources


async def test_cleanup_deletes_expired_records(engine, session_factory):
    async with session_factory.begin() as session:
        session.add(RateLimitEvent(key_hash=b"key", expires_at=get_now()))

    await run_cleanup(engine)

    async with session_factory() as session:
        assert await session.scalar(select(func.count(RateLimitEvent.id))) == 0
