import pytest

from tests.support.report_rows import create_report_with_columns
from tests.support.reports import AREA_RING, create_report, get_report, read_json

SOUTHERN_RING = [(52.0, -2.0), (52.0, -1.0), (52.4, -1.0), (52.4, -2.0)]


async def put_boundary(admin, polygon, version=1):
    body = {"name": "Eastwick", "timezone": "Europe/London", "polygon": polygon, "version": version}
    return await admin.put("/area", json=body)


async def test_delta_holds_only_the_reports_whose_coverage_changed(admin, agent):
    await create_report(agent, lat=52.1)
    northern_report = await create_report(agent, lat=52.9)
    cursor = read_json(await agent.get("/reports"))["cursor"]

    read_json(await put_boundary(admin, SOUTHERN_RING))

    delta = read_json(await agent.get("/reports", params={"since": cursor}))
    assert (delta["reports"], delta["removedIds"]) == ([], [northern_report["id"]])


async def test_hidden_report_reappears_with_a_higher_version(admin, agent):
    report = await create_report(agent, lat=52.9)
    await put_boundary(admin, SOUTHERN_RING)

    await put_boundary(admin, AREA_RING, version=2)

    assert (await get_report(agent, report))["version"] == report["version"] + 2


@pytest.mark.parametrize("status", ["approved", "scheduled"])
async def test_boundary_that_hides_an_authorised_removal_is_refused(
    resources, admin, agent, status
):
    await create_report_with_columns(resources, agent, lat=52.9, status=status)

    response = await put_boundary(admin, SOUTHERN_RING)

    assert response.status_code == 409
    assert response.json()["code"] == "boundary_hides_approved_reports"
    assert read_json(await admin.get("/area"))["version"] == 1


async def test_boundary_change_leaves_other_areas_alone(create_area, create_client, admin):
    other_agent = await create_client("agent", await create_area())
    report = await create_report(other_agent, lat=52.9)

    await put_boundary(admin, SOUTHERN_RING)

    assert await get_report(other_agent, report) == report


async def test_preview_counts_newly_hidden_and_blocking_reports(resources, admin, agent):
    await create_report(agent, lat=52.1)
    await create_report(agent, lat=52.9)
    await create_report_with_columns(resources, agent, lat=52.9, status="approved")
    await create_report_with_columns(resources, agent, lat=54.0, is_in_area=False)

    response = await admin.post("/area/boundary-preview", json={"polygon": SOUTHERN_RING})

    assert read_json(response) == {"hiddenCount": 2, "blockingCount": 1}


async def test_preview_hides_nothing(admin, agent):
    report = await create_report(agent, lat=52.9)

    await admin.post("/area/boundary-preview", json={"polygon": SOUTHERN_RING})

    assert await get_report(agent, report) == report
