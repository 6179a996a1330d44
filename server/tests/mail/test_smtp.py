import smtplib
from uuid import uuid4

import pytest

from kerbline.mail.delivery import build_message
from kerbline.mail.models import MailContent, OutgoingMail
from kerbline.mail.smtp import SmtpMailer

CONTENT = MailContent(subject="Join Évry", text=".\nGrüße", html="<p>Grüße</p>")


async def send_test_message(resources, smtp_server, security):
    overrides = {"smtp_host": "127.0.0.1", "smtp_port": smtp_server.port, "smtp_security": security}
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
