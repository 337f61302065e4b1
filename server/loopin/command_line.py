"""Helpers that turn an operator's mistake into one line and a non-zero exit status."""

import asyncio
from collections.abc import Awaitable, Callable
from typing import NoReturn, TypeVar

import typer
from pydantic import ValidationError
from pydantic_settings import BaseSettings, SettingsError
from sqlalchemy.ext.asyncio import AsyncEngine

from loopin.database import create_engine, is_database_unavailable
from loopin.database_setup import DatabaseSetupError, check_database
from loopin.settings import DatabaseSettings

AnySettings = TypeVar("AnySettings", bound=BaseSettings)
Result = TypeVar("Result")


def exit_with_error(message: str) -> NoReturn:
    typer.echo(message, err=True)
    raise typer.Exit(1)


def load_settings(settings_class: type[AnySettings]) -> AnySettings:
    try:
        return settings_class()
    except SettingsError as error:
        exit_with_error(f"Invalid settings: {error}. The value must be JSON.")
    except ValidationError as error:
        problems = (
            f"{'.'.join([str(name).upper(), *map(str, path)])}: {problem['msg']}"
            for problem in error.errors()
            for name, *path in [problem["loc"] or ("settings",)]
        )
        exit_with_error(f"Invalid settings: {'; '.join(problems)}")


def run_with_engine(operation: Callable[[AsyncEngine], Awaitable[Result]]) -> Result:
    """Run `operation` to completion on the database of DATABASE_URL."""
    database_url = load_settings(DatabaseSettings).database_url

    async def run_operation() -> Result:
        await check_database(database_url)
        engine = create_engine(database_url)
        try:
            return await operation(engine)
        finally:
            await engine.dispose()

    try:
        return asyncio.run(run_operation())
    except DatabaseSetupError as error:
        exit_with_error(str(error))
    except Exception as error:
        if not is_database_unavailable(error):
            raise
        exit_with_error(
            f"PostgreSQL became unavailable ({type(error).__name__}). Run the command again."
        )
