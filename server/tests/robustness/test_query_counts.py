from tests.support.accounts import create_invite
from tests.support.feeds import FEED_KEY, FakeFixMyStreet, approve_report, put_feed
from tests.support.queries import record_statements
from tests.support.reports import OUTSIDE_POSITION, create_report, post_offence, read_json
from tests.support.workflow import (
    create_report_with_status,
    post_operation,
    put_drawing,
    upload_drawing_image,
    upload_photo,
)


async def test_no_list_route_has_more_queries_with_more_rows(
    resources, area, create_client, anonymous, agent, approver, operator, admin
):
    read_json(await put_feed(admin, "fixmystreet", baseUrl=None))
    fixmystreet = FakeFixMyStreet(anonymous, area)
    growing_report = await create_report(agent)
    report_path = f"/reports/{growing_report['id']}"
    routes = [
        *((client, "/reports") for client in (agent, operator)),
        *((client, "/archive") for client in (agent, operator)),
        *((agent, report_path + suffix) for suffix in ("", "/history", "/case-file")),
        *((admin, path) for path in ("/users", "/invites", "/deletion-requests", "/area/feed")),
        (operator, "/operations"),
        (agent, "/related-reports?lat=52.5&lng=-1.5&plate=KX09-RTV"),
        (agent, "/archive?query=KX09"),
        (agent, "/insights"),
        (agent, "/exports/reports.csv"),
        (anonymous, f"{fixmystreet.endpoint}/servicerequestupdates.xml?api_key={FEED_KEY}"),
    ]

    async def add_rows(index):
        report = await fixmystreet.create_report(f"inside-{index}")
        read_json(await put_drawing(agent, report, await upload_drawing_image(agent, report)))
        await approve_report(agent, approver, report)
        read_json(await post_operation(operator, [report]))
        await fixmystreet.post_request(f"outside-{index}", lat=OUTSIDE_POSITION["lat"])
        await create_report_with_status("collected", agent, approver, operator)
        read_json(await post_offence(agent, growing_report))
        await upload_photo(agent, growing_report)
        await create_invite(admin, f"invitee-{index}@example.com")
        read_json(await (await create_client("agent", area)).post("/deletion-requests"))

    async def count_queries():
        counts = {}
        for index, (client, url) in enumerate(routes):
            with record_statements(resources.engine) as statements:
                (await client.get(url)).raise_for_status()
            counts[index, url] = len(statements)
        return counts

    await add_rows(0)
    expected_counts = await count_queries()
    for index in range(1, 4):
        await add_rows(index)

    assert await count_queries() == expected_counts
