from typing import Annotated

from fastapi import Depends, Request
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer

from kerbline.auth.access_tokens import AccessTokenClaims, decode_access_token
from kerbline.auth.refresh_tokens import check_active
from kerbline.auth.throttle import Throttle
from kerbline.core.errors import UnauthenticatedError
from kerbline.core.resources import AppResources, DatabaseSession
from kerbline.users.models import User

bearer_scheme = HTTPBearer(auto_error=False)


async def get_token_claims(
    credentials: Annotated[HTTPAuthorizationCredentials | None, Depends(bearer_scheme)],
    resources: AppResources,
) -> AccessTokenClaims:
    if credentials is None:
        raise UnauthenticatedError("Authorization header with a bearer token is missing")
    return decode_access_token(resources.settings, credentials.credentials)


TokenClaims = Annotated[AccessTokenClaims, Depends(get_token_claims)]


async def get_current_user(claims: TokenClaims, session: DatabaseSession) -> User:
    """Load the user row on every request, so deactivation and role changes apply at once."""
    user = await session.get(User, claims.user_id)
    if user is None:
        raise UnauthenticatedError(f"user {claims.user_id} does not exist")
    check_active(user)
    return user


CurrentUser = Annotated[User, Depends(get_current_user)]


async def get_throttle(
    request: Request, session: DatabaseSession, resources: AppResources
) -> Throttle:
    client_host = request.client.host if request.client else ""
    return Throttle(session, resources.settings.secret_key, client_host)


ClientThrottle = Annotated[Throttle, Depends(get_throttle)]
