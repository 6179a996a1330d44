"""Requests and factories that move a report through its statuses, as the app does."""

from uuid import uuid4

from tests.support.media import create_image, post_media
from tests.support.reports import (
    create_report,
    get_history,
    get_report,
    post_offence,
    put_sheet,
    read_json,
)

OPERATION_FIELDS = {
    "date": "2027-01-12",
    "windowStart": "08:00",
    "windowEnd": "12:00",
    "truckLabel": "Truck 2",
}
STROKES = [{"color": "#FF0000", "width": 8, "points": [[0.1, 0.2], [0.3, 0.4]]}]


def read_error(response):
    return response.status_code, response.json().get("code")


def read_field_errors(response):
    assert response.status_code == 422, response.text
    return {error["field"]: error["code"] for error in response.json()["fieldErrors"]}


async def get_status(client, report):
    return (await get_report(client, report))["status"]


async def get_event_types(client, report):
    return [event["type"] for event in await get_history(client, report)]


async def post_action(client, report, action, *, headers=None, **body):
    return await client.post(f"/reports/{report['id']}/{action}", json=body, headers=headers)


async def upload_photo(client, report, purpose="inspection"):
    return read_json(await post_media(client, report, purpose=purpose))["id"]


async def upload_drawing_image(agent, report):
    content = create_image(image_format="PNG")
    return read_json(await post_media(agent, report, content, kind="drawing"))["id"]


async def put_drawing(agent, report, image_id, *, headers=None, **fields):
    body = {"strokes": STROKES, "imageId": image_id, "version": 0, **fields}
    return await agent.put(f"/reports/{report['id']}/drawing", json=body, headers=headers)


async def post_decision(approver, report, decision="approved", **fields):
    version = (await get_report(approver, report))["version"]
    body = {"decision": decision, "note": "Checked", "version": version, **fields}
    return await post_action(approver, report, "decision", **body)


async def post_close(agent, report, **fields):
    return await post_action(agent, report, "close", **{"reasonCode": "vehicle_absent", **fields})


async def record_notice(agent, report, placed_at):
    photo_id = await upload_photo(agent, report, "notice")
    return read_json(
        await post_action(agent, report, "notice", photoId=photo_id, placedAt=placed_at)
    )


async def record_reinspection(agent, report, observed_at, **fields):
    response = await post_action(agent, report, "reinspection", observedAt=observed_at, **fields)
    return read_json(response)


async def post_duplicate(agent, report, main_report):
    return await post_action(agent, report, "duplicate", duplicateOfId=main_report["id"])


async def post_hold(client, report, **fields):
    return await post_action(client, report, "hold", **{"reasonCode": "reported_stolen", **fields})


async def post_operation(operator, reports, *, headers=None, **fields):
    body = {**OPERATION_FIELDS, "reportIds": [report["id"] for report in reports], **fields}
    return await operator.post("/operations", json=body, headers=headers)


async def get_operation(operator, operation):
    return read_json(await operator.get(f"/operations/{operation['id']}"))


async def patch_operation(operator, operation, *, headers=None, **fields):
    body = {"version": (await get_operation(operator, operation))["version"], **fields}
    return await operator.patch(f"/operations/{operation['id']}", json=body, headers=headers)


async def cancel_operation(operator, operation):
    return read_json(await patch_operation(operator, operation, status="cancelled"))


async def start_operation(operator, operation):
    return read_json(await operator.post(f"/operations/{operation['id']}/start"))


async def post_outcome(operator, operation, report, outcome="collected", **fields):
    body = {"operationId": operation["id"], "outcome": outcome, **fields}
    return await post_action(operator, report, "outcome", **body)


async def create_inspected_report(agent, **sheet_fields):
    report = await create_report(agent)
    read_json(await put_sheet(agent, report, **sheet_fields))
    read_json(await post_offence(agent, report))
    await upload_photo(agent, report)
    return await get_report(agent, report)


async def create_submitted_report(agent, **sheet_fields):
    """Each report is another vehicle unless `plate` is given: a hold extends to a shared plate."""
    sheet_fields.setdefault("plate", f"KX-{uuid4().hex[:8]}")
    report = await create_inspected_report(agent, **sheet_fields)
    return read_json(await post_action(agent, report, "submit"))


async def create_approved_report(agent, approver, **sheet_fields):
    report = await create_submitted_report(agent, **sheet_fields)
    return read_json(await post_decision(approver, report))


async def create_started_operation(operator, reports):
    return await start_operation(operator, read_json(await post_operation(operator, reports)))


async def create_report_with_status(status, agent, approver, operator):
    """Return the report and its operation, which is None before the status scheduled."""
    match status:
        case "new":
            return await create_report(agent), None
        case "inspected":
            return await create_inspected_report(agent), None
        case "submitted":
            return await create_submitted_report(agent), None
        case "closed_invalid":
            return read_json(await post_close(agent, await create_inspected_report(agent))), None
    report = await create_approved_report(agent, approver)
    if status == "approved":
        return report, None
    operation = await create_started_operation(operator, [report])
    if status != "scheduled":
        read_json(await post_outcome(operator, operation, report, status))
    return await get_report(agent, report), operation
