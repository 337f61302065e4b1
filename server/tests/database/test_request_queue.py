import asyncio

import pytest
from sqlalchemy import text

from loopin.main import create_app
from tests.accounts import request_code
from tests.callers import read_error
from tests.servers import wait_until


@pytest.fixture
async def app(settings, session_factory, mailer, push_service):
    app = create_app(settings.model_copy(update={"database_pool_size": 1}), mailer, push_service)
    yield app
    await app.state.engine.dispose()


async def test_request_that_waits_too_long_gets_503(
    app, client, monkeypatch, session_factory, owner
):
    monkeypatch.setattr("loopin.database.POOL_TIMEOUT_SECONDS", 0.05)

    async def is_queue_blocked():
        return app.state.request_semaphore.locked()

    async with session_factory() as session:
        await session.execute(text("LOCK TABLE restrooms"))
        blocking_request = asyncio.create_task(owner.post_restroom())
        await wait_until(is_queue_blocked)

        response = await client.get("/health")

    assert read_error(response) == (503, "service_unavailable")
    assert (await blocking_request).status_code == 201


async def test_refused_request_releases_the_semaphore(client):
    await client.get("/me")

    assert (await client.get("/health")).status_code == 200


async def test_slow_mail_server_does_not_delay_other_requests(client, mailer, monkeypatch):
    responses = []

    async def send_during_another_request(_email, _code):
        responses.append(await client.get("/health"))

    monkeypatch.setattr(mailer, "send_sign_in_code", send_during_another_request)

    await request_code(client, "runner@example.com")

    assert responses[0].status_code == 200
