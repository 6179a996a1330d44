from kerbline.core.errors import InvalidFieldError


class InvalidFileError(InvalidFieldError):
    def __init__(self, code: str, detail: str) -> None:
        super().__init__("file", code, detail)
