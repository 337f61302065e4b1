"""The periodic jobs. They keep their state in the database, so a restart loses nothing."""

import asyncio
import logging
import signal
from datetime import UTC, timedelta

from apscheduler.schedulers.asyncio import AsyncIOScheduler
from sqlalchemy.ext.asyncio import AsyncEngine

from loopin.auth.cleanup import delete_expired_records
from loopin.clock import get_now
from loopin.database import create_session_factory
from loopin.hours.renewal import renew_schedules
from loopin.imports import service
from loopin.imports.errors import ImportFailedError, ImportInProgressError
from loopin.imports.models import ImportOutcome
from loopin.imports.settings import ImportSettings
from loopin.imports.summary import format_run

IMPORT_CHECK_MINUTES = 10

logger = logging.getLogger(__name__)


async def run_scheduler(engine: AsyncEngine, settings: ImportSettings) -> None:
    """Run the jobs until SIGTERM or SIGINT."""
    stop_requested = asyncio.Event()
    for stop_signal in (signal.SIGTERM, signal.SIGINT):
        asyncio.get_running_loop().add_signal_handler(stop_signal, stop_requested.set)
    if not settings.import_regions:
        logger.warning("IMPORT_REGIONS is empty, so OpenStreetMap will not be imported")
    scheduler = create_scheduler(engine, settings)
    scheduler.start()
    await stop_requested.wait()
    scheduler.shutdown()
    # shutdown() cancels the running jobs without waiting, and an import must record that.
    await asyncio.gather(*asyncio.all_tasks() - {asyncio.current_task()}, return_exceptions=True)


def create_scheduler(engine: AsyncEngine, settings: ImportSettings) -> AsyncIOScheduler:
    """Return a scheduler whose jobs first run when it starts. Each is safe to repeat."""
    scheduler = AsyncIOScheduler(timezone=UTC, job_defaults={"misfire_grace_time": None})
    now = get_now()
    scheduler.add_job(
        run_due_imports,
        "interval",
        [engine, settings],
        minutes=IMPORT_CHECK_MINUTES,
        next_run_time=now,
    )
    scheduler.add_job(run_schedule_renewal, "interval", [engine], days=1, next_run_time=now)
    scheduler.add_job(run_cleanup, "interval", [engine], hours=1, next_run_time=now)
    return scheduler


async def run_due_imports(engine: AsyncEngine, settings: ImportSettings) -> None:
    imports = service.list_osm_imports(settings)
    if settings.directory_import_enabled:
        imports.append(service.build_directory_import(settings))
    interval = timedelta(hours=settings.import_interval_hours)
    for item in imports:
        try:
            run = await service.import_from_provider_if_due(engine, item, interval)
        except ImportInProgressError as error:
            logger.info("%s %s: postponed; %s", item.source, item.region, error)
        except ImportFailedError as error:
            logger.error("%s %s: failed; %s", item.source, item.region, error)
        else:
            if run is not None:
                is_successful = run.outcome is ImportOutcome.SUCCEEDED
                logger.log(logging.INFO if is_successful else logging.WARNING, format_run(run))


async def run_schedule_renewal(engine: AsyncEngine) -> None:
    logger.info("renewed %d opening schedules", await renew_schedules(engine))


async def run_cleanup(engine: AsyncEngine) -> None:
    async with create_session_factory(engine).begin() as session:
        await delete_expired_records(session)
