from contextlib import suppress

from fastapi import APIRouter, WebSocket, WebSocketDisconnect, status
from pydantic import ValidationError

from loopin.auth.dependencies import TokenSecret
from loopin.database import is_database_unavailable
from loopin.notifications.connection import EventConnection
from loopin.notifications.hub import EventHub

router = APIRouter()


@router.websocket("/events")
async def stream_events(websocket: WebSocket, secret: TokenSecret) -> None:
    hub: EventHub = websocket.app.state.event_hub
    await websocket.accept()
    with suppress(WebSocketDisconnect), hub.add_subscriber() as subscriber:
        session_factory = websocket.app.state.session_factory
        connection = EventConnection(websocket, hub, subscriber, session_factory, secret)
        try:
            await connection.serve_messages()
        except ValidationError:
            await websocket.close(status.WS_1008_POLICY_VIOLATION, "frame is not a ClientMessage")
        except Exception as error:
            if not is_database_unavailable(error):
                raise
            await websocket.close(status.WS_1013_TRY_AGAIN_LATER, "database is unavailable")
