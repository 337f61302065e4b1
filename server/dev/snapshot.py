"""A copy of every table's rows, which restores much faster than the sample data is created."""

from sqlalchemy import Table, text
from sqlalchemy.ext.asyncio import AsyncEngine

from loopin.models import metadata

SNAPSHOT_SCHEMA = "sample_snapshot"


async def save_snapshot(engine: AsyncEngine) -> None:
    async with engine.begin() as connection:
        await connection.execute(text(f"CREATE SCHEMA {SNAPSHOT_SCHEMA}"))
        for table in metadata.sorted_tables:
            await connection.execute(
                text(f"CREATE TABLE {SNAPSHOT_SCHEMA}.{table.name} AS TABLE {table.name}")
            )


async def restore_snapshot(engine: AsyncEngine) -> bool:
    """Fill the empty tables from the snapshot. Return False if none has been saved."""
    async with engine.begin() as connection:
        if await connection.scalar(text(f"SELECT to_regnamespace('{SNAPSHOT_SCHEMA}')")) is None:
            return False
        for table in metadata.sorted_tables:
            columns = _list_writable_columns(table)
            await connection.execute(
                text(
                    f"INSERT INTO {table.name} ({columns}) "
                    f"SELECT {columns} FROM {SNAPSHOT_SCHEMA}.{table.name}"
                )
            )
    return True


def _list_writable_columns(table: Table) -> str:
    return ", ".join(f'"{column.name}"' for column in table.columns if column.computed is None)
