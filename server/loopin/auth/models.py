from datetime import datetime
from enum import StrEnum
from uuid import UUID, uuid4

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from loopin.clock import get_now
from loopin.database import Base


class WatchPlatform(StrEnum):
    WATCHOS = "watchos"
    WEAROS = "wearos"


class SignInCode(Base):
    """The one live code of an email address."""

    __tablename__ = "sign_in_codes"

    email: Mapped[str] = mapped_column(primary_key=True)
    code_hash: Mapped[str]
    expires_at: Mapped[datetime]


class Device(Base):
    """A signed-in phone or paired watch. Deleting the row revokes all of its tokens."""

    __tablename__ = "devices"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"), index=True)
    watch_name: Mapped[str | None]
    watch_platform: Mapped[WatchPlatform | None]
    created_at: Mapped[datetime] = mapped_column(default=get_now)
    expires_at: Mapped[datetime]


class RefreshToken(Base):
    __tablename__ = "refresh_tokens"

    token_hash: Mapped[bytes] = mapped_column(primary_key=True)
    device_id: Mapped[UUID] = mapped_column(
        ForeignKey("devices.id", ondelete="CASCADE"), index=True
    )
    # One more than the generation of the token that was exchanged for this one.
    generation: Mapped[int]
    created_at: Mapped[datetime] = mapped_column(default=get_now)


class PairingCode(Base):
    """A single-use code that the phone `device_id` passes to a watch."""

    __tablename__ = "pairing_codes"

    code_hash: Mapped[bytes] = mapped_column(primary_key=True)
    device_id: Mapped[UUID] = mapped_column(
        ForeignKey("devices.id", ondelete="CASCADE"), index=True
    )
    expires_at: Mapped[datetime]
