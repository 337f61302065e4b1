from typing import TYPE_CHECKING, Self
from uuid import UUID

from loopin.points.ranks import get_rank
from loopin.points.schemas import Rank
from loopin.schemas import ApiModel

if TYPE_CHECKING:
    from loopin.users.models import User


class Author(ApiModel):
    """A user as other users see them."""

    id: UUID
    display_name: str
    rank: Rank

    @classmethod
    def from_user(cls, user: "User") -> Self:
        return cls(id=user.id, display_name=user.display_name or "", rank=get_rank(user.points))
