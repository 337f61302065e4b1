"""Events between processes. PostgreSQL delivers a NOTIFY only if its transaction commits."""

from typing import Annotated, Literal, Protocol
from uuid import UUID

from pydantic import BaseModel, Field
from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession

from loopin.notifications.schemas import RestroomChange

EVENT_CHANNEL = "loopin_events"


class LocatedRestroom(Protocol):
    @property
    def id(self) -> UUID: ...
    @property
    def lat(self) -> float: ...
    @property
    def lng(self) -> float: ...


class RestroomEvent(BaseModel):
    kind: Literal["restroom"] = "restroom"
    restroom_id: UUID
    lat: float
    lng: float
    change: RestroomChange


class RefreshEvent(BaseModel):
    kind: Literal["refresh"] = "refresh"


class AccountEvent(BaseModel):
    kind: Literal["account"] = "account"
    user_id: UUID


Event = Annotated[RestroomEvent | RefreshEvent | AccountEvent, Field(discriminator="kind")]


async def publish_restroom_change(
    session: AsyncSession, restroom: LocatedRestroom, change: RestroomChange
) -> None:
    """Notify the clients whose areas contain the restroom's current position."""
    await _publish_event(
        session,
        RestroomEvent(restroom_id=restroom.id, lat=restroom.lat, lng=restroom.lng, change=change),
    )


async def publish_refresh_needed(session: AsyncSession) -> None:
    """Notify every client that many restrooms may have changed."""
    await _publish_event(session, RefreshEvent())


async def publish_account_change(session: AsyncSession, user_id: UUID) -> None:
    """Make the user's sockets recheck their authentication and send new notifications."""
    await _publish_event(session, AccountEvent(user_id=user_id))


async def _publish_event(session: AsyncSession, event: Event) -> None:
    await session.execute(select(func.pg_notify(EVENT_CHANNEL, event.model_dump_json())))
