from kerbline.core.errors import ApiError, InvalidFieldError


class InvalidFileError(InvalidFieldError):
    def __init__(self, code: str, detail: str) -> None:
        super().__init__("file", code, detail)


class StorageFullError(ApiError):
    status_code = 507
    code = "storage_full"
