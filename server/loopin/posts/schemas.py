from enum import StrEnum
from uuid import UUID

from loopin.points.author import Author
from loopin.schemas import ApiModel, Timestamp


class ContentStatus(StrEnum):
    VISIBLE = "visible"
    HIDDEN = "hidden"


class Post(ApiModel):
    id: UUID
    text: str
    status: ContentStatus
    created_at: Timestamp
    author: Author
