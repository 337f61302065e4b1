"""A restroom as clients see it. The labels are the JSON names of schemas.Restroom."""

from datetime import datetime
from typing import Any

from sqlalchemy import ColumnElement, Double, Label, Numeric, SQLColumnExpression, case, cast, func

from loopin.moderation.enums import Visibility
from loopin.restrooms.enums import RestroomStatus
from loopin.restrooms.models import Restroom

GONE_REPORT_THRESHOLD = 3

STATUS = case(
    (Restroom.visibility != Visibility.VISIBLE, RestroomStatus.HIDDEN.value),
    (Restroom.gone_reports >= GONE_REPORT_THRESHOLD, RestroomStatus.REPORTED_GONE.value),
    else_=RestroomStatus.ACTIVE.value,
)
RATING_AVERAGE = case(
    (Restroom.rating_count == 0, 0),
    else_=cast(func.round(cast(Restroom.rating_sum, Numeric) / Restroom.rating_count, 1), Double),
)


def _format_timestamp(column: SQLColumnExpression[datetime | None]) -> ColumnElement[str]:
    return func.to_char(func.timezone("UTC", column), 'YYYY-MM-DD"T"HH24:MI:SS"Z"')


RESTROOM_COLUMNS: tuple[Label[Any], ...] = (
    Restroom.id.label("id"),
    Restroom.source.label("source"),
    Restroom.name.label("name"),
    Restroom.type.label("type"),
    Restroom.lat.label("lat"),
    Restroom.lng.label("lng"),
    Restroom.effective_fee.label("fee"),
    Restroom.effective_wheelchair.label("wheelchair"),
    Restroom.effective_changing_table.label("changingTable"),
    Restroom.access_restriction.label("accessRestriction"),
    Restroom.hours.label("hours"),
    Restroom.access_note.label("accessNote"),
    Restroom.opening_schedule.label("openingSchedule"),
    STATUS.label("status"),
    Restroom.created_by.label("createdBy"),
    _format_timestamp(Restroom.created_at).label("createdAt"),
    _format_timestamp(Restroom.last_verified_at).label("lastVerifiedAt"),
    _format_timestamp(Restroom.locked_until).label("lockedUntil"),
    RATING_AVERAGE.label("ratingAvg"),
    Restroom.rating_count.label("ratingCount"),
    Restroom.high_five_count.label("highFiveCount"),
    Restroom.gone_reports.label("goneReports"),
)
