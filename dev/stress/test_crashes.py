"""SIGKILLs and database crashes while clients that retry take cases from report to collection."""

import asyncio
import random
from collections import Counter
from dataclasses import dataclass, field

import pytest

from dev.stress.clients import Replica, RetryingClient, open_team, wait_until
from dev.stress.invariants import find_violations, query_rows
from tests.support.feeds import FakeFixMyStreet, approve_report, put_feed
from tests.support.reports import create_report, read_json
from tests.support.workflow import create_started_operation, post_outcome

KILL_COUNT = 20
CLUSTER_RESTART_COUNT = 3
WRITER_COUNT_PER_AREA = 4
SEED = 1
CASE_EVENT_TYPES = [
    "report_created",
    "sheet_saved",
    "offence_added",
    "inspected",
    "media_added",
    "submitted",
    "approved",
    "scheduled",
    "collected",
]


@dataclass
class Load:
    replicas: list[Replica]
    is_running: bool = True
    report_ids: list[str] = field(default_factory=list)
    operation_ids: list[str] = field(default_factory=list)
    result_counts: Counter = field(default_factory=Counter)


async def write_cases(load, team, writer_index):
    """Every request has to succeed, so a replay that conflicts with its own write fails."""
    fixmystreet = FakeFixMyStreet(team.agent, team.area)
    while load.is_running:
        if writer_index % 2:
            report = await fixmystreet.create_report(f"{writer_index}-{len(load.report_ids)}")
        else:
            report = await create_report(team.agent)
        load.report_ids.append(report["id"])
        await approve_report(team.agent, team.approver, report)
        operation = await create_started_operation(team.operator, [report])
        load.operation_ids.append(operation["id"])
        read_json(await post_outcome(team.operator, operation, report))


async def follow_changes(load, replica):
    while load.is_running:
        await replica.sync_reports()
        await asyncio.sleep(0.2)


async def inject_faults(load, team, server, cluster):
    async def is_write_acknowledged():
        return team.agent.result_counts["200 write"] > write_count

    generator = random.Random(SEED)
    faults = [(server.kill, server.start)] * KILL_COUNT
    faults += [(cluster.stop, cluster.start)] * CLUSTER_RESTART_COUNT
    generator.shuffle(faults)
    for stop, start in faults:
        await asyncio.sleep(generator.uniform(0.2, 1.5))
        await asyncio.to_thread(stop)
        await asyncio.to_thread(start)
        write_count = team.agent.result_counts["200 write"]
        await wait_until(is_write_acknowledged)
    load.is_running = False


@pytest.fixture(scope="module")
async def load(server, cluster):
    async with (
        open_team(server, RetryingClient) as first_team,
        open_team(server, RetryingClient) as second_team,
    ):
        teams = (first_team, second_team)
        load = Load([Replica(team.admin) for team in teams])
        async with asyncio.TaskGroup() as tasks:
            for team, replica in zip(teams, load.replicas, strict=True):
                read_json(await put_feed(team.admin, "fixmystreet", baseUrl=None))
                tasks.create_task(follow_changes(load, replica))
                for writer_index in range(WRITER_COUNT_PER_AREA):
                    tasks.create_task(write_cases(load, team, writer_index))
            tasks.create_task(inject_faults(load, first_team, server, cluster))
        for team in teams:
            for client in (team.agent, team.approver, team.operator, team.admin):
                load.result_counts += client.result_counts
        print(f"\n{len(load.report_ids)} cases; {dict(sorted(load.result_counts.items()))}")
        yield load


def test_faults_interrupted_writes(load):
    assert load.result_counts["interrupted write"] >= KILL_COUNT
    assert load.result_counts["503 write"] > 0


def test_each_acknowledged_write_is_in_the_history_once(load, server):
    rows = query_rows(
        server,
        """SELECT reports.id::text, array_agg(type ORDER BY sequence_number)
        FROM reports LEFT JOIN history_events ON report_id = reports.id GROUP BY reports.id""",
    )

    assert dict(rows) == dict.fromkeys(load.report_ids, CASE_EVENT_TYPES)


def test_each_acknowledged_operation_exists_once(load, server):
    rows = query_rows(server, "SELECT id::text, status FROM operations")

    assert dict(rows) == dict.fromkeys(load.operation_ids, "done")


@pytest.mark.parametrize("table", ["vehicle_sheets", "offences", "media"])
def test_each_acknowledged_record_exists_once(load, server, table):
    rows = query_rows(server, f"SELECT report_id::text, count(*) FROM {table} GROUP BY report_id")

    assert dict(rows) == dict.fromkeys(load.report_ids, 1)


def test_invariants_hold(load, server):
    assert find_violations(server) == {}


async def test_delta_sync_missed_no_change(load, server):
    versions_by_id = {}
    for replica in load.replicas:
        await replica.sync_reports()
        versions_by_id |= replica.versions_by_id

    assert versions_by_id == dict(query_rows(server, "SELECT id::text, version FROM reports"))
