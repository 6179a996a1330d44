from fastapi import APIRouter, BackgroundTasks

from kerbline.auth import invite_acceptance, password_changes, refresh_tokens
from kerbline.auth.dependencies import ClientThrottle, CurrentUser
from kerbline.auth.login import authenticate_user
from kerbline.auth.schemas import (
    AcceptInviteRequest,
    ChangePasswordRequest,
    ForgotPasswordRequest,
    LoginRequest,
    RefreshTokenRequest,
    ResetPasswordRequest,
    TokenResponse,
)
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


@router.post(
    "/accept-invite",
    responses=describe_errors(invite_acceptance.AccountHasAreaError, RateLimitExceededError),
)
async def accept_invite(
    body: AcceptInviteRequest,
    session: DatabaseSession,
    resources: AppResources,
    throttle: ClientThrottle,
) -> TokenResponse:
    """Field errors: `invalid_code` on `inviteCode`, `existing_account_password` on `password`."""
    user = await invite_acceptance.accept_invite(session, throttle, body)
    return refresh_tokens.issue_tokens(session, resources.settings, user)


@router.post("/forgot-password", status_code=204, responses=describe_errors(RateLimitExceededError))
async def request_password_reset(
    body: ForgotPasswordRequest,
    resources: AppResources,
    throttle: ClientThrottle,
    background_tasks: BackgroundTasks,
) -> None:
    """The account is looked up after the response, so not even its duration reveals one."""
    await throttle.count_reset_request()
    background_tasks.add_task(password_changes.send_reset_code, resources, body.email)


@router.post("/reset-password")
async def reset_password(
    body: ResetPasswordRequest, session: DatabaseSession, resources: AppResources
) -> TokenResponse:
    """Revokes earlier refresh tokens. Field error: `invalid_code` on `resetCode`."""
    user = await password_changes.reset_password(session, body)
    return refresh_tokens.issue_tokens(session, resources.settings, user)


@router.post("/change-password", responses=describe_errors(RateLimitExceededError))
async def change_password(
    body: ChangePasswordRequest,
    user: CurrentUser,
    session: DatabaseSession,
    resources: AppResources,
    throttle: ClientThrottle,
) -> TokenResponse:
    """Revokes earlier refresh tokens. Field error: `incorrect_password` on `currentPassword`."""
    await password_changes.change_password(session, throttle, user, body)
    return refresh_tokens.issue_tokens(session, resources.settings, user)
