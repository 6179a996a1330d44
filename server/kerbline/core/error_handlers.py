import logging
from http import HTTPStatus

from fastapi import FastAPI, Request, Response
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from sqlalchemy.exc import OperationalError
from sqlalchemy.exc import TimeoutError as PoolTimeoutError
from starlette.exceptions import HTTPException

from kerbline.core.errors import (
    ApiError,
    FieldError,
    InternalError,
    PayloadTooLargeError,
    ServiceUnavailableError,
    StorageFullError,
    ValidationFailedError,
    is_volume_full_error,
)
from kerbline.core.logs import current_request_id
from kerbline.core.request_logging import REQUEST_ID_HEADER

MAX_FIELD_ERROR_COUNT = 20

logger = logging.getLogger(__name__)


def create_error_response(error: ApiError) -> Response:
    body = {name: value for name, value in error.body.model_dump().items() if value is not None}
    return JSONResponse(body, error.status_code, error.headers)


def convert_validation_error(error: RequestValidationError) -> ValidationFailedError:
    field_errors = []
    details = []
    for item in error.errors()[:MAX_FIELD_ERROR_COUNT]:
        # The first location element is "body", "query", "path" or "header".
        # For json_invalid the second one is a character offset.
        path = () if item["type"] == "json_invalid" else item["loc"][1:]
        field = ".".join(str(part) for part in path) or item["loc"][0]
        field_errors.append(FieldError(field=field, code=item["type"]))
        details.append(f"{field}: {item['msg']}")
    return ValidationFailedError("; ".join(details), field_errors=field_errors)


def add_error_handlers(app: FastAPI) -> None:
    @app.exception_handler(ApiError)
    async def handle_api_error(request: Request, error: ApiError) -> Response:
        return create_error_response(error)

    @app.exception_handler(StorageFullError)
    async def handle_storage_full_error(request: Request, error: StorageFullError) -> Response:
        logger.error("Upload refused: %s", error)
        return create_error_response(error)

    @app.exception_handler(RequestValidationError)
    async def handle_validation_error(request: Request, error: RequestValidationError) -> Response:
        return create_error_response(convert_validation_error(error))

    @app.exception_handler(HTTPException)
    async def handle_http_exception(request: Request, error: HTTPException) -> Response:
        if error.status_code == PayloadTooLargeError.status_code:
            return create_error_response(PayloadTooLargeError(error.detail))
        # FastAPI reports any failure to spool an upload as a 400, which the app would not retry.
        if is_volume_full_error(error.__cause__):
            detail = "the volume of the temporary directory is full"
            return await handle_storage_full_error(request, StorageFullError(detail))
        code = HTTPStatus(error.status_code).name.lower()
        return JSONResponse(
            {"code": code, "detail": error.detail}, error.status_code, error.headers
        )

    @app.exception_handler(OperationalError)
    @app.exception_handler(PoolTimeoutError)
    async def handle_database_error(request: Request, error: Exception) -> Response:
        logger.error("Database request failed", exc_info=error)
        return create_error_response(ServiceUnavailableError("the database is unavailable"))

    @app.exception_handler(Exception)
    async def handle_unexpected_error(request: Request, error: Exception) -> Response:
        # This handler runs outside every middleware, so it sets the header itself.
        headers = {REQUEST_ID_HEADER: current_request_id.get()}
        return create_error_response(
            InternalError("the request failed on the server", headers=headers)
        )
