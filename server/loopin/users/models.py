from datetime import datetime
from uuid import UUID, uuid4

from sqlalchemy import CheckConstraint, ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column

from loopin.clock import get_now
from loopin.database import Base


class User(Base):
    __tablename__ = "users"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    # Lower-cased, because it is the subject of authentication.
    email: Mapped[str] = mapped_column(unique=True)
    display_name: Mapped[str | None]
    # Case-folded in Python, because PostgreSQL's lower() depends on the database's locale.
    display_name_key: Mapped[str | None] = mapped_column(unique=True)
    points: Mapped[int] = mapped_column(default=0)
    restroom_count: Mapped[int] = mapped_column(default=0, server_default="0")
    rating_count: Mapped[int] = mapped_column(default=0, server_default="0")
    verification_count: Mapped[int] = mapped_column(default=0, server_default="0")
    story_count: Mapped[int] = mapped_column(default=0, server_default="0")
    is_moderator: Mapped[bool] = mapped_column(default=False)
    push_enabled: Mapped[bool] = mapped_column(default=True)
    created_at: Mapped[datetime] = mapped_column(default=get_now)

    @property
    def rate_limit_key(self) -> str:
        """Unlike the id, the email address survives an account deletion and a new sign-in."""
        return self.email


class Block(Base):
    """Hides the notes and stories of `blocked_id` from `blocker_id`."""

    __tablename__ = "blocks"
    __table_args__ = (
        CheckConstraint("blocker_id <> blocked_id", name="different_users"),
        Index(None, "blocker_id", "created_at", "blocked_id"),
    )

    blocker_id: Mapped[UUID] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), primary_key=True
    )
    blocked_id: Mapped[UUID] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), primary_key=True, index=True
    )
    created_at: Mapped[datetime] = mapped_column(default=get_now)
