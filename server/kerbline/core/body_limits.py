from starlette.datastructures import Headers
from starlette.exceptions import HTTPException
from starlette.types import ASGIApp, Message, Receive, Scope, Send

MEGABYTE = 1024 * 1024
DEFAULT_BODY_LIMIT = 4 * MEGABYTE
BODY_LIMITS_BY_PATH = {
    "/media": 150 * MEGABYTE,
    "/area/boundary-import": 20 * MEGABYTE,
    "/area/addresses": 100 * MEGABYTE,
}


class BodyLimitMiddleware:
    """Refuses an oversized body before it is buffered.

    Starlette's RequestBodyLimitMiddleware answers in plain text without naming the limit.
    """

    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http":
            await self.app(scope, receive, send)
            return

        limit = BODY_LIMITS_BY_PATH.get(scope["path"], DEFAULT_BODY_LIMIT)
        declared_size = int(Headers(scope=scope).get("content-length", 0))
        received_size = 0

        def check_size(size: int) -> None:
            if size > limit:
                # FastAPI turns any other exception from the body reader into a 400.
                raise HTTPException(413, f"request body exceeds {limit // MEGABYTE} MB")

        async def receive_within_limit() -> Message:
            nonlocal received_size
            check_size(declared_size)
            message = await receive()
            received_size += len(message.get("body", b""))
            check_size(received_size)
            return message

        await self.app(scope, receive_within_limit, send)
