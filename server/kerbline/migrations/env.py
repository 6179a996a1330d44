import os
from typing import Any, Literal

from alembic import context

import kerbline.app  # noqa: F401  (imports every model into Base.metadata)
from kerbline.core.database import Base, PydanticJson, create_blocking_engine


def render_item(item_type: str, item: Any, autogenerate_context: Any) -> str | Literal[False]:
    """Keep application classes out of generated migrations."""
    return "postgresql.JSONB()" if isinstance(item, PydanticJson) else False


database_url = context.config.attributes.get("database_url") or os.environ["DATABASE_URL"]
with create_blocking_engine(database_url).connect() as connection:
    context.configure(connection, target_metadata=Base.metadata, render_item=render_item)
    with context.begin_transaction():
        # Hosts that are upgraded at the same time migrate one after the other.
        context.execute("SELECT pg_advisory_xact_lock(hashtext('kerbline migrations'))")
        context.run_migrations()
