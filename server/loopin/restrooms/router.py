from typing import Annotated

from fastapi import APIRouter, Query, Response

from loopin.auth.dependencies import Contributor, CurrentUser, OptionalUser
from loopin.database import DatabaseSession
from loopin.errors import CONTRIBUTOR_ERRORS, ErrorCode, declare_errors
from loopin.notifications.push import PushServiceDependency
from loopin.pagination import PageParameters
from loopin.restrooms import service
from loopin.restrooms.detail import get_restroom_detail
from loopin.restrooms.nearby import render_nearby_restrooms
from loopin.restrooms.schemas import (
    CreatedRestroom,
    NearbyQuery,
    RestroomCreate,
    RestroomDetail,
    RestroomList,
    RestroomPage,
    RestroomUpdate,
)
from loopin.schemas import PathId

router = APIRouter(tags=["restrooms"])


@router.get("/restrooms", response_model=RestroomList)
async def list_nearby_restrooms(
    session: DatabaseSession, query: Annotated[NearbyQuery, Query()]
) -> Response:
    """Nearest first. Filters combine with AND. A token is ignored."""
    return Response(await render_nearby_restrooms(session, query), media_type="application/json")


@router.post(
    "/restrooms",
    status_code=201,
    responses=declare_errors(
        *CONTRIBUTOR_ERRORS,
        ErrorCode.DUPLICATE_RESTROOM,
        ErrorCode.ID_CONFLICT,
        ErrorCode.RATE_LIMITED,
    ),
)
async def create_restroom(
    session: DatabaseSession,
    push_service: PushServiceDependency,
    user: Contributor,
    body: RestroomCreate,
) -> CreatedRestroom:
    """Repeated with the same `id`, it updates the restroom and awards nothing."""
    return await service.create_restroom(session, push_service, user, body)


@router.get(
    "/restrooms/{id}", responses=declare_errors(ErrorCode.UNAUTHORIZED, ErrorCode.NOT_FOUND)
)
async def get_restroom(
    session: DatabaseSession, viewer: OptionalUser, restroom_id: PathId
) -> RestroomDetail:
    """The token is optional; without one, `viewer` is null."""
    return await get_restroom_detail(session, viewer, restroom_id)


@router.patch("/restrooms/{id}", responses=declare_errors(*CONTRIBUTOR_ERRORS, ErrorCode.FORBIDDEN))
async def update_restroom(
    session: DatabaseSession, user: Contributor, restroom_id: PathId, body: RestroomUpdate
) -> RestroomDetail:
    return await service.update_restroom(session, user, restroom_id, body)


@router.delete(
    "/restrooms/{id}",
    status_code=204,
    responses=declare_errors(*CONTRIBUTOR_ERRORS, ErrorCode.FORBIDDEN),
)
async def delete_restroom(session: DatabaseSession, user: Contributor, restroom_id: PathId) -> None:
    await service.delete_restroom(session, user, restroom_id)


@router.get("/me/restrooms", responses=declare_errors(ErrorCode.UNAUTHORIZED))
async def list_my_restrooms(
    session: DatabaseSession, user: CurrentUser, page: PageParameters
) -> RestroomPage:
    """Newest first, including hidden restrooms."""
    return await service.list_own_restrooms(session, user, page)
