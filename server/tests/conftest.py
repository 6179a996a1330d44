from uuid import uuid4

import httpx
import pytest

from dev.fakes.smtp_server import run_smtp_server
from kerbline.app import create_app
from kerbline.areas import service as areas_service
from kerbline.auth.access_tokens import create_access_token
from kerbline.core.database import Base
from kerbline.core.settings import Settings
from kerbline.migrations.runner import migrate_database
from kerbline.users.models import Role
from kerbline.users.service import create_user
from tests.support.accounts import PASSWORD_HASH
from tests.support.databases import create_temporary_database
from tests.support.fakes import FakeMailer
from tests.support.reports import AREA_RING


@pytest.fixture(scope="session")
def database_url():
    with create_temporary_database() as url:
        migrate_database(url)
        yield url


@pytest.fixture(scope="session")
async def shared_app(database_url, tmp_path_factory):
    settings = Settings(
        database_url=database_url,
        secret_key=uuid4().hex + uuid4().hex,
        public_url="https://kerbline.example",
        media_directory=tmp_path_factory.mktemp("media"),
        smtp_host="localhost",
        mail_from="kerbline@kerbline.example",
        feed_allowed_hosts="feed.example,127.0.0.1",
    )
    async with httpx.AsyncClient() as http_client:
        app = create_app(settings, FakeMailer(), http_client)
        yield app
        await app.state.resources.engine.dispose()


@pytest.fixture
async def app(shared_app):
    """The application with an empty database. Its lifespan does not run, so no job does."""
    resources = shared_app.state.resources
    async with resources.engine.begin() as connection:
        for table in reversed(Base.metadata.sorted_tables):
            await connection.execute(table.delete())
    resources.mailer.messages.clear()
    resources.mailer.error = None
    return shared_app


@pytest.fixture
def resources(app):
    return app.state.resources


@pytest.fixture
def create_area(resources):
    async def create(rings=(AREA_RING,), timezone="Europe/London"):
        async with resources.create_session.begin() as session:
            return await areas_service.create_area(
                session, name="Eastwick", timezone=timezone, rings=rings
            )

    return create


@pytest.fixture
async def area(create_area):
    return await create_area()


@pytest.fixture
def anonymous(app):
    return httpx.AsyncClient(transport=httpx.ASGITransport(app), base_url="http://testserver")


@pytest.fixture
def create_client(app, resources):
    """Create a user and return an HTTP client signed in as them, with the row in `.user`."""

    async def create(role, area, *, password_hash=PASSWORD_HASH):
        async with resources.create_session.begin() as session:
            user = await create_user(
                session,
                email=f"{role}-{uuid4().hex[:8]}@example.com",
                display_name=f"Test {role}",
                password_hash=password_hash,
                role=Role(role),
                area_id=area.id if area else None,
            )
        client = httpx.AsyncClient(
            transport=httpx.ASGITransport(app),
            base_url="http://testserver",
            headers={"Authorization": f"Bearer {create_access_token(resources.settings, user)}"},
        )
        client.user = user
        return client

    return create


@pytest.fixture
async def agent(create_client, area):
    return await create_client("agent", area)


@pytest.fixture
async def approver(create_client, area):
    return await create_client("approver", area)


@pytest.fixture
async def operator(create_client, area):
    return await create_client("operator", area)


@pytest.fixture
async def admin(create_client, area):
    return await create_client("admin", area)


@pytest.fixture
async def smtp_server():
    async with run_smtp_server() as server:
        yield server
