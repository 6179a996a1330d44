"""Submission of an inspected report and the approver's decision."""

from uuid import uuid4

from kerbline.areas.context import AreaWrite
from kerbline.core.errors import (
    ApiError,
    FieldError,
    ForbiddenError,
    InvalidFieldError,
    VersionConflictError,
)
from kerbline.history.models import EventType
from kerbline.inspections.schemas import DecisionRequest
from kerbline.media.models import MediaPurpose
from kerbline.reports.changes import change_status, check_status
from kerbline.reports.models import EDITABLE_STATUSES, Report, ReportStatus
from kerbline.reports.values import Approval
from kerbline.reports.visibility import serialize_report


class IncompleteReportError(ApiError):
    status_code = 422
    code = "incomplete_report"


def list_missing_fields(report: Report) -> list[str]:
    """src/domain/submission.js repeats this rule for offline use."""
    sheet = report.sheet
    is_present_by_field = {
        "make": sheet and sheet.make,
        "model": sheet and sheet.model,
        "condition": sheet and sheet.condition,
        "photos": report.list_photos(MediaPurpose.INSPECTION),
        "offences": report.offences,
    }
    return [field for field, is_present in is_present_by_field.items() if not is_present]


def submit_report(write: AreaWrite, report: Report) -> None:
    check_status(report, EDITABLE_STATUSES)
    if missing_fields := list_missing_fields(report):
        raise IncompleteReportError(
            f"report {report.reference_number} is missing {', '.join(missing_fields)}",
            field_errors=[FieldError(field=field, code="required") for field in missing_fields],
        )
    change_status(write, report, EventType.SUBMITTED)
    report.submitted_by = write.actor_id
    report.submitted_at = write.now


def decide_report(write: AreaWrite, report: Report, request: DecisionRequest) -> None:
    check_status(report, (ReportStatus.SUBMITTED,))
    if report.submitted_by == write.actor_id:
        raise ForbiddenError(f"user {write.actor_id} submitted report {report.id}")
    if request.version != report.version:
        raise VersionConflictError(request.version, serialize_report(write, report))

    if request.decision == "approved":
        change_status(write, report, EventType.APPROVED, details={"note": request.note})
        report.approved_at = write.now
    elif request.note:
        change_status(write, report, EventType.REJECTED, details={"note": request.note})
    else:
        raise InvalidFieldError("note", "required", "note is required when decision is rejected")

    report.approval = Approval(
        id=uuid4(),
        report_id=report.id,
        approver_id=write.actor_id,
        decision=request.decision,
        note=request.note,
        at=write.now,
    )
