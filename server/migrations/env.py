import asyncio

from alembic import context
from geoalchemy2 import alembic_helpers
from sqlalchemy import Connection

from loopin.database import create_engine
from loopin.database_setup import DatabaseSetupError, install_postgis
from loopin.models import metadata
from loopin.settings import DatabaseSettings


def run_migrations(connection: Connection) -> None:
    context.configure(
        connection=connection,
        target_metadata=metadata,
        include_object=alembic_helpers.include_object,
        render_item=alembic_helpers.render_item,
    )
    with context.begin_transaction():
        context.run_migrations()


async def connect_and_run_migrations(database_url: str) -> None:
    await install_postgis(database_url)
    engine = create_engine(database_url)
    async with engine.begin() as connection:
        await connection.run_sync(run_migrations)
    await engine.dispose()


if "connection" in context.config.attributes:
    run_migrations(context.config.attributes["connection"])
else:
    try:
        asyncio.run(connect_and_run_migrations(DatabaseSettings().database_url))
    except DatabaseSetupError as error:
        raise SystemExit(str(error)) from error
