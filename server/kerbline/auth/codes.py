import hashlib
import secrets

from kerbline.core.errors import InvalidFieldError

CODE_PATTERN = r"[0-9a-f]{32}"


class InvalidCodeError(InvalidFieldError):
    def __init__(self, field: str) -> None:
        super().__init__(field, "invalid_code", f"{field} is unknown, used, revoked or expired")


def generate_code() -> str:
    """Return 128 random bits in hexadecimal, which a long press selects as one word."""
    return secrets.token_hex(16)


def hash_code(code: str) -> str:
    """A fast hash is sufficient, because a random code cannot be guessed from a word list."""
    return hashlib.sha256(code.encode()).hexdigest()
