"""The development entry point, `python -m dev`."""

import asyncio
import secrets
import signal
import socket
from collections.abc import Iterator
from contextlib import ExitStack, contextmanager, suppress
from typing import Annotated
from uuid import uuid4

import typer
import uvicorn
from pydantic import Field, SecretStr

from dev.console_mailer import ConsoleMailer
from dev.fake_push import FakePushService
from dev.routes import arrangement_router, login_router
from dev.seed import seed_database_once
from loopin.command_line import exit_with_error, load_settings
from loopin.database import create_engine
from loopin.database_setup import (
    DatabaseSetupError,
    create_database_if_missing,
    drop_database,
    migrate_database,
    replace_database_name,
)
from loopin.hours.renewal import renew_schedules
from loopin.main import create_app
from loopin.notifications.push import PushService, WebSocketPushService
from loopin.settings import Settings

SHUTDOWN_TIMEOUT_SECONDS = 2

app = typer.Typer(add_completion=False, pretty_exceptions_enable=False)


class DevSettings(Settings):
    # A restart signs nobody out, because refresh tokens do not depend on the secret.
    token_secret: SecretStr = Field(default_factory=lambda: SecretStr(secrets.token_hex(32)))


@app.command()
def serve_dev_api(
    host: Annotated[str, typer.Option(help="Use 0.0.0.0 to serve a phone.")] = "127.0.0.1",
    port: Annotated[int, typer.Option(min=0, max=65535, help="0 picks a free port.")] = 8000,
    seed: Annotated[bool, typer.Option(help="Add sample data to a new database.")] = True,
    fake_push: Annotated[bool, typer.Option("--fake-push", help="Print push messages.")] = False,
    refuse_push: Annotated[
        bool, typer.Option("--refuse-push", help="Simulate a refusal of every push message.")
    ] = False,
    temporary_database: Annotated[
        bool, typer.Option("--temporary-database", help="Use a new database and drop it on exit.")
    ] = False,
) -> None:
    """Create, migrate and seed the database, then serve the API with stand-ins."""
    # SIGTERM then unwinds the stack as Ctrl+C does, which drops a temporary database.
    signal.signal(signal.SIGTERM, signal.default_int_handler)
    push_service: PushService = (
        FakePushService(is_refusing=refuse_push)
        if fake_push or refuse_push
        else WebSocketPushService()
    )
    settings = load_settings(DevSettings)
    try:
        with suppress(KeyboardInterrupt), ExitStack() as stack:
            listener = stack.enter_context(_open_listener(host, port))
            if temporary_database:
                settings.database_url = stack.enter_context(
                    _open_temporary_database(settings.database_url)
                )
            asyncio.run(_prepare_database(settings.database_url, should_seed=seed))

            api = create_app(settings, ConsoleMailer(), push_service)
            api.include_router(login_router)
            if temporary_database:
                api.include_router(arrangement_router)
            print(f"API listening on http://{host}:{listener.getsockname()[1]}", flush=True)
            config = uvicorn.Config(
                api, log_level="warning", timeout_graceful_shutdown=SHUTDOWN_TIMEOUT_SECONDS
            )
            uvicorn.Server(config).run(sockets=[listener])
    except DatabaseSetupError as error:
        exit_with_error(str(error))


def _open_listener(host: str, port: int) -> socket.socket:
    family = socket.AF_INET6 if ":" in host else socket.AF_INET
    try:
        return socket.create_server((host, port), family=family)
    except OSError as error:
        reason = str(error.strerror).partition(" (")[0]
        exit_with_error(
            f"Cannot listen on {host} port {port}: {reason}. "
            "Stop the process that uses it, or pass another --port or --host."
        )


@contextmanager
def _open_temporary_database(server_url: str) -> Iterator[str]:
    database_name = f"loopin_temporary_{uuid4().hex}"
    database_url = replace_database_name(server_url, database_name)
    asyncio.run(create_database_if_missing(database_url))
    try:
        print(f"Using temporary database {database_name}", flush=True)
        yield database_url
    finally:
        # A parent process often forwards a signal that the terminal has already delivered.
        signal.signal(signal.SIGINT, signal.SIG_IGN)
        signal.signal(signal.SIGTERM, signal.SIG_IGN)
        asyncio.run(drop_database(database_url))


async def _prepare_database(database_url: str, *, should_seed: bool) -> None:
    await create_database_if_missing(database_url)
    await migrate_database(database_url)
    engine = create_engine(database_url)
    try:
        if should_seed:
            await seed_database_once(engine, database_url)
        await renew_schedules(engine)
    finally:
        await engine.dispose()
