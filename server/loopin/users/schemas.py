from typing import Annotated
from uuid import UUID

from pydantic import AfterValidator, Field

from loopin.points.author import Author
from loopin.points.schemas import Rank
from loopin.schemas import OMITTED, ApiModel, Timestamp, Trimmed
from loopin.users.display_names import check_display_name

DisplayName = Annotated[
    str, Field(min_length=3, max_length=24), Trimmed, AfterValidator(check_display_name)
]


class ContributionCounts(ApiModel):
    restrooms: int
    ratings: int
    verifications: int
    stories: int


class MeAvailablePoints(ApiModel):
    add_pin: int


class Me(ApiModel):
    id: UUID
    email: str
    display_name: str | None
    points: int
    rank: Rank
    next_rank: Rank | None
    is_moderator: bool
    push_enabled: bool
    created_at: Timestamp
    counts: ContributionCounts
    available_points: MeAvailablePoints


class MeUpdate(ApiModel):
    """An absent field is unchanged."""

    display_name: DisplayName = OMITTED
    push_enabled: bool = OMITTED


class BlockedUserPage(ApiModel):
    items: list[Author]
    next_cursor: str | None
