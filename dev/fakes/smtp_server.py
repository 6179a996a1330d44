"""An SMTP server on loopback.

`python -m dev.fakes.smtp_server` prints {"port": …}, then one JSON line per received mail, with
the members from, to, subject, text and html.
"""

import argparse
import asyncio
import base64
import json
import ssl
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager, closing, suppress
from email import message_from_bytes, policy
from email.message import EmailMessage


def describe_message(message: EmailMessage) -> dict[str, str]:
    description = {name: str(message[name]) for name in ("from", "to", "subject")}
    for name, subtype in (("text", "plain"), ("html", "html")):
        if part := message.get_body((subtype,)):
            description[name] = part.get_content()
    return description


async def read_message(reader: asyncio.StreamReader) -> EmailMessage:
    lines = []
    while (line := await reader.readuntil(b"\r\n")) != b".\r\n":
        lines.append(line.removeprefix(b"."))
    return message_from_bytes(b"".join(lines), policy=policy.default)


class FakeSmtpServer:
    """Queues each mail in `received_mail`. Set `recipient_reply` to refuse recipients."""

    def __init__(self) -> None:
        self.port = 0
        self.recipient_reply = "250 OK"
        self.starttls_context: ssl.SSLContext | None = None
        self.credentials: list[str] = []
        self.received_mail: asyncio.Queue[dict[str, str]] = asyncio.Queue()

    async def serve_client(
        self, reader: asyncio.StreamReader, writer: asyncio.StreamWriter
    ) -> None:
        with closing(writer), suppress(OSError, asyncio.IncompleteReadError):
            writer.write(b"220 localhost ESMTP\r\n")
            while not writer.is_closing():
                line = await reader.readuntil(b"\r\n")
                await self._run_command(line.decode().split(), reader, writer)

    async def _run_command(
        self, words: list[str], reader: asyncio.StreamReader, writer: asyncio.StreamWriter
    ) -> None:
        def send_reply(reply: str) -> None:
            writer.write(f"{reply}\r\n".encode())

        match words[0].upper():
            case "EHLO":
                starttls_line = "250-STARTTLS\r\n" if self.starttls_context else ""
                send_reply(f"250-localhost\r\n{starttls_line}250 AUTH PLAIN")
            case "STARTTLS" if self.starttls_context:
                send_reply("220 Ready")
                await writer.start_tls(self.starttls_context)
            case "AUTH":
                self.credentials = base64.b64decode(words[2]).decode().split("\0")[1:]
                send_reply("235 Authenticated")
            case "HELO" | "MAIL" | "RSET" | "NOOP":
                send_reply("250 OK")
            case "RCPT":
                send_reply(self.recipient_reply)
            case "DATA":
                send_reply("354 End with a line that holds one dot")
                self.received_mail.put_nowait(describe_message(await read_message(reader)))
                send_reply("250 Queued")
            case "QUIT":
                send_reply("221 Closing")
                writer.close()
            case _:
                send_reply("502 Command not implemented")


@asynccontextmanager
async def run_smtp_server(
    port: int = 0, tls_context: ssl.SSLContext | None = None
) -> AsyncIterator[FakeSmtpServer]:
    smtp_server = FakeSmtpServer()
    server = await asyncio.start_server(
        smtp_server.serve_client, "127.0.0.1", port, ssl=tls_context
    )
    async with server:
        smtp_server.port = server.sockets[0].getsockname()[1]
        yield smtp_server


async def print_received_mail(port: int) -> None:
    async with run_smtp_server(port) as smtp_server:
        print(json.dumps({"port": smtp_server.port}), flush=True)
        while True:
            print(json.dumps(await smtp_server.received_mail.get()), flush=True)


if __name__ == "__main__":
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("--port", type=int, default=0, help="0 selects a free port")
    with suppress(KeyboardInterrupt):
        asyncio.run(print_received_mail(parser.parse_args().port))
