from typing import Annotated

from fastapi import APIRouter, Depends, Query

from loopin.auth.dependencies import Contributor, require_moderator
from loopin.database import DatabaseSession
from loopin.errors import CONTRIBUTOR_ERRORS, ErrorCode, declare_errors
from loopin.moderation import queue, service
from loopin.moderation.enums import FlagTargetType
from loopin.moderation.schemas import (
    CreatedFlag,
    FlagCreate,
    ModerationQueuePage,
    ModerationQueueQuery,
)
from loopin.schemas import PathId

flag_router = APIRouter(
    responses=declare_errors(*CONTRIBUTOR_ERRORS, ErrorCode.OWN_CONTENT, ErrorCode.RATE_LIMITED)
)
review_router = APIRouter(
    prefix="/moderation",
    dependencies=[Depends(require_moderator)],
    responses=declare_errors(ErrorCode.UNAUTHORIZED, ErrorCode.FORBIDDEN),
)


@flag_router.post("/restrooms/{id}/flags", status_code=201)
async def flag_restroom(
    session: DatabaseSession, user: Contributor, target_id: PathId, body: FlagCreate
) -> CreatedFlag:
    return await service.flag_target(session, user, FlagTargetType.RESTROOM, target_id, body.reason)


@flag_router.post("/notes/{id}/flags", status_code=201)
async def flag_note(
    session: DatabaseSession, user: Contributor, target_id: PathId, body: FlagCreate
) -> CreatedFlag:
    return await service.flag_target(session, user, FlagTargetType.NOTE, target_id, body.reason)


@flag_router.post("/stories/{id}/flags", status_code=201)
async def flag_story(
    session: DatabaseSession, user: Contributor, target_id: PathId, body: FlagCreate
) -> CreatedFlag:
    return await service.flag_target(session, user, FlagTargetType.STORY, target_id, body.reason)


@review_router.get("/queue")
async def list_moderation_queue(
    session: DatabaseSession, query: Annotated[ModerationQueueQuery, Query()]
) -> ModerationQueuePage:
    """Newest first. `open` targets await review, and a moderator has hidden the `hidden` ones."""
    return await queue.list_moderation_queue(session, query)


@review_router.post("/{id}/hide", status_code=204, responses=declare_errors(ErrorCode.NOT_FOUND))
async def hide_target(session: DatabaseSession, target_id: PathId) -> None:
    """Hides a restroom, note or story, and resolves its flags."""
    await service.hide_target(session, target_id)


@review_router.post("/{id}/restore", status_code=204, responses=declare_errors(ErrorCode.NOT_FOUND))
async def restore_target(session: DatabaseSession, target_id: PathId) -> None:
    """Makes a restroom, note or story visible, and resolves its flags."""
    await service.restore_target(session, target_id)


router = APIRouter(tags=["moderation"])
router.include_router(flag_router)
router.include_router(review_router)
