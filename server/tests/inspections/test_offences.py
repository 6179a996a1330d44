from tests.support.reports import (
    OFFENCE_FIELDS,
    create_report,
    get_history,
    post_offence,
    put_sheet,
    read_json,
)
from tests.support.workflow import (
    create_submitted_report,
    get_status,
    read_error,
    read_field_errors,
)


async def put_offence(agent, offence, **fields):
    body = {**OFFENCE_FIELDS, "version": offence["version"], **fields}
    return await agent.put(f"/reports/{offence['reportId']}/offences/{offence['id']}", json=body)


async def test_report_stays_new_until_it_has_both_an_offence_and_a_sheet(agent):
    report = await create_report(agent)

    await post_offence(agent, report)
    status_without_sheet = await get_status(agent, report)
    await put_sheet(agent, report)

    assert (status_without_sheet, await get_status(agent, report)) == ("new", "inspected")


async def test_update_offence_records_changed_fields_in_history(agent):
    report = await create_report(agent)
    offence = read_json(await post_offence(agent, report))

    await put_offence(agent, offence, motive="Flat tyres")

    assert (await get_history(agent, report))[-1]["diff"] == {
        "motive": {"from": "", "to": "Flat tyres"}
    }


async def test_update_offence_returns_409_with_server_copy_when_version_is_stale(agent):
    offence = read_json(await post_offence(agent, await create_report(agent)))
    await put_offence(agent, offence, motive="Flat tyres")

    response = await put_offence(agent, offence, motive="No tax")

    assert read_error(response) == (409, "version_conflict")
    assert response.json()["currentRecord"]["motive"] == "Flat tyres"


async def test_add_offence_returns_422_when_id_belongs_to_another_report(agent):
    offence = read_json(await post_offence(agent, await create_report(agent)))

    response = await post_offence(agent, await create_report(agent), id=offence["id"])

    assert read_field_errors(response) == {"id": "already_used"}


async def test_update_offence_returns_409_when_report_is_submitted(agent):
    report = await create_submitted_report(agent)

    response = await put_offence(agent, report["offences"][0], motive="No tax")

    assert read_error(response) == (409, "invalid_status")


async def test_time_that_is_out_of_range_only_in_utc_returns_422(agent):
    report = await create_report(agent)

    response = await post_offence(agent, report, observedAt="2000-01-01T00:30:00+01:00")

    assert read_error(response) == (422, "validation_failed")
