from datetime import UTC, datetime

from sqlalchemy.ext.asyncio import AsyncSession

from kerbline.core.templates import render_template
from kerbline.mail.models import MailContent, OutgoingMail


def render_mail(template_name: str, subject: str, **variables: object) -> MailContent:
    return MailContent(
        # A line break, which an area's name can contain, is not allowed in a header.
        subject=" ".join(subject.split()),
        text=render_template(f"mail/{template_name}.txt", **variables),
        html=render_template(f"mail/{template_name}.html", **variables),
    )


def queue_mail(
    session: AsyncSession, recipient: str, content: MailContent, expires_at: datetime
) -> OutgoingMail:
    """The mail commits with the caller's transaction, and a background job delivers it."""
    mail = OutgoingMail(
        recipient=recipient,
        content=content,
        next_attempt_at=datetime.now(UTC),
        expires_at=expires_at,
    )
    session.add(mail)
    return mail
