import smtplib
import ssl
import subprocess
from uuid import uuid4

import pytest
from pydantic import SecretStr

from dev.fakes.smtp_server import run_smtp_server
from kerbline.mail.delivery import build_message
from kerbline.mail.models import MailContent, OutgoingMail
from kerbline.mail.smtp import SmtpMailer

CONTENT = MailContent(subject="Join Évry", text=".\nGrüße", html="<p>Grüße</p>")


@pytest.fixture(scope="module")
def certificate_path(tmp_path_factory):
    """A self-signed certificate for 127.0.0.1 and its key, in one file."""
    path = tmp_path_factory.mktemp("tls") / "localhost.pem"
    command = "openssl req -x509 -newkey rsa:2048 -nodes -keyout - -subj /CN=localhost"
    command += " -addext subjectAltName=IP:127.0.0.1"
    path.write_bytes(subprocess.run(command.split(), capture_output=True, check=True).stdout)
    return path


@pytest.fixture(params=["starttls", "tls"])
def security(request):
    return request.param


@pytest.fixture
async def tls_server(certificate_path, security):
    context = ssl.SSLContext(ssl.PROTOCOL_TLS_SERVER)
    context.load_cert_chain(certificate_path)
    async with run_smtp_server(tls_context=context if security == "tls" else None) as server:
        server.starttls_context = context if security == "starttls" else None
        yield server


async def send_test_message(resources, smtp_server, security):
    overrides = {
        "smtp_host": "127.0.0.1",
        "smtp_port": smtp_server.port,
        "smtp_security": security,
        "smtp_username": "kerbline",
        "smtp_password": SecretStr("smtp password"),
    }
    mail = OutgoingMail(id=uuid4(), recipient="ines@example.com", content=CONTENT)
    mailer = SmtpMailer(resources.settings.model_copy(update=overrides))
    await mailer.send_message(build_message(mail, "Kerbline <kerbline@example.com>"))


async def test_message_arrives_with_its_non_ascii_text(resources, smtp_server):
    await send_test_message(resources, smtp_server, "none")

    mail = smtp_server.received_mail.get_nowait()
    assert (mail["subject"], mail["text"].split()) == ("Join Évry", [".", "Grüße"])


async def test_refused_recipient_raises(resources, smtp_server):
    smtp_server.recipient_reply = "550 No such mailbox"

    with pytest.raises(smtplib.SMTPRecipientsRefused):
        await send_test_message(resources, smtp_server, "none")


async def test_starttls_does_not_fall_back_to_clear_text(resources, smtp_server):
    with pytest.raises(smtplib.SMTPNotSupportedError):
        await send_test_message(resources, smtp_server, "starttls")

    assert smtp_server.received_mail.empty()


async def test_mailer_authenticates_and_sends_over_tls(
    resources, tls_server, security, certificate_path, monkeypatch
):
    monkeypatch.setenv("SSL_CERT_FILE", str(certificate_path))

    await send_test_message(resources, tls_server, security)

    assert tls_server.credentials == ["kerbline", "smtp password"]
    assert tls_server.received_mail.qsize() == 1


async def test_untrusted_certificate_gets_no_credentials(resources, tls_server, security):
    with pytest.raises(ssl.SSLCertVerificationError):
        await send_test_message(resources, tls_server, security)

    assert tls_server.credentials == []
