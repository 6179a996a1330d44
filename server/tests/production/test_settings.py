import pytest

from kerbline.cli import load_settings
from kerbline.core.settings import ProductionSettings, Settings


def get_refusal():
    with pytest.raises(SystemExit) as raised:
        load_settings(ProductionSettings)
    return raised.value.code


@pytest.mark.parametrize(
    "name",
    ["DATABASE_URL", "SECRET_KEY", "PUBLIC_URL", "MEDIA_DIRECTORY", "SMTP_HOST", "MAIL_FROM"],
)
def test_empty_required_setting_is_named(monkeypatch, name):
    monkeypatch.setenv(name, "")

    assert get_refusal().startswith(f"{name}: is not set")


@pytest.mark.parametrize(
    ("name", "value"),
    [
        ("DATABASE_URL", "mysql://user:hunter2@localhost/kerbline"),
        ("DATABASE_URL", "host=localhost"),
        ("SECRET_KEY", "9f2c41d07b"),
        ("SECRET_KEY", "ab" * 32),
        ("SECRET_KEY", "please-change-me-before-going-to-production"),
        ("PUBLIC_URL", "http://kerbline.example"),
        ("PUBLIC_URL", "kerbline.example"),
        ("PUBLIC_URL", "https://kerbline.example/?x=1"),
        ("SMTP_PORT", "70000"),
        ("SMTP_PASSWORD", "hunter2"),
        ("SMTP_SECURITY", "plain"),
        ("MAIL_FROM", "nobody"),
        ("FEED_POLL_INTERVAL_SECONDS", "-1"),
    ],
)
def test_invalid_setting_is_named_without_its_value(monkeypatch, name, value):
    monkeypatch.setenv(name, value)

    refusal = get_refusal()

    assert refusal.startswith(f"{name}: ")
    assert value not in refusal


def test_unencrypted_smtp_requires_a_loopback_host(monkeypatch):
    monkeypatch.setenv("SMTP_HOST", "smtp.kerbline.example")

    assert get_refusal().startswith("SMTP_SECURITY: ")


def test_smtp_username_requires_a_password(monkeypatch):
    monkeypatch.setenv("SMTP_USERNAME", "kerbline")

    assert get_refusal().startswith("SMTP_PASSWORD: ")


@pytest.mark.parametrize("url", ["http://localhost:8000", "http://127.0.0.1:8000", "http://[::1]"])
def test_http_is_accepted_on_loopback(monkeypatch, url):
    monkeypatch.setenv("PUBLIC_URL", f"{url}/")

    assert load_settings(ProductionSettings).public_url == url


def test_base_settings_accept_http_on_a_local_network(monkeypatch):
    monkeypatch.setenv("PUBLIC_URL", "http://192.168.1.20:8000")

    assert load_settings(Settings).public_url == "http://192.168.1.20:8000"
