"""An SMTP server on loopback.

`python -m dev.fakes.smtp_server` prints {"port": …}, then one JSON line per received mail, with
the members from, to, subject, text and html.
"""

import argparse
import asyncio
import json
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
        self.received_mail: asyncio.Queue[dict[str, str]] = asyncio.Queue()

    async def serve_client(
        self, reader: asyncio.StreamReader, writer: asyncio.StreamWriter
    ) -> None:
        with closing(writer), suppress(ConnectionError, asyncio.IncompleteReadError):
            writer.write(b"220 localhost ESMTP\r\n")
            while (command := (await reader.readuntil(b"\r\n"))[:4].upper()) != b"QUIT":
                reply = await self._run_command(command, reader, writer)
                writer.write(f"{reply}\r\n".encode())
            writer.write(b"221 Closing\r\n")

    async def _run_command(
        self, command: bytes, reader: asyncio.StreamReader, writer: asyncio.StreamWriter
    ) -> str:
        match command:
            case b"EHLO" | b"HELO" | b"MAIL" | b"RSET" | b"NOOP":
                return "250 OK"
            case b"RCPT":
                return self.recipient_reply
            case b"DATA":
                writer.write(b"354 End with a line that holds one dot\r\n")
                self.received_mail.put_nowait(describe_message(await read_message(reader)))
                return "250 Queued"
            case _:
                return "502 Command not implemented"


@asynccontextmanager
async def run_smtp_server(port: int = 0) -> AsyncIterator[FakeSmtpServer]:
    smtp_server = FakeSmtpServer()
    async with await asyncio.start_server(smtp_server.serve_client, "127.0.0.1", port) as server:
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
