from fastapi import APIRouter

from loopin.auth.dependencies import NamedUser
from loopin.database import DatabaseSession
from loopin.errors import CONTRIBUTOR_ERRORS, ErrorCode, declare_errors
from loopin.high_fives import service
from loopin.high_fives.schemas import CreatedHighFive
from loopin.notifications.push import PushServiceDependency
from loopin.schemas import PathId

router = APIRouter(tags=["high-fives"])


@router.post(
    "/restrooms/{id}/highfives",
    status_code=201,
    responses=declare_errors(*CONTRIBUTOR_ERRORS, ErrorCode.OWN_CONTENT, ErrorCode.NO_OWNER),
)
async def give_high_five(
    session: DatabaseSession,
    push_service: PushServiceDependency,
    giver: NamedUser,
    restroom_id: PathId,
) -> CreatedHighFive:
    """Counts once per user and restroom."""
    return await service.give_high_five(session, push_service, giver, restroom_id)
