"""The one way in which citizen content enters an area, whatever the protocol."""

from collections.abc import Collection, Sequence
from dataclasses import dataclass
from datetime import datetime
from uuid import UUID

from sqlalchemy import select

from kerbline.areas.addresses import find_nearest_address
from kerbline.areas.context import AreaContext, AreaWrite
from kerbline.areas.geometry import is_covered
from kerbline.areas.service import load_boundary
from kerbline.feed.models import FeedComment, FeedLink, FeedProtocol, PendingPhoto
from kerbline.history.models import EventType
from kerbline.reports.changes import record_change
from kerbline.reports.models import Report, ReportSource
from kerbline.reports.schemas import ReportPosition
from kerbline.reports.service import add_report, format_coordinates

FIXMYSTREET_SOURCE = FeedProtocol.FIXMYSTREET.value


@dataclass(frozen=True)
class PublicReport:
    """A citizen's report. It has no identity field, so none can be stored."""

    external_id: str
    lat: float
    lng: float
    description: str | None = None
    address: str | None = None
    requested_at: datetime | None = None
    photo_urls: Sequence[str] = ()


async def find_report_ids(
    context: AreaContext, source: str, external_ids: Collection[str]
) -> dict[str, UUID]:
    rows = await context.session.execute(
        select(FeedLink.external_id, FeedLink.report_id).where(
            FeedLink.area_id == context.area_id,
            FeedLink.source == source,
            FeedLink.external_id.in_(external_ids),
        )
    )
    return dict(rows.all())


async def ingest_reports(
    write: AreaWrite, public_reports: Sequence[PublicReport], source: str
) -> dict[str, UUID]:
    """Store the unknown reports inside the area. Return the report id of each external id.

    A report outside the area is absent from the result.
    """
    report_ids = await find_report_ids(write, source, [item.external_id for item in public_reports])
    boundary = await load_boundary(write)
    for item in public_reports:
        if item.external_id not in report_ids and is_covered(boundary, item.lat, item.lng):
            report_ids[item.external_id] = await add_public_report(write, item, source)
    return report_ids


async def add_public_report(write: AreaWrite, item: PublicReport, source: str) -> UUID:
    position = ReportPosition(lat=item.lat, lng=item.lng)
    address = (
        item.address
        or await find_nearest_address(write, item.lat, item.lng)
        or format_coordinates(position)
    )
    # A system that the area used earlier may have issued the same id.
    is_id_taken = await write.session.scalar(
        select(Report.id).where(
            Report.area_id == write.area_id, Report.external_id == item.external_id
        )
    )
    report = await add_report(
        write,
        position,
        address=address,
        source=ReportSource.PUBLIC,
        external_id=f"{source}:{item.external_id}" if is_id_taken else item.external_id,
        citizen_description=item.description,
        created_at=min(item.requested_at or write.now, write.now),
    )
    write.session.add(
        FeedLink(
            report_id=report.id, area_id=write.area_id, source=source, external_id=item.external_id
        )
    )
    queue_photos(write, report.id, item.photo_urls)
    return report.id


def queue_photos(write: AreaWrite, report_id: UUID, urls: Sequence[str]) -> None:
    write.session.add_all(
        PendingPhoto(area_id=write.area_id, report_id=report_id, url=url, next_attempt_at=write.now)
        for url in urls
    )


async def ingest_comment(
    write: AreaWrite, report: Report, *, external_id: str, text: str, photo_urls: Sequence[str] = ()
) -> UUID:
    """Add a citizen's comment to the timeline once, and return its id."""
    comment = await write.session.get(FeedComment, (report.id, external_id))
    if comment is None:
        comment = FeedComment(report_id=report.id, external_id=external_id)
        write.session.add(comment)
        if text:
            record_change(write, report, EventType.CITIZEN_COMMENT, details={"text": text})
        queue_photos(write, report.id, photo_urls)
        await write.session.flush()
    return comment.id
