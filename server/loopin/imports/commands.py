"""The `loopin import` commands."""

from collections.abc import Awaitable, Callable, Sequence
from pathlib import Path
from typing import Annotated

import typer
from rich.console import Console
from rich.progress import MofNCompleteColumn, Progress
from sqlalchemy.ext.asyncio import AsyncEngine

from loopin.command_line import exit_with_error, load_settings, run_with_engine
from loopin.imports import service
from loopin.imports.errors import ImportFailedError
from loopin.imports.models import ImportOutcome, ImportRun
from loopin.imports.runs import list_runs
from loopin.imports.settings import ImportSettings
from loopin.imports.summary import format_run
from loopin.schemas import format_timestamp

app = typer.Typer(help="Import restrooms from open data.", no_args_is_help=True)

ForceOption = Annotated[
    bool, typer.Option("--force", help="Remove absent restrooms however many there are.")
]


@app.command("osm")
def import_osm(
    file: Annotated[Path | None, typer.Option(help="Overpass JSON or an .osm.pbf file.")] = None,
    region: Annotated[str | None, typer.Option(help="One name from IMPORT_REGIONS.")] = None,
    force: ForceOption = False,
) -> None:
    """Import OpenStreetMap toilets from a file, or from Overpass for IMPORT_REGIONS."""
    if file is not None:
        if region or force:
            exit_with_error("--region and --force do not apply to --file.")
        _exit_on_failure(
            _run_import(lambda engine, progress: service.import_osm_file(engine, file, progress))
        )
        return
    imports = service.list_osm_imports(load_settings(ImportSettings))
    if not imports:
        exit_with_error(
            'Pass --file, or set IMPORT_REGIONS to {"name": [west, south, east, north]}.'
        )
    selected_imports = [item for item in imports if region in (None, item.region)]
    if not selected_imports:
        names = ", ".join(item.region for item in imports)
        exit_with_error(f"--region must be one of {names}, got {region}.")
    _run_provider_imports(selected_imports, force)


@app.command("directory")
def import_directory(
    file: Annotated[Path | None, typer.Option(help="A JSON array of the API's rows.")] = None,
    force: ForceOption = False,
) -> None:
    """Import the Refuge Restrooms directory from a file or from its API."""
    if file is None:
        _run_provider_imports(
            [service.build_directory_import(load_settings(ImportSettings))], force
        )
        return
    if force:
        exit_with_error("--force does not apply to --file.")
    _exit_on_failure(
        _run_import(lambda engine, progress: service.import_directory_file(engine, file, progress))
    )


@app.command("list-runs")
def print_runs(limit: Annotated[int, typer.Option(min=1, help="Runs to show.")] = 20) -> None:
    """List past imports, newest first."""
    runs = run_with_engine(lambda engine: list_runs(engine, limit))
    lines = [f"{format_timestamp(run.started_at)} {format_run(run)}" for run in runs]
    typer.echo("\n".join(lines) or "No import has run yet.")


def _run_provider_imports(imports: Sequence[service.ProviderImport], force: bool) -> None:
    def run_provider_import(item: service.ProviderImport) -> bool:
        return _run_import(
            lambda engine, progress: service.import_from_provider(
                engine, item, progress, force=force
            ),
            item.region,
        )

    # A list, so that one failed region does not stop the others.
    results = [run_provider_import(item) for item in imports]
    _exit_on_failure(all(results))


def _run_import(
    start_import: Callable[[AsyncEngine, Progress], Awaitable[ImportRun]], region: str | None = None
) -> bool:
    """Run one import with a progress bar, print its result and return whether it succeeded."""
    console = Console(stderr=True)
    columns = (*Progress.get_default_columns()[:2], MofNCompleteColumn())
    try:
        with Progress(
            *columns, console=console, transient=True, disable=not console.is_terminal
        ) as progress:
            run = run_with_engine(lambda engine: start_import(engine, progress))
    except ImportFailedError as error:
        typer.echo(f"Import{f' of {region}' if region else ''} failed: {error}", err=True)
        return False
    typer.echo(format_run(run))
    return run.outcome is ImportOutcome.SUCCEEDED


def _exit_on_failure(is_successful: bool) -> None:
    if not is_successful:
        raise typer.Exit(1)
