from datetime import datetime
from uuid import UUID, uuid4

from sqlalchemy import ForeignKey, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from loopin.clock import get_now
from loopin.database import Base


class HighFive(Base):
    __tablename__ = "high_fives"
    __table_args__ = (UniqueConstraint("restroom_id", "from_user_id"),)

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    restroom_id: Mapped[UUID] = mapped_column(ForeignKey("restrooms.id"))
    from_user_id: Mapped[UUID] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), index=True
    )
    to_user_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("users.id", ondelete="SET NULL"), index=True
    )
    created_at: Mapped[datetime] = mapped_column(default=get_now)
