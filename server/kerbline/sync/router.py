from fastapi import APIRouter

from kerbline.areas.dependencies import MemberContext
from kerbline.core.errors import describe_errors
from kerbline.sync.cursor import CursorExpiredError
from kerbline.sync.delta import read_delta
from kerbline.sync.schemas import DeltaResponse

router = APIRouter(tags=["sync"])


@router.get("/reports", responses=describe_errors(CursorExpiredError))
async def list_report_changes(context: MemberContext, since: str | None = None) -> DeltaResponse:
    """Return one page of changes after the cursor `since`; without it, start a first sync."""
    return await read_delta(context, since)
