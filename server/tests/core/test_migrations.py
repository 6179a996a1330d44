import sys
from pathlib import Path

import psycopg
import pytest
from alembic import command
from sqlalchemy import MetaData, select

from kerbline.core.database import create_blocking_engine
from kerbline.migrations.runner import create_alembic_config, migrate_database
from kerbline.reports.documents import REPORT_DOCUMENT
from kerbline.reports.models import Report
from kerbline.reports.schemas import ReportResponse
from tests.support.databases import create_temporary_database


@pytest.fixture
def old_database_url():
    """A database with cases, at revision 0005."""
    with create_temporary_database() as url:
        command.upgrade(create_alembic_config(url), "0005")
        with psycopg.connect(url) as connection:
            connection.execute(Path(__file__).with_name("revision_0005.sql").read_text())
        yield url


def read_rows(engine, tables):
    with engine.connect() as connection:
        return {
            table.name: connection.execute(select(table).order_by(*table.primary_key)).all()
            for table in tables
        }


def test_migrations_build_the_schema_of_the_models(database_url, capsys):
    config = create_alembic_config(database_url)
    config.stdout = sys.stdout

    command.check(config)

    assert "No new upgrade operations detected" in capsys.readouterr().out


def test_upgrade_keeps_every_value_of_an_old_database(old_database_url):
    engine = create_blocking_engine(old_database_url)
    old_schema = MetaData()
    old_schema.reflect(engine, only=lambda name, _: name != "alembic_version")
    expected_rows = read_rows(engine, old_schema.tables.values())

    migrate_database(old_database_url)

    assert read_rows(engine, old_schema.tables.values()) == expected_rows


def test_reports_of_an_old_database_are_readable_after_the_upgrade(old_database_url):
    migrate_database(old_database_url)

    with create_blocking_engine(old_database_url).connect() as connection:
        documents = connection.scalars(select(REPORT_DOCUMENT).select_from(Report)).all()

    statuses = {ReportResponse.model_validate_json(document).status for document in documents}
    assert statuses == {"new", "inspected", "collected"}
