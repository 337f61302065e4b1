from fastapi import APIRouter

from loopin.auth.dependencies import Contributor
from loopin.database import DatabaseSession
from loopin.errors import CONTRIBUTOR_ERRORS, ErrorCode, declare_errors
from loopin.notifications.push import PushServiceDependency
from loopin.schemas import PathId
from loopin.verifications import service
from loopin.verifications.schemas import CreatedVerification, VerificationCreate

router = APIRouter(tags=["verifications"])


@router.post(
    "/restrooms/{id}/verifications",
    status_code=201,
    responses=declare_errors(
        *CONTRIBUTOR_ERRORS, ErrorCode.OWN_CONTENT, ErrorCode.ID_CONFLICT, ErrorCode.RATE_LIMITED
    ),
)
async def verify_restroom(
    session: DatabaseSession,
    push_service: PushServiceDependency,
    user: Contributor,
    restroom_id: PathId,
    body: VerificationCreate,
) -> CreatedVerification:
    """Repeated with the same `id`, it returns the stored verification and awards nothing."""
    return await service.verify_restroom(session, push_service, user, restroom_id, body)
