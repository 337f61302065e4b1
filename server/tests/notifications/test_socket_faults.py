from contextlib import asynccontextmanager
from uuid import uuid4

import asyncpg
import pytest
from sqlalchemy import make_url
from websockets import ConnectionClosedError

from loopin.database_setup import MAINTENANCE_DATABASE_NAME, replace_database_name
from loopin.main import create_app
from loopin.notifications.events import RestroomEvent
from loopin.notifications.hub import MAX_BUFFERED_MESSAGE_COUNT, EventHub
from loopin.notifications.listener import APPLICATION_NAME
from loopin.notifications.schemas import Area, RefreshNeededMessage, RestroomChange
from tests.accounts import add_restroom, sign_out
from tests.servers import LOOPBACK, WAIT_TIMEOUT_SECONDS, find_free_port, serve_app
from tests.sockets import HELSINKI_AREA, EventSocket


@asynccontextmanager
async def disconnect_listener(database_url):
    """End the test database's LISTEN connection and refuse new connections until exit."""
    name = make_url(database_url).database
    admin = await asyncpg.connect(replace_database_name(database_url, MAINTENANCE_DATABASE_NAME))
    await admin.execute(f'ALTER DATABASE "{name}" ALLOW_CONNECTIONS false')
    try:
        await admin.execute(
            "SELECT pg_terminate_backend(pid, $3) FROM pg_stat_activity"
            " WHERE datname = $1 AND application_name = $2",
            name,
            APPLICATION_NAME,
            WAIT_TIMEOUT_SECONDS * 1000,
        )
        yield
    finally:
        await admin.execute(f'ALTER DATABASE "{name}" ALLOW_CONNECTIONS true')
        await admin.close()


async def test_idle_sockets_hold_no_database_connection(app, open_socket, settings, owner):
    for _ in range(2 * settings.database_pool_size):
        await (await open_socket()).authenticate(owner)

    assert app.state.engine.pool.checkedout() == 0


def test_buffer_of_a_slow_socket_collapses_into_a_refresh():
    hub = EventHub()
    event = RestroomEvent(restroom_id=uuid4(), lat=60.17, lng=24.94, change=RestroomChange.ADDED)
    with hub.add_subscriber() as subscriber:
        hub.replace_areas(subscriber, [Area(**HELSINKI_AREA)])

        for _ in range(10 * MAX_BUFFERED_MESSAGE_COUNT):
            hub.dispatch_event(event)

    assert subscriber.area_messages.qsize() <= MAX_BUFFERED_MESSAGE_COUNT
    assert subscriber.area_messages.get_nowait() == RefreshNeededMessage()


async def test_live_updates_resume_after_an_outage(client, database_url, socket, owner):
    await socket.subscribe(HELSINKI_AREA)
    await add_restroom(client, owner)
    await socket.receive_message()

    async with disconnect_listener(database_url):
        await add_restroom(client, owner)

    assert await socket.receive_message() == {"type": "refreshNeeded"}
    restroom_id = await add_restroom(client, owner)
    assert (await socket.receive_message())["restroomId"] == restroom_id


async def test_sign_out_during_an_outage_takes_effect_after_it(client, database_url, socket, owner):
    await socket.authenticate(owner)

    async with disconnect_listener(database_url):
        await sign_out(client, owner.refresh_token)

    message_types = {(await socket.receive_message())["type"] for _ in range(2)}
    assert message_types == {"refreshNeeded", "authenticationFailed"}


async def test_socket_closes_for_a_retry_when_the_database_is_unreachable(
    settings, mailer, push_service, owner
):
    database_url = f"postgresql://{LOOPBACK}:{find_free_port()}/unreachable"
    app = create_app(
        settings.model_copy(update={"database_url": database_url}), mailer, push_service
    )
    async with app.router.lifespan_context(app), serve_app(app) as url:
        socket = await EventSocket.open(url)

        await socket.send_message("authenticate", accessToken=owner.access_token)

        with pytest.raises(ConnectionClosedError, match="1013"):
            await socket.receive_message()
