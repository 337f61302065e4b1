"""The production entry point, `loopin serve`."""

import logging
from typing import Annotated

import typer
import uvicorn
from fastapi import FastAPI
from pydantic import Field, SecretStr, field_validator

from loopin.access_log import AccessLogMiddleware
from loopin.auth.smtp_mailer import SmtpMailer, SmtpSettings
from loopin.command_line import load_settings
from loopin.log_config import LOG_CONFIG, configure_logging
from loopin.main import create_app
from loopin.notifications.push import WebSocketPushService
from loopin.notifications.schemas import MAX_CLIENT_MESSAGE_BYTES
from loopin.settings import Settings

logger = logging.getLogger(__name__)

PLACEHOLDER_WORDS = ("change", "replace", "secret", "example", "placeholder", "password")
MIN_DISTINCT_SECRET_CHARACTER_COUNT = 10
SHUTDOWN_TIMEOUT_SECONDS = 15
# Uvicorn's default, 5, kills a worker that is still importing on a busy host.
WORKER_HEALTHCHECK_TIMEOUT_SECONDS = 30


class ProductionSettings(Settings, SmtpSettings):
    model_config = Settings.model_config

    # Without the development default.
    database_url: str = Field(repr=False)

    @field_validator("token_secret")
    @classmethod
    def check_token_secret(cls, token_secret: SecretStr) -> SecretStr:
        value = token_secret.get_secret_value().lower()
        is_repetitive = len(set(value)) < MIN_DISTINCT_SECRET_CHARACTER_COUNT
        if is_repetitive or any(word in value for word in PLACEHOLDER_WORDS):
            raise ValueError("is a placeholder; generate one with `openssl rand -hex 32`")
        return token_secret


def create_production_app() -> FastAPI:
    settings = ProductionSettings()
    app = create_app(settings, SmtpMailer(settings), WebSocketPushService())
    app.add_middleware(AccessLogMiddleware)
    return app


def serve_api(
    host: Annotated[str, typer.Option(help="Address to listen on.")] = "127.0.0.1",
    port: Annotated[int, typer.Option(min=1, max=65535)] = 8000,
    workers: Annotated[int, typer.Option(min=1, help="Number of processes.")] = 1,
) -> None:
    """Serve the API in production, behind a proxy that terminates TLS."""
    load_settings(ProductionSettings)
    configure_logging()
    logger.info("Starting %d workers on %s port %d", workers, host, port)
    uvicorn.run(
        "loopin.production:create_production_app",
        factory=True,
        host=host,
        port=port,
        workers=workers,
        log_config=LOG_CONFIG,
        access_log=False,
        server_header=False,
        ws_max_size=MAX_CLIENT_MESSAGE_BYTES,
        # Messages are too short to compress, and each compressor holds memory per socket.
        ws_per_message_deflate=False,
        timeout_worker_healthcheck=WORKER_HEALTHCHECK_TIMEOUT_SECONDS,
        timeout_graceful_shutdown=SHUTDOWN_TIMEOUT_SECONDS,
    )
