from pathlib import Path

from sqlalchemy import exists, select
from sqlalchemy.ext.asyncio import AsyncEngine

from dev.sample_activity import create_sample_activity
from loopin.hours.renewal import renew_schedules
from loopin.imports.service import import_osm_file
from loopin.models import metadata
from loopin.users.models import User

HELSINKI_EXTRACT_PATH = Path(__file__).with_name("data") / "helsinki.osm.pbf"


async def import_sample_restrooms(engine: AsyncEngine) -> None:
    await import_osm_file(engine, HELSINKI_EXTRACT_PATH)


async def seed_database_once(engine: AsyncEngine, database_url: str) -> None:
    """Add the sample data unless a user exists. An interrupted run starts over next time."""
    async with engine.connect() as connection:
        if await connection.scalar(select(exists(User.id))):
            return
    print("Creating the sample data…", flush=True)
    await import_sample_restrooms(engine)
    await create_sample_activity(database_url)
    # Backdated pins have the schedule of the day on which they were added.
    await renew_schedules(engine)


async def delete_all_rows(engine: AsyncEngine) -> None:
    async with engine.begin() as connection:
        for table in reversed(metadata.sorted_tables):
            await connection.execute(table.delete())
