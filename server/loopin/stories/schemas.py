from typing import Annotated
from uuid import UUID

from pydantic import Field

from loopin.points.schemas import Award
from loopin.posts.schemas import Post
from loopin.schemas import ApiModel, RecordId, Trimmed


class StoryCreate(ApiModel):
    id: RecordId = None
    restroom_id: UUID | None = None
    text: Annotated[str, Field(min_length=10, max_length=1000), Trimmed]


class Story(Post):
    """`restroomId` is null if the story never had a restroom, or that is deleted or hidden."""

    restroom_id: UUID | None
    restroom_name: str | None


class CreatedStory(Award, Story):
    pass


class StoryPage(ApiModel):
    items: list[Story]
    next_cursor: str | None
