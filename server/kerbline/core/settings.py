from pathlib import Path
from typing import Annotated, Literal

from pydantic import Field, SecretStr, field_validator
from pydantic_settings import BaseSettings, NoDecode


class Settings(BaseSettings):
    """Server settings. Each field is read from the environment variable of the same name."""

    database_url: str
    secret_key: SecretStr = Field(min_length=32)
    public_url: str
    media_directory: Path
    smtp_host: str
    smtp_port: int = 587
    smtp_username: str | None = None
    smtp_password: SecretStr | None = None
    smtp_security: Literal["starttls", "tls", "none"] = "starttls"
    mail_from: str
    feed_allowed_hosts: Annotated[frozenset[str], NoDecode] = frozenset()
    feed_poll_interval_seconds: float = Field(default=5, gt=0)

    @field_validator("feed_allowed_hosts", mode="before")
    @classmethod
    def split_hosts(cls, value: object) -> object:
        if isinstance(value, str):
            return {host.strip().lower() for host in value.split(",") if host.strip()}
        return value
