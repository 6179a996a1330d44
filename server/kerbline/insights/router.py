from fastapi import APIRouter

from kerbline.areas.dependencies import StaffContext
from kerbline.insights.schemas import InsightsResponse
from kerbline.insights.service import compute_insights

router = APIRouter(tags=["insights"])


@router.get("/insights")
async def read_insights(context: StaffContext) -> InsightsResponse:
    return await compute_insights(context)
