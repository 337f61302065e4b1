from fastapi import APIRouter

from loopin.attribute_reports import service
from loopin.attribute_reports.schemas import AttributeReportUpdate
from loopin.auth.dependencies import Contributor
from loopin.database import DatabaseSession
from loopin.errors import CONTRIBUTOR_ERRORS, ErrorCode, declare_errors
from loopin.restrooms.detail import get_restroom_detail
from loopin.restrooms.schemas import RestroomDetail
from loopin.schemas import PathId

router = APIRouter(tags=["attribute-reports"])


@router.put(
    "/restrooms/{id}/attribute-report",
    responses=declare_errors(*CONTRIBUTOR_ERRORS, ErrorCode.OWN_CONTENT, ErrorCode.RATE_LIMITED),
)
async def report_attributes(
    session: DatabaseSession, user: Contributor, restroom_id: PathId, body: AttributeReportUpdate
) -> RestroomDetail:
    """The majority of reports applies while the source or owner says `unknown`."""
    await service.report_attributes(session, user, restroom_id, body)
    return await get_restroom_detail(session, user, restroom_id)
