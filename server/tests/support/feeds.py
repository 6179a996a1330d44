"""Both sides of Open311: FixMyStreet's calls to the endpoint, and fake GeoReport servers."""

from datetime import UTC, datetime, timedelta
from urllib.parse import parse_qsl

import httpx
from defusedxml import ElementTree
from sqlalchemy import func, update

from kerbline.feed.jobs import deliver_status_updates, poll_due_feeds
from kerbline.feed.models import Feed, StatusUpdate
from tests.support.reports import post_offence, put_sheet, read_json
from tests.support.workflow import post_action, post_decision, upload_photo

BASE_URL = "https://feed.example/v2"
FEED_KEY = "feed-key-6f1c"
PUSH_KEY = "push-key-93ab"
IDENTITY_FIELDS = {
    "first_name": "Perpetua",
    "last_name": "Quillfeather",
    "email": "perpetua@citizen.example",
    "phone": "07700900461",
    "account_id": "account-77120",
    "device_id": "device-55031",
}


async def put_feed(admin, protocol, **fields):
    body = {"protocol": protocol, "baseUrl": BASE_URL, "publicFeedKey": FEED_KEY, **fields}
    return await admin.put("/area/feed", json=body)


async def get_feed(admin):
    return read_json(await admin.get("/area/feed"))


async def list_reports(client):
    return read_json(await client.get("/reports"))["reports"]


async def list_external_ids(client):
    return sorted(report["externalId"] for report in await list_reports(client))


def parse_xml(response):
    return ElementTree.fromstring(response.content)


def parse_form(request):
    return dict(parse_qsl(request.content.decode()))


class FakeFixMyStreet:
    """Sends the requests of FixMyStreet's Open311 client."""

    def __init__(self, client, area):
        self.client = client
        self.endpoint = f"/open311/{area.id}/v2"

    async def post_request(self, fixmystreet_id="101", **fields):
        form = {
            "api_key": FEED_KEY,
            "service_code": "abandoned_vehicle",
            "lat": "52.5",
            "long": "-1.5",
            "description": "Silver hatchback with flat tyres",
            "attribute[fixmystreet_id]": fixmystreet_id,
            **IDENTITY_FIELDS,
            **fields,
        }
        return await self.client.post(f"{self.endpoint}/requests.xml", data=form)

    async def create_report(self, fixmystreet_id="101", **fields):
        response = await self.post_request(fixmystreet_id, **fields)
        assert response.status_code == 200, response.text
        return {"id": parse_xml(response).findtext("request/service_request_id")}

    async def post_comment(self, report, **fields):
        form = {
            "api_key": FEED_KEY,
            "service_request_id": report["id"],
            "update_id": "9001",
            "updated_datetime": "2027-01-04T09:00:00Z",
            "status": "OPEN",
            "description": "The window is broken now",
            **IDENTITY_FIELDS,
            **fields,
        }
        return await self.client.post(f"{self.endpoint}/servicerequestupdates.xml", data=form)

    async def get_updates(self, **params):
        return await self.client.get(
            f"{self.endpoint}/servicerequestupdates.xml", params={"api_key": FEED_KEY, **params}
        )

    async def list_updates(self, report, **params):
        elements = parse_xml(await self.get_updates(**params)).findall("request_update")
        updates = [{child.tag: child.text for child in element} for element in elements]
        return [update for update in updates if update["service_request_id"] == report["id"]]

    async def list_statuses(self, report):
        return [update["status"] for update in await self.list_updates(report)]


def create_row(row_id, age=timedelta(minutes=5), **fields):
    return {
        "service_request_id": row_id,
        "status": "open",
        "service_code": "vehicle",
        "requested_datetime": (datetime.now(UTC) - age).isoformat(),
        "lat": 52.5,
        "long": -1.5,
        **fields,
    }


def create_rows(row_count):
    return [create_row(f"{index:03d}", timedelta(hours=index + 1)) for index in range(row_count)]


class FakeGeoReportServer:
    """Filters `rows` by date. `select_page` stands for the server's way of paging."""

    def __init__(self):
        self.rows = []
        self.requests = []
        self.select_page = lambda rows, page: rows if page == 1 else []

    def respond(self, request):
        self.requests.append(request)
        params = request.url.params
        start, end = (datetime.fromisoformat(params[name]) for name in ("start_date", "end_date"))
        rows = [
            row
            for row in self.rows
            if start <= datetime.fromisoformat(row["requested_datetime"]) <= end
        ]
        return httpx.Response(200, json=self.select_page(rows, int(params["page"])))


async def poll_now(resources):
    async with resources.create_session.begin() as session:
        await session.execute(
            update(Feed).where(Feed.next_poll_at.is_not(None)).values(next_poll_at=func.now())
        )
    await poll_due_feeds(resources)


async def retry_deliveries_now(resources):
    async with resources.create_session.begin() as session:
        await session.execute(update(StatusUpdate).values(next_attempt_at=func.now()))
    await deliver_status_updates(resources)


async def inspect_report(agent, report):
    read_json(await put_sheet(agent, report))
    read_json(await post_offence(agent, report))


async def approve_report(agent, approver, report):
    await inspect_report(agent, report)
    await upload_photo(agent, report)
    submitted_report = read_json(await post_action(agent, report, "submit"))
    return read_json(await post_decision(approver, submitted_report))
