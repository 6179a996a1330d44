import logging
import smtplib
from datetime import UTC, datetime, timedelta
from email.message import EmailMessage
from email.policy import SMTP
from email.utils import format_datetime, parseaddr

from sqlalchemy import select

from kerbline.core.resources import Resources
from kerbline.mail.models import MailState, OutgoingMail

# Longer than an SMTP exchange. If a process dies while sending, another one retries after it.
LEASE_DURATION = timedelta(minutes=5)
FIRST_RETRY_DELAY = timedelta(seconds=15)
MAX_RETRY_DOUBLING_COUNT = 6
MAX_ERROR_LENGTH = 300

logger = logging.getLogger(__name__)


def build_message(mail: OutgoingMail, sender: str) -> EmailMessage:
    assert mail.content is not None
    # 7bit needs no extension of the SMTP server.
    message = EmailMessage(SMTP.clone(cte_type="7bit"))
    message["From"] = sender
    message["To"] = mail.recipient
    message["Subject"] = mail.content.subject
    message["Date"] = format_datetime(datetime.now(UTC))
    message["Message-ID"] = f"<{mail.id}@{parseaddr(sender)[1].rpartition('@')[2]}>"
    message["Auto-Submitted"] = "auto-generated"
    message.set_content(mail.content.text)
    message.add_alternative(mail.content.html, subtype="html")
    return message


def describe_error(error: Exception) -> str:
    if isinstance(error, smtplib.SMTPRecipientsRefused):
        [(code, reply)] = error.recipients.values()
        return f"{code} {reply.decode(errors='replace')}"
    return f"{type(error).__name__}: {error}"


def is_permanent_error(error: Exception) -> bool:
    """Only a refused recipient is final: any other failure can end with a change of settings."""
    return isinstance(error, smtplib.SMTPRecipientsRefused) and all(
        code >= 500 for code, _ in error.recipients.values()
    )


def finish_mail(mail: OutgoingMail, state: MailState) -> None:
    mail.state = state
    mail.content = None
    mail.next_attempt_at = None


def record_attempt(mail: OutgoingMail, error: Exception | None) -> None:
    mail.last_error = describe_error(error)[:MAX_ERROR_LENGTH] if error else None
    if error is None:
        finish_mail(mail, MailState.SENT)
    elif is_permanent_error(error):
        finish_mail(mail, MailState.FAILED)
    else:
        mail.state = MailState.RETRYING
        delay = FIRST_RETRY_DELAY * 2 ** min(mail.attempt_count, MAX_RETRY_DOUBLING_COUNT)
        mail.next_attempt_at = datetime.now(UTC) + delay
    mail.attempt_count += 1


async def claim_due_mail(resources: Resources) -> OutgoingMail | None:
    """Lease the next due mail, so that no lock is held during the SMTP exchange."""
    now = datetime.now(UTC)
    async with resources.create_session.begin() as session:
        mail = await session.scalar(
            select(OutgoingMail)
            .where(OutgoingMail.next_attempt_at <= now)
            .order_by(OutgoingMail.next_attempt_at)
            .limit(1)
            .with_for_update(skip_locked=True)
        )
        if mail and mail.expires_at <= now:
            finish_mail(mail, MailState.FAILED)
        elif mail:
            mail.next_attempt_at = now + LEASE_DURATION
        return mail


async def send_mail(resources: Resources, mail: OutgoingMail) -> Exception | None:
    """Return the error instead of raising it. ValueError is a header that cannot be encoded."""
    try:
        await resources.mailer.send_message(build_message(mail, resources.settings.mail_from))
    except (OSError, ValueError) as error:
        return error
    return None


async def deliver_queued_mail(resources: Resources) -> None:
    while mail := await claim_due_mail(resources):
        if mail.state == MailState.FAILED:
            continue
        error = await send_mail(resources, mail)
        if error:
            logger.warning("Delivery of mail %s failed", mail.id, exc_info=error)
        async with resources.create_session.begin() as session:
            # The row is gone if its invite was revoked during the exchange.
            if stored_mail := await session.get(OutgoingMail, mail.id, with_for_update=True):
                record_attempt(stored_mail, error)
