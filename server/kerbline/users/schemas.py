from datetime import datetime
from uuid import UUID

from kerbline.core.schemas import RequiredShortText, Schema, Version
from kerbline.users.models import Role


class UserResponse(Schema):
    id: UUID
    email: str
    display_name: str
    role: Role
    area_id: UUID | None
    active: bool
    created_at: datetime
    version: int


class ProfilePatch(Schema):
    display_name: RequiredShortText


class UserPatch(Schema):
    role: Role | None = None
    active: bool | None = None
    version: Version
