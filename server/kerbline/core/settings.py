import ipaddress
import re
from email.utils import parseaddr
from pathlib import Path
from typing import Annotated, Literal

from pydantic import Field, HttpUrl, SecretStr, ValidationInfo, field_validator
from pydantic_settings import BaseSettings, NoDecode, SettingsConfigDict
from sqlalchemy import make_url
from sqlalchemy.exc import ArgumentError

MIN_SECRET_LENGTH = 32
MIN_DISTINCT_SECRET_CHARACTERS = 8
PLACEHOLDER_PATTERN = re.compile(
    r"change.?(me|this)|replace.?(me|this|with)|your.?secret|placeholder|example", re.IGNORECASE
)


def is_loopback_host(host: str) -> bool:
    try:
        return ipaddress.ip_address(host.strip("[]")).is_loopback
    except ValueError:
        return host.lower() == "localhost"


class DatabaseSettings(BaseSettings):
    """Each field is read from the environment variable of the same name, in upper case."""

    model_config = SettingsConfigDict(env_ignore_empty=True, hide_input_in_errors=True)

    database_url: str = Field(repr=False)

    @field_validator("database_url")
    @classmethod
    def check_database_url(cls, value: str) -> str:
        try:
            backend_name = make_url(value).get_backend_name()
        except (ArgumentError, ValueError):
            backend_name = None
        if backend_name not in ("postgresql", "postgres"):
            raise ValueError("expected a URL such as postgresql://user@host:5432/kerbline")
        return value


class Settings(DatabaseSettings):
    secret_key: SecretStr = Field(min_length=MIN_SECRET_LENGTH)
    public_url: str
    media_directory: Path
    smtp_host: str
    smtp_port: int = Field(default=587, ge=1, le=65535)
    smtp_username: str | None = None
    smtp_password: SecretStr | None = None
    smtp_security: Literal["starttls", "tls", "none"] = "starttls"
    mail_from: str
    feed_allowed_hosts: Annotated[frozenset[str], NoDecode] = frozenset()
    feed_poll_interval_seconds: float = Field(default=5, gt=0, allow_inf_nan=False)

    @field_validator("public_url")
    @classmethod
    def normalize_public_url(cls, value: str) -> str:
        url = HttpUrl(value)
        if url.query or url.fragment or url.username:
            raise ValueError("expected a URL without credentials, query or fragment")
        return str(url).rstrip("/")

    @field_validator("smtp_password")
    @classmethod
    def check_credentials(cls, value: SecretStr | None, info: ValidationInfo) -> SecretStr | None:
        if (value is None) != (info.data.get("smtp_username") is None):
            raise ValueError("set both SMTP_USERNAME and SMTP_PASSWORD, or neither")
        return value

    @field_validator("smtp_security")
    @classmethod
    def check_smtp_security(cls, value: str, info: ValidationInfo) -> str:
        if value == "none" and not is_loopback_host(info.data.get("smtp_host", "")):
            raise ValueError("none requires a loopback SMTP_HOST; use starttls or tls")
        return value

    @field_validator("mail_from")
    @classmethod
    def check_mail_from(cls, value: str) -> str:
        if not value.isprintable() or not re.fullmatch(r"[^@\s]+@[^@\s]+", parseaddr(value)[1]):
            raise ValueError("expected an address such as Kerbline <kerbline@example.org>")
        return value

    @field_validator("feed_allowed_hosts", mode="before")
    @classmethod
    def split_hosts(cls, value: object) -> object:
        if isinstance(value, str):
            return {host.strip().lower() for host in value.split(",") if host.strip()}
        return value


class ProductionSettings(Settings):
    """What the commands of `python -m kerbline` require."""

    @field_validator("secret_key")
    @classmethod
    def check_secret_strength(cls, value: SecretStr) -> SecretStr:
        secret = value.get_secret_value()
        if len(set(secret)) < MIN_DISTINCT_SECRET_CHARACTERS or PLACEHOLDER_PATTERN.search(secret):
            raise ValueError("is a placeholder or too repetitive; use `openssl rand -hex 32`")
        return value

    @field_validator("public_url")
    @classmethod
    def check_https(cls, value: str) -> str:
        url = HttpUrl(value)
        if url.scheme != "https" and not is_loopback_host(url.host or ""):
            raise ValueError("must start with https:// unless its host is loopback")
        return value
