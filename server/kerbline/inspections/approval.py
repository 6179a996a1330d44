"""Submission of an inspected report and the approver's decision."""

from typing import Literal
from uuid import uuid4

from kerbline.areas.context import AreaWrite
from kerbline.core.errors import (
    ApiError,
    FieldError,
    ForbiddenError,
    InvalidFieldError,
    InvalidStatusError,
    VersionConflictError,
)
from kerbline.history.models import EventType
from kerbline.inspections.schemas import DecisionRequest
from kerbline.reports.changes import change_status, check_not_held, check_status
from kerbline.reports.models import EDITABLE_STATUSES, Report, ReportStatus
from kerbline.reports.related_reports import check_plates_not_held
from kerbline.reports.values import Approval
from kerbline.reports.visibility import list_sheet_photo_ids, serialize_report


class IncompleteReportError(ApiError):
    status_code = 422
    code = "incomplete_report"


class NoticeRunningError(ApiError):
    status_code = 409
    code = "notice_running"


def list_missing_fields(report: Report) -> list[str]:
    """src/domain/submission.js repeats this rule for offline use."""
    sheet = report.sheet
    is_present_by_field = {
        "make": sheet and sheet.make,
        "model": sheet and sheet.model,
        "condition": sheet and sheet.condition,
        "photos": list_sheet_photo_ids(report.media),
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


def store_decision(
    write: AreaWrite, report: Report, decision: Literal["approved", "rejected"], note: str
) -> None:
    report.approval = Approval(
        id=uuid4(),
        report_id=report.id,
        approver_id=write.actor_id,
        decision=decision,
        note=note,
        at=write.now,
    )


async def approve_report(write: AreaWrite, report: Report, request: DecisionRequest) -> None:
    check_not_held(report)
    await check_plates_not_held(write, [report])
    details: dict[str, object] = {"note": request.note}
    if report.notice and report.notice.expires_at > write.now:
        if not request.confirm_running_notice:
            raise NoticeRunningError(
                f"notice runs until {report.notice.expires_at.isoformat()}; "
                "confirmRunningNotice must be true"
            )
        details["noticeExpiresAt"] = report.notice.expires_at
    change_status(write, report, EventType.APPROVED, details=details)
    report.approved_at = write.now


async def decide_report(write: AreaWrite, report: Report, request: DecisionRequest) -> None:
    check_status(report, (ReportStatus.SUBMITTED,))
    if report.submitted_by == write.actor_id:
        raise ForbiddenError(f"user {write.actor_id} submitted report {report.id}")
    if request.version != report.version:
        raise VersionConflictError(request.version, serialize_report(write, report))

    if request.decision == "approved":
        await approve_report(write, report, request)
    elif request.note:
        change_status(write, report, EventType.REJECTED, details={"note": request.note})
    else:
        raise InvalidFieldError("note", "required", "note is required when decision is rejected")
    store_decision(write, report, request.decision, request.note)


def withdraw_approval(write: AreaWrite, report: Report, note: str) -> None:
    """Return a held report to the agent, who sees `note` as the reason for a rejection."""
    if not note:
        raise InvalidFieldError("note", "required", "note is required")
    if report.hold is None:
        raise InvalidStatusError(f"report {report.reference_number} has no hold")
    change_status(write, report, EventType.APPROVAL_WITHDRAWN, details={"note": note})
    store_decision(write, report, "rejected", note)
