from enum import StrEnum
from typing import Any
from uuid import UUID

from pydantic.json_schema import SkipJsonSchema

from loopin.restrooms.schemas import Restroom
from loopin.schemas import ApiModel


class ErrorCode(StrEnum):
    INVALID_CODE = "invalid_code"
    INVALID_PAIRING_CODE = "invalid_pairing_code"
    UNAUTHORIZED = "unauthorized"
    FORBIDDEN = "forbidden"
    OWN_CONTENT = "own_content"
    DISPLAY_NAME_REQUIRED = "display_name_required"
    NOT_FOUND = "not_found"
    METHOD_NOT_ALLOWED = "method_not_allowed"
    DUPLICATE_RESTROOM = "duplicate_restroom"
    DISPLAY_NAME_TAKEN = "display_name_taken"
    ID_CONFLICT = "id_conflict"
    NO_OWNER = "no_owner"
    PAYLOAD_TOO_LARGE = "payload_too_large"
    VALIDATION_FAILED = "validation_failed"
    TRACK_EMPTY = "track_empty"
    TRACK_WAYPOINTS_ONLY = "track_waypoints_only"
    TRACK_MALFORMED = "track_malformed"
    TRACK_FIT_FORMAT = "track_fit_format"
    TRACK_TCX_FORMAT = "track_tcx_format"
    TRACK_TOO_LONG = "track_too_long"
    RATE_LIMITED = "rate_limited"
    INTERNAL_ERROR = "internal_error"
    MAIL_FAILED = "mail_failed"
    SERVICE_UNAVAILABLE = "service_unavailable"


STATUS_BY_ERROR_CODE = {
    ErrorCode.INVALID_CODE: 400,
    ErrorCode.INVALID_PAIRING_CODE: 400,
    ErrorCode.UNAUTHORIZED: 401,
    ErrorCode.FORBIDDEN: 403,
    ErrorCode.OWN_CONTENT: 403,
    ErrorCode.DISPLAY_NAME_REQUIRED: 403,
    ErrorCode.NOT_FOUND: 404,
    ErrorCode.METHOD_NOT_ALLOWED: 405,
    ErrorCode.DUPLICATE_RESTROOM: 409,
    ErrorCode.DISPLAY_NAME_TAKEN: 409,
    ErrorCode.ID_CONFLICT: 409,
    ErrorCode.NO_OWNER: 409,
    ErrorCode.PAYLOAD_TOO_LARGE: 413,
    ErrorCode.VALIDATION_FAILED: 422,
    ErrorCode.TRACK_EMPTY: 422,
    ErrorCode.TRACK_WAYPOINTS_ONLY: 422,
    ErrorCode.TRACK_MALFORMED: 422,
    ErrorCode.TRACK_FIT_FORMAT: 422,
    ErrorCode.TRACK_TCX_FORMAT: 422,
    ErrorCode.TRACK_TOO_LONG: 422,
    ErrorCode.RATE_LIMITED: 429,
    ErrorCode.INTERNAL_ERROR: 500,
    ErrorCode.MAIL_FAILED: 502,
    ErrorCode.SERVICE_UNAVAILABLE: 503,
}


class ApiError(ApiModel):
    """The body of every error response. `message` is for programmers; clients word `code`."""

    code: ErrorCode
    message: str
    field_errors: dict[str, str] | SkipJsonSchema[None] = None
    existing_restroom: Restroom | SkipJsonSchema[None] = None


class ApiException(Exception):
    """Rolls the request's transaction back and answers with an ApiError."""

    def __init__(
        self,
        code: ErrorCode,
        message: str,
        *,
        field_errors: dict[str, str] | None = None,
        existing_restroom: Restroom | None = None,
        retry_after_seconds: int | None = None,
    ) -> None:
        super().__init__(message)
        self.code = code
        self.message = message
        self.field_errors = field_errors
        self.existing_restroom = existing_restroom
        self.retry_after_seconds = retry_after_seconds


class NotFoundException(ApiException):
    def __init__(self, resource: str, resource_id: UUID) -> None:
        super().__init__(ErrorCode.NOT_FOUND, f"{resource} {resource_id} does not exist")


class IdConflictException(ApiException):
    def __init__(self, record_id: UUID) -> None:
        super().__init__(ErrorCode.ID_CONFLICT, f"id {record_id} belongs to another record")


def declare_errors(*codes: ErrorCode) -> dict[int | str, dict[str, Any]]:
    """Return a route's `responses`. create_app declares 413, 422, 500 and 503 for every route."""
    codes_by_status: dict[int, list[str]] = {}
    for code in codes:
        codes_by_status.setdefault(STATUS_BY_ERROR_CODE[code], []).append(code)
    return {
        status: {"model": ApiError, "description": ", ".join(status_codes)}
        for status, status_codes in sorted(codes_by_status.items())
    }


CONTRIBUTOR_ERRORS = (ErrorCode.UNAUTHORIZED, ErrorCode.DISPLAY_NAME_REQUIRED, ErrorCode.NOT_FOUND)
