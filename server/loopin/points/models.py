from datetime import datetime
from enum import StrEnum
from uuid import UUID, uuid4

from sqlalchemy import ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column

from loopin.clock import get_now
from loopin.database import Base


class PointKind(StrEnum):
    ADD_PIN = "addPin"
    RATE = "rate"
    VERIFY = "verify"
    NOTE = "note"
    HIGH_FIVE_RECEIVED = "highFiveReceived"


class PointEvent(Base):
    """One change of a user's points. `ref_id` is a note's id for NOTE, else a restroom's id."""

    __tablename__ = "point_events"
    __table_args__ = (Index(None, "user_id", "kind", "ref_id", "created_at"),)

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"))
    kind: Mapped[PointKind]
    points: Mapped[int]
    ref_id: Mapped[UUID]
    created_at: Mapped[datetime] = mapped_column(default=get_now)
