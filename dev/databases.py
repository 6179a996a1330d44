from collections.abc import Iterator
from contextlib import contextmanager
from typing import Any
from uuid import uuid4

import psycopg
from psycopg import sql
from sqlalchemy import make_url

DEFAULT_DATABASE_URL = "postgresql:///kerbline_dev"


def replace_database_name(database_url: str, name: str) -> str:
    return make_url(database_url).set(database=name).render_as_string(hide_password=False)


def connect_to_maintenance_database(database_url: str) -> psycopg.Connection[Any]:
    return psycopg.connect(
        replace_database_name(database_url, "postgres"), autocommit=True, connect_timeout=5
    )


def create_database_if_absent(database_url: str) -> None:
    name = make_url(database_url).database
    if not name:
        return
    with connect_to_maintenance_database(database_url) as connection:
        if not connection.execute("SELECT 1 FROM pg_database WHERE datname = %s", [name]).rowcount:
            connection.execute(sql.SQL("CREATE DATABASE {}").format(sql.Identifier(name)))


@contextmanager
def open_temporary_database(database_url: str) -> Iterator[str]:
    """Yield the URL of an empty database on the server of `database_url`, then drop it."""
    name = f"kerbline_temporary_{uuid4().hex[:12]}"
    temporary_url = replace_database_name(database_url, name)
    try:
        create_database_if_absent(temporary_url)
        yield temporary_url
    finally:
        with connect_to_maintenance_database(database_url) as connection:
            connection.execute(f"DROP DATABASE IF EXISTS {name} WITH (FORCE)")
