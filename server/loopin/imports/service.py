from collections.abc import Awaitable, Callable, Iterable
from dataclasses import dataclass
from datetime import timedelta
from functools import partial
from pathlib import Path
from typing import BinaryIO

from rich.progress import Progress
from sqlalchemy.ext.asyncio import AsyncEngine

from loopin.clock import get_now
from loopin.imports.directory import fetch_directory, read_directory_json
from loopin.imports.errors import ImportFailedError
from loopin.imports.models import ImportOutcome, ImportRun
from loopin.imports.osm_pbf import read_osm_pbf
from loopin.imports.overpass import fetch_overpass_region, read_overpass_json
from loopin.imports.provider_client import ProviderClient
from loopin.imports.records import Listing, Record
from loopin.imports.refresh import apply_listing
from loopin.imports.runs import find_last_ended_run, lock_source, record_run
from loopin.imports.settings import ImportSettings
from loopin.restrooms.enums import RestroomSource

DIRECTORY_REGION = "world"
FAILED_RUN_RETRY_INTERVAL = timedelta(hours=1)
NO_PROGRESS = Progress(disable=True)


@dataclass(frozen=True)
class ProviderImport:
    source: RestroomSource
    region: str
    fetch_listing: Callable[[], Awaitable[Listing]]


def list_osm_imports(settings: ImportSettings) -> list[ProviderImport]:
    client = ProviderClient(settings.import_contact, settings.import_backoff_seconds)
    url = str(settings.overpass_url)
    return [
        ProviderImport(RestroomSource.OSM, name, partial(fetch_overpass_region, client, url, box))
        for name, box in settings.import_regions.items()
    ]


def build_directory_import(settings: ImportSettings) -> ProviderImport:
    client = ProviderClient(settings.import_contact, settings.import_backoff_seconds)
    fetch_listing = partial(
        fetch_directory, client, str(settings.directory_url), settings.directory_page_delay_seconds
    )
    return ProviderImport(RestroomSource.DIRECTORY, DIRECTORY_REGION, fetch_listing)


async def import_osm_file(
    engine: AsyncEngine, path: Path, progress: Progress = NO_PROGRESS
) -> ImportRun:
    """Import an .osm.pbf extract or Overpass JSON, or raise ImportFailedError."""

    def read_records(file: BinaryIO) -> Iterable[Record]:
        if path.suffix.lower() == ".pbf":
            return read_osm_pbf(path)
        return read_overpass_json(file.read(), path.name)

    return await _import_file(engine, RestroomSource.OSM, path, read_records, progress)


async def import_directory_file(
    engine: AsyncEngine, path: Path, progress: Progress = NO_PROGRESS
) -> ImportRun:
    """Import a JSON array of Refuge Restrooms rows, or raise ImportFailedError."""

    def read_records(file: BinaryIO) -> Iterable[Record]:
        return read_directory_json(file.read(), path.name)

    return await _import_file(engine, RestroomSource.DIRECTORY, path, read_records, progress)


async def import_from_provider(
    engine: AsyncEngine,
    provider_import: ProviderImport,
    progress: Progress = NO_PROGRESS,
    *,
    force: bool = False,
) -> ImportRun:
    """Run the import now, or raise ImportFailedError."""
    async with lock_source(engine, provider_import.source):
        return await _run_provider_import(engine, provider_import, progress, force)


async def import_from_provider_if_due(
    engine: AsyncEngine, provider_import: ProviderImport, interval: timedelta
) -> ImportRun | None:
    """Run the import unless a recorded run is recent, so that no restart skips or repeats one."""
    async with lock_source(engine, provider_import.source):
        last_run = await find_last_ended_run(engine, provider_import.source, provider_import.region)
        if last_run is not None:
            has_failed = last_run.outcome is ImportOutcome.FAILED
            delay = FAILED_RUN_RETRY_INTERVAL if has_failed else interval
            if get_now() < last_run.started_at + delay:
                return None
        return await _run_provider_import(engine, provider_import, NO_PROGRESS, force=False)


async def _run_provider_import(
    engine: AsyncEngine, provider_import: ProviderImport, progress: Progress, force: bool
) -> ImportRun:
    run = ImportRun(source=provider_import.source, region=provider_import.region)
    async with record_run(engine, run):
        task = progress.add_task("Downloading", total=None)
        listing = await provider_import.fetch_listing()
        progress.remove_task(task)
        await apply_listing(engine, run, listing, progress, force=force)
    return run


async def _import_file(
    engine: AsyncEngine,
    source: RestroomSource,
    path: Path,
    read_records: Callable[[BinaryIO], Iterable[Record]],
    progress: Progress,
) -> ImportRun:
    run = ImportRun(source=source, file_name=path.name)
    async with lock_source(engine, source), record_run(engine, run):
        with _open_file(path) as file:
            await apply_listing(engine, run, Listing(read_records(file)), progress, force=False)
    return run


def _open_file(path: Path) -> BinaryIO:
    try:
        return path.open("rb")
    except OSError as error:
        raise ImportFailedError(f"cannot read {path}: {error.strerror}") from error
