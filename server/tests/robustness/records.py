"""One area with a record in each state that some route requires."""

from types import SimpleNamespace

from kerbline.areas.service import create_area
from kerbline.users.models import Role
from tests.support import accounts, workflow
from tests.support.clients import create_anonymous_client, create_signed_in_client
from tests.support.feeds import FakeFixMyStreet, inspect_report, put_feed
from tests.support.reports import AREA_RING, get_report, read_json


async def create_records(app):
    async with app.state.resources.create_session.begin() as session:
        area = await create_area(session, name="Eastwick", timezone="UTC", rings=[AREA_RING])
    clients = {role.value: await create_signed_in_client(app, role, area) for role in Role}
    records = SimpleNamespace(
        area=area,
        anonymous=create_anonymous_client(app),
        new_admin=await create_signed_in_client(app, Role.ADMIN, None),
        **clients,
    )
    await add_cases(records)
    await add_account_records(records, app.state.resources)
    return records


async def add_cases(records):
    agent, approver, operator = records.agent, records.approver, records.operator
    records.inspected = await workflow.create_inspected_report(agent)
    records.drawing_image_id = await workflow.upload_drawing_image(agent, records.inspected)
    records.notice_photo_id = await workflow.upload_photo(agent, records.inspected, "notice")
    records.recheck_photo_id = await workflow.upload_photo(agent, records.inspected, "reinspection")
    records.inspected = await get_report(agent, records.inspected)
    records.submitted = await workflow.create_submitted_report(agent)
    records.approved = await workflow.create_approved_report(agent, approver)
    records.held = await workflow.create_approved_report(agent, approver)
    read_json(await workflow.post_hold(agent, records.held))
    records.scheduled, records.operation = await workflow.create_report_with_status(
        "scheduled", agent, approver, operator
    )
    records.collection_photo_id = await workflow.upload_photo(
        operator, records.scheduled, "collection"
    )
    read_json(await put_feed(records.admin, "fixmystreet", baseUrl=None))
    records.public = await FakeFixMyStreet(records.anonymous, records.area).create_report()
    await inspect_report(agent, records.public)
    records.cursor = read_json(await agent.get("/reports"))["cursor"]


async def add_account_records(records, resources):
    anonymous, email = records.anonymous, records.agent.user.email
    records.invite = await accounts.create_invite(records.admin, f"invitee-{email}")
    records.invite_code = await accounts.receive_code(resources)
    await anonymous.post("/auth/forgot-password", json={"email": email})
    records.reset_code = await accounts.receive_code(resources)
    records.refresh_token = read_json(await accounts.post_login(anonymous, email))["refreshToken"]
    records.deletion_request = read_json(await records.operator.post("/deletion-requests"))
