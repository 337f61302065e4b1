"""The protocol of one /events socket."""

import asyncio
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from dataclasses import dataclass
from uuid import UUID

from fastapi import WebSocket, WebSocketDisconnect
from pydantic import SecretStr
from sqlalchemy.ext.asyncio import AsyncSession

from loopin.auth.devices import find_signed_in_user
from loopin.auth.tokens import AccessClaims, decode_access_token
from loopin.database import SessionFactory
from loopin.notifications.hub import EventHub, Subscriber
from loopin.notifications.schemas import (
    AcknowledgeMessage,
    AuthenticatedMessage,
    AuthenticateMessage,
    AuthenticationFailedMessage,
    ClientMessage,
    Notification,
    NotificationMessage,
    OutgoingMessage,
    SubscribeMessage,
)
from loopin.notifications.service import acknowledge_notification, list_pending_notifications

MAX_UNACKNOWLEDGED_COUNT = 20


@dataclass
class EventConnection:
    websocket: WebSocket
    hub: EventHub
    subscriber: Subscriber
    session_factory: SessionFactory
    token_secret: SecretStr

    async def serve_messages(self) -> None:
        """Run until one of the three loops raises, which a disconnect makes them do."""
        tasks = [
            asyncio.create_task(self._receive_messages()),
            asyncio.create_task(self._send_area_messages()),
            asyncio.create_task(self._send_account_messages()),
        ]
        try:
            await asyncio.gather(*tasks)
        finally:
            for task in tasks:
                task.cancel()
            await asyncio.wait(tasks)

    async def _receive_messages(self) -> None:
        while True:
            frame = await self.websocket.receive()
            if frame["type"] == "websocket.disconnect":
                raise WebSocketDisconnect(frame["code"])
            match ClientMessage.model_validate_json(frame.get("text") or "").root:
                case SubscribeMessage(areas=areas):
                    self.hub.replace_areas(self.subscriber, areas)
                case AuthenticateMessage(access_token=access_token):
                    await self._authenticate(access_token)
                case AcknowledgeMessage(notification_id=notification_id):
                    await self._acknowledge(notification_id)

    async def _authenticate(self, access_token: str) -> None:
        self.subscriber.claims = decode_access_token(access_token, self.token_secret)
        if self.subscriber.claims is None:
            await self._send_message(AuthenticationFailedMessage())
        else:
            self.subscriber.account_changed.set()

    async def _acknowledge(self, notification_id: UUID) -> None:
        claims = self.subscriber.claims
        if claims is None:
            return
        async with self._open_session() as session:
            if await find_signed_in_user(session, claims):
                await acknowledge_notification(session, claims.user_id, notification_id)
        # More may be waiting behind MAX_UNACKNOWLEDGED_COUNT.
        self.subscriber.account_changed.set()

    async def _send_area_messages(self) -> None:
        while True:
            await self._send_message(await self.subscriber.area_messages.get())

    async def _send_account_messages(self) -> None:
        confirmed_claims: AccessClaims | None = None
        sent_ids: set[UUID] = set()
        while True:
            await self.subscriber.account_changed.wait()
            self.subscriber.account_changed.clear()
            claims = self.subscriber.claims
            if claims is None:
                continue
            notifications = await self._load_notifications(claims)
            if self.subscriber.claims is not claims:
                continue  # The client authenticated again during the query.
            if notifications is None:
                self.subscriber.claims = None
                await self._send_message(AuthenticationFailedMessage())
                continue
            if confirmed_claims is not claims:
                confirmed_claims = claims
                await self._send_message(AuthenticatedMessage())
            for notification in notifications:
                if notification.id not in sent_ids:
                    await self._send_message(NotificationMessage(notification=notification))
            sent_ids = {notification.id for notification in notifications}

    async def _load_notifications(self, claims: AccessClaims) -> list[Notification] | None:
        """Return None if the device of `claims` is no longer signed in."""
        async with self._open_session() as session:
            if await find_signed_in_user(session, claims) is None:
                return None
            rows = await list_pending_notifications(
                session, claims.user_id, MAX_UNACKNOWLEDGED_COUNT
            )
            return [Notification.model_validate(row) for row in rows]

    @asynccontextmanager
    async def _open_session(self) -> AsyncIterator[AsyncSession]:
        """Never held across a send, so an idle or slow socket holds no database connection."""
        async with self.hub.query_semaphore, self.session_factory.begin() as session:
            yield session

    async def _send_message(self, message: OutgoingMessage) -> None:
        await self.websocket.send_text(message.model_dump_json())
