import pytest

from tests.support.reports import (
    create_report,
    get_history,
    get_report,
    post_offence,
    put_sheet,
    read_json,
)


async def test_save_sheet_records_changed_fields_in_history(agent):
    report = await create_report(agent)
    await put_sheet(agent, report, make="Ford")

    await put_sheet(agent, report, version=1, make="Opel")

    assert (await get_history(agent, report))[-1]["diff"] == {
        "make": {"from": "Ford", "to": "Opel"}
    }


async def test_save_sheet_returns_409_with_server_copy_when_version_is_stale(agent):
    report = await create_report(agent)
    await put_sheet(agent, report, make="Ford")

    response = await put_sheet(agent, report, version=0, make="Opel")

    assert (response.status_code, response.json()["code"]) == (409, "version_conflict")
    assert response.json()["currentRecord"]["make"] == "Ford"


async def test_save_sheet_returns_first_result_when_idempotency_key_is_replayed(agent):
    report = await create_report(agent)
    headers = {"Idempotency-Key": "first-save"}
    first_result = read_json(await put_sheet(agent, report, headers=headers))
    await put_sheet(agent, report, version=1, make="Opel")

    assert read_json(await put_sheet(agent, report, headers=headers)) == first_result


async def test_save_sheet_returns_422_on_the_plate_field_when_plate_is_too_short(agent):
    response = await put_sheet(agent, await create_report(agent), plate="AB1")

    assert response.status_code == 422
    assert response.json()["fieldErrors"] == [{"field": "plate", "code": "invalid_plate"}]


async def test_report_becomes_inspected_when_it_has_a_sheet_and_an_offence(agent):
    report = await create_report(agent)

    await put_sheet(agent, report)
    await post_offence(agent, report)

    assert (await get_report(agent, report))["status"] == "inspected"


@pytest.mark.parametrize("escaped_text", [r"\u0000", r"\ud83d"], ids=["NUL", "lone surrogate"])
async def test_save_sheet_returns_422_for_text_that_postgresql_cannot_store(agent, escaped_text):
    report = await create_report(agent)

    response = await agent.put(
        f"/reports/{report['id']}/sheet",
        content=f'{{"version": 0, "notes": "{escaped_text}"}}',
        headers={"Content-Type": "application/json"},
    )

    assert response.status_code == 422
