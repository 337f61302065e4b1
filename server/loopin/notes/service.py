from datetime import timedelta
from typing import Any
from uuid import UUID, uuid4

from sqlalchemy import Select
from sqlalchemy.ext.asyncio import AsyncSession

from loopin.notes.models import Note
from loopin.notes.schemas import CreatedNote, NoteCreate, NotePage
from loopin.notifications.push import PushService
from loopin.pagination import PageQuery
from loopin.points.models import PointKind
from loopin.points.service import NO_AWARD, award_points, reverse_recent_award
from loopin.posts.repository import fetch_post, fetch_post_page, select_posts
from loopin.posts.service import delete_post, save_post
from loopin.rate_limits.service import RateLimit
from loopin.restrooms.access import require_readable_restroom
from loopin.users.models import User

NOTE_LIMIT = RateLimit("note", 100, timedelta(days=1))


async def list_notes(
    session: AsyncSession, viewer: User | None, restroom_id: UUID, page: PageQuery
) -> NotePage:
    await require_readable_restroom(session, viewer, restroom_id)
    statement = _select_notes(viewer).where(Note.restroom_id == restroom_id)
    return NotePage.model_validate(await fetch_post_page(session, Note, statement, page))


async def create_note(
    session: AsyncSession,
    push_service: PushService,
    user: User,
    restroom_id: UUID,
    body: NoteCreate,
) -> CreatedNote:
    note = Note(id=body.id or uuid4(), restroom_id=restroom_id, user_id=user.id, text=body.text)
    award = NO_AWARD
    if await save_post(session, user, note, NOTE_LIMIT):
        award = await award_points(session, push_service, user, PointKind.NOTE, note.id)
    fields = await fetch_post(session, _select_notes(user).where(Note.id == note.id))
    return CreatedNote.combine(fields, award)


async def delete_note(session: AsyncSession, user: User, note_id: UUID) -> None:
    if note := await delete_post(session, Note, user, note_id):
        reverse_recent_award(session, user, PointKind.NOTE, note)


def _select_notes(viewer: User | None) -> Select[*tuple[Any, ...]]:
    return select_posts(Note, viewer).add_columns(Note.restroom_id)
