"""Imports every model, so that `metadata` describes the whole schema."""

import loopin.restrooms.models
import loopin.users.models  # noqa: F401
from loopin.database import Base

metadata = Base.metadata
