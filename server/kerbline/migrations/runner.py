from pathlib import Path

from alembic import command
from alembic.config import Config
from alembic.migration import MigrationContext
from alembic.script import ScriptDirectory

from kerbline.core.database import create_blocking_engine


def create_alembic_config(database_url: str) -> Config:
    config = Config(attributes={"database_url": database_url})
    config.set_main_option("script_location", str(Path(__file__).parent))
    return config


def migrate_database(database_url: str) -> None:
    command.upgrade(create_alembic_config(database_url), "head")


def is_schema_current(database_url: str) -> bool:
    head = ScriptDirectory.from_config(create_alembic_config(database_url)).get_current_head()
    with create_blocking_engine(database_url).connect() as connection:
        return MigrationContext.configure(connection).get_current_revision() == head
