import asyncio
from contextlib import suppress
from urllib.parse import urlsplit

import pytest
from httpx import ASGITransport, AsyncClient
from sqlalchemy import text

from loopin.main import create_app
from tests.callers import Caller, read_error
from tests.servers import LOOPBACK, find_free_port, wait_until


class DatabaseProxy:
    """Forwards a loopback port to the test database, so that a test can cut every connection."""

    def __init__(self, database_url):
        self.target = urlsplit(database_url)
        self.port = find_free_port()
        credentials = self.target.netloc.rpartition("@")[0]
        self.url = self.target._replace(netloc=f"{credentials}@{LOOPBACK}:{self.port}").geturl()
        self.writers = []

    async def start(self):
        self.server = await asyncio.start_server(self.forward_connection, LOOPBACK, self.port)

    def stop(self):
        self.server.close()
        for writer in self.writers:
            writer.transport.abort()

    async def forward_connection(self, client_reader, client_writer):
        reader, writer = await asyncio.open_connection(
            self.target.hostname, self.target.port or 5432
        )
        self.writers += [client_writer, writer]
        await asyncio.gather(copy_stream(client_reader, writer), copy_stream(reader, client_writer))


async def copy_stream(reader, writer):
    with suppress(ConnectionError):
        while data := await reader.read(65_536):
            writer.write(data)
    writer.close()


@pytest.fixture
async def proxy(database_url):
    proxy = DatabaseProxy(database_url)
    await proxy.start()
    yield proxy
    proxy.stop()


@pytest.fixture
async def caller(proxy, settings, mailer, push_service, create_account):
    app = create_app(settings.model_copy(update={"database_url": proxy.url}), mailer, push_service)
    async with AsyncClient(transport=ASGITransport(app), base_url="http://test") as client:
        caller = Caller(client, await create_account(), settings.token_secret)
        assert await caller.get_json("/health") == {"status": "ok"}
        yield caller
    await app.state.engine.dispose()


async def test_requests_get_503_during_an_outage(proxy, caller):
    proxy.stop()

    responses = [await caller.request("GET", "/health"), await caller.post_restroom()]

    assert [read_error(response) for response in responses] == [(503, "service_unavailable")] * 2
    assert responses[0].headers["retry-after"] == "5"


async def test_first_request_after_a_restart_succeeds(proxy, caller):
    proxy.stop()
    await proxy.start()

    assert (await caller.post_restroom()).status_code == 201


async def test_write_that_an_outage_interrupts_gets_503_and_stores_nothing(
    proxy, caller, session_factory
):
    async with session_factory() as session:
        await session.execute(text("LOCK TABLE point_events"))
        request = asyncio.create_task(caller.post_restroom())
        waiting_count = text(
            "SELECT count(*) FROM pg_locks WHERE NOT granted"
            " AND pg_backend_pid() = ANY(pg_blocking_pids(pid))"
        )
        await wait_until(lambda: session.scalar(waiting_count))

        proxy.stop()
        response = await request

    await proxy.start()
    assert read_error(response) == (503, "service_unavailable")
    assert (await caller.list_nearby_ids(), await caller.get_points()) == ([], 0)
