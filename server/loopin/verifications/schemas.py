from uuid import UUID

from pydantic import Field

from loopin.points.schemas import Award
from loopin.schemas import ApiModel, RecordId, Timestamp
from loopin.verifications.models import VerificationOutcome

MAX_AGE_SECONDS = 10 * 365 * 24 * 60 * 60


class VerificationCreate(ApiModel):
    id: RecordId = None
    outcome: VerificationOutcome
    age_seconds: float = Field(
        default=0, ge=0, le=MAX_AGE_SECONDS, description="Time spent in the client's queue"
    )


class Verification(ApiModel):
    id: UUID
    restroom_id: UUID
    outcome: VerificationOutcome
    observed_at: Timestamp
    created_at: Timestamp


class CreatedVerification(Award, Verification):
    pass
