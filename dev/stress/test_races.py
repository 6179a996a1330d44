"""Conflicting requests for the same reports, sent at once to two worker processes."""

import asyncio
import random
from collections import Counter

import pytest

from dev.production.server import run_server
from dev.stress.clients import open_team
from dev.stress.invariants import find_violations, query_rows
from tests.support.reports import read_json
from tests.support.workflow import (
    create_approved_report,
    create_started_operation,
    create_submitted_report,
    post_action,
    post_close,
    post_hold,
    post_operation,
    post_outcome,
)

RACE_COUNT = 200
CONCURRENT_RACE_COUNT = 8
SEED = 1


async def prepare_decision_race(team):
    report = await create_submitted_report(team.agent)
    fields = {"note": "Checked", "version": report["version"]}
    return [
        post_action(team.approver, report, "decision", decision="approved", **fields),
        post_action(team.approver, report, "decision", decision="approved", **fields),
        post_action(team.approver, report, "decision", decision="rejected", **fields),
        post_hold(team.agent, report),
        post_close(team.agent, report),
        post_operation(team.operator, [report]),
    ]


async def prepare_scheduling_race(team):
    reports = [await create_approved_report(team.agent, team.approver) for _ in range(2)]
    return [
        post_operation(team.operator, reports),
        # The opposite order deadlocks a server that locks the reports one by one.
        post_operation(team.operator, reports[::-1]),
        post_hold(team.agent, reports[0]),
        post_hold(team.approver, reports[0]),
        team.approver.delete(f"/reports/{reports[0]['id']}/hold"),
    ]


async def prepare_outcome_race(team):
    report = await create_approved_report(team.agent, team.approver)
    operation = await create_started_operation(team.operator, [report])
    cancellation = {"status": "cancelled", "version": operation["version"]}
    return [
        post_outcome(team.operator, operation, report, "collected"),
        post_outcome(team.operator, operation, report, "not_found"),
        post_outcome(team.operator, operation, report, "collection_failed", reasonCode="unsafe"),
        team.operator.patch(f"/operations/{operation['id']}", json=cancellation),
        post_hold(team.approver, report),
        post_operation(team.operator, [report]),
    ]


RACES = (prepare_decision_race, prepare_scheduling_race, prepare_outcome_race)


@pytest.fixture(scope="module")
def server(cluster):
    with run_server(cluster, worker_count=2) as server:
        yield server


@pytest.fixture(scope="module")
async def responses(server):
    semaphore = asyncio.Semaphore(CONCURRENT_RACE_COUNT)

    async def run_race(team, index):
        async with semaphore:
            requests = await RACES[index % len(RACES)](team)
            random.Random(SEED + index).shuffle(requests)
            return await asyncio.gather(*requests)

    async with open_team(server) as first_team, open_team(server) as second_team:
        teams = (first_team, second_team)
        results = await asyncio.gather(
            *(run_race(teams[index % 2], index) for index in range(RACE_COUNT))
        )
    responses = [response for result in results for response in result]
    status_counts = Counter(response.status_code for response in responses)
    print(f"\n{RACE_COUNT} races; {dict(sorted(status_counts.items()))}")
    return responses


def list_successes(responses, method, path_suffix):
    return [
        read_json(response)
        for response in responses
        if response.is_success
        and response.request.method == method
        and response.url.path.endswith(path_suffix)
    ]


def test_each_request_succeeds_or_is_refused_as_a_conflict(responses):
    # An operator gets 404 for a report that is not approved.
    assert {response.status_code for response in responses} == {200, 201, 404, 409}


def test_database_detected_no_deadlock(responses, cluster):
    assert "deadlock detected" not in cluster.read_log()


def test_invariants_hold(responses, server):
    assert find_violations(server) == {}


def test_at_most_one_decision_on_a_version_succeeds(responses):
    reports = list_successes(responses, "POST", "/decision")

    assert set(Counter(report["id"] for report in reports).values()) == {1}


def test_each_acknowledged_hold_has_one_event(responses, server):
    rows = query_rows(
        server, "SELECT report_id::text FROM history_events WHERE type = 'hold_placed'"
    )

    reports = list_successes(responses, "POST", "/hold")
    assert sorted(row[0] for row in rows) == sorted(report["id"] for report in reports)


def test_each_acknowledged_collection_stands(responses, server):
    rows = query_rows(server, "SELECT id::text FROM reports WHERE status = 'collected'")

    reports = list_successes(responses, "POST", "/outcome")
    collected_ids = {report["id"] for report in reports if report["status"] == "collected"}
    assert {row[0] for row in rows} == collected_ids
