import secrets

import pytest

from kerbline.core.settings import Settings


@pytest.fixture(autouse=True)
def set_production_environment(monkeypatch, database_url, tmp_path, smtp_server):
    for name in Settings.model_fields:
        monkeypatch.delenv(name.upper(), raising=False)
    variables = {
        "DATABASE_URL": database_url,
        "SECRET_KEY": secrets.token_hex(32),
        "PUBLIC_URL": "https://kerbline.example",
        "MEDIA_DIRECTORY": str(tmp_path / "media"),
        "SMTP_HOST": "127.0.0.1",
        "SMTP_PORT": str(smtp_server.port),
        "SMTP_SECURITY": "none",
        "MAIL_FROM": "Kerbline <kerbline@kerbline.example>",
    }
    for name, value in variables.items():
        monkeypatch.setenv(name, value)
