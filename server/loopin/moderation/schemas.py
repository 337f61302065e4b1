from typing import Literal
from uuid import UUID

from loopin.moderation.enums import FlagReason, FlagTargetType, Visibility
from loopin.pagination import PageQuery
from loopin.points.author import Author
from loopin.points.schemas import Award
from loopin.restrooms.enums import RestroomType
from loopin.schemas import ApiModel, Timestamp


class FlagCreate(ApiModel):
    reason: FlagReason


class CreatedFlag(Award):
    id: UUID
    target_type: FlagTargetType
    target_id: UUID
    reason: FlagReason
    created_at: Timestamp


class ModerationQueueQuery(PageQuery):
    state: Literal["open", "hidden"] = "open"
    target_type: FlagTargetType | None = None


class ReasonCount(ApiModel):
    reason: FlagReason
    count: int


class ModerationItem(ApiModel):
    """`id` is the target's. For a restroom, `text` is its name."""

    id: UUID
    target_type: FlagTargetType
    text: str | None
    restroom_id: UUID | None
    restroom_name: str | None
    restroom_type: RestroomType | None
    author: Author | None
    visibility: Visibility
    reason_counts: list[ReasonCount]
    flagged_at: Timestamp


class ModerationCounts(ApiModel):
    restroom: int
    note: int
    story: int


class ModerationQueuePage(ApiModel):
    """`counts` covers the requested state, whatever the `targetType`."""

    items: list[ModerationItem]
    next_cursor: str | None
    counts: ModerationCounts
