from datetime import timedelta
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from loopin.attribute_reports.models import VOTE_BY_ANSWER, AttributeReport
from loopin.attribute_reports.schemas import AttributeReportUpdate
from loopin.notifications.events import publish_restroom_change
from loopin.notifications.schemas import RestroomChange
from loopin.rate_limits.service import RateLimit, consume_rate_limit
from loopin.restrooms.access import lock_visited_restroom
from loopin.restrooms.models import Restroom
from loopin.users.models import User

# One request per answer: three for each of the 100 restrooms that a user may verify in a day.
ATTRIBUTE_REPORT_LIMIT = RateLimit("attribute_report", 300, timedelta(days=1))


async def report_attributes(
    session: AsyncSession, user: User, restroom_id: UUID, body: AttributeReportUpdate
) -> None:
    restroom = await lock_visited_restroom(session, user, restroom_id)
    await consume_rate_limit(session, ATTRIBUTE_REPORT_LIMIT, user.rate_limit_key)
    report = await session.get(AttributeReport, (restroom_id, user.id))
    if report is None:
        report = AttributeReport(restroom_id=restroom_id, user_id=user.id)
        session.add(report)
    _add_votes(restroom, report, weight=-1)
    for name, answer in body.model_dump(by_alias=False, exclude_unset=True).items():
        setattr(report, name, answer)
    _add_votes(restroom, report, weight=1)
    await publish_restroom_change(session, restroom, RestroomChange.CHANGED)


def _add_votes(restroom: Restroom, report: AttributeReport, weight: int) -> None:
    restroom.wheelchair_vote_balance += weight * _get_vote(report.wheelchair)
    restroom.changing_table_vote_balance += weight * _get_vote(report.changing_table)
    restroom.fee_vote_balance += weight * _get_vote(report.fee)


def _get_vote(answer: str | None) -> int:
    return 0 if answer is None else VOTE_BY_ANSWER[answer]
