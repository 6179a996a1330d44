"""The Open311 endpoint that FixMyStreet calls. It is not part of the app's API."""

import secrets
from datetime import UTC, datetime, timedelta
from typing import Annotated
from uuid import UUID
from xml.etree.ElementTree import Element, SubElement

from fastapi import APIRouter, Depends, HTTPException, Request, Response
from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from kerbline.areas.context import ActorRole, AreaContext, AreaWrite, begin_area_write
from kerbline.core.resources import DatabaseSession
from kerbline.core.schemas import MAX_SHORT_TEXT_LENGTH, Instant
from kerbline.feed import health
from kerbline.feed.client import FeedError
from kerbline.feed.ingest import ingest_comment, ingest_reports
from kerbline.feed.models import (
    DeliveryState,
    Feed,
    FeedErrorCode,
    FeedLink,
    FeedProtocol,
    SkipReason,
    StatusUpdate,
)
from kerbline.feed.open311_xml import (
    Open311Route,
    build_list,
    create_error_response,
    create_xml_response,
)
from kerbline.feed.push_protocols import build_fixmystreet_update
from kerbline.feed.rows import UnusableRow, clean_text, compute_digest, parse_photo_urls, parse_row
from kerbline.feed.status_updates import build_feed_update_filter, derive_status_updates
from kerbline.reports.models import Report

SERVICE_CODE = "abandoned_vehicle"
SERVICE = {
    "service_code": SERVICE_CODE,
    "service_name": "Abandoned vehicle",
    "description": "A vehicle that appears to be abandoned or is parked illegally.",
    "metadata": "true",
    "type": "realtime",
}
# FixMyStreet fills in an attribute with this code, and hides it because it is automated.
ID_ATTRIBUTE = {
    "code": "fixmystreet_id",
    "automated": "server_set",
    "variable": "false",
    "datatype": "string",
    "required": "false",
    "order": "1",
    "description": "FixMyStreet ID",
}
DESCRIPTIONS_BY_SKIP_REASON = {
    SkipReason.MISSING_POSITION: "lat and long are required",
    SkipReason.MALFORMED: "lat and long must be WGS84 coordinates",
    SkipReason.OUTSIDE_AREA: "lat and long are outside the intervention area",
}
DEFAULT_UPDATE_WINDOW = timedelta(days=1)

router = APIRouter(
    prefix="/open311/{area_id}/v2", route_class=Open311Route, include_in_schema=False
)


def parse_uuid(text: object) -> UUID | None:
    try:
        return UUID(str(text))
    except ValueError:
        return None


async def get_feed(area_id: str, session: DatabaseSession) -> Feed:
    feed = await session.scalar(select(Feed).where(Feed.area_id == parse_uuid(area_id)))
    if feed is None or feed.protocol != FeedProtocol.FIXMYSTREET:
        raise HTTPException(404, "the area has no FixMyStreet feed")
    return feed


PublicFeed = Annotated[Feed, Depends(get_feed)]


async def get_authorized_feed(request: Request, feed: PublicFeed, session: DatabaseSession) -> Feed:
    # A slow upload must not occupy a pooled connection.
    await session.commit()
    form = await request.form()
    api_key = str(form.get("api_key") or request.query_params.get("api_key", ""))
    if not api_key or not secrets.compare_digest(
        api_key.encode(errors="replace"), (feed.public_feed_key or "").encode()
    ):
        error = FeedError(
            FeedErrorCode.KEY_REFUSED, "a request to the endpoint had a wrong api_key"
        )
        await health.record_error(session, feed, error)
        await session.commit()
        raise HTTPException(403, "api_key is missing or invalid")
    return feed


AuthorizedFeed = Annotated[Feed, Depends(get_authorized_feed)]


async def begin_citizen_write(session: AsyncSession, feed: Feed) -> AreaWrite:
    write = await begin_area_write(AreaContext(session, feed.area_id, None, ActorRole.CITIZEN))
    await health.record_success(session, feed)
    return write


def check_service_code(feed: Feed, service_code: object) -> None:
    if not service_code:
        raise HTTPException(400, "service_code is required")
    if service_code not in (SERVICE_CODE, *feed.service_codes):
        raise HTTPException(404, f"service_code is unknown; expected {SERVICE_CODE}")


