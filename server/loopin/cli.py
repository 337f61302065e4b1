"""The `loopin` command."""

import typer
from sqlalchemy.ext.asyncio import AsyncEngine

from loopin.command_line import exit_with_error, load_settings, run_with_engine
from loopin.database import create_session_factory
from loopin.imports.commands import app as import_app
from loopin.imports.settings import ImportSettings
from loopin.log_config import configure_logging
from loopin.moderation.service import set_moderator
from loopin.production import serve_api
from loopin.scheduler import run_scheduler

app = typer.Typer(
    help="Operate a Loopin server.",
    no_args_is_help=True,
    add_completion=False,
    pretty_exceptions_enable=False,
)
moderator_app = typer.Typer(help="Set a user's moderator flag.", no_args_is_help=True)
app.add_typer(import_app, name="import")
app.add_typer(moderator_app, name="moderator")
app.command("serve")(serve_api)


@app.command("scheduler")
def start_scheduler() -> None:
    """Run the scheduled imports, the schedule renewal and the clean-up until stopped."""
    settings = load_settings(ImportSettings)
    configure_logging()
    run_with_engine(lambda engine: run_scheduler(engine, settings))


@moderator_app.command("grant")
def grant_moderator(email: str) -> None:
    """Let the user with this email review flagged content."""
    _update_moderator(email, is_moderator=True)
    typer.echo(f"{email} is a moderator.")


@moderator_app.command("revoke")
def revoke_moderator(email: str) -> None:
    """Take the moderator flag from the user with this email."""
    _update_moderator(email, is_moderator=False)
    typer.echo(f"{email} is not a moderator.")


def _update_moderator(email: str, *, is_moderator: bool) -> None:
    async def update_user(engine: AsyncEngine) -> bool:
        async with create_session_factory(engine).begin() as session:
            return await set_moderator(session, email, is_moderator=is_moderator)

    if not run_with_engine(update_user):
        exit_with_error(f"No user has the email {email}. They must sign in once first.")
