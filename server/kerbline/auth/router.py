from fastapi import APIRouter

from kerbline.auth import refresh_tokens
from kerbline.auth.dependencies import ClientThrottle
from kerbline.auth.login import authenticate_user
from kerbline.auth.schemas import LoginRequest, RefreshTokenRequest, TokenResponse
from kerbline.core.errors import RateLimitExceededError, UnauthenticatedError, describe_errors
from kerbline.core.resources import AppResources, DatabaseSession

router = APIRouter(prefix="/auth", tags=["auth"])


@router.post("/login", responses=describe_errors(RateLimitExceededError))
async def log_in(
    body: LoginRequest, session: DatabaseSession, resources: AppResources, throttle: ClientThrottle
) -> TokenResponse:
    user = await authenticate_user(session, throttle, body.email, body.password)
    if user is None:
        raise UnauthenticatedError("email or password is incorrect")
    return refresh_tokens.issue_tokens(session, resources.settings, user)


@router.post("/refresh")
async def rotate_tokens(
    body: RefreshTokenRequest, session: DatabaseSession, resources: AppResources
) -> TokenResponse:
    """`refreshToken` stays valid until its successor is first used."""
    return await refresh_tokens.rotate_refresh_token(
        session, resources.settings, body.refresh_token
    )


@router.post("/logout", status_code=204)
async def log_out(body: RefreshTokenRequest, session: DatabaseSession) -> None:
    await refresh_tokens.delete_token_family(session, body.refresh_token)
