from typing import Annotated
from uuid import UUID

from pydantic import Field

from loopin.points.schemas import Award
from loopin.posts.schemas import Post
from loopin.schemas import ApiModel, RecordId, Trimmed


class NoteCreate(ApiModel):
    id: RecordId = None
    text: Annotated[str, Field(min_length=1, max_length=500), Trimmed]


class Note(Post):
    restroom_id: UUID


class CreatedNote(Award, Note):
    pass


class NotePage(ApiModel):
    items: list[Note]
    next_cursor: str | None
