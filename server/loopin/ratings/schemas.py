from uuid import UUID

from pydantic import Field

from loopin.points.schemas import Award
from loopin.schemas import ApiModel, Timestamp


class RatingCreate(ApiModel):
    stars: int = Field(ge=1, le=5, strict=True)


class Rating(ApiModel):
    id: UUID
    restroom_id: UUID
    stars: int
    created_at: Timestamp


class CreatedRating(Award, Rating):
    pass
