import logging

import pytest
from sqlalchemy import text

from kerbline.core.database import Base
from kerbline.feed.jobs import copy_due_photos
from tests.support.feeds import (
    IDENTITY_FIELDS,
    FakeFixMyStreet,
    approve_report,
    create_row,
    list_reports,
    poll_now,
    put_feed,
)
from tests.support.media import create_image
from tests.support.workflow import create_started_operation, post_outcome

DESCRIPTION = "Outside my flat, 4B"
COMMENT = "Ring my bell for access"


def list_identity_values(content):
    return [value for value in IDENTITY_FIELDS.values() if value in content]


@pytest.fixture
async def database_after_ingest(caplog, georeport, resources, admin, anonymous, area):
    """Send identity fields along every path: accepted, skipped and refused, polled and posted."""
    caplog.set_level(logging.DEBUG)
    georeport.rows = [
        create_row("1", **IDENTITY_FIELDS),
        create_row(None, **IDENTITY_FIELDS),
        create_row("3", lat="north", **IDENTITY_FIELDS),
    ]
    await poll_now(resources)
    polled_content = await dump_database(resources)
    await put_feed(admin, "fixmystreet")
    fixmystreet = FakeFixMyStreet(anonymous, area)
    await fixmystreet.post_comment(await fixmystreet.create_report())
    await fixmystreet.post_request("102", lat="48")
    await fixmystreet.post_request("103", api_key="wrong")
    assert len(await list_reports(admin)) == 2
    return polled_content + await dump_database(resources)


async def dump_database(resources):
    async with resources.create_session() as session:
        results = [
            await session.scalars(text(f"SELECT item::text FROM {table.name} AS item"))
            for table in Base.metadata.sorted_tables
        ]
    return "\n".join(row for rows in results for row in rows)


async def test_database_holds_no_identity_field(database_after_ingest):
    assert list_identity_values(database_after_ingest) == []


async def test_log_holds_no_identity_field(database_after_ingest, caplog):
    records = caplog.get_records("setup")

    assert records
    assert list_identity_values(str([vars(record) for record in records])) == []


@pytest.fixture
async def approved_report(fixmystreet, remote, resources, agent, approver):
    remote.get(host="feed.example").respond(content=create_image())
    report = await fixmystreet.create_report(
        description=DESCRIPTION, media_url="https://feed.example/1.jpg"
    )
    await fixmystreet.post_comment(report, description=COMMENT)
    await copy_due_photos(resources)
    return await approve_report(agent, approver, report)


async def test_operator_responses_hold_no_citizen_content(approved_report, operator):
    path = f"/reports/{approved_report['id']}"
    operation = await create_started_operation(operator, [approved_report])
    responses = [
        await operator.get(url) for url in ("/reports", path, f"{path}/history", "/operations")
    ]
    responses.append(await post_outcome(operator, operation, approved_report))

    [photo_url] = approved_report["citizenPhotoUrls"]
    citizen_values = (DESCRIPTION, COMMENT, photo_url.removeprefix("/media/"))
    for response in responses:
        assert approved_report["id"] in response.text
        assert [value for value in citizen_values if value in response.text] == []


async def test_operator_cannot_download_a_citizen_photo(approved_report, operator):
    [photo_url] = approved_report["citizenPhotoUrls"]

    assert (await operator.get(photo_url)).status_code == 404
