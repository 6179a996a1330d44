from fastapi import Request
from starlette.types import ASGIApp, Receive, Scope, Send

from kerbline.auth.dependencies import bearer_scheme, get_token_claims
from kerbline.core.body_limits import BODY_LIMITS_BY_PATH
from kerbline.core.error_handlers import create_error_response
from kerbline.core.errors import UnauthenticatedError
from kerbline.core.resources import get_resources


class UploadGuardMiddleware:
    """Checks the access token of a large upload before its body is read.

    FastAPI writes a multipart body to disk before it runs the route's dependencies.
    """

    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] == "http" and scope["path"] in BODY_LIMITS_BY_PATH:
            request = Request(scope)
            try:
                await get_token_claims(await bearer_scheme(request), await get_resources(request))
            except UnauthenticatedError as error:
                await create_error_response(error)(scope, receive, send)
                return
        await self.app(scope, receive, send)
