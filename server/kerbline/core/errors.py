import errno
from collections.abc import Sequence
from typing import Any, ClassVar
from uuid import UUID

from pydantic import Field

from kerbline.core.schemas import Schema


class FieldError(Schema):
    field: str
    code: str
    params: dict[str, int | str] = Field(
        default={},
        exclude_if=lambda params: not params,
        description="Values for the message that the user reads, such as `lineNumber`.",
    )


class ErrorResponse(Schema):
    code: str
    detail: str
    field_errors: list[FieldError] | None = None
    current_record: dict[str, Any] | None = None


class ApiError(Exception):
    """A refusal with a stable `code`, which the app maps to the text that the user reads."""

    status_code: ClassVar[int]
    code: ClassVar[str]

    def __init__(
        self,
        detail: str,
        *,
        field_errors: Sequence[FieldError] = (),
        current_record: Schema | None = None,
        headers: dict[str, str] | None = None,
    ) -> None:
        super().__init__(detail)
        self.headers = headers
        self.body = ErrorResponse(
            code=self.code,
            detail=detail,
            field_errors=list(field_errors) or None,
            current_record=current_record.model_dump(mode="json") if current_record else None,
        )


class UnauthenticatedError(ApiError):
    status_code = 401
    code = "unauthenticated"


class AccountDeactivatedError(ApiError):
    status_code = 401
    code = "account_deactivated"


class ForbiddenError(ApiError):
    status_code = 403
    code = "forbidden"


class NotFoundError(ApiError):
    status_code = 404
    code = "not_found"


class VersionConflictError(ApiError):
    status_code = 409
    code = "version_conflict"

    def __init__(self, version: int, current_record: Schema | None) -> None:
        super().__init__(
            f"version {version} is not the record's current version", current_record=current_record
        )


class InvalidStatusError(ApiError):
    status_code = 409
    code = "invalid_status"


class PayloadTooLargeError(ApiError):
    status_code = 413
    code = "payload_too_large"


class ValidationFailedError(ApiError):
    status_code = 422
    code = "validation_failed"


class InvalidFieldError(ValidationFailedError):
    def __init__(
        self, field: str, code: str, detail: str, params: dict[str, int | str] | None = None
    ) -> None:
        field_error = FieldError(field=field, code=code, params=params or {})
        super().__init__(detail, field_errors=[field_error])


class IdInUseError(InvalidFieldError):
    def __init__(self, record_id: UUID) -> None:
        super().__init__("id", "already_used", f"id {record_id} is already in use")


class RateLimitExceededError(ApiError):
    status_code = 429
    code = "rate_limit_exceeded"


class InternalError(ApiError):
    status_code = 500
    code = "internal_error"


class ServiceUnavailableError(ApiError):
    status_code = 503
    code = "service_unavailable"


class StorageFullError(ApiError):
    status_code = 507
    code = "storage_full"


def is_volume_full_error(error: BaseException | None) -> bool:
    return isinstance(error, OSError) and error.errno in (errno.ENOSPC, errno.EDQUOT)


def describe_errors(*error_types: type[ApiError]) -> dict[int | str, dict[str, Any]]:
    """Build a route's `responses` argument, which documents `error_types` in openapi.json."""
    codes_by_status: dict[int, list[str]] = {}
    for error_type in error_types:
        codes_by_status.setdefault(error_type.status_code, []).append(error_type.code)
    return {
        status_code: {"model": ErrorResponse, "description": ", ".join(codes)}
        for status_code, codes in codes_by_status.items()
    }
