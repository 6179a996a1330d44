import os
from typing import Any, Literal

from alembic import context
from sqlalchemy import NullPool, create_engine

import kerbline.app  # noqa: F401  (imports every model into Base.metadata)
from kerbline.core.database import Base, PydanticJson, get_driver_url


def render_item(item_type: str, item: Any, autogenerate_context: Any) -> str | Literal[False]:
    """Keep application classes out of generated migrations."""
    return "postgresql.JSONB()" if isinstance(item, PydanticJson) else False


database_url = context.config.attributes.get("database_url") or os.environ["DATABASE_URL"]
engine = create_engine(get_driver_url(database_url), poolclass=NullPool)
with engine.connect() as connection:
    context.configure(connection, target_metadata=Base.metadata, render_item=render_item)
    with context.begin_transaction():
        context.run_migrations()
