from tests.support.reports import create_report, put_sheet, read_json


async def read_delta(client, cursor=None):
    return read_json(await client.get("/reports", params={"since": cursor} if cursor else {}))


async def test_delta_returns_only_reports_changed_after_the_cursor(agent):
    changed_report = await create_report(agent)
    await create_report(agent)
    cursor = (await read_delta(agent))["cursor"]

    await put_sheet(agent, changed_report)

    delta = await read_delta(agent, cursor)
    assert [report["id"] for report in delta["reports"]] == [changed_report["id"]]
