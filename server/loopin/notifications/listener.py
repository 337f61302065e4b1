"""The one LISTEN connection of a worker process."""

import asyncio
import logging
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager, suppress

import asyncpg
from pydantic import TypeAdapter

from loopin.database import CONNECT_TIMEOUT_SECONDS
from loopin.notifications.events import EVENT_CHANNEL, Event
from loopin.notifications.hub import EventHub

logger = logging.getLogger(__name__)

APPLICATION_NAME = "loopin_event_listener"
RECONNECT_DELAY_SECONDS = 1
HEARTBEAT_INTERVAL_SECONDS = 10

event_adapter: TypeAdapter[Event] = TypeAdapter(Event)


@asynccontextmanager
async def run_event_listener(database_url: str) -> AsyncIterator[EventHub]:
    """Yield a hub that receives every process's events, reconnecting whenever necessary."""
    hub = EventHub()
    first_attempt_ended = asyncio.Event()
    task = asyncio.create_task(_listen_forever(database_url, hub, first_attempt_ended))
    try:
        await first_attempt_ended.wait()
        yield hub
    finally:
        task.cancel()
        with suppress(asyncio.CancelledError):
            await task


async def _listen_forever(database_url: str, hub: EventHub, attempt_ended: asyncio.Event) -> None:
    while True:
        try:
            async with _open_listening_connection(database_url, hub) as connection:
                attempt_ended.set()
                hub.resynchronize_subscribers()
                await _wait_until_disconnected(connection)
        except Exception as error:  # Whatever the cause, live updates must resume.
            logger.warning("Event listener is disconnected: %s", type(error).__name__)
        attempt_ended.set()
        await asyncio.sleep(RECONNECT_DELAY_SECONDS)


@asynccontextmanager
async def _open_listening_connection(
    database_url: str, hub: EventHub
) -> AsyncIterator[asyncpg.Connection]:
    def handle_notification(_connection: object, _pid: int, _channel: str, payload: object) -> None:
        hub.dispatch_event(event_adapter.validate_json(str(payload)))

    connection = await asyncpg.connect(
        database_url,
        timeout=CONNECT_TIMEOUT_SECONDS,
        command_timeout=CONNECT_TIMEOUT_SECONDS,
        server_settings={"application_name": APPLICATION_NAME},
    )
    try:
        await connection.add_listener(EVENT_CHANNEL, handle_notification)
        yield connection
    finally:
        connection.terminate()


async def _wait_until_disconnected(connection: asyncpg.Connection) -> None:
    """Raise once `connection` has closed or has stopped answering."""
    terminated = asyncio.Event()
    connection.add_termination_listener(lambda _connection: terminated.set())
    while True:
        with suppress(TimeoutError):
            await asyncio.wait_for(terminated.wait(), HEARTBEAT_INTERVAL_SECONDS)
        # A failover or a dropped route closes no socket; only a query reveals it.
        await connection.execute("SELECT 1")
