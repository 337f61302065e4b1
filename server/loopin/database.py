import asyncio
import logging
from collections.abc import AsyncIterator
from datetime import datetime
from enum import StrEnum
from functools import partial
from typing import Annotated, Any, ClassVar

import asyncpg
from fastapi import Depends, Request
from sqlalchemy import DateTime, Enum, MetaData, Text, exc
from sqlalchemy.ext.asyncio import (
    AsyncEngine,
    AsyncSession,
    async_sessionmaker,
    create_async_engine,
)
from sqlalchemy.orm import DeclarativeBase

from loopin.errors import ApiException, ErrorCode

logger = logging.getLogger(__name__)

CONNECT_TIMEOUT_SECONDS = 3
POOL_TIMEOUT_SECONDS = 10
# Connection exception, insufficient resources and operator intervention.
UNAVAILABLE_SQLSTATE_CLASSES = ("08", "53", "57")

SessionFactory = async_sessionmaker[AsyncSession]


class Base(DeclarativeBase):
    metadata = MetaData(
        naming_convention={
            "pk": "pk_%(table_name)s",
            "fk": "fk_%(table_name)s_%(column_0_N_name)s",
            "uq": "uq_%(table_name)s_%(column_0_N_name)s",
            "ix": "ix_%(table_name)s_%(column_0_N_name)s",
            "ck": "ck_%(table_name)s_%(constraint_name)s",
        }
    )
    type_annotation_map: ClassVar[dict[Any, Any]] = {
        str: Text,
        datetime: DateTime(timezone=True),
        # VARCHAR instead of a PostgreSQL enum, so that a new value needs no migration.
        StrEnum: Enum(
            StrEnum,
            native_enum=False,
            length=32,
            values_callable=lambda members: [member.value for member in members],
        ),
    }


def create_engine(
    database_url: str, *, pool_size: int = 5, command_timeout_seconds: float | None = None
) -> AsyncEngine:
    """Create a lazily connecting engine. asyncpg parses `database_url`, including `sslmode`."""
    connect = partial(
        asyncpg.connect,
        database_url,
        timeout=CONNECT_TIMEOUT_SECONDS,
        command_timeout=command_timeout_seconds,
        # PostGIS declares high function costs, which trigger JIT compilation of short queries.
        server_settings={"jit": "off"},
    )
    return create_async_engine(
        "postgresql+asyncpg://",
        async_creator=connect,
        pool_size=pool_size,
        max_overflow=0,
        pool_timeout=POOL_TIMEOUT_SECONDS,
        pool_pre_ping=True,
        # Parameters hold coordinates and email addresses, which must not reach a log.
        hide_parameters=True,
    )


def create_session_factory(engine: AsyncEngine) -> SessionFactory:
    return async_sessionmaker(engine, expire_on_commit=False)


def is_database_unavailable(error: BaseException) -> bool:
    """Return whether `error` reports an outage or overload, as opposed to a defect."""
    if isinstance(error, exc.DBAPIError):
        return error.connection_invalidated or _has_unavailable_sqlstate(error.orig)
    return isinstance(error, OSError | exc.TimeoutError) or _has_unavailable_sqlstate(error)


def _has_unavailable_sqlstate(error: BaseException | None) -> bool:
    return str(getattr(error, "sqlstate", "")).startswith(UNAVAILABLE_SQLSTATE_CLASSES)


def _build_unavailable_exception(error: Exception) -> ApiException:
    logger.warning("Database is unavailable: %s", type(error).__name__)
    return ApiException(
        ErrorCode.SERVICE_UNAVAILABLE, "database is unavailable", retry_after_seconds=5
    )


async def open_request_session(request: Request) -> AsyncIterator[AsyncSession]:
    session_factory: SessionFactory = request.app.state.session_factory
    try:
        async with session_factory() as session:
            yield session
            await session.commit()
    except Exception as error:
        if is_database_unavailable(error):
            raise _build_unavailable_exception(error) from error
        raise


async def admit_request(request: Request) -> AsyncIterator[None]:
    """Admit as many requests as the pool has connections, in order of arrival.

    The pool lets a new request overtake waiting ones, so that under load some would time out.
    """
    semaphore: asyncio.Semaphore = request.app.state.request_semaphore
    try:
        async with asyncio.timeout(POOL_TIMEOUT_SECONDS):
            await semaphore.acquire()
    except TimeoutError as error:
        raise _build_unavailable_exception(error) from error
    try:
        yield
    finally:
        semaphore.release()


# For a route that releases its connection during a slow step, which must not delay the queue.
# The "function" scope commits before the response is sent, so an acknowledged write is durable.
UnqueuedDatabaseSession = Annotated[AsyncSession, Depends(open_request_session, scope="function")]


async def get_queued_session(
    _admission: Annotated[None, Depends(admit_request, scope="function")],
    session: UnqueuedDatabaseSession,
) -> AsyncSession:
    return session


DatabaseSession = Annotated[AsyncSession, Depends(get_queued_session)]
