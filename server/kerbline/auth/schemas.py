from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import AfterValidator, EmailStr, Field, StringConstraints

from kerbline.core.schemas import RequiredShortText, Schema, reject_nul
from kerbline.mail.models import MailState
from kerbline.users.models import Role

MIN_PASSWORD_LENGTH = 10
MAX_PASSWORD_LENGTH = 256

Password = Annotated[str, StringConstraints(min_length=1, max_length=MAX_PASSWORD_LENGTH)]
NewPassword = Annotated[
    str, StringConstraints(min_length=MIN_PASSWORD_LENGTH, max_length=MAX_PASSWORD_LENGTH)
]
Code = Annotated[str, StringConstraints(strip_whitespace=True, min_length=1, max_length=200)]
# Not validated as an address: a malformed one gets the same response as an unknown one.
AccountEmail = Annotated[
    str,
    StringConstraints(strip_whitespace=True, to_lower=True, min_length=1, max_length=254),
    AfterValidator(reject_nul),
]


class TokenResponse(Schema):
    access_token: str
    refresh_token: str


class LoginRequest(Schema):
    email: AccountEmail
    password: Password


class RefreshTokenRequest(Schema):
    refresh_token: Code


class ForgotPasswordRequest(Schema):
    email: AccountEmail


class ResetPasswordRequest(Schema):
    reset_code: Code
    password: NewPassword


class ChangePasswordRequest(Schema):
    current_password: Password
    new_password: NewPassword


class AcceptInviteRequest(Schema):
    invite_code: Code
    display_name: RequiredShortText
    password: NewPassword = Field(description="For an existing account, its current password.")


class InviteRequest(Schema):
    email: Annotated[EmailStr, AfterValidator(str.lower)]
    role: Role


class InviteResponse(Schema):
    id: UUID
    email: str
    role: Role
    created_at: datetime
    expires_at: datetime
    delivery_state: MailState
    delivery_error: str | None = Field(description="Why the last delivery attempt failed.")
