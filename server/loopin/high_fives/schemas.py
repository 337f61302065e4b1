from uuid import UUID

from loopin.points.schemas import Award
from loopin.schemas import ApiModel, Timestamp


class HighFive(ApiModel):
    id: UUID
    restroom_id: UUID
    created_at: Timestamp


class CreatedHighFive(Award, HighFive):
    """The point goes to the restroom's owner, so `pointsAwarded` is 0."""
