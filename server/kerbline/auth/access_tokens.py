from dataclasses import dataclass
from datetime import UTC, datetime, timedelta
from uuid import UUID

import jwt

from kerbline.core.errors import UnauthenticatedError
from kerbline.core.settings import Settings
from kerbline.users.models import User

ACCESS_TOKEN_LIFETIME = timedelta(minutes=15)
ALGORITHM = "HS256"


@dataclass(frozen=True)
class AccessTokenClaims:
    user_id: UUID
    expires_at: datetime


def create_access_token(settings: Settings, user: User) -> str:
    claims = {
        "sub": str(user.id),
        "role": user.role,
        "areaId": str(user.area_id) if user.area_id else None,
        "exp": datetime.now(UTC) + ACCESS_TOKEN_LIFETIME,
    }
    return jwt.encode(claims, settings.secret_key.get_secret_value(), ALGORITHM)


def decode_access_token(settings: Settings, token: str) -> AccessTokenClaims:
    try:
        claims = jwt.decode(token, settings.secret_key.get_secret_value(), [ALGORITHM])
    except jwt.InvalidTokenError as error:
        raise UnauthenticatedError("access token is invalid or expired") from error
    return AccessTokenClaims(UUID(claims["sub"]), datetime.fromtimestamp(claims["exp"], UTC))
