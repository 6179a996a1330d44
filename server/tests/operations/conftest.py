import pytest

from tests.support.workflow import create_approved_report, create_started_operation


@pytest.fixture
async def report(agent, approver):
    return await create_approved_report(agent, approver)


@pytest.fixture
async def other_report(agent, approver):
    return await create_approved_report(agent, approver)


@pytest.fixture
async def operation(operator, report, other_report):
    """An operation in progress whose stops are `report` and `other_report`."""
    return await create_started_operation(operator, [report, other_report])
