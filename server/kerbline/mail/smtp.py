import asyncio
import smtplib
import ssl
from dataclasses import dataclass
from email.message import EmailMessage

from kerbline.core.settings import Settings

TIMEOUT_SECONDS = 15


@dataclass(frozen=True)
class SmtpMailer:
    settings: Settings

    async def send_message(self, message: EmailMessage) -> None:
        await asyncio.to_thread(self._send_blocking, message)

    def _send_blocking(self, message: EmailMessage) -> None:
        settings = self.settings
        with self._open_connection() as connection:
            if settings.smtp_security == "starttls":
                # smtplib's default context does not verify the certificate.
                connection.starttls(context=ssl.create_default_context())
            if settings.smtp_username and settings.smtp_password:
                connection.login(settings.smtp_username, settings.smtp_password.get_secret_value())
            connection.send_message(message)

    def _open_connection(self) -> smtplib.SMTP:
        host, port = self.settings.smtp_host, self.settings.smtp_port
        if self.settings.smtp_security == "tls":
            context = ssl.create_default_context()
            return smtplib.SMTP_SSL(host, port, timeout=TIMEOUT_SECONDS, context=context)
        return smtplib.SMTP(host, port, timeout=TIMEOUT_SECONDS)
