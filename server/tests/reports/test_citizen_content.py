import pytest

from tests.support.media import add_citizen_content
from tests.support.reports import get_report, read_json
from tests.support.workflow import (
    create_approved_report,
    create_started_operation,
    post_outcome,
    read_error,
)

DESCRIPTION = "Outside my house, signed Jo Bloggs"


@pytest.fixture
async def report(agent, approver, resources, area):
    report = await create_approved_report(agent, approver)
    await add_citizen_content(resources, area, report, DESCRIPTION)
    return await get_report(agent, report)


def list_disclosed_values(report, response):
    photo_id = report["citizenPhotoUrls"][0].removeprefix("/media/")
    text = str(read_json(response))
    return [value for value in (DESCRIPTION, report["externalId"], photo_id) if value in text]


async def test_agent_receives_citizen_content(agent, report):
    assert len(list_disclosed_values(report, await agent.get(f"/reports/{report['id']}"))) == 3


@pytest.mark.parametrize(
    "path", ["/reports", "/reports/{id}", "/reports/{id}/sheet", "/reports/{id}/history"]
)
async def test_operator_reads_no_citizen_content(operator, report, path):
    assert list_disclosed_values(report, await operator.get(path.format(**report))) == []


async def test_outcome_response_has_no_citizen_content(operator, report):
    operation = await create_started_operation(operator, [report])

    assert list_disclosed_values(report, await post_outcome(operator, operation, report)) == []


@pytest.mark.parametrize("variant", ["full", "thumbnail"])
async def test_operator_cannot_download_a_citizen_photo(operator, report, variant):
    response = await operator.get(report["citizenPhotoUrls"][0], params={"variant": variant})

    assert read_error(response) == (404, "not_found")
