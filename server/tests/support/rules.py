import json
from pathlib import Path

RULES_DIRECTORY = Path(__file__).parents[3] / "tests" / "fixtures" / "rules"


def load_rule_cases(name):
    """Load a case table that the app's tests also run."""
    return json.loads((RULES_DIRECTORY / f"{name}.json").read_text(encoding="utf-8"))
