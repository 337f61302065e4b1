from datetime import datetime
from enum import StrEnum

from sqlalchemy import BigInteger, Identity, Index
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column

from loopin.clock import get_now
from loopin.database import Base
from loopin.restrooms.enums import RestroomSource


class ImportOutcome(StrEnum):
    RUNNING = "running"
    SUCCEEDED = "succeeded"
    # The crawl may have missed records, so absent restrooms were kept.
    PARTIAL = "partial"
    # Too many restrooms were absent to remove them without --force.
    NEEDS_FORCE = "needs_force"
    FAILED = "failed"
    # The process ended before the run did.
    INTERRUPTED = "interrupted"


class ImportRun(Base):
    __tablename__ = "import_runs"
    __table_args__ = (Index(None, "source", "region", "started_at"),)

    id: Mapped[int] = mapped_column(BigInteger, Identity(), primary_key=True)
    source: Mapped[RestroomSource]
    # A provider run has a region, and a file import has a file name.
    region: Mapped[str | None]
    file_name: Mapped[str | None]
    outcome: Mapped[ImportOutcome] = mapped_column(default=ImportOutcome.RUNNING)
    message: Mapped[str | None]
    started_at: Mapped[datetime] = mapped_column(default=get_now)
    finished_at: Mapped[datetime | None]
    created_count: Mapped[int] = mapped_column(default=0)
    updated_count: Mapped[int] = mapped_column(default=0)
    unchanged_count: Mapped[int] = mapped_column(default=0)
    removed_count: Mapped[int] = mapped_column(default=0)
    # Keyed by SkipReason.
    skipped_counts: Mapped[dict[str, int]] = mapped_column(JSONB, default=dict)
