"""Routes with which the app's tests set up their own data."""

import secrets
from datetime import UTC, datetime
from typing import Any
from uuid import UUID

from fastapi import APIRouter
from sqlalchemy import update

from dev.seed.town import TOWN, create_town_area
from kerbline.auth.models import RefreshToken
from kerbline.auth.passwords import PASSWORD_CONTEXT
from kerbline.core.resources import DatabaseSession
from kerbline.users.models import Role
from kerbline.users.service import create_user

FIXTURE_USERS = {
    "agent": ("Test Agent", Role.AGENT),
    "secondAgent": ("Second Agent", Role.AGENT),
    "approver": ("Test Approver", Role.APPROVER),
    "operator": ("Test Operator", Role.OPERATOR),
    "admin": ("Test Admin", Role.ADMIN),
    "unassigned": ("Unassigned Agent", Role.AGENT),
    "unassignedAdmin": ("Unassigned Admin", Role.ADMIN),
}

router = APIRouter()

# A hash records its own cost, so these users sign in without the production cost of 0.2 s.
LOW_COST_PASSWORD_CONTEXT = PASSWORD_CONTEXT.copy(
    argon2__rounds=1, argon2__memory_cost=64, argon2__parallelism=1
)


@router.post("/areas")
async def create_fixture_area(session: DatabaseSession) -> dict[str, Any]:
    password = secrets.token_urlsafe(16)
    password_hash = LOW_COST_PASSWORD_CONTEXT.hash(password)
    area = await create_town_area(session)
    users = {}
    for key, (display_name, role) in FIXTURE_USERS.items():
        user = await create_user(
            session,
            email=f"{key}-{area.id.hex[:12]}@example.com",
            display_name=display_name,
            password_hash=password_hash,
            role=role,
            area_id=None if key.startswith("unassigned") else area.id,
        )
        users[key] = {"id": user.id, "email": user.email}
    lat, lng = TOWN.center
    return {
        "areaId": area.id,
        "center": {"lat": lat, "lng": lng},
        "password": password,
        "users": users,
    }


@router.post("/users/{user_id}/expire-sessions", status_code=204)
async def expire_sessions(user_id: UUID, session: DatabaseSession) -> None:
    await session.execute(
        update(RefreshToken)
        .where(RefreshToken.user_id == user_id)
        .values(expires_at=datetime.now(UTC))
    )
