"""Reads many reports at once. Writes and single reads load the `Report` model instead.

PostgreSQL builds each report's JSON and Pydantic parses it, so a page takes one query and creates
no ORM objects, which is several times faster.
"""

from sqlalchemy import Text, literal_column

from kerbline.areas.context import AreaContext
from kerbline.reports.schemas import ReportResponse
from kerbline.reports.visibility import complete_response

# A column for any SELECT from `reports`. The embedded records mirror the relationships of `Report`.
REPORT_DOCUMENT = literal_column(
    """(
    SELECT to_json(document)::text FROM (
        SELECT
            reports.*,
            (SELECT vehicle_sheets FROM vehicle_sheets WHERE report_id = reports.id) AS sheet,
            (SELECT damage_drawings FROM damage_drawings WHERE report_id = reports.id) AS drawing,
            ARRAY(
                SELECT offences FROM offences WHERE report_id = reports.id ORDER BY created_at
            ) AS offences,
            ARRAY(SELECT media FROM media WHERE report_id = reports.id ORDER BY created_at) AS media
    ) AS document
    )""",
    Text,
).label("document")


def serialize_document(context: AreaContext, document: str) -> ReportResponse:
    """Return what `serialize_report` returns, from a value of `REPORT_DOCUMENT`."""
    return complete_response(context, ReportResponse.model_validate_json(document))
