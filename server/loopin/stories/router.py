from fastapi import APIRouter

from loopin.auth.dependencies import Contributor, CurrentUser, OptionalUser
from loopin.database import DatabaseSession
from loopin.errors import CONTRIBUTOR_ERRORS, ErrorCode, declare_errors
from loopin.pagination import PageParameters
from loopin.schemas import PathId
from loopin.stories import service
from loopin.stories.schemas import CreatedStory, StoryCreate, StoryPage

router = APIRouter(tags=["stories"])


@router.get(
    "/restrooms/{id}/stories", responses=declare_errors(ErrorCode.UNAUTHORIZED, ErrorCode.NOT_FOUND)
)
async def list_stories(
    session: DatabaseSession, viewer: OptionalUser, restroom_id: PathId, page: PageParameters
) -> StoryPage:
    """Newest first. A token adds the caller's hidden stories and removes blocked users' stories."""
    return await service.list_stories(session, viewer, restroom_id, page)


@router.get("/me/stories", responses=declare_errors(ErrorCode.UNAUTHORIZED))
async def list_my_stories(
    session: DatabaseSession, user: CurrentUser, page: PageParameters
) -> StoryPage:
    """Newest first, including hidden stories."""
    return await service.list_own_stories(session, user, page)


@router.post(
    "/stories",
    status_code=201,
    responses=declare_errors(*CONTRIBUTOR_ERRORS, ErrorCode.ID_CONFLICT, ErrorCode.RATE_LIMITED),
)
async def create_story(
    session: DatabaseSession, user: Contributor, body: StoryCreate
) -> CreatedStory:
    """Awards no points. Repeated with the same `id`, it updates the text."""
    return await service.create_story(session, user, body)


@router.delete(
    "/stories/{id}",
    status_code=204,
    responses=declare_errors(*CONTRIBUTOR_ERRORS, ErrorCode.FORBIDDEN),
)
async def delete_story(session: DatabaseSession, user: Contributor, story_id: PathId) -> None:
    await service.delete_story(session, user, story_id)
