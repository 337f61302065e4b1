"""The base class and field types of every request and response schema."""

from datetime import UTC, datetime
from typing import Annotated, Any

from pydantic import (
    BaseModel,
    BeforeValidator,
    ConfigDict,
    Field,
    PlainSerializer,
    WithJsonSchema,
)
from pydantic.alias_generators import to_camel


class ApiModel(BaseModel):
    """A schema with snake_case attributes and camelCase JSON."""

    model_config = ConfigDict(
        alias_generator=to_camel,
        validate_by_name=True,
        serialize_by_alias=True,
        from_attributes=True,
        allow_inf_nan=False,
    )


def format_timestamp(value: datetime) -> str:
    return value.astimezone(UTC).strftime("%Y-%m-%dT%H:%M:%SZ")


def _normalize_text(value: Any) -> Any:
    if not isinstance(value, str):
        return value
    if "\0" in value:
        raise ValueError("text must not contain a NUL character")
    return value.strip()


def _normalize_optional_text(value: Any) -> Any:
    text = _normalize_text(value)
    return None if text == "" else text


Timestamp = Annotated[
    datetime,
    PlainSerializer(format_timestamp, when_used="json"),
    WithJsonSchema({"type": "string", "format": "date-time"}),
]
Latitude = Annotated[float, Field(ge=-90, le=90)]
Longitude = Annotated[float, Field(ge=-180, le=180)]

# These annotate users' text after its length limits, which then count trimmed code points:
# Annotated[str, Field(min_length=1, max_length=500), Trimmed].
Trimmed = BeforeValidator(_normalize_text)
TrimmedOrNull = BeforeValidator(_normalize_optional_text)

# The default of a PATCH field that may be absent but not null. Read it with exclude_unset.
OMITTED: Any = None
