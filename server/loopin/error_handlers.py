"""Conversion of every exception to an ApiError response."""

from fastapi import FastAPI, Request
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from starlette.exceptions import HTTPException

from loopin.errors import STATUS_BY_ERROR_CODE, ApiError, ApiException, ErrorCode

ERROR_CODE_BY_FRAMEWORK_STATUS = {
    # FastAPI answers 400 to a body that it cannot parse, such as too deeply nested JSON.
    400: ErrorCode.VALIDATION_FAILED,
    401: ErrorCode.UNAUTHORIZED,
    404: ErrorCode.NOT_FOUND,
    405: ErrorCode.METHOD_NOT_ALLOWED,
    413: ErrorCode.PAYLOAD_TOO_LARGE,
}


def build_error_response(exception: ApiException) -> JSONResponse:
    error = ApiError.model_validate(exception)
    headers = {}
    if exception.code is ErrorCode.UNAUTHORIZED:
        headers["WWW-Authenticate"] = 'Bearer realm="api"'
    if exception.retry_after_seconds is not None:
        headers["Retry-After"] = str(exception.retry_after_seconds)
    absent_fields = {name for name, value in error if value is None}
    return JSONResponse(
        error.model_dump(mode="json", exclude=absent_fields),
        STATUS_BY_ERROR_CODE[exception.code],
        headers,
    )


def add_error_handlers(app: FastAPI) -> None:
    app.exception_handler(ApiException)(_handle_api_exception)
    app.exception_handler(RequestValidationError)(_handle_validation_error)
    app.exception_handler(HTTPException)(_handle_framework_exception)
    app.exception_handler(Exception)(_handle_unexpected_exception)


async def _handle_api_exception(_request: Request, exception: ApiException) -> JSONResponse:
    return build_error_response(exception)


async def _handle_validation_error(
    _request: Request, exception: RequestValidationError
) -> JSONResponse:
    field_errors = {
        _get_field_name(error["loc"]): error["msg"].removeprefix("Value error, ")
        for error in exception.errors()
    }
    message = "; ".join(f"{field}: {reason}" for field, reason in field_errors.items())
    return build_error_response(
        ApiException(ErrorCode.VALIDATION_FAILED, message, field_errors=field_errors)
    )


def _get_field_name(location: tuple[str | int, ...]) -> str:
    """Return "lat" for ("query", "lat"), and "body" for an error of the whole body."""
    source, *path = location
    return path[0] if path and isinstance(path[0], str) else str(source)


async def _handle_framework_exception(_request: Request, exception: HTTPException) -> JSONResponse:
    code = ERROR_CODE_BY_FRAMEWORK_STATUS[exception.status_code]
    response = build_error_response(ApiException(code, exception.detail))
    response.headers.update(exception.headers or {})
    return response


async def _handle_unexpected_exception(_request: Request, _exception: Exception) -> JSONResponse:
    return build_error_response(ApiException(ErrorCode.INTERNAL_ERROR, "internal server error"))
