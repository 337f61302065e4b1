from typing import Any, Self

from loopin.schemas import ApiModel


class Rank(ApiModel):
    id: int
    name: str
    min_points: int


class RankList(ApiModel):
    items: list[Rank]


class Award(ApiModel):
    """What a contribution earned the caller."""

    points_awarded: int
    promoted_rank: Rank | None

    @classmethod
    def combine(cls, resource: ApiModel | dict[str, Any], award: "Award") -> Self:
        """Build a subclass from the fields of `resource` and `award`."""
        return cls.model_validate({**dict(resource), **dict(award)})


class AvailablePoints(ApiModel):
    """What each action on a restroom would earn the caller now."""

    rate: int
    verify: int
    note: int
