"""The content of a case file, section by section."""

from collections.abc import Sequence
from dataclasses import dataclass
from datetime import datetime
from pathlib import Path
from uuid import UUID
from zoneinfo import ZoneInfo

from reportlab.platypus import Flowable, Spacer

from kerbline.exports import pdf_layout as layout
from kerbline.exports.event_text import describe_event, list_event_details
from kerbline.exports.labels import format_instant, format_position, get_label, join_labels
from kerbline.history.models import HistoryEvent
from kerbline.media.models import MediaKind
from kerbline.media.schemas import MediaResponse
from kerbline.reports.schemas import ReportResponse

DRAWING_HEIGHT = 260


@dataclass(frozen=True)
class CaseFile:
    """What one caller may read of a report."""

    report: ReportResponse
    events: Sequence[HistoryEvent]
    paths_by_media_id: dict[UUID, Path]
    digests_by_media_id: dict[UUID, str]
    area_name: str
    timezone: ZoneInfo

    def format_instant(self, instant: datetime | None) -> str | None:
        return format_instant(instant, self.timezone) if instant else None


def create_content(case: CaseFile) -> list[Flowable]:
    return [
        *create_title(case),
        *layout.create_section("On hold", create_hold(case)),
        *layout.create_section("Report", create_report(case)),
        *layout.create_section("Vehicle", create_vehicle(case)),
        *create_offence_sections(case),
        *layout.create_section("Notice", create_notice(case)),
        *layout.create_section("Decision", create_decision(case)),
        *layout.create_section("Outcome", create_outcome(case)),
        *layout.create_section("Photos", create_photos(case), layout.GALLERY_IMAGE_HEIGHT + 75),
        *layout.create_section("Damage drawing", create_drawing(case), DRAWING_HEIGHT + 55),
        *layout.create_section("Timeline", create_timeline(case)),
        *layout.create_section("Files and their SHA-256 digests", create_digests(case)),
    ]


def create_title(case: CaseFile) -> list[Flowable]:
    report, sheet = case.report, case.report.sheet
    vehicle = f"{sheet.make} {sheet.model}".strip() if sheet else ""
    summary = {
        "Plate": (sheet.plate if sheet else None) or "Unknown",
        "Vehicle": vehicle or "Not recorded",
        "Status": get_label(report.status) + (", on hold" if report.hold else ""),
    }
    return [
        layout.create_text(f"Case file {report.reference_number}", layout.TITLE),
        layout.create_text(report.address, layout.SUBTITLE),
        layout.create_summary(summary),
    ]


def create_hold(case: CaseFile) -> list[Flowable]:
    if (hold := case.report.hold) is None:
        return []
    return layout.create_facts(
        {
            "Reason": get_label(hold.reason_code),
            "Since": case.format_instant(hold.at),
            "Note": hold.note,
        }
    )


def create_report(case: CaseFile) -> list[Flowable]:
    report = case.report
    return layout.create_facts(
        {
            "Area": case.area_name,
            "Coordinates": format_position(report.lat, report.lng),
            "Reported": case.format_instant(report.created_at),
            "Source": get_label(report.source),
            "Public reference": report.external_id,
            "Citizen’s description": report.citizen_description,
        }
    )


def create_vehicle(case: CaseFile) -> list[Flowable]:
    if (sheet := case.report.sheet) is None:
        return []
    return layout.create_facts(
        {
            "Type": get_label(sheet.type),
            "Colour": sheet.colour,
            "VIN": sheet.vin,
            "Condition": get_label(sheet.condition),
            "Estimated value": get_label(sheet.value_band),
            "For the crew": join_labels(sheet.recovery_flags),
            "Notes": sheet.notes,
        }
    )


def create_offence_sections(case: CaseFile) -> list[Flowable]:
    content = []
    for offence in case.report.offences:
        facts = {
            "Observed": case.format_instant(offence.observed_at),
            "Coordinates": format_position(offence.lat, offence.lng),
            "Conditions": join_labels(offence.conditions),
            "Motive": offence.motive,
        }
        title = f"Offence: {get_label(offence.type).lower()}"
        content += layout.create_section(title, layout.create_facts(facts))
    return content


def create_notice(case: CaseFile) -> list[Flowable]:
    facts = {}
    if notice := case.report.notice:
        facts["Placed"] = case.format_instant(notice.placed_at)
        facts["Period ends"] = case.format_instant(notice.expires_at)
    if reinspection := case.report.reinspection:
        facts["Still there on"] = case.format_instant(reinspection.observed_at)
    return layout.create_facts(facts)


def create_decision(case: CaseFile) -> list[Flowable]:
    facts = {"Last submitted": case.format_instant(case.report.submitted_at)}
    if approval := case.report.approval:
        facts[get_label(approval.decision)] = case.format_instant(approval.at)
        facts["Approver’s note"] = approval.note
    return layout.create_facts(facts)


def create_outcome(case: CaseFile) -> list[Flowable]:
    report = case.report
    facts: dict[str, str | None] = {}
    if collection := report.collection:
        facts["Collected"] = case.format_instant(collection.occurred_at)
        facts["Destination"] = collection.destination
        if collection.is_late:
            facts["Late collection"] = "The stop had been withdrawn when the outcome arrived."
    elif report.ended_at:
        facts[get_label(report.status)] = case.format_instant(report.ended_at)
        if closure := report.closure:
            facts |= {"Reason": get_label(closure.reason_code), "Note": closure.note}
    elif failure := report.collection_failure:
        facts["Could not collect"] = case.format_instant(failure.at)
        facts |= {"Reason": get_label(failure.reason_code), "Note": failure.note}
    return layout.create_facts(facts)


def describe_media(case: CaseFile, media: MediaResponse) -> str:
    return f"{get_label(media.purpose)} {media.kind}, added {case.format_instant(media.created_at)}"


def create_photos(case: CaseFile) -> list[Flowable]:
    return layout.create_gallery(
        {
            case.paths_by_media_id[media.id]: f"File {number} · {describe_media(case, media)}"
            for number, media in enumerate(case.report.media, start=1)
            if media.kind == MediaKind.PHOTO
        }
    )


def create_drawing(case: CaseFile) -> list[Flowable]:
    if case.report.drawing is None:
        return []
    path = case.paths_by_media_id[case.report.drawing.image_id]
    return [Spacer(0, 7), layout.create_image(path, layout.CONTENT_WIDTH, DRAWING_HEIGHT)]


def create_timeline(case: CaseFile) -> list[Flowable]:
    rows = []
    for event in case.events:
        details = list_event_details(event, case.timezone)
        lines = [layout.create_text(detail, layout.SECONDARY) for detail in details]
        sentence = layout.create_text(describe_event(event))
        rows.append((format_instant(event.at, case.timezone), [sentence, *lines]))
    return layout.create_rows(rows)


def create_digests(case: CaseFile) -> list[Flowable]:
    rows = []
    for number, media in enumerate(case.report.media, start=1):
        digest = layout.create_text(case.digests_by_media_id[media.id], layout.CAPTION)
        rows.append((f"File {number}", [layout.create_text(describe_media(case, media)), digest]))
    return layout.create_rows(rows)
