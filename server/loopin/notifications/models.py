from datetime import datetime
from enum import StrEnum
from uuid import UUID, uuid4

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from loopin.clock import get_now
from loopin.database import Base


class NotificationKind(StrEnum):
    HIGH_FIVE_RECEIVED = "highFiveReceived"
    PROMOTION = "promotion"


class Notification(Base):
    """A push message that no device of the user has acknowledged yet."""

    __tablename__ = "notifications"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"), index=True)
    # The user whom the text names; the message is deleted with their account.
    actor_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), index=True
    )
    kind: Mapped[NotificationKind]
    title: Mapped[str]
    body: Mapped[str]
    restroom_id: Mapped[UUID | None]
    created_at: Mapped[datetime] = mapped_column(default=get_now)
    expires_at: Mapped[datetime]
