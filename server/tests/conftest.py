from functools import partial
from uuid import uuid4

import httpx
import pytest
from hypothesis import settings as hypothesis_settings

from dev.fakes.smtp_server import run_smtp_server
from kerbline.app import create_app
from kerbline.areas import service as areas_service
from kerbline.core.database import Base
from kerbline.core.settings import Settings
from kerbline.migrations.runner import migrate_database
from tests.support.clients import create_anonymous_client, create_signed_in_client
from tests.support.databases import create_temporary_database
from tests.support.fakes import FakeMailer
from tests.support.reports import AREA_RING

hypothesis_settings.register_profile("default", derandomize=True, deadline=None, max_examples=12)
hypothesis_settings.register_profile("thorough", derandomize=True, deadline=None, max_examples=100)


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
    return create_anonymous_client(app)


@pytest.fixture
def create_client(app):
    return partial(create_signed_in_client, app)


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
