from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Path

from loopin.auth import pairing
from loopin.auth.dependencies import CurrentUser, LockedUser
from loopin.auth.schemas import WatchList
from loopin.database import DatabaseSession
from loopin.errors import ErrorCode, declare_errors
from loopin.pagination import PageParameters
from loopin.schemas import PathId
from loopin.users import blocks, service
from loopin.users.schemas import BlockedUserPage, Me, MeUpdate

router = APIRouter(prefix="/me", tags=["users"], responses=declare_errors(ErrorCode.UNAUTHORIZED))

UserId = Annotated[UUID, Path(alias="userId")]


@router.get("")
async def get_me(user: CurrentUser) -> Me:
    return service.build_profile(user)


@router.patch("", responses=declare_errors(ErrorCode.DISPLAY_NAME_TAKEN))
async def update_me(body: MeUpdate, session: DatabaseSession, user: LockedUser) -> Me:
    await service.update_profile(session, user, body)
    return service.build_profile(user)


@router.post("/delete", status_code=204)
async def delete_me(session: DatabaseSession, user: LockedUser) -> None:
    """Delete the account at once and sign out every device. Its pins stay, without an owner."""
    await service.delete_account(session, user)


@router.get("/watches")
async def list_watches(session: DatabaseSession, user: CurrentUser) -> WatchList:
    return WatchList(items=await pairing.list_paired_watches(session, user.id))


@router.delete("/watches/{id}", status_code=204)
async def unpair_watch(watch_id: PathId, session: DatabaseSession, user: CurrentUser) -> None:
    await pairing.revoke_watch(session, user.id, watch_id)


@router.get("/blocks")
async def list_blocked_users(
    session: DatabaseSession, user: CurrentUser, page: PageParameters
) -> BlockedUserPage:
    """Most recently blocked first."""
    return await blocks.list_blocked_authors(session, user.id, page)


@router.put(
    "/blocks/{userId}",
    status_code=204,
    responses=declare_errors(ErrorCode.OWN_CONTENT, ErrorCode.FORBIDDEN, ErrorCode.NOT_FOUND),
)
async def block_user(user_id: UserId, session: DatabaseSession, user: CurrentUser) -> None:
    """Leave that user's notes and stories out of the caller's lists."""
    await blocks.create_block(session, user.id, user_id)


@router.delete("/blocks/{userId}", status_code=204)
async def unblock_user(user_id: UserId, session: DatabaseSession, user: CurrentUser) -> None:
    await blocks.delete_block(session, user.id, user_id)
