from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column

from loopin.database import Base


class VerificationOutcome(StrEnum):
    PRESENT = "present"
    GONE = "gone"
    LOCKED = "locked"


class Verification(Base):
    __tablename__ = "verifications"
    __table_args__ = (Index(None, "restroom_id", "outcome", "observed_at"),)

    id: Mapped[UUID] = mapped_column(primary_key=True)
    restroom_id: Mapped[UUID] = mapped_column(ForeignKey("restrooms.id"))
    # Not a foreign key: account deletion replaces the user's id with a random one.
    reporter_id: Mapped[UUID] = mapped_column(index=True)
    outcome: Mapped[VerificationOutcome]
    observed_at: Mapped[datetime]
    created_at: Mapped[datetime]