@router.get("/services.xml")
async def list_services(feed: PublicFeed) -> Response:
    return create_xml_response(build_list("services", "service", [SERVICE]))


@router.get("/services/{service_code}.xml")
async def read_service_definition(service_code: str, feed: PublicFeed) -> Response:
    check_service_code(feed, service_code)
    definition = Element("service_definition")
    SubElement(definition, "service_code").text = service_code
    definition.append(build_list("attributes", "attribute", [ID_ATTRIBUTE]))
    return create_xml_response(definition)


@router.post("/requests.xml")
async def create_service_request(
    request: Request, feed: AuthorizedFeed, session: DatabaseSession
) -> Response:
    form = await request.form()
    check_service_code(feed, form.get("service_code"))
    row = {field: form.get(field) for field in ("lat", "long", "description", "address_string")}
    # A category that was set up by hand sends no id. Its description ends with the report's URL.
    external_id = clean_text(form.get("attribute[fixmystreet_id]")) or compute_digest(row)
    item = parse_row(
        {**row, "service_request_id": external_id, "media_url": form.getlist("media_url")}, UTC
    )
    if isinstance(item, UnusableRow):
        return await skip_request(session, feed, item)

    write = await begin_citizen_write(session, feed)
    report_ids = await ingest_reports(write, [item], feed.source)
    if not report_ids:
        await session.rollback()
        await session.refresh(feed)
        skipped_row = UnusableRow(item.external_id, SkipReason.OUTSIDE_AREA)
        return await skip_request(session, feed, skipped_row)
    await health.remove_skipped_rows(session, feed.area_id, report_ids)
    result = {"service_request_id": str(report_ids[item.external_id])}
    return create_xml_response(build_list("service_requests", "request", [result]))


async def skip_request(session: AsyncSession, feed: Feed, row: UnusableRow) -> Response:
    await health.record_skipped_rows(session, feed, {row.row_key: row.reason})
    return create_error_response(400, DESCRIPTIONS_BY_SKIP_REASON[row.reason])


@router.get("/servicerequestupdates.xml")
async def list_service_request_updates(
    feed: AuthorizedFeed,
    session: DatabaseSession,
    start_date: Instant | None = None,
    end_date: Instant | None = None,
) -> Response:
    await derive_status_updates(session, feed.area_id)
    end_date = end_date or datetime.now(UTC)
    start_date = start_date or end_date - DEFAULT_UPDATE_WINDOW
    status_updates = await session.scalars(
        select(StatusUpdate)
        .where(
            build_feed_update_filter(feed), StatusUpdate.created_at.between(start_date, end_date)
        )
        .order_by(StatusUpdate.sequence_number)
    )
    items = []
    for status_update in status_updates:
        items.append(build_fixmystreet_update(status_update))
        if not feed.is_pushed:
            status_update.state = DeliveryState.DELIVERED
    await health.record_success(session, feed)
    return create_xml_response(build_list("service_request_updates", "request_update", items))


@router.post("/servicerequestupdates.xml")
async def create_service_request_update(
    request: Request, feed: AuthorizedFeed, session: DatabaseSession
) -> Response:
    form = await request.form()
    if not form.get("service_request_id"):
        raise HTTPException(400, "service_request_id is required")
    write = await begin_citizen_write(session, feed)
    report = await session.scalar(
        select(Report)
        .join(FeedLink, FeedLink.report_id == Report.id)
        .where(
            FeedLink.report_id == parse_uuid(form["service_request_id"]),
            FeedLink.area_id == feed.area_id,
            FeedLink.source == feed.source,
        )
    )
    if report is None:
        await session.rollback()
        raise HTTPException(404, "service_request_id is unknown")

    text = clean_text(form.get("description")) or ""
    comment_id = await ingest_comment(
        write,
        report,
        external_id=clean_text(form.get("update_id"), MAX_SHORT_TEXT_LENGTH)
        or compute_digest(form.get("updated_datetime"), text),
        text=text,
        photo_urls=parse_photo_urls(form.getlist("media_url")),
    )
    result = {"update_id": str(comment_id)}
    return create_xml_response(build_list("service_request_updates", "request_update", [result]))


@router.api_route("/{path:path}", methods=["GET", "POST"])
async def reject_unknown_resource() -> Response:
    return create_error_response(404, "the resource is unknown")
