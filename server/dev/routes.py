"""Routes that exist only on the development server."""

import asyncio
import tempfile
from pathlib import Path
from typing import Literal

from fastapi import APIRouter, Request

from dev.console_mailer import ConsoleMailer
from dev.seed import delete_all_rows, import_sample_restrooms, seed_database_once
from dev.snapshot import restore_snapshot, save_snapshot
from loopin.auth.dependencies import TokenSecret
from loopin.auth.devices import sign_in_device
from loopin.auth.schemas import Email, TokenPair
from loopin.database import DatabaseSession
from loopin.errors import ApiException, ErrorCode
from loopin.imports.errors import ImportFailedError
from loopin.imports.service import import_osm_file
from loopin.schemas import ApiModel
from loopin.users.display_names import set_display_name
from loopin.users.repository import get_or_create_user
from loopin.users.schemas import DisplayName

login_router = APIRouter(prefix="/dev", include_in_schema=False)
# Served only with --temporary-database, because these routes erase and replace data.
arrangement_router = APIRouter(prefix="/dev", include_in_schema=False)


class DevSignIn(ApiModel):
    email: Email
    display_name: DisplayName | None = None
    points: int | None = None
    is_moderator: bool | None = None


class DevReset(ApiModel):
    seed: Literal["none", "osm", "sample"] = "none"


@login_router.post("/sign-in")
async def sign_in_test_user(
    body: DevSignIn, session: DatabaseSession, secret: TokenSecret
) -> TokenPair:
    """Return tokens without a code. `points` sets the total and writes no point event."""
    user = await get_or_create_user(session, body.email)
    if body.display_name is not None:
        await set_display_name(session, user, body.display_name)
    if body.points is not None:
        user.points = body.points
    if body.is_moderator is not None:
        user.is_moderator = body.is_moderator
    return await sign_in_device(session, user.id, secret)


@login_router.get("/last-code")
async def get_last_code(email: Email, request: Request) -> dict[str, str]:
    mailer: ConsoleMailer = request.app.state.mailer
    if email not in mailer.last_codes:
        raise ApiException(ErrorCode.NOT_FOUND, f"no code has been sent to {email}")
    return {"code": mailer.last_codes[email]}


@arrangement_router.post("/reset", status_code=204)
async def reset_database(request: Request, body: DevReset | None = None) -> None:
    engine = request.app.state.engine
    await delete_all_rows(engine)
    request.app.state.mailer.last_codes.clear()
    match body:
        case DevReset(seed="osm"):
            await import_sample_restrooms(engine)
        case DevReset(seed="sample"):
            if not await restore_snapshot(engine):
                await seed_database_once(engine, request.app.state.settings.database_url)
                await save_snapshot(engine)


@arrangement_router.post("/import-osm", status_code=204)
async def import_overpass_response(request: Request) -> None:
    with tempfile.TemporaryDirectory() as directory:
        path = Path(directory, "overpass.json")
        await asyncio.to_thread(path.write_bytes, await request.body())
        try:
            await import_osm_file(request.app.state.engine, path)
        except ImportFailedError as error:
            raise ApiException(ErrorCode.VALIDATION_FAILED, str(error)) from error
