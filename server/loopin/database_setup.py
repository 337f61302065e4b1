"""Creation, migration and diagnosis of a database, for commands and tests."""

from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from urllib.parse import unquote, urlsplit

import asyncpg
from alembic import command
from alembic.config import Config
from sqlalchemy import Connection

from loopin.database import CONNECT_TIMEOUT_SECONDS, create_engine
from loopin.settings import SERVER_DIRECTORY

MAINTENANCE_DATABASE_NAME = "postgres"


class DatabaseSetupError(Exception):
    """The database is unusable. The message is one line that says what to do."""


def replace_database_name(database_url: str, database_name: str) -> str:
    url = urlsplit(database_url)
    return f"{url.scheme}://{url.netloc}/{database_name}?{url.query}".removesuffix("?")


async def check_database(database_url: str) -> None:
    """Raise DatabaseSetupError unless the database is reachable and has been migrated."""
    async with _connect(database_url) as connection:
        if await connection.fetchval("SELECT to_regclass('alembic_version')") is None:
            raise DatabaseSetupError(
                f'Database "{_get_database_name(database_url)}" has no tables. '
                "Run `poetry run alembic upgrade head` in server/."
            )


async def create_database_if_missing(database_url: str) -> None:
    name = _get_database_name(database_url)
    async with _connect_to_maintenance_database(database_url) as connection:
        if not await connection.fetchval("SELECT 1 FROM pg_database WHERE datname = $1", name):
            await connection.execute(f"CREATE DATABASE {_quote_identifier(name)}")


async def drop_database(database_url: str) -> None:
    identifier = _quote_identifier(_get_database_name(database_url))
    async with _connect_to_maintenance_database(database_url) as connection:
        await connection.execute(f"DROP DATABASE IF EXISTS {identifier} WITH (FORCE)")


async def install_postgis(database_url: str) -> None:
    async with _connect(database_url) as connection:
        if not await connection.fetchval(
            "SELECT 1 FROM pg_available_extensions WHERE name = 'postgis'"
        ):
            raise DatabaseSetupError(
                f"PostGIS is not installed on PostgreSQL at {_get_address(database_url)}. "
                "Install it (Debian: postgresql-postgis, Homebrew: postgis)."
            )
        await connection.execute("CREATE EXTENSION IF NOT EXISTS postgis")


async def migrate_database(database_url: str) -> None:
    """Apply every pending migration."""
    await install_postgis(database_url)
    engine = create_engine(database_url)
    try:
        async with engine.begin() as connection:
            await connection.run_sync(lambda sync: command.upgrade(build_config(sync), "head"))
    finally:
        await engine.dispose()


def build_config(connection: Connection) -> Config:
    """Return an Alembic configuration whose commands run on `connection`."""
    return Config(SERVER_DIRECTORY / "alembic.ini", attributes={"connection": connection})


@asynccontextmanager
async def _connect_to_maintenance_database(database_url: str) -> AsyncIterator[asyncpg.Connection]:
    async with _connect(
        replace_database_name(database_url, MAINTENANCE_DATABASE_NAME)
    ) as connection:
        yield connection


@asynccontextmanager
async def _connect(database_url: str) -> AsyncIterator[asyncpg.Connection]:
    connection = await _open_connection(database_url)
    try:
        yield connection
    except asyncpg.InsufficientPrivilegeError as error:
        raise DatabaseSetupError(
            f"PostgreSQL answered: {error.args[0]}. Set DATABASE_URL to a role that can create "
            "databases and the PostGIS extension."
        ) from error
    finally:
        await connection.close()


async def _open_connection(database_url: str) -> asyncpg.Connection:
    address = _get_address(database_url)
    try:
        return await asyncpg.connect(database_url, timeout=CONNECT_TIMEOUT_SECONDS)
    except (OSError, asyncpg.CannotConnectNowError) as error:
        raise DatabaseSetupError(
            f"Cannot reach PostgreSQL at {address}. Start it, or set DATABASE_URL to its address."
        ) from error
    except asyncpg.InvalidAuthorizationSpecificationError as error:
        raise DatabaseSetupError(
            f"PostgreSQL at {address} refused the login. Correct the user and password in "
            "DATABASE_URL."
        ) from error
    except asyncpg.InvalidCatalogNameError as error:
        raise DatabaseSetupError(
            f'Database "{_get_database_name(database_url)}" does not exist at {address}. '
            "Create it (`npm run dev` does), or correct DATABASE_URL."
        ) from error
    except ValueError as error:
        raise DatabaseSetupError(
            "DATABASE_URL is malformed. Use postgresql://USER:PASSWORD@HOST:PORT/DATABASE."
        ) from error


def _get_address(database_url: str) -> str:
    """Return the host and port of `database_url`, without its credentials."""
    return urlsplit(database_url).netloc.rpartition("@")[2] or "the local socket"


def _get_database_name(database_url: str) -> str:
    return unquote(urlsplit(database_url).path.removeprefix("/"))


def _quote_identifier(identifier: str) -> str:
    return '"' + identifier.replace('"', '""') + '"'
