"""Each pytest worker gets a temporary database, built by the migrations and emptied per test.

Requests commit for real, so that tests of concurrency exercise PostgreSQL's locks.
"""

from datetime import UTC, datetime
from functools import partial
from uuid import uuid4

import pytest
import time_machine
from httpx import ASGITransport, AsyncClient

from dev.console_mailer import ConsoleMailer
from dev.fake_push import FakePushService
from loopin.database import create_engine, create_session_factory
from loopin.database_setup import (
    DatabaseSetupError,
    create_database_if_missing,
    drop_database,
    migrate_database,
    replace_database_name,
)
from loopin.main import create_app
from loopin.models import metadata
from loopin.settings import DatabaseSettings, Settings
from tests import accounts
from tests.callers import Caller


@pytest.fixture(scope="session")
async def database_url():
    url = replace_database_name(DatabaseSettings().database_url, f"loopin_test_{uuid4().hex}")
    try:
        await create_database_if_missing(url)
    except DatabaseSetupError as error:
        pytest.exit(str(error), returncode=1)
    try:
        await migrate_database(url)
        yield url
    except DatabaseSetupError as error:
        pytest.exit(str(error), returncode=1)
    finally:
        await drop_database(url)


@pytest.fixture(scope="session")
async def engine(database_url):
    engine = create_engine(database_url)
    yield engine
    await engine.dispose()


@pytest.fixture
async def session_factory(engine):
    """Open sessions on a database that is empty when the test starts."""
    async with engine.begin() as connection:
        for table in reversed(metadata.sorted_tables):
            await connection.execute(table.delete())
    return create_session_factory(engine)


@pytest.fixture(scope="session")
def settings(database_url):
    return Settings(database_url=database_url, token_secret=uuid4().hex)


@pytest.fixture
def mailer():
    return ConsoleMailer()


@pytest.fixture
def push_service():
    return FakePushService()


@pytest.fixture(scope="session")
async def shared_app(settings):
    app = create_app(settings, ConsoleMailer(), FakePushService())
    async with app.router.lifespan_context(app):
        yield app


@pytest.fixture
def app(shared_app, session_factory, mailer, push_service):
    """The worker's app with this test's stand-ins. Sharing it keeps its connections open."""
    shared_app.state.mailer = mailer
    shared_app.state.push_service = push_service
    return shared_app


@pytest.fixture
async def client(app):
    async with AsyncClient(transport=ASGITransport(app), base_url="http://test") as client:
        yield client


@pytest.fixture
def create_account(session_factory, settings):
    return partial(accounts.create_account, session_factory, settings)


@pytest.fixture
def clock():
    """Stop the wall clock on a whole second. `clock.shift(timedelta)` moves it."""
    with time_machine.travel(datetime.now(UTC).replace(microsecond=0), tick=False) as traveller:
        yield traveller


@pytest.fixture
def guest(client):
    return Caller(client)


@pytest.fixture
def create_caller(client, settings, create_account):
    async def create_caller(**options):
        return Caller(client, await create_account(**options), settings.token_secret)

    return create_caller


@pytest.fixture
def create_callers(create_caller):
    async def create_callers(count):
        return [await create_caller() for _ in range(count)]

    return create_callers


@pytest.fixture
async def owner(create_caller):
    return await create_caller()


@pytest.fixture
async def visitor(create_caller):
    return await create_caller()


@pytest.fixture
async def moderator(create_caller):
    return await create_caller(is_moderator=True)


@pytest.fixture
async def restroom_id(owner):
    """A community restroom at POSITION, which has earned `owner` 10 points."""
    return await owner.add_restroom()
