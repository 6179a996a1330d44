from starlette.datastructures import MutableHeaders
from starlette.types import ASGIApp, Message, Receive, Scope, Send

DEFAULT_HEADERS = {
    # Keeps tokens and case data out of the phone's HTTP cache, which a sign-out does not erase.
    "Cache-Control": "no-store",
    "X-Content-Type-Options": "nosniff",
}


class DefaultHeadersMiddleware:
    """Adds each of `DEFAULT_HEADERS` that the route did not set."""

    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        async def send_with_headers(message: Message) -> None:
            if message["type"] == "http.response.start":
                headers = MutableHeaders(scope=message)
                for name, value in DEFAULT_HEADERS.items():
                    headers.setdefault(name, value)
            await send(message)

        await self.app(scope, receive, send_with_headers)
