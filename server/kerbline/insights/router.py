from typing import Annotated

from fastapi import APIRouter, Query

from kerbline.areas.dependencies import MemberContext, StaffContext
from kerbline.insights.schemas import InsightsResponse
from kerbline.insights.service import compute_insights
from kerbline.reports import archive

router = APIRouter(tags=["insights"])


@router.get("/insights")
async def read_insights(context: StaffContext) -> InsightsResponse:
    return await compute_insights(context)


@router.get("/archive")
async def search_archive(
    query: Annotated[archive.ArchiveQuery, Query()], context: MemberContext
) -> archive.ArchiveResponse:
    """Search all visible reports, ignoring case, accents and separators."""
    return await archive.search_archive(context, query)
