"""Add search and insights indexes"""

import sqlalchemy as sa
from alembic import op

revision = "0005"
down_revision = "0004"

# Upper case without accents or separators. ICU folds case whatever the database's locale is.
CREATE_NORMALIZE_FUNCTION = r"""
CREATE FUNCTION normalize_search_text(input text) RETURNS text
LANGUAGE sql IMMUTABLE PARALLEL SAFE
RETURN regexp_replace(
    upper(normalize(input, NFKD) COLLATE "und-x-icu"),
    '[\s.,/''\u00B7\u0300-\u036F\u2010-\u2015\u2019-]', '', 'g'
)
"""

# Fields are joined by a space, which no normalised query contains, so no match spans two fields.
CREATE_WRITE_FUNCTION = """
CREATE FUNCTION write_search_document(changed_report_id uuid) RETURNS void
LANGUAGE plpgsql AS $$
BEGIN
    INSERT INTO search_documents (report_id, area_id, created_at, content)
    SELECT reports.id, reports.area_id, reports.created_at, concat_ws(
        ' ',
        normalize_search_text(reports.reference_number),
        normalize_search_text(reports.address),
        normalize_search_text(vehicle_sheets.plate),
        normalize_search_text(vehicle_sheets.vin),
        normalize_search_text(vehicle_sheets.notes)
    )
    FROM reports LEFT JOIN vehicle_sheets ON vehicle_sheets.report_id = reports.id
    WHERE reports.id = changed_report_id
    ON CONFLICT (report_id) DO UPDATE
    SET created_at = excluded.created_at, content = excluded.content;
END
$$
"""

CREATE_TRIGGER = """
CREATE FUNCTION index_{table}_row() RETURNS trigger
LANGUAGE plpgsql AS $$
BEGIN
    PERFORM write_search_document(NEW.{id_column});
    RETURN NULL;
END
$$;
CREATE TRIGGER {table}_search_trigger AFTER INSERT OR UPDATE OF {columns} ON {table}
FOR EACH ROW EXECUTE FUNCTION index_{table}_row()
"""


def upgrade() -> None:
    op.execute("CREATE EXTENSION IF NOT EXISTS pg_trgm")
    op.create_table(
        "search_documents",
        sa.Column(
            "report_id",
            sa.Uuid(),
            sa.ForeignKey("reports.id", ondelete="CASCADE"),
            primary_key=True,
        ),
        sa.Column("area_id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("content", sa.Text(), nullable=False),
    )
    op.create_index(
        "search_documents_area_id_created_at_idx", "search_documents", ["area_id", "created_at"]
    )
    op.create_index(
        "search_documents_content_idx",
        "search_documents",
        ["content"],
        postgresql_using="gin",
        postgresql_ops={"content": "gin_trgm_ops"},
    )
    op.execute(CREATE_NORMALIZE_FUNCTION)
    op.execute(CREATE_WRITE_FUNCTION)
    op.execute(
        CREATE_TRIGGER.format(
            table="reports", id_column="id", columns="reference_number, address, created_at"
        )
    )
    op.execute(
        CREATE_TRIGGER.format(
            table="vehicle_sheets", id_column="report_id", columns="plate, vin, notes"
        )
    )
    op.execute("SELECT write_search_document(id) FROM reports")
    op.create_index("reports_area_id_created_at_idx", "reports", ["area_id", "created_at"])
