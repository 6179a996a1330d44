"""Reads many reports at once. Writes and single reads load the `Report` model instead.

PostgreSQL builds each report's JSON and Pydantic parses it, so a page takes one query and creates
no ORM objects, which is several times faster.
"""

from typing import Any

from sqlalchemy import Label, Text, cast, func, inspect, literal_column, select
from sqlalchemy.orm import RelationshipProperty

from kerbline.areas.context import AreaContext
from kerbline.reports.models import Report
from kerbline.reports.schemas import ReportResponse
from kerbline.reports.visibility import complete_response


def build_embedded_column(relationship: RelationshipProperty[Any]) -> Label[Any]:
    """Select a report's related row as one value, or its related rows as an array."""
    rows = (
        select(relationship.target.table_valued())
        .where(relationship.primaryjoin)
        .order_by(*(relationship.order_by or ()))
        .correlate(Report)
        .scalar_subquery()
    )
    return (func.array(rows) if relationship.uselist else rows).label(relationship.key)


def build_document_column() -> Label[str]:
    """Select a report's columns and every relationship of `Report` as the text of a JSON object."""
    embedded_columns = map(build_embedded_column, inspect(Report).relationships)
    row = select(literal_column("reports.*"), *embedded_columns).subquery("document")
    return select(cast(func.to_json(row.table_valued()), Text)).label("document")


# A column for any SELECT from `reports`.
REPORT_DOCUMENT = build_document_column()


def serialize_document(context: AreaContext, document: str) -> ReportResponse:
    """Return what `serialize_report` returns, from a value of `REPORT_DOCUMENT`."""
    return complete_response(context, ReportResponse.model_validate_json(document))
