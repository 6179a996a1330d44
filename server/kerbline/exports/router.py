from typing import Annotated, Any
from uuid import UUID

from fastapi import APIRouter, Query, Response

from kerbline.areas.dependencies import MemberContext, StaffContext
from kerbline.core.resources import AppResources
from kerbline.exports import reports_csv
from kerbline.exports.case_file import create_case_file
from kerbline.reports.visibility import get_report

router = APIRouter(tags=["exports"])


def describe_file(media_type: str) -> dict[int | str, dict[str, Any]]:
    return {200: {"content": {media_type: {"schema": {"type": "string", "format": "binary"}}}}}


def create_file_response(content: bytes, media_type: str, file_name: str) -> Response:
    headers = {"Content-Disposition": f'attachment; filename="{file_name}"'}
    return Response(content, media_type=media_type, headers=headers)


@router.get("/exports/reports.csv", response_class=Response, responses=describe_file("text/csv"))
async def export_reports(
    dates: Annotated[reports_csv.DateRange, Query()], context: StaffContext
) -> Response:
    """Export the reports created from `startDate` to `endDate` inclusive, in the area's zone."""
    content = await reports_csv.export_reports(context, dates)
    return create_file_response(content, "text/csv", "reports.csv")


@router.get(
    "/reports/{report_id}/case-file",
    response_class=Response,
    responses=describe_file("application/pdf"),
)
async def export_case_file(
    report_id: UUID, context: MemberContext, resources: AppResources
) -> Response:
    """An operator's copy omits the citizen's description, photos and comments."""
    report = await get_report(context, report_id)
    content = await create_case_file(resources.settings, context, report)
    return create_file_response(content, "application/pdf", f"case-{report.reference_number}.pdf")
