from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

from fastapi import FastAPI
from fastapi.middleware.gzip import GZipMiddleware
from fastapi.routing import APIRoute
from pydantic.alias_generators import to_camel

from loopin.auth.mailer import Mailer
from loopin.body_limit import BodyLimitMiddleware
from loopin.database import create_engine, create_session_factory
from loopin.error_handlers import add_error_handlers
from loopin.errors import ErrorCode, declare_errors
from loopin.health.router import router as health_router
from loopin.notifications.listener import run_event_listener
from loopin.notifications.push import PushService
from loopin.points.router import router as points_router
from loopin.settings import Settings

# Level 9, the default, takes three times as long on a nearby response and saves a tenth.
GZIP_LEVEL = 4
QUERY_TIMEOUT_SECONDS = 10
MAX_TRACK_UPLOAD_BYTES = 20 * 1024 * 1024 + 64 * 1024

ROUTERS = (
    health_router,
    points_router,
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
        # The interactive pages load scripts from a third party's CDN.
        docs_url=None,
        redoc_url=None,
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
    return app


@asynccontextmanager
async def _run_lifespan(app: FastAPI) -> AsyncIterator[None]:
    async with run_event_listener(app.state.settings.database_url) as event_hub:
        app.state.event_hub = event_hub
        yield
    await app.state.engine.dispose()


def _build_operation_id(route: APIRoute) -> str:
    return to_camel(route.name)
