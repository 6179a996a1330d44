"""The real API with a fake mailer, a fake public reporting system and demo data."""

import argparse
import asyncio
import os
import secrets
import signal
import socket
import sys
from contextlib import ExitStack, suppress
from pathlib import Path
from tempfile import TemporaryDirectory
from types import FrameType

import httpx
import psycopg
import uvicorn
from pydantic import SecretStr
from sqlalchemy import make_url
from sqlalchemy.exc import ArgumentError

from dev.app import create_development_app
from dev.databases import DEFAULT_DATABASE_URL, create_database_if_absent, open_temporary_database
from dev.fakes.public_system import connect_area, create_public_system
from dev.inbox import FakeMailer
from dev.seed.load import find_demo_area_id, seed_empty_database
from kerbline.app import create_app
from kerbline.core.settings import Settings
from kerbline.migrations.runner import migrate_database

DATA_DIRECTORY = Path(__file__).with_name(".data")
STOP_SIGNALS = (signal.SIGINT, signal.SIGTERM)


def parse_arguments() -> argparse.Namespace:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("--host", default="127.0.0.1", choices=["127.0.0.1", "0.0.0.0"])
    parser.add_argument("--port", type=int, default=8000, help="0 selects a free port")
    parser.add_argument(
        "--temporary", action="store_true", help="use a database and media that are removed on exit"
    )
    parser.add_argument(
        "--seed",
        action=argparse.BooleanOptionalAction,
        default=True,
        help="load the demo town if the database has no users",
    )
    return parser.parse_args()


def open_listener(host: str, port: int) -> socket.socket:
    try:
        return socket.create_server((host, port))
    except OSError as error:
        sys.exit(f"Cannot listen on --port {port}: {error.strerror}")


def prepare_database(stack: ExitStack, is_temporary: bool) -> str:
    database_url = os.environ.get("DATABASE_URL") or DEFAULT_DATABASE_URL
    try:
        if is_temporary:
            database_url = stack.enter_context(open_temporary_database(database_url))
        else:
            create_database_if_absent(database_url)
    except (ArgumentError, ValueError):
        sys.exit("DATABASE_URL is not a URL. Set it to postgresql://USER:PASSWORD@HOST/DATABASE.")
    except psycopg.Error as error:
        sys.exit(
            f"DATABASE_URL={make_url(database_url)} is unusable ({str(error).splitlines()[0]}). "
            "Start PostgreSQL, or set DATABASE_URL to a server where your role has CREATEDB."
        )
    migrate_database(database_url)
    return database_url


def load_secret_key(data_directory: Path) -> SecretStr:
    """The key is stored so that sessions survive a restart."""
    path = data_directory / "secret-key"
    if not path.exists():
        path.write_text(secrets.token_hex(32))
    return SecretStr(path.read_text())


async def serve_api(settings: Settings, listener: socket.socket, is_seeded: bool) -> None:
    mailer = FakeMailer()
    async with httpx.AsyncClient(trust_env=False) as http_client:
        api = create_app(settings, mailer, http_client)
        resources = api.state.resources
        public_system = create_public_system(settings.public_url, resources)
        if is_seeded:
            await seed_empty_database(resources)
            if area_id := await find_demo_area_id(resources):
                await connect_area(public_system, area_id)
        config = uvicorn.Config(
            create_development_app(api, mailer, public_system),
            log_level="warning",
            proxy_headers=False,
            timeout_keep_alive=120,
            timeout_graceful_shutdown=2,
        )
        # The socket already listens, so a connection waits in its backlog until uvicorn accepts.
        print(f"Kerbline API ready at {settings.public_url}", flush=True)
        await uvicorn.Server(config).serve([listener])


def run_server(arguments: argparse.Namespace) -> None:
    with ExitStack() as stack:
        listener = stack.enter_context(open_listener(arguments.host, arguments.port))
        database_url = prepare_database(stack, arguments.temporary)
        data_directory = DATA_DIRECTORY / str(make_url(database_url).database)
        if arguments.temporary:
            data_directory = Path(stack.enter_context(TemporaryDirectory(prefix="kerbline-")))
        media_directory = data_directory / "media"
        media_directory.mkdir(parents=True, exist_ok=True)
        settings = Settings(
            database_url=database_url,
            secret_key=load_secret_key(data_directory),
            public_url=f"http://127.0.0.1:{listener.getsockname()[1]}",
            media_directory=media_directory,
            smtp_host="localhost",
            mail_from="kerbline@eastwick.example",
            feed_allowed_hosts=frozenset({"127.0.0.1"}),
        )
        asyncio.run(serve_api(settings, listener, arguments.seed))


def handle_stop_signal(signal_number: int, frame: FrameType | None) -> None:
    """Unwind once. A second signal would interrupt the removal of a temporary database."""
    for stop_signal in STOP_SIGNALS:
        signal.signal(stop_signal, lambda *_: None)
    raise KeyboardInterrupt


if __name__ == "__main__":
    for stop_signal in STOP_SIGNALS:
        signal.signal(stop_signal, handle_stop_signal)
    with suppress(KeyboardInterrupt):
        run_server(parse_arguments())
