"""A 4 MB list can hold two million invalid items, so validation stops at the first one."""

import pytest

from tests.support.reports import create_report, post_offence, put_sheet
from tests.support.workflow import STROKES, put_drawing, read_field_errors

INVALID_ITEMS = [2, 2, 2]


@pytest.fixture
async def report(agent):
    return await create_report(agent)


async def test_only_the_first_invalid_recovery_flag_is_reported(agent, report):
    response = await put_sheet(agent, report, recoveryFlags=INVALID_ITEMS)

    assert list(read_field_errors(response)) == ["recoveryFlags.0"]


async def test_only_the_first_invalid_condition_is_reported(agent, report):
    response = await post_offence(agent, report, conditions=INVALID_ITEMS)

    assert list(read_field_errors(response)) == ["conditions.0"]


async def test_only_the_first_invalid_point_is_reported(agent, report):
    strokes = [{**STROKES[0], "points": INVALID_ITEMS}] * 2

    response = await put_drawing(agent, report, report["id"], strokes=strokes)

    assert list(read_field_errors(response)) == ["strokes.0.points.0"]


async def test_points_are_counted_before_they_are_validated(agent, report):
    strokes = [{**STROKES[0], "points": INVALID_ITEMS * 10_000}]

    response = await put_drawing(agent, report, report["id"], strokes=strokes)

    assert read_field_errors(response) == {"strokes": "too_many_points"}
