import pytest
from pydantic import ValidationError

from kerbline.inspections.approval import list_missing_fields
from kerbline.inspections.models import Offence, VehicleSheet
from kerbline.inspections.schemas import SheetFields
from kerbline.media.models import Media
from kerbline.reports.identifiers import compute_plate_key
from kerbline.reports.models import Report
from tests.support.rules import load_rule_cases


def parse_sheet_field(field, text):
    try:
        return {"expected": getattr(SheetFields(**{field: text}), field), "isValid": True}
    except ValidationError:
        return {"expected": None, "isValid": False}


@pytest.mark.parametrize("case", load_rule_cases("plates"), ids=lambda case: case["input"])
def test_plate_is_normalized_and_validated(case):
    assert {"input": case["input"], **parse_sheet_field("plate", case["input"])} == case


@pytest.mark.parametrize("case", load_rule_cases("vins"), ids=lambda case: case["input"])
def test_vin_is_normalized_and_validated(case):
    assert {"input": case["input"], **parse_sheet_field("vin", case["input"])} == case


@pytest.mark.parametrize("case", load_rule_cases("plate-keys"), ids=lambda case: case["plate"])
def test_plate_key_ignores_case_separators_and_placeholders(case):
    assert compute_plate_key(case["plate"]) == case["expectedKey"]


@pytest.mark.parametrize("case", load_rule_cases("submission"), ids=lambda case: case["name"])
def test_missing_fields_are_listed(case):
    report = Report(
        sheet=case["sheet"] and VehicleSheet(**dict(SheetFields(**case["sheet"]))),
        media=[Media(**fields) for fields in case["media"]],
        offences=[Offence() for _ in range(case["offenceCount"])],
    )

    assert list_missing_fields(report) == case["expectedMissingFields"]
