import sys

from alembic import command

from kerbline.migrations.runner import create_alembic_config


def test_migrations_build_the_schema_of_the_models(database_url, capsys):
    config = create_alembic_config(database_url)
    config.stdout = sys.stdout

    command.check(config)

    assert "No new upgrade operations detected" in capsys.readouterr().out
