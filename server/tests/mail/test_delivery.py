import asyncio
import smtplib
from datetime import UTC, datetime, timedelta

import pytest
from sqlalchemy import select

from kerbline.mail.delivery import LEASE_DURATION, claim_due_mail, deliver_queued_mail
from kerbline.mail.models import MailContent, MailState, OutgoingMail
from kerbline.mail.service import queue_mail
from tests.support.accounts import advance_clock

CONTENT = MailContent(subject="Subject", text="Text", html="<p>Text</p>")
LIFETIME = timedelta(hours=1)


async def queue_test_mail(resources, recipient="ines@example.com"):
    async with resources.create_session.begin() as session:
        queue_mail(session, recipient, CONTENT, datetime.now(UTC) + LIFETIME)


async def load_mail(resources):
    async with resources.create_session() as session:
        return (await session.scalars(select(OutgoingMail))).one()


async def fail_delivery(resources, error):
    await queue_test_mail(resources)
    resources.mailer.error = error
    await deliver_queued_mail(resources)
    resources.mailer.error = None


async def test_concurrent_workers_send_each_mail_once(resources):
    recipients = [f"user{index}@example.com" for index in range(8)]
    for recipient in recipients:
        await queue_test_mail(resources, recipient)

    await asyncio.gather(*(deliver_queued_mail(resources) for _ in range(4)))

    assert sorted(message["To"] for message in resources.mailer.messages) == recipients


@pytest.mark.parametrize(
    ("error", "expected_state"),
    [
        (ConnectionRefusedError(), MailState.RETRYING),
        (smtplib.SMTPAuthenticationError(535, b"Bad credentials"), MailState.RETRYING),
        (smtplib.SMTPRecipientsRefused({"ines": (450, b"Greylisted")}), MailState.RETRYING),
        (smtplib.SMTPRecipientsRefused({"ines": (550, b"No such mailbox")}), MailState.FAILED),
    ],
)
async def test_only_a_refused_recipient_ends_the_retries(resources, error, expected_state):
    await fail_delivery(resources, error)

    assert (await load_mail(resources)).state == expected_state


async def test_failed_mail_is_not_retried_at_once(resources):
    await fail_delivery(resources, ConnectionRefusedError())

    await deliver_queued_mail(resources)

    assert resources.mailer.messages == []


async def test_failed_mail_is_sent_after_the_retry_delay(resources):
    await fail_delivery(resources, ConnectionRefusedError())

    with advance_clock(timedelta(seconds=16)):
        await deliver_queued_mail(resources)

    mail = await load_mail(resources)
    assert (mail.state, mail.last_error, len(resources.mailer.messages)) == (
        MailState.SENT,
        None,
        1,
    )


async def test_expired_mail_is_erased_instead_of_sent(resources):
    await fail_delivery(resources, ConnectionRefusedError())

    with advance_clock(LIFETIME):
        await deliver_queued_mail(resources)

    mail = await load_mail(resources)
    assert (mail.state, mail.content, resources.mailer.messages) == (MailState.FAILED, None, [])


async def test_mail_claimed_by_a_crashed_process_is_sent_after_the_lease(resources):
    await queue_test_mail(resources)
    await claim_due_mail(resources)

    with advance_clock(LEASE_DURATION):
        await deliver_queued_mail(resources)

    assert len(resources.mailer.messages) == 1
