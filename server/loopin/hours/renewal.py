from uuid import UUID

from sqlalchemy import bindparam, select, update
from sqlalchemy.ext.asyncio import AsyncEngine

from loopin.clock import get_now
from loopin.hours.schedule import build_opening_schedule
from loopin.restrooms.models import Restroom

# A user's write waits for at most one batch.
BATCH_SIZE = 200

# Schedules are built without a lock, so this skips a restroom that has been edited meanwhile.
UPDATE_SCHEDULE = (
    update(Restroom)
    .where(
        Restroom.id == bindparam("read_id"),
        Restroom.hours == bindparam("read_hours"),
        Restroom.lat == bindparam("read_lat"),
        Restroom.lng == bindparam("read_lng"),
    )
    .values(opening_schedule=bindparam("schedule"))
)


async def renew_schedules(engine: AsyncEngine) -> int:
    """Rebuild every opening schedule and return how many changed. A repeat changes none."""
    # Writing in id order prevents a deadlock with other transactions that lock several restrooms.
    query = (
        select(Restroom.id, Restroom.hours, Restroom.lat, Restroom.lng, Restroom.opening_schedule)
        .where(Restroom.hours.is_not(None), Restroom.deleted_at.is_(None))
        .order_by(Restroom.id)
        .limit(BATCH_SIZE)
    )
    renewed_count = 0
    last_id: UUID | None = None
    while True:
        async with engine.begin() as connection:
            result = await connection.execute(
                query if last_id is None else query.where(Restroom.id > last_id)
            )
            rows = result.all()
            if not rows:
                return renewed_count
            changes = [
                {
                    "read_id": restroom_id,
                    "read_hours": hours,
                    "read_lat": lat,
                    "read_lng": lng,
                    "schedule": schedule,
                }
                for restroom_id, hours, lat, lng, stored_schedule in rows
                if (schedule := build_opening_schedule(hours, lat, lng, get_now()))
                != stored_schedule
            ]
            if changes:
                await connection.execute(UPDATE_SCHEDULE, changes)
        renewed_count += len(changes)
        last_id = rows[-1].id
