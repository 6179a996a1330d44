import enum
from datetime import datetime
from typing import Any, ClassVar

from pydantic import BaseModel
from sqlalchemy import (
    URL,
    DateTime,
    Dialect,
    Engine,
    Enum,
    MetaData,
    NullPool,
    Text,
    TypeDecorator,
    create_engine,
    make_url,
)
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.ext.asyncio import AsyncEngine, create_async_engine
from sqlalchemy.orm import DeclarativeBase

CONNECT_ARGUMENTS = {"connect_timeout": 5, "options": "-c timezone=UTC"}


class Base(DeclarativeBase):
    metadata = MetaData(
        naming_convention={
            "pk": "%(table_name)s_pkey",
            "fk": "%(table_name)s_%(column_0_name)s_fkey",
            "uq": "%(table_name)s_%(column_0_N_name)s_key",
            "ix": "%(table_name)s_%(column_0_N_name)s_idx",
            "ck": "%(table_name)s_%(constraint_name)s_check",
        }
    )
    type_annotation_map: ClassVar = {
        str: Text,
        datetime: DateTime(timezone=True),
        dict[str, Any]: JSONB,
        list[str]: JSONB,
        enum.Enum: Enum(
            enum.Enum,
            native_enum=False,
            length=32,
            values_callable=lambda members: [member.value for member in members],
        ),
    }


class PydanticJson(TypeDecorator[BaseModel]):
    """A JSONB column that holds one `model`. Assign a new instance to change the value."""

    impl = JSONB(none_as_null=True)
    cache_ok = True

    def __init__(self, model: type[BaseModel]) -> None:
        super().__init__()
        self.model = model

    def process_bind_param(self, value: BaseModel | None, dialect: Dialect) -> Any:
        return None if value is None else value.model_dump(mode="json")

    def process_result_value(self, value: Any, dialect: Dialect) -> BaseModel | None:
        return None if value is None else self.model.model_validate(value)


def get_driver_url(database_url: str) -> URL:
    return make_url(database_url).set(drivername="postgresql+psycopg")


def create_database_engine(database_url: str) -> AsyncEngine:
    return create_async_engine(
        get_driver_url(database_url),
        # An overflow connection would be opened and closed again for each burst of requests.
        pool_size=15,
        max_overflow=0,
        pool_pre_ping=True,
        # Bound parameters hold personal data and must not reach the log in an error message.
        hide_parameters=True,
        connect_args=CONNECT_ARGUMENTS,
    )


def create_blocking_engine(database_url: str) -> Engine:
    """For migrations and commands, which have no event loop and need no pool."""
    return create_engine(
        get_driver_url(database_url), poolclass=NullPool, connect_args=CONNECT_ARGUMENTS
    )
