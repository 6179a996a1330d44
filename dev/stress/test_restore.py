"""A backup is restored while a phone holds a later cursor, later records and queued writes."""

from dataclasses import dataclass

import pytest

from dev.stress.backups import create_backup, restore_backup
from dev.stress.clients import Replica, Team, open_team
from dev.stress.invariants import find_violations
from tests.support.reports import (
    create_report,
    get_history,
    get_report,
    post_offence,
    put_sheet,
    read_json,
)
from tests.support.workflow import create_inspected_report, read_error

REPLAY_HEADERS = {"Idempotency-Key": "sent-before-the-backup"}


@dataclass
class Scenario:
    team: Team
    reports: dict[str, dict]
    backup_replica: Replica
    latest_replica: Replica


@pytest.fixture(scope="module")
async def scenario(server, tmp_path_factory):
    directory = tmp_path_factory.mktemp("backup")
    async with open_team(server) as team:
        agent = team.agent
        names = ("unchanged", "replayed", "edited")
        reports = {name: await create_inspected_report(agent) for name in names}
        await put_sheet(agent, reports["replayed"], version=1, make="Opel", headers=REPLAY_HEADERS)
        scenario = Scenario(team, reports, Replica(agent), Replica(agent))
        await scenario.backup_replica.sync_reports()
        create_backup(server, directory)

        read_json(await put_sheet(agent, reports["edited"], version=1, make="Seat"))
        reports["lost"] = await create_report(agent)
        await scenario.latest_replica.sync_reports()
        restore_backup(server, directory)
        yield scenario


async def test_first_sync_returns_the_reports_of_the_backup(scenario):
    replica = Replica(scenario.team.agent)

    await replica.sync_reports()

    assert replica.versions_by_id == scenario.backup_replica.versions_by_id


def test_invariants_hold(scenario, server):
    assert find_violations(server) == {}


@pytest.mark.parametrize("name", ["backup_replica", "latest_replica"])
async def test_earlier_cursor_returns_410(scenario, name):
    cursor = getattr(scenario, name).cursor

    response = await scenario.team.agent.get("/reports", params={"since": cursor})

    assert read_error(response) == (410, "cursor_expired")


async def test_queued_new_record_applies(scenario):
    agent, report = scenario.team.agent, scenario.reports["unchanged"]

    offence = read_json(await post_offence(agent, report))

    assert (await get_report(agent, report))["offences"][-1]["id"] == offence["id"]


async def test_replay_of_a_restored_write_adds_no_event(scenario):
    agent, report = scenario.team.agent, scenario.reports["replayed"]
    history = await get_history(agent, report)

    read_json(await put_sheet(agent, report, version=1, make="Opel", headers=REPLAY_HEADERS))

    assert await get_history(agent, report) == history


@pytest.mark.parametrize("version", [1, 2], ids=["backup_version", "lost_version"])
async def test_queued_edit_conflicts_with_the_restored_copy(scenario, version):
    response = await put_sheet(scenario.team.agent, scenario.reports["edited"], version=version)

    assert read_error(response) == (409, "version_conflict")
    assert response.json()["currentRecord"]["make"] == "Ford"


async def test_queued_write_on_a_lost_report_returns_404(scenario):
    response = await put_sheet(scenario.team.agent, scenario.reports["lost"])

    assert read_error(response) == (404, "not_found")
