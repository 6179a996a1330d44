import asyncio
from uuid import uuid4

import pytest

from tests.support.media import create_image, create_video, post_media
from tests.support.reports import create_report, get_history, get_report, put_sheet, read_json
from tests.support.workflow import (
    create_approved_report,
    create_started_operation,
    create_submitted_report,
    get_event_types,
    post_close,
    read_error,
    read_field_errors,
    upload_drawing_image,
    upload_photo,
)


async def test_upload_adds_the_photo_to_the_sheet_without_changing_its_version(agent):
    report = await create_report(agent)
    await put_sheet(agent, report)

    photo_id = await upload_photo(agent, report)

    sheet = (await get_report(agent, report))["sheet"]
    assert (sheet["photoIds"], sheet["version"]) == ([photo_id], 1)


async def test_upload_of_an_inspection_photo_is_recorded_in_history(agent):
    report = await create_report(agent)

    photo_id = await upload_photo(agent, report)

    event = (await get_history(agent, report))[-1]
    assert (event["type"], event["details"]) == (
        "media_added",
        {"mediaId": photo_id, "kind": "photo"},
    )


async def test_uploads_that_belong_to_another_event_add_no_history_event(agent):
    report = await create_report(agent)

    await upload_photo(agent, report, "notice")
    await upload_drawing_image(agent, report)

    assert await get_event_types(agent, report) == ["report_created"]


async def test_concurrent_uploads_with_one_id_create_one_record_and_one_event(agent):
    report = await create_report(agent)
    media_id = str(uuid4())

    responses = await asyncio.gather(*(post_media(agent, report, id=media_id) for _ in range(3)))

    assert [read_json(response)["id"] for response in responses] == [media_id] * 3
    assert await get_event_types(agent, report) == ["report_created", "media_added"]


async def test_repeated_upload_succeeds_after_the_report_was_closed(agent):
    report = await create_report(agent)
    photo_id = await upload_photo(agent, report)
    await post_close(agent, report)

    assert read_json(await post_media(agent, report, id=photo_id))["id"] == photo_id


async def test_upload_returns_422_when_id_belongs_to_another_report(agent):
    photo_id = await upload_photo(agent, await create_report(agent))

    response = await post_media(agent, await create_report(agent), id=photo_id)

    assert read_field_errors(response) == {"id": "already_used"}


async def test_upload_returns_409_when_report_is_submitted(agent):
    response = await post_media(agent, await create_submitted_report(agent))

    assert read_error(response) == (409, "invalid_status")


async def test_upload_returns_422_when_a_notice_is_a_video(agent):
    report = await create_report(agent)

    response = await post_media(agent, report, create_video(), kind="video", purpose="notice")

    assert read_field_errors(response) == {"kind": "photo_required"}


async def test_upload_returns_422_when_file_is_a_text_field(agent):
    fields = {"reportId": (await create_report(agent))["id"], "kind": "photo", "file": "a.jpg"}

    assert "file" in read_field_errors(await agent.post("/media", data=fields))


@pytest.mark.parametrize("purpose", ["citizen", "collection"])
async def test_agent_cannot_upload_the_purposes_of_other_roles(agent, purpose):
    response = await post_media(agent, await create_report(agent), purpose=purpose)

    assert read_error(response) == (403, "forbidden")


async def test_operator_cannot_upload_an_inspection_photo(agent, approver, operator):
    report = await create_approved_report(agent, approver)
    await create_started_operation(operator, [report])

    assert read_error(await post_media(operator, report)) == (403, "forbidden")


async def test_operator_cannot_upload_to_a_report_that_was_never_a_stop(agent, approver, operator):
    report = await create_approved_report(agent, approver)

    response = await post_media(operator, report, create_image(), purpose="collection")

    assert read_error(response) == (404, "not_found")


async def test_delete_media_returns_the_report_without_the_photo(agent):
    report = await create_report(agent)
    photo_id = await upload_photo(agent, report)

    assert read_json(await agent.delete(f"/media/{photo_id}"))["media"] == []


async def test_read_media_returns_404_after_deletion(agent):
    photo_id = await upload_photo(agent, await create_report(agent))
    await agent.delete(f"/media/{photo_id}")

    assert read_error(await agent.get(f"/media/{photo_id}")) == (404, "not_found")


async def test_delete_media_returns_409_when_report_is_submitted(agent):
    report = await create_submitted_report(agent)

    response = await agent.delete(report["media"][0]["remoteUrl"])

    assert read_error(response) == (409, "invalid_status")


async def test_delete_media_returns_403_for_a_notice_photo(agent):
    photo_id = await upload_photo(agent, await create_report(agent), "notice")

    assert read_error(await agent.delete(f"/media/{photo_id}")) == (403, "forbidden")


async def test_served_file_is_neither_cacheable_nor_sniffed(agent):
    photo_id = await upload_photo(agent, await create_report(agent))

    headers = (await agent.get(f"/media/{photo_id}")).headers

    assert (headers["Cache-Control"], headers["X-Content-Type-Options"]) == ("no-store", "nosniff")
