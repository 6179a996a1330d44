from uuid import uuid4

import httpx

from kerbline.auth.access_tokens import create_access_token
from kerbline.users.models import Role
from kerbline.users.service import create_user
from tests.support.accounts import PASSWORD_HASH


def create_anonymous_client(app):
    return httpx.AsyncClient(transport=httpx.ASGITransport(app), base_url="http://testserver")


async def create_signed_in_client(app, role, area, *, password_hash=PASSWORD_HASH):
    """Create a user and return an HTTP client signed in as them, with the row in `.user`."""
    resources = app.state.resources
    async with resources.create_session.begin() as session:
        user = await create_user(
            session,
            email=f"{role}-{uuid4().hex[:8]}@example.com",
            display_name=f"Test {role}",
            password_hash=password_hash,
            role=Role(role),
            area_id=area.id if area else None,
        )
    client = create_anonymous_client(app)
    client.headers["Authorization"] = f"Bearer {create_access_token(resources.settings, user)}"
    client.user = user
    return client
