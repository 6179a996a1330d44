from collections.abc import Sequence
from datetime import UTC, datetime
from zoneinfo import ZoneInfo

import anyio

from kerbline.areas.context import ActorRole, AreaContext
from kerbline.areas.service import get_area
from kerbline.core.settings import Settings
from kerbline.exports.case_sections import CaseFile, create_content
from kerbline.exports.pdf_layout import render_document
from kerbline.history.models import HistoryEvent
from kerbline.history.service import list_events
from kerbline.media.models import MediaKind, MediaPurpose
from kerbline.media.schemas import MediaResponse
from kerbline.media.storage import get_file_path
from kerbline.reports.models import Report
from kerbline.reports.schemas import ReportResponse
from kerbline.reports.visibility import serialize_report

# ReportLab's registered fonts are not thread-safe.
rendering_limiter = anyio.CapacityLimiter(1)


def list_evidence(report: ReportResponse, events: Sequence[HistoryEvent]) -> list[MediaResponse]:
    """Omit each upload whose drawing, notice, recheck or outcome was never recorded."""
    recorded_photo_ids = {event.details.get("photoId") for event in events}

    def is_evidence(media: MediaResponse) -> bool:
        if media.kind == MediaKind.DRAWING:
            return report.drawing is not None and report.drawing.image_id == media.id
        if media.purpose in (MediaPurpose.INSPECTION, MediaPurpose.CITIZEN):
            return True
        return str(media.id) in recorded_photo_ids

    return [media for media in report.media if is_evidence(media)]


async def create_case_file(settings: Settings, context: AreaContext, report: Report) -> bytes:
    area = await get_area(context)
    # The same functions as the JSON routes use, so an operator's copy omits the same content.
    response = serialize_report(context, report)
    events = await list_events(context, report.id)
    response.media = list_evidence(response, events)
    case = CaseFile(
        report=response,
        events=events,
        paths_by_media_id={item.id: get_file_path(settings, item.file_id) for item in report.media},
        digests_by_media_id={item.id: item.sha256 for item in report.media},
        area_name=area.name,
        timezone=ZoneInfo(area.timezone),
    )
    return await anyio.to_thread.run_sync(
        render_case_file, case, context.actor_role, limiter=rendering_limiter
    )


def render_case_file(case: CaseFile, role: ActorRole) -> bytes:
    title = f"Case file {case.report.reference_number}"
    audience = "Operator’s copy" if role == ActorRole.OPERATOR else "Confidential"
    return render_document(
        create_content(case),
        title=title,
        header=f"{title} · {audience}",
        footer=f"Created {case.format_instant(datetime.now(UTC))} · Times are in {case.timezone}",
    )
