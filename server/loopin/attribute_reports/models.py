from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from loopin.database import Base


class AttributeReport(Base):
    """One visitor's answers about a restroom. Each is a key of VOTE_BY_ANSWER, or null."""

    __tablename__ = "attribute_reports"

    restroom_id: Mapped[UUID] = mapped_column(ForeignKey("restrooms.id"), primary_key=True)
    user_id: Mapped[UUID] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), primary_key=True, index=True
    )
    wheelchair: Mapped[str | None]
    changing_table: Mapped[str | None]
    fee: Mapped[str | None]


VOTE_BY_ANSWER = {"yes": 1, "free": 1, "no": -1, "paid": -1}
