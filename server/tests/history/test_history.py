from kerbline.areas.context import ActorRole, AreaContext, begin_area_write
from kerbline.history.models import EventType
from kerbline.history.service import add_event
from tests.support.reports import create_report, get_history, put_sheet
from tests.support.workflow import (
    create_approved_report,
    create_report_with_status,
    get_event_types,
)


async def test_history_lists_events_oldest_first_with_the_role_of_each_actor(
    agent, approver, operator
):
    report, _ = await create_report_with_status("collected", agent, approver, operator)

    events = await get_history(agent, report)

    assert [(event["type"], event["actorRole"]) for event in events] == [
        ("report_created", "agent"),
        ("sheet_saved", "agent"),
        ("offence_added", "agent"),
        ("inspected", "agent"),
        ("media_added", "agent"),
        ("submitted", "agent"),
        ("approved", "approver"),
        ("scheduled", "operator"),
        ("collected", "operator"),
    ]


async def test_save_without_a_change_adds_no_event(agent):
    report = await create_report(agent)
    await put_sheet(agent, report)

    await put_sheet(agent, report, version=1)

    assert await get_event_types(agent, report) == ["report_created", "sheet_saved"]


async def test_history_hides_citizen_comments_from_operators(
    agent, approver, operator, resources, area
):
    report = await create_approved_report(agent, approver)
    async with resources.create_session.begin() as session:
        write = await begin_area_write(AreaContext(session, area.id, None, ActorRole.CITIZEN))
        add_event(write, report["id"], EventType.CITIZEN_COMMENT, {}, {"note": "Still there"})

    assert "citizen_comment" in await get_event_types(agent, report)
    assert "citizen_comment" not in await get_event_types(operator, report)
