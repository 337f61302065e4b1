from typing import Self
from uuid import UUID

from loopin.points.ranks import get_rank
from loopin.points.schemas import Rank
from loopin.schemas import ApiModel


class Author(ApiModel):
    """A user as other users see them."""

    id: UUID
    display_name: str
    rank: Rank

    @classmethod
    def from_points(cls, user_id: UUID, display_name: str | None, points: int) -> Self:
        return cls(id=user_id, display_name=display_name or "", rank=get_rank(points))
