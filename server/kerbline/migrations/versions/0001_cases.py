"""Create areas, users and cases"""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0001"
down_revision = None


def upgrade() -> None:
    op.create_table(
        "areas",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("timezone", sa.Text(), nullable=False),
        sa.Column("notice_period_days", sa.Integer(), nullable=False),
        sa.Column("rings", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("boundary", sa.LargeBinary(), nullable=False),
        sa.Column("version", sa.Integer(), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("areas_pkey")),
    )
    op.create_table(
        "address_points",
        sa.Column("id", sa.BigInteger(), sa.Identity(always=False), nullable=False),
        sa.Column("area_id", sa.Uuid(), nullable=False),
        sa.Column("address", sa.Text(), nullable=False),
        sa.Column("lat", sa.Double(), nullable=False),
        sa.Column("lng", sa.Double(), nullable=False),
        sa.ForeignKeyConstraint(
            ["area_id"], ["areas.id"], name=op.f("address_points_area_id_fkey")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("address_points_pkey")),
    )
    op.create_index(
        op.f("address_points_area_id_lat_lng_idx"),
        "address_points",
        ["area_id", "lat", "lng"],
        unique=False,
    )
    op.create_table(
        "area_counters",
        sa.Column("area_id", sa.Uuid(), nullable=False),
        sa.Column("change_number", sa.BigInteger(), nullable=False),
        sa.Column("epoch", sa.Uuid(), nullable=False),
        sa.ForeignKeyConstraint(["area_id"], ["areas.id"], name=op.f("area_counters_area_id_fkey")),
        sa.PrimaryKeyConstraint("area_id", name=op.f("area_counters_pkey")),
    )
    op.create_table(
        "reference_counters",
        sa.Column("area_id", sa.Uuid(), nullable=False),
        sa.Column("year", sa.Integer(), nullable=False),
        sa.Column("last_number", sa.Integer(), nullable=False),
        sa.ForeignKeyConstraint(
            ["area_id"], ["areas.id"], name=op.f("reference_counters_area_id_fkey")
        ),
        sa.PrimaryKeyConstraint("area_id", "year", name=op.f("reference_counters_pkey")),
    )
    op.create_table(
        "users",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("email", sa.Text(), nullable=False),
        sa.Column("display_name", sa.Text(), nullable=False),
        sa.Column("password_hash", sa.Text(), nullable=False),
        sa.Column(
            "role",
            sa.Enum(
                "agent", "approver", "operator", "admin", name="role", native_enum=False, length=32
            ),
            nullable=False,
        ),
        sa.Column("area_id", sa.Uuid(), nullable=True),
        sa.Column("active", sa.Boolean(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("version", sa.Integer(), nullable=False),
        sa.ForeignKeyConstraint(["area_id"], ["areas.id"], name=op.f("users_area_id_fkey")),
        sa.PrimaryKeyConstraint("id", name=op.f("users_pkey")),
        sa.UniqueConstraint("email", name=op.f("users_email_key")),
    )
    op.create_index(op.f("users_area_id_idx"), "users", ["area_id"], unique=False)
    op.create_table(
        "idempotency_records",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("key", sa.Text(), nullable=False),
        sa.Column("route", sa.Text(), nullable=False),
        sa.Column("result", postgresql.JSONB(astext_type=sa.Text()), nullable=True),
        sa.Column(
            "created_at",
            sa.DateTime(timezone=True),
            server_default=sa.text("now()"),
            nullable=False,
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("idempotency_records_user_id_fkey")
        ),
        sa.PrimaryKeyConstraint("user_id", "key", "route", name=op.f("idempotency_records_pkey")),
    )
    op.create_index(
        op.f("idempotency_records_created_at_idx"),
        "idempotency_records",
        ["created_at"],
        unique=False,
    )
    op.create_table(
        "operations",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("area_id", sa.Uuid(), nullable=False),
        sa.Column("operator_id", sa.Uuid(), nullable=True),
        sa.Column("date", sa.Date(), nullable=False),
        sa.Column("window_start", sa.Time(), nullable=False),
        sa.Column("window_end", sa.Time(), nullable=False),
        sa.Column("truck_label", sa.Text(), nullable=False),
        sa.Column("crew_note", sa.Text(), nullable=False),
        sa.Column(
            "status",
            sa.Enum(
                "planned",
                "in_progress",
                "done",
                "cancelled",
                name="operationstatus",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("started_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("ended_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("version", sa.Integer(), nullable=False),
        sa.Column("change_number", sa.BigInteger(), nullable=False),
        sa.ForeignKeyConstraint(["area_id"], ["areas.id"], name=op.f("operations_area_id_fkey")),
        sa.ForeignKeyConstraint(
            ["operator_id"], ["users.id"], name=op.f("operations_operator_id_fkey")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("operations_pkey")),
    )
    op.create_index(
        op.f("operations_area_id_change_number_idx"),
        "operations",
        ["area_id", "change_number"],
        unique=False,
    )
    op.create_table(
        "reports",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("area_id", sa.Uuid(), nullable=False),
        sa.Column("reference_number", sa.Text(), nullable=False),
        sa.Column(
            "source",
            sa.Enum("public", "field", name="reportsource", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("external_id", sa.Text(), nullable=True),
        sa.Column("lat", sa.Double(), nullable=False),
        sa.Column("lng", sa.Double(), nullable=False),
        sa.Column("is_in_area", sa.Boolean(), nullable=False),
        sa.Column("address", sa.Text(), nullable=False),
        sa.Column("citizen_description", sa.Text(), nullable=True),
        sa.Column(
            "status",
            sa.Enum(
                "new",
                "inspected",
                "submitted",
                "approved",
                "scheduled",
                "collected",
                "not_found",
                "closed_invalid",
                name="reportstatus",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("duplicate_of_id", sa.Uuid(), nullable=True),
        sa.Column("submitted_by", sa.Uuid(), nullable=True),
        sa.Column("approval", postgresql.JSONB(), nullable=True),
        sa.Column("closure", postgresql.JSONB(), nullable=True),
        sa.Column("hold", postgresql.JSONB(), nullable=True),
        sa.Column("notice", postgresql.JSONB(), nullable=True),
        sa.Column("reinspection", postgresql.JSONB(), nullable=True),
        sa.Column("collection", postgresql.JSONB(), nullable=True),
        sa.Column("collection_failure", postgresql.JSONB(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("inspected_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("submitted_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("approved_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("ended_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("version", sa.Integer(), nullable=False),
        sa.Column("change_number", sa.BigInteger(), nullable=False),
        sa.ForeignKeyConstraint(["area_id"], ["areas.id"], name=op.f("reports_area_id_fkey")),
        sa.ForeignKeyConstraint(
            ["duplicate_of_id"], ["reports.id"], name=op.f("reports_duplicate_of_id_fkey")
        ),
        sa.ForeignKeyConstraint(
            ["submitted_by"], ["users.id"], name=op.f("reports_submitted_by_fkey")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("reports_pkey")),
        sa.UniqueConstraint("area_id", "external_id", name=op.f("reports_area_id_external_id_key")),
        sa.UniqueConstraint(
            "area_id", "reference_number", name=op.f("reports_area_id_reference_number_key")
        ),
    )
    op.create_index(
        op.f("reports_area_id_change_number_id_idx"),
        "reports",
        ["area_id", "change_number", "id"],
        unique=False,
        postgresql_include=["is_in_area", "ended_at"],
    )
    op.create_index(
        op.f("reports_duplicate_of_id_idx"), "reports", ["duplicate_of_id"], unique=False
    )
    op.create_index(op.f("reports_area_id_lat_lng_idx"), "reports", ["area_id", "lat", "lng"])
    op.create_table(
        "history_events",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("sequence_number", sa.BigInteger(), sa.Identity(always=False), nullable=False),
        sa.Column("report_id", sa.Uuid(), nullable=False),
        sa.Column("area_id", sa.Uuid(), nullable=False),
        sa.Column("change_number", sa.BigInteger(), nullable=False),
        sa.Column("actor_id", sa.Uuid(), nullable=True),
        sa.Column(
            "actor_role",
            sa.Enum(
                "agent",
                "approver",
                "operator",
                "admin",
                "citizen",
                "system",
                name="actorrole",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column(
            "type",
            sa.Enum(
                "report_created",
                "position_corrected",
                "citizen_comment",
                "sheet_saved",
                "offence_added",
                "offence_updated",
                "drawing_saved",
                "media_added",
                "media_removed",
                "notice_placed",
                "reinspected",
                "hold_placed",
                "hold_released",
                "duplicate_linked",
                "inspected",
                "submitted",
                "approved",
                "rejected",
                "approval_withdrawn",
                "closed",
                "scheduled",
                "unscheduled",
                "collection_failed",
                "collected",
                "collected_late",
                "not_found",
                name="eventtype",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("diff", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("details", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["actor_id"], ["users.id"], name=op.f("history_events_actor_id_fkey")
        ),
        sa.ForeignKeyConstraint(
            ["area_id"], ["areas.id"], name=op.f("history_events_area_id_fkey")
        ),
        sa.ForeignKeyConstraint(
            ["report_id"], ["reports.id"], name=op.f("history_events_report_id_fkey")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("history_events_pkey")),
    )
    op.create_index(
        op.f("history_events_area_id_change_number_idx"),
        "history_events",
        ["area_id", "change_number"],
        unique=False,
    )
    op.create_index(
        op.f("history_events_report_id_idx"), "history_events", ["report_id"], unique=False
    )
    op.create_table(
        "media",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("report_id", sa.Uuid(), nullable=False),
        sa.Column(
            "kind",
            sa.Enum("photo", "video", "drawing", name="mediakind", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column(
            "purpose",
            sa.Enum(
                "inspection",
                "citizen",
                "notice",
                "reinspection",
                "collection",
                name="mediapurpose",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("file_id", sa.Uuid(), nullable=False),
        sa.Column("content_type", sa.Text(), nullable=False),
        sa.Column("sha256", sa.Text(), nullable=False),
        sa.Column("uploaded_by", sa.Uuid(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["report_id"], ["reports.id"], name=op.f("media_report_id_fkey")),
        sa.ForeignKeyConstraint(["uploaded_by"], ["users.id"], name=op.f("media_uploaded_by_fkey")),
        sa.PrimaryKeyConstraint("id", name=op.f("media_pkey")),
        sa.UniqueConstraint("file_id", name=op.f("media_file_id_key")),
    )
    op.create_index(op.f("media_report_id_idx"), "media", ["report_id"], unique=False)
    op.create_table(
        "offences",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("report_id", sa.Uuid(), nullable=False),
        sa.Column(
            "type",
            sa.Enum(
                "abandoned",
                "dangerous_parking",
                "obstruction",
                "no_plate",
                "other",
                name="offencetype",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("motive", sa.Text(), nullable=False),
        sa.Column("conditions", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("lat", sa.Double(), nullable=False),
        sa.Column("lng", sa.Double(), nullable=False),
        sa.Column("observed_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("agent_id", sa.Uuid(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("version", sa.Integer(), nullable=False),
        sa.ForeignKeyConstraint(["agent_id"], ["users.id"], name=op.f("offences_agent_id_fkey")),
        sa.ForeignKeyConstraint(
            ["report_id"], ["reports.id"], name=op.f("offences_report_id_fkey")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("offences_pkey")),
    )
    op.create_index(op.f("offences_report_id_idx"), "offences", ["report_id"], unique=False)
    op.create_table(
        "operation_stops",
        sa.Column("operation_id", sa.Uuid(), nullable=False),
        sa.Column("report_id", sa.Uuid(), nullable=False),
        sa.Column("index", sa.Integer(), nullable=False),
        sa.Column(
            "state",
            sa.Enum(
                "pending",
                "collected",
                "not_found",
                "collection_failed",
                "held",
                "removed",
                "cancelled",
                name="stopstate",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["operation_id"], ["operations.id"], name=op.f("operation_stops_operation_id_fkey")
        ),
        sa.ForeignKeyConstraint(
            ["report_id"], ["reports.id"], name=op.f("operation_stops_report_id_fkey")
        ),
        sa.PrimaryKeyConstraint("operation_id", "report_id", name=op.f("operation_stops_pkey")),
    )
    op.create_index(
        "operation_stops_one_pending_per_report",
        "operation_stops",
        ["report_id"],
        unique=True,
        postgresql_where=sa.text("state = 'pending'"),
    )
    op.create_index(op.f("operation_stops_report_id_idx"), "operation_stops", ["report_id"])
    op.create_table(
        "vehicle_sheets",
        sa.Column("report_id", sa.Uuid(), nullable=False),
        sa.Column("plate", sa.Text(), nullable=True),
        sa.Column("plate_key", sa.Text(), nullable=True),
        sa.Column("vin", sa.Text(), nullable=True),
        sa.Column("make", sa.Text(), nullable=False),
        sa.Column("model", sa.Text(), nullable=False),
        sa.Column("colour", sa.Text(), nullable=False),
        sa.Column(
            "type",
            sa.Enum(
                "car",
                "van",
                "motorbike",
                "trailer",
                "other",
                name="vehicletype",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column(
            "condition",
            sa.Enum(
                "intact",
                "damaged",
                "wreck",
                "burnt",
                name="vehiclecondition",
                native_enum=False,
                length=32,
            ),
            nullable=True,
        ),
        sa.Column(
            "value_band",
            sa.Enum(
                "none", "low", "medium", "high", name="valueband", native_enum=False, length=32
            ),
            nullable=True,
        ),
        sa.Column("recovery_flags", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("notes", sa.Text(), nullable=False),
        sa.Column("updated_by", sa.Uuid(), nullable=True),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("version", sa.Integer(), nullable=False),
        sa.ForeignKeyConstraint(
            ["report_id"], ["reports.id"], name=op.f("vehicle_sheets_report_id_fkey")
        ),
        sa.ForeignKeyConstraint(
            ["updated_by"], ["users.id"], name=op.f("vehicle_sheets_updated_by_fkey")
        ),
        sa.PrimaryKeyConstraint("report_id", name=op.f("vehicle_sheets_pkey")),
    )
    op.create_index(op.f("vehicle_sheets_plate_key_idx"), "vehicle_sheets", ["plate_key"])
    op.create_table(
        "damage_drawings",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("report_id", sa.Uuid(), nullable=False),
        sa.Column(
            "vehicle_type",
            sa.Enum(
                "car",
                "van",
                "motorbike",
                "trailer",
                "other",
                name="vehicletype",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("strokes", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("image_id", sa.Uuid(), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("version", sa.Integer(), nullable=False),
        sa.ForeignKeyConstraint(
            ["image_id"], ["media.id"], name=op.f("damage_drawings_image_id_fkey")
        ),
        sa.ForeignKeyConstraint(
            ["report_id"], ["reports.id"], name=op.f("damage_drawings_report_id_fkey")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("damage_drawings_pkey")),
        sa.UniqueConstraint("report_id", name=op.f("damage_drawings_report_id_key")),
    )
