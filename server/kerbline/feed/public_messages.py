"""What a citizen reads: fixed sentences without notes, names, plates or collection times."""

from dataclasses import dataclass

from kerbline.feed.models import PublicStatus
from kerbline.reports.models import ReportStatus
from kerbline.reports.values import CloseReason


@dataclass(frozen=True)
class PublicMessage:
    status: PublicStatus
    description: str


MESSAGES_BY_STATUS = {
    ReportStatus.NEW: PublicMessage(
        PublicStatus.INVESTIGATING, "An officer will inspect the vehicle."
    ),
    ReportStatus.INSPECTED: PublicMessage(
        PublicStatus.INVESTIGATING, "An officer has inspected the vehicle."
    ),
    ReportStatus.SUBMITTED: PublicMessage(
        PublicStatus.INVESTIGATING, "The case is waiting for a decision on removal."
    ),
    ReportStatus.APPROVED: PublicMessage(
        PublicStatus.IN_PROGRESS, "Removal of the vehicle has been approved."
    ),
    ReportStatus.SCHEDULED: PublicMessage(
        PublicStatus.ACTION_SCHEDULED, "Removal of the vehicle has been scheduled."
    ),
    ReportStatus.COLLECTED: PublicMessage(
        PublicStatus.FIXED, "The vehicle has been removed. Thank you for your report."
    ),
    ReportStatus.NOT_FOUND: PublicMessage(
        PublicStatus.NO_FURTHER_ACTION, "The vehicle was gone when the removal crew arrived."
    ),
}
DESCRIPTIONS_BY_CLOSE_REASON = {
    CloseReason.VEHICLE_ABSENT: "The vehicle was not there when an officer visited.",
    CloseReason.MOVED_BY_OWNER: "The owner has moved the vehicle.",
    CloseReason.VEHICLE_IN_USE: "The vehicle is in use, so it will not be removed.",
    CloseReason.PRIVATE_LAND: "The vehicle is on private land, so it will not be removed.",
    CloseReason.DUPLICATE: "This vehicle has already been reported.",
    CloseReason.OTHER: "The case has been reviewed and no further action will be taken.",
}


def get_public_message(status: str, close_reason: str | None = None) -> PublicMessage:
    if status == ReportStatus.CLOSED_INVALID:
        description = DESCRIPTIONS_BY_CLOSE_REASON[CloseReason(close_reason or CloseReason.OTHER)]
        return PublicMessage(PublicStatus.NO_FURTHER_ACTION, description)
    return MESSAGES_BY_STATUS[ReportStatus(status)]


def create_duplicate_message(main_status: str) -> PublicMessage:
    main_message = get_public_message(main_status)
    introduction = "This vehicle was already reported, and you will receive that case's updates."
    return PublicMessage(main_message.status, f"{introduction} {main_message.description}")
