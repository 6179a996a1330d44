"""Every action that changes a status, from every status, through the API."""

from uuid import uuid4

import pytest

from kerbline.reports.models import ReportStatus
from tests.support.reports import create_report, get_history
from tests.support.workflow import (
    create_report_with_status,
    get_status,
    post_action,
    post_close,
    post_decision,
    post_hold,
    post_operation,
    post_outcome,
)

CLOSING_TARGETS = dict.fromkeys(["new", "inspected", "submitted"], "closed_invalid")
TARGETS_BY_ACTION = {
    "submit": {"inspected": "submitted"},
    "approve": {"submitted": "approved"},
    "reject": {"submitted": "inspected"},
    "withdraw": {"approved": "inspected"},
    "close": CLOSING_TARGETS,
    "duplicate": CLOSING_TARGETS,
    "schedule": {"approved": "scheduled"},
    "collected": {"scheduled": "collected", "not_found": "collected"},
    "not_found": {"scheduled": "not_found"},
    "collection_failed": {"scheduled": "approved"},
}
# Repeated outcomes succeed without a change, and a hold makes a scheduled report approved.
CASES_TESTED_WITH_OPERATIONS = {
    ("collected", "collected"),
    ("not_found", "not_found"),
    ("withdraw", "scheduled"),
}
ALLOWED_CASES = [
    (action, source, target)
    for action, targets in TARGETS_BY_ACTION.items()
    for source, target in targets.items()
]
FORBIDDEN_CASES = [
    (action, status.value)
    for action, targets in TARGETS_BY_ACTION.items()
    for status in ReportStatus
    if status not in targets and (action, status) not in CASES_TESTED_WITH_OPERATIONS
]


@pytest.fixture
def attempt_action(agent, approver, operator):
    async def attempt(action, status):
        report, operation = await create_report_with_status(status, agent, approver, operator)
        match action:
            case "submit":
                response = await post_action(agent, report, "submit")
            case "approve":
                response = await post_decision(approver, report)
            case "reject":
                response = await post_decision(approver, report, "rejected")
            case "withdraw":
                await post_hold(agent, report)
                response = await post_action(approver, report, "withdraw-approval", note="Stolen")
            case "close":
                response = await post_close(agent, report)
            case "duplicate":
                main_id = (await create_report(agent))["id"]
                response = await post_action(agent, report, "duplicate", duplicateOfId=main_id)
            case "schedule":
                response = await post_operation(operator, [report])
            case _:
                operation = operation or {"id": str(uuid4())}
                response = await post_outcome(
                    operator, operation, report, action, reasonCode="unsafe"
                )
        return report, response

    return attempt


@pytest.mark.parametrize(("action", "source", "target"), ALLOWED_CASES)
async def test_allowed_transition_changes_the_status_and_writes_history(
    agent, attempt_action, action, source, target
):
    report, _ = await attempt_action(action, source)

    assert await get_status(agent, report) == target
    assert (await get_history(agent, report))[-1]["diff"] == {
        "status": {"from": source, "to": target}
    }


@pytest.mark.parametrize(("action", "status"), FORBIDDEN_CASES)
async def test_forbidden_transition_is_refused_and_keeps_the_status(
    agent, attempt_action, action, status
):
    report, response = await attempt_action(action, status)

    assert response.json()["code"] in {"invalid_status", "not_found", "incomplete_report"}
    assert await get_status(agent, report) == status
