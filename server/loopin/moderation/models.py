from datetime import datetime
from uuid import UUID, uuid4

from sqlalchemy import ForeignKey, Index, text
from sqlalchemy.orm import Mapped, mapped_column

from loopin.clock import get_now
from loopin.database import Base
from loopin.moderation.enums import CaseState, FlagReason, FlagTargetType


class ModerationCase(Base):
    """The queue entry of one restroom, note or story."""

    __tablename__ = "moderation_cases"
    __table_args__ = (
        Index(None, "state", "flagged_at", "target_id"),
        Index(None, "state", "target_type", "flagged_at", "target_id"),
    )

    target_id: Mapped[UUID] = mapped_column(primary_key=True)
    target_type: Mapped[FlagTargetType]
    state: Mapped[CaseState]
    flagged_at: Mapped[datetime]


class Flag(Base):
    __tablename__ = "flags"
    __table_args__ = (
        Index(None, "target_id", "user_id", unique=True, postgresql_where=text("NOT resolved")),
    )

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    target_id: Mapped[UUID] = mapped_column(
        ForeignKey("moderation_cases.target_id", ondelete="CASCADE"), index=True
    )
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"), index=True)
    reason: Mapped[FlagReason]
    resolved: Mapped[bool] = mapped_column(default=False)
    created_at: Mapped[datetime] = mapped_column(default=get_now)
