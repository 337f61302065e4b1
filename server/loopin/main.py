import asyncio
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

from fastapi import FastAPI
from fastapi.middleware.gzip import GZipMiddleware
from fastapi.routing import APIRoute
from pydantic.alias_generators import to_camel

from loopin.attribute_reports.router import router as attribute_reports_router
from loopin.auth.mailer import Mailer
from loopin.auth.router import router as auth_router
from loopin.auth.sign_in_page import router as sign_in_page_router
from loopin.body_limit import BodyLimitMiddleware
from loopin.database import create_engine, create_session_factory
from loopin.error_handlers import add_error_handlers
from loopin.errors import ErrorCode, declare_errors
from loopin.health.router import router as health_router
from loopin.high_fives.router import router as high_fives_router
from loopin.moderation.router import router as moderation_router
from loopin.notes.router import router as notes_router
from loopin.notifications.listener import run_event_listener
from loopin.notifications.push import PushService
from loopin.notifications.router import router as notifications_router
from loopin.points.router import router as points_router
from loopin.ratings.router import router as ratings_router
from loopin.restrooms.router import router as restrooms_router
from loopin.settings import Settings
from loopin.stories.router import router as stories_router
from loopin.track_search.router import MAX_TRACK_UPLOAD_BYTES
from loopin.track_search.router import router as track_search_router
from loopin.users.router import router as users_router
from loopin.verifications.router import router as verifications_router

# Level 9, the default, takes three times as long on a nearby response and saves a tenth.
GZIP_LEVEL = 4
QUERY_TIMEOUT_SECONDS = 10

ROUTERS = (
    health_router,
    restrooms_router,
    ratings_router,
    verifications_router,
    notes_router,
    stories_router,
    high_fives_router,
    attribute_reports_router,
    points_router,
    moderation_router,
    auth_router,
    sign_in_page_router,
    users_router,
    notifications_router,
    track_search_router,
)


def create_api() -> FastAPI:
    """Return the routes and middleware without their services, which suffices for OpenAPI."""
    app = FastAPI(
        title="Loopin API",
        version="1.0.0",
        lifespan=_run_lifespan,
        generate_unique_id_function=_build_operation_id,
        separate_input_output_schemas=False,
        responses=declare_errors(
            ErrorCode.PAYLOAD_TOO_LARGE,
            ErrorCode.VALIDATION_FAILED,
            ErrorCode.INTERNAL_ERROR,
            ErrorCode.SERVICE_UNAVAILABLE,
        ),
        # The interactive page loads scripts from a third party's CDN.
        docs=None,
    )
    app.add_middleware(GZipMiddleware, compresslevel=GZIP_LEVEL)
    app.add_middleware(
        BodyLimitMiddleware, max_bytes_by_path={"/track-search": MAX_TRACK_UPLOAD_BYTES}
    )
    add_error_handlers(app)
    for router in ROUTERS:
        app.include_router(router)
    return app


def create_app(settings: Settings, mailer: Mailer, push_service: PushService) -> FastAPI:
    app = create_api()
    app.state.settings = settings
    app.state.mailer = mailer
    app.state.push_service = push_service
    app.state.engine = create_engine(
        settings.database_url,
        pool_size=settings.database_pool_size,
        command_timeout_seconds=QUERY_TIMEOUT_SECONDS,
    )
    app.state.session_factory = create_session_factory(app.state.engine)
    app.state.request_semaphore = asyncio.Semaphore(settings.database_pool_size)
    return app


@asynccontextmanager
async def _run_lifespan(app: FastAPI) -> AsyncIterator[None]:
    async with run_event_listener(app.state.settings.database_url) as event_hub:
        app.state.event_hub = event_hub
        yield
    await app.state.engine.dispose()


def _build_operation_id(route: APIRoute) -> str:
    return to_camel(route.name)
