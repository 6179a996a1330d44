"""The setup that an area's admin and FixMyStreet's staff would do by hand."""

from uuid import UUID

from fastapi import FastAPI
from sqlalchemy import select

from dev.fakes.public_system.system import CitizenReport, FakePublicSystem, Update
from kerbline.areas.context import ActorRole, AreaContext, begin_area_write
from kerbline.core.resources import Resources
from kerbline.feed.configuration import save_feed
from kerbline.feed.ingest import FIXMYSTREET_SOURCE
from kerbline.feed.models import FeedLink, FeedProtocol
from kerbline.feed.public_messages import get_public_message
from kerbline.feed.schemas import FeedRequest
from kerbline.reports.models import Report, ReportStatus

MOUNT_PATH = "/dev/public"


async def connect_area(public_system: FastAPI, area_id: UUID) -> None:
    """Call it at every start: the fake's keys and reports are not stored."""
    system: FakePublicSystem = public_system.state.system
    resources: Resources = public_system.state.resources
    request = FeedRequest(
        protocol=FeedProtocol.FIXMYSTREET,
        base_url=f"{system.kerbline_url}{MOUNT_PATH}/open311/v2",
        jurisdiction_id=str(area_id),
        public_feed_key=system.api_key,
        push_api_key=system.push_api_key,
    )
    async with resources.create_session.begin() as session:
        write = await begin_area_write(AreaContext(session, area_id, None, ActorRole.SYSTEM))
        await save_feed(write, resources.settings, request)
        rows = await session.execute(
            select(Report, FeedLink.external_id)
            .join(FeedLink, FeedLink.report_id == Report.id)
            .where(FeedLink.area_id == area_id, FeedLink.source == FIXMYSTREET_SOURCE)
        )
        for report, external_id in rows:
            system.reports.setdefault(external_id, restore_report(report, external_id))
    if area_id not in system.area_ids:
        system.area_ids.append(area_id)


def restore_report(report: Report, external_id: str) -> CitizenReport:
    citizen_report = CitizenReport(
        external_id,
        report.area_id,
        str(report.id),
        report.citizen_description or "",
        report.created_at,
    )
    if report.status != ReportStatus.NEW:
        close_reason = report.closure.reason_code if report.closure else None
        message = get_public_message(report.status, close_reason)
        citizen_report.status = message.status
        citizen_report.updates.append(
            Update("restored", message.status, message.description, report.updated_at)
        )
    return citizen_report
