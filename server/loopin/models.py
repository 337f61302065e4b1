"""Imports every model, so that `metadata` describes the whole schema."""

# ruff: noqa: F401
import loopin.attribute_reports.models
import loopin.auth.models
import loopin.high_fives.models
import loopin.imports.models
import loopin.moderation.models
import loopin.notes.models
import loopin.notifications.models
import loopin.points.models
import loopin.rate_limits.models
import loopin.ratings.models
import loopin.restrooms.models
import loopin.stories.models
import loopin.users.models
import loopin.verifications.models
from loopin.database import Base

metadata = Base.metadata
