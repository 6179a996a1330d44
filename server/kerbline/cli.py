import asyncio
import sys
from collections.abc import Iterator
from contextlib import contextmanager
from pathlib import Path
from tempfile import TemporaryFile
from typing import Annotated, TypeVar

import typer
import uvicorn
from alembic.util import CommandError
from pydantic import ValidationError
from sqlalchemy import func, update
from sqlalchemy.exc import OperationalError

from kerbline.app import create_production_app
from kerbline.areas.models import AreaCounter
from kerbline.auth.invites import create_invite
from kerbline.auth.schemas import InviteRequest
from kerbline.core.database import create_blocking_engine
from kerbline.core.logs import LOG_CONFIG
from kerbline.core.resources import Resources
from kerbline.core.settings import DatabaseSettings, ProductionSettings
from kerbline.inspections.models import DamageDrawing, Offence, VehicleSheet
from kerbline.mail.delivery import describe_error, record_attempt, send_mail
from kerbline.migrations.runner import is_schema_current, migrate_database
from kerbline.users.models import Role
from kerbline.users.service import find_user_by_email

# More than the saves of one record since a backup.
RESTORE_VERSION_GAP = 10_000
REQUEST_SHUTDOWN_TIMEOUT_SECONDS = 20
# Longer than the idle timeout of common proxies, which would otherwise reuse a closed connection.
KEEP_ALIVE_TIMEOUT_SECONDS = 130

SettingsT = TypeVar("SettingsT", bound=DatabaseSettings)

cli = typer.Typer(
    help="Kerbline server. Settings are read from the environment.",
    add_completion=False,
    no_args_is_help=True,
    pretty_exceptions_enable=False,
)


def load_settings(settings_type: type[SettingsT]) -> SettingsT:
    """Exit with one line per invalid variable. No line shows a value, which may be a secret."""
    try:
        return settings_type()
    except ValidationError as error:
        lines = []
        for item in error.errors():
            reason = "is not set" if item["type"] == "missing" else item["msg"]
            lines.append(f"{str(item['loc'][0]).upper()}: {reason.removeprefix('Value error, ')}")
        sys.exit("\n".join(lines))


@contextmanager
def exit_on_database_error() -> Iterator[None]:
    try:
        yield
    except OperationalError as error:
        sys.exit(f"DATABASE_URL: {str(error.orig).splitlines()[0]}")
    except CommandError as error:
        sys.exit(f"DATABASE_URL: the schema is newer than this release ({error})")


def check_schema(database_url: str) -> None:
    with exit_on_database_error():
        if not is_schema_current(database_url):
            sys.exit("The schema does not match this release. Run `python -m kerbline migrate`.")


def prepare_media_directory(media_directory: Path) -> None:
    try:
        media_directory.mkdir(mode=0o700, parents=True, exist_ok=True)
        TemporaryFile(dir=media_directory).close()
    except OSError as error:
        sys.exit(f"MEDIA_DIRECTORY: cannot write to {media_directory} ({error.strerror})")


@cli.command("migrate")
def run_migrations() -> None:
    """Create or upgrade the database schema."""
    settings = load_settings(DatabaseSettings)
    with exit_on_database_error():
        migrate_database(settings.database_url)
    print("The schema is up to date.")


@cli.command("serve")
def serve_api(
    host: str = "127.0.0.1",
    port: Annotated[int, typer.Option(min=0, max=65535)] = 8000,
    workers: Annotated[int, typer.Option(min=1)] = 1,
) -> None:
    """Serve the API and run the background jobs."""
    settings = load_settings(ProductionSettings)
    prepare_media_directory(settings.media_directory)
    check_schema(settings.database_url)
    uvicorn.run(
        "kerbline.app:create_production_app",
        factory=True,
        host=host,
        port=port,
        workers=workers,
        ws="none",
        log_config=LOG_CONFIG,
        access_log=False,
        server_header=False,
        timeout_keep_alive=KEEP_ALIVE_TIMEOUT_SECONDS,
        timeout_graceful_shutdown=REQUEST_SHUTDOWN_TIMEOUT_SECONDS,
    )


async def send_admin_invite(resources: Resources, email: str) -> None:
    """Send the mail before the commit, so that a failure is reported and leaves no invite."""
    async with resources.create_session.begin() as session:
        user = await find_user_by_email(session, email)
        if user and user.area_id:
            sys.exit(f"EMAIL: {email} already has an account in an area")
        invite = await create_invite(
            session, resources.settings, email=email, role=Role.ADMIN, area_id=None, area_name=None
        )
        if error := await send_mail(resources, invite.mail):
            sys.exit(f"SMTP_HOST: the invite was not sent ({describe_error(error)})")
        record_attempt(invite.mail, error=None)
    await resources.engine.dispose()


@cli.command("invite-admin")
def invite_admin(email: str) -> None:
    """Email an invite to an administrator, who then creates an area in the app."""
    try:
        request = InviteRequest(email=email, role=Role.ADMIN)
    except ValidationError as error:
        sys.exit(f"EMAIL: {error.errors()[0]['msg']}")
    check_schema(load_settings(ProductionSettings).database_url)
    asyncio.run(send_admin_invite(create_production_app().state.resources, request.email))
    print(f"Invite sent to {request.email}.")


@cli.command("reset-sync-epoch")
def reset_sync_epoch() -> None:
    """Make every phone sync from the start. Run it after restoring a backup."""
    settings = load_settings(DatabaseSettings)
    check_schema(settings.database_url)
    with create_blocking_engine(settings.database_url).begin() as connection:
        result = connection.execute(update(AreaCounter).values(epoch=func.gen_random_uuid()))
        # A reused version would let an edit queued before the restore overwrite a later one.
        for model in (VehicleSheet, Offence, DamageDrawing):
            connection.execute(update(model).values(version=model.version + RESTORE_VERSION_GAP))
    print(f"Reset the sync epoch of {result.rowcount} area(s).")
