import codecs
import csv
import io
from datetime import datetime

import pytest

from tests.support.report_rows import create_report_with_columns
from tests.support.reports import create_report, post_offence, put_sheet

EXPORT_PATH = "/exports/reports.csv"


async def export_rows(client, **params):
    response = await client.get(EXPORT_PATH, params=params)
    assert response.is_success, response.text
    text = io.StringIO(response.content.decode("utf-8-sig"))
    return list(csv.DictReader(text, quoting=csv.QUOTE_NONNUMERIC))


async def test_row_describes_the_report_in_words(agent):
    report = await create_report(agent, address='12 "Église" Street, Οδός')
    await put_sheet(agent, report)
    await post_offence(agent, report)
    await post_offence(agent, report, type="no_plate")
    await agent.post(f"/reports/{report['id']}/close", json={"reasonCode": "moved_by_owner"})
    expected_cells = {
        "Reference": report["referenceNumber"],
        "Status": "Closed",
        "Address": '12 "Église" Street, Οδός',
        "Plate": "KX09-RTV",
        "Condition": "Damaged",
        "Offences": "Abandoned, No plate",
        "Closing reason": "Moved by owner",
    }

    [row] = await export_rows(agent)

    assert {name: row[name] for name in expected_cells} == expected_cells


async def test_file_starts_with_a_byte_order_mark(agent):
    assert (await agent.get(EXPORT_PATH)).content.startswith(codecs.BOM_UTF8)


async def test_negative_coordinate_is_a_number(agent):
    await create_report(agent, lng=-1.25)

    [row] = await export_rows(agent)

    assert row["Longitude"] == -1.25


@pytest.mark.parametrize(
    ("notes", "expected_cell"),
    [
        ("=1+1", "'=1+1"),
        ("+1", "'+1"),
        ("-1+2", "'-1+2"),
        ("@SUM(A1)", "'@SUM(A1)"),
        ("＝1+1", "'＝1+1"),
        ("rust;=1+1", "rust;'=1+1"),
        ("rust\r\n=1+1", "rust =1+1"),
    ],
)
async def test_text_cannot_start_a_formula(agent, notes, expected_cell):
    await put_sheet(agent, await create_report(agent), notes=notes)

    [row] = await export_rows(agent)

    assert row["Notes"] == expected_cell


async def test_date_range_covers_whole_days_in_the_area_time_zone(resources, agent):
    for instant in ("06-30T22:59", "06-30T23:00", "07-31T22:59", "07-31T23:00"):
        created_at = datetime.fromisoformat(f"2026-{instant}Z")
        await create_report_with_columns(resources, agent, created_at=created_at)

    rows = await export_rows(agent, startDate="2026-07-01", endDate="2026-07-31")

    assert [row["Reported"] for row in rows] == ["2026-07-01 00:00", "2026-07-31 23:59"]


@pytest.mark.parametrize(
    "params", [{"startDate": "2026-07-02", "endDate": "2026-07-01"}, {"endDate": "9999-12-31"}]
)
async def test_invalid_end_date_returns_a_field_error(agent, params):
    response = await agent.get(EXPORT_PATH, params=params)

    assert response.json()["fieldErrors"][0]["field"] == "endDate"


async def test_export_excludes_other_areas(create_area, create_client, agent):
    await create_report(agent)

    assert await export_rows(await create_client("admin", await create_area())) == []


async def test_operator_cannot_export(operator):
    assert (await operator.get(EXPORT_PATH)).status_code == 403
