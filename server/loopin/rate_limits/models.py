from datetime import datetime

from sqlalchemy import BigInteger, Identity, Index
from sqlalchemy.orm import Mapped, mapped_column

from loopin.database import Base


class RateLimitEvent(Base):
    """One counted action, which leaves its rolling window at `expires_at`."""

    __tablename__ = "rate_limit_events"
    __table_args__ = (Index(None, "key_hash", "expires_at"),)

    id: Mapped[int] = mapped_column(BigInteger, Identity(), primary_key=True)
    # A digest, so that no row holds a user id, an email address or an IP address.
    key_hash: Mapped[bytes]
    expires_at: Mapped[datetime]
