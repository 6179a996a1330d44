import re
from email.message import EmailMessage
from pathlib import Path

from fastapi import APIRouter, Request
from fastapi.responses import HTMLResponse
from fastapi.templating import Jinja2Templates
from pydantic import BaseModel

TEMPLATES = Jinja2Templates(Path(__file__).with_name("templates"))


class InboxMessage(BaseModel):
    to: str
    subject: str
    text: str
    link: str | None


class FakeMailer:
    """Keeps sent messages in memory, oldest first."""

    def __init__(self) -> None:
        self.messages: list[InboxMessage] = []

    async def send_message(self, message: EmailMessage) -> None:
        body = message.get_body(preferencelist=("plain",))
        text = body.get_content() if body else ""
        link = re.search(r"https?://\S+", text)
        self.messages.append(
            InboxMessage(
                to=message["To"],
                subject=message["Subject"],
                text=text,
                link=link.group() if link else None,
            )
        )


def create_inbox_router(mailer: FakeMailer) -> APIRouter:
    router = APIRouter()

    @router.get("/mail")
    async def render_inbox(request: Request) -> HTMLResponse:
        return TEMPLATES.TemplateResponse(request, "inbox.html", {"messages": mailer.messages})

    @router.get("/mail.json")
    async def list_messages(to: str | None = None) -> list[InboxMessage]:
        return [message for message in mailer.messages if to is None or message.to == to.lower()]

    return router
