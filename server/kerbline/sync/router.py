import anyio
from fastapi import APIRouter, Request
from sse_starlette import EventSourceResponse

from kerbline.areas.dependencies import MemberContext
from kerbline.auth.dependencies import TokenClaims
from kerbline.core.errors import describe_errors
from kerbline.sync.cursor import CursorExpiredError
from kerbline.sync.delta import read_delta
from kerbline.sync.events import stream_changes
from kerbline.sync.schemas import DeltaResponse

PING_INTERVAL_SECONDS = 15
SHUTDOWN_GRACE_SECONDS = 5

router = APIRouter(tags=["sync"])


@router.get("/reports", responses=describe_errors(CursorExpiredError))
async def list_report_changes(context: MemberContext, since: str | None = None) -> DeltaResponse:
    """Return one page of changes after the cursor `since`; without it, start a first sync."""
    return await read_delta(context, since)


@router.get(
    "/events",
    response_class=EventSourceResponse,
    status_code=200,
    responses={200: {"content": {"text/event-stream": {"schema": {"type": "string"}}}}},
)
async def stream_events(
    request: Request, context: MemberContext, claims: TokenClaims
) -> EventSourceResponse:
    """Send a `change` event on connection and after each write in the caller's area.

    An event carries no data: the client responds with `GET /reports?since=`. The stream ends
    when the access token expires.
    """
    listener = request.app.state.change_listener
    shutdown_event = anyio.Event()
    return EventSourceResponse(
        stream_changes(listener, context.area_id, claims.expires_at, shutdown_event),
        ping=PING_INTERVAL_SECONDS,
        shutdown_event=shutdown_event,
        shutdown_grace_period=SHUTDOWN_GRACE_SECONDS,
    )
