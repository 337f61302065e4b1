"""Messages of the /events WebSocket."""

from enum import StrEnum
from typing import Literal
from uuid import UUID

from pydantic import ConfigDict, Field, RootModel

from loopin.notifications.models import NotificationKind
from loopin.schemas import ApiModel, Latitude, Longitude, Timestamp

MAX_CLIENT_MESSAGE_BYTES = 4096
MAX_AREA_COUNT = 2
MAX_AREA_RADIUS_METERS = 50_000


class RestroomChange(StrEnum):
    ADDED = "added"
    CHANGED = "changed"
    REMOVED = "removed"


class Area(ApiModel):
    lat: Latitude
    lng: Longitude
    radius: float = Field(gt=0, le=MAX_AREA_RADIUS_METERS)


class Notification(ApiModel):
    id: UUID
    kind: NotificationKind
    title: str
    body: str
    restroom_id: UUID | None
    created_at: Timestamp


class AuthenticateMessage(ApiModel):
    type: Literal["authenticate"]
    access_token: str


class SubscribeMessage(ApiModel):
    """Replaces the socket's areas."""

    type: Literal["subscribe"]
    areas: list[Area] = Field(max_length=MAX_AREA_COUNT)


class AcknowledgeMessage(ApiModel):
    type: Literal["acknowledge"]
    notification_id: UUID


class OutgoingMessage(ApiModel):
    model_config = ConfigDict(json_schema_serialization_defaults_required=True)


class AuthenticatedMessage(OutgoingMessage):
    type: Literal["authenticated"] = "authenticated"


class AuthenticationFailedMessage(OutgoingMessage):
    """The token was refused or has since been revoked. Area subscriptions continue."""

    type: Literal["authenticationFailed"] = "authenticationFailed"


class RestroomChangedMessage(OutgoingMessage):
    type: Literal["restroomChanged"] = "restroomChanged"
    restroom_id: UUID
    change: RestroomChange


class RefreshNeededMessage(OutgoingMessage):
    """Restrooms changed in an import, or `restroomChanged` messages were missed."""

    type: Literal["refreshNeeded"] = "refreshNeeded"


class NotificationMessage(OutgoingMessage):
    """Sent again on each new socket until it is acknowledged."""

    type: Literal["notification"] = "notification"
    notification: Notification


class ClientMessage(RootModel[AuthenticateMessage | SubscribeMessage | AcknowledgeMessage]):
    """A message from the client."""


class ServerMessage(
    RootModel[
        AuthenticatedMessage
        | AuthenticationFailedMessage
        | RestroomChangedMessage
        | RefreshNeededMessage
        | NotificationMessage
    ]
):
    """A message from the server."""
