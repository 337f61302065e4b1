from fastapi import APIRouter

from loopin.auth.dependencies import Contributor
from loopin.database import DatabaseSession
from loopin.errors import CONTRIBUTOR_ERRORS, ErrorCode, declare_errors
from loopin.notifications.push import PushServiceDependency
from loopin.ratings import service
from loopin.ratings.schemas import CreatedRating, RatingCreate
from loopin.schemas import PathId

router = APIRouter(tags=["ratings"])


@router.post(
    "/restrooms/{id}/ratings",
    status_code=201,
    responses=declare_errors(*CONTRIBUTOR_ERRORS, ErrorCode.OWN_CONTENT, ErrorCode.RATE_LIMITED),
)
async def rate_restroom(
    session: DatabaseSession,
    push_service: PushServiceDependency,
    user: Contributor,
    restroom_id: PathId,
    body: RatingCreate,
) -> CreatedRating:
    """Replaces the caller's earlier rating."""
    return await service.rate_restroom(session, push_service, user, restroom_id, body.stars)


@router.delete(
    "/restrooms/{id}/ratings", status_code=204, responses=declare_errors(*CONTRIBUTOR_ERRORS)
)
async def delete_rating(session: DatabaseSession, user: Contributor, restroom_id: PathId) -> None:
    await service.delete_rating(session, user, restroom_id)
