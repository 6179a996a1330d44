"""Creates areas and users with the server's services, and signs in through its API."""

import secrets
from collections.abc import Sequence
from dataclasses import dataclass
from uuid import UUID

import httpx
from sqlalchemy.ext.asyncio import AsyncSession

from dev.production.server import ProductionServer
from kerbline.areas.geometry import Ring
from kerbline.areas.service import create_area
from kerbline.auth.passwords import hash_password
from kerbline.core.database import create_database_engine
from kerbline.users.models import Role
from kerbline.users.service import create_user


@dataclass(frozen=True)
class StaffedArea:
    """An area with one user of each role."""

    id: UUID
    password: str

    def get_email(self, role: str) -> str:
        return f"{role}-{self.id.hex}@example.com"


async def create_staffed_area(server: ProductionServer, rings: Sequence[Ring]) -> StaffedArea:
    password = secrets.token_urlsafe(16)
    password_hash = await hash_password(password)
    engine = create_database_engine(server.database_url)
    async with AsyncSession(engine) as session, session.begin():
        row = await create_area(session, name="Eastwick", timezone="Europe/London", rings=rings)
        area = StaffedArea(row.id, password)
        for role in Role:
            await create_user(
                session,
                email=area.get_email(role),
                display_name=f"Test {role}",
                password_hash=password_hash,
                role=role,
                area_id=area.id,
            )
    await engine.dispose()
    return area


async def sign_in(client: httpx.AsyncClient, area: StaffedArea, role: str) -> None:
    """Give `client` an access token, which is valid for 15 minutes."""
    body = {"email": area.get_email(role), "password": area.password}
    response = (await client.post("/auth/login", json=body)).raise_for_status()
    client.headers["Authorization"] = f"Bearer {response.json()['accessToken']}"
