from fastapi import APIRouter

from loopin.auth.dependencies import Contributor, OptionalUser
from loopin.database import DatabaseSession
from loopin.errors import CONTRIBUTOR_ERRORS, ErrorCode, declare_errors
from loopin.notes import service
from loopin.notes.schemas import CreatedNote, NoteCreate, NotePage
from loopin.notifications.push import PushServiceDependency
from loopin.pagination import PageParameters
from loopin.schemas import PathId

router = APIRouter(tags=["notes"])


@router.get(
    "/restrooms/{id}/notes", responses=declare_errors(ErrorCode.UNAUTHORIZED, ErrorCode.NOT_FOUND)
)
async def list_notes(
    session: DatabaseSession, viewer: OptionalUser, restroom_id: PathId, page: PageParameters
) -> NotePage:
    """Newest first. A token adds the caller's hidden notes and removes blocked users' notes."""
    return await service.list_notes(session, viewer, restroom_id, page)


@router.post(
    "/restrooms/{id}/notes",
    status_code=201,
    responses=declare_errors(*CONTRIBUTOR_ERRORS, ErrorCode.ID_CONFLICT, ErrorCode.RATE_LIMITED),
)
async def create_note(
    session: DatabaseSession,
    push_service: PushServiceDependency,
    user: Contributor,
    restroom_id: PathId,
    body: NoteCreate,
) -> CreatedNote:
    """Repeated with the same `id`, it updates the text and awards nothing."""
    return await service.create_note(session, push_service, user, restroom_id, body)


@router.delete(
    "/notes/{id}",
    status_code=204,
    responses=declare_errors(*CONTRIBUTOR_ERRORS, ErrorCode.FORBIDDEN),
)
async def delete_note(session: DatabaseSession, user: Contributor, note_id: PathId) -> None:
    await service.delete_note(session, user, note_id)
