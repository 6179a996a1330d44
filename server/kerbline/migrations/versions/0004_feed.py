"""Create the public feed tables"""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0004"
down_revision = "0003"

INSTANT = sa.DateTime(timezone=True)
ENUM = sa.String(32)


def upgrade() -> None:
    op.create_table(
        "feeds",
        sa.Column("area_id", sa.Uuid(), sa.ForeignKey("areas.id"), primary_key=True),
        sa.Column("revision", sa.Uuid(), nullable=False),
        sa.Column("protocol", ENUM, nullable=False),
        sa.Column("source", sa.Text(), nullable=False),
        sa.Column("base_url", sa.Text()),
        sa.Column("service_codes", postgresql.JSONB(), nullable=False),
        sa.Column("jurisdiction_id", sa.Text()),
        sa.Column("public_feed_key", sa.Text()),
        sa.Column("push_api_key", sa.Text()),
        sa.Column("next_poll_at", INSTANT),
        sa.Column("next_push_at", INSTANT),
        sa.Column("poll_failure_count", sa.Integer(), nullable=False),
        sa.Column("polled_until", INSTANT),
        sa.Column("full_read_at", INSTANT),
        sa.Column("full_read_boundary_version", sa.Integer()),
        sa.Column("derived_change_number", sa.BigInteger(), nullable=False),
        sa.Column("last_success_at", INSTANT),
        sa.Column("last_error_at", INSTANT),
        sa.Column("last_error_code", ENUM),
        sa.Column("last_error_detail", sa.Text()),
    )
    op.create_table(
        "feed_links",
        sa.Column("report_id", sa.Uuid(), sa.ForeignKey("reports.id"), primary_key=True),
        sa.Column("area_id", sa.Uuid(), sa.ForeignKey("areas.id"), nullable=False),
        sa.Column("source", sa.Text(), nullable=False),
        sa.Column("external_id", sa.Text(), nullable=False),
        sa.UniqueConstraint("area_id", "source", "external_id"),
    )
    op.create_table(
        "feed_comments",
        sa.Column("report_id", sa.Uuid(), sa.ForeignKey("reports.id"), primary_key=True),
        sa.Column("external_id", sa.Text(), primary_key=True),
        sa.Column("id", sa.Uuid(), nullable=False),
    )
    op.create_table(
        "feed_skipped_rows",
        sa.Column(
            "area_id",
            sa.Uuid(),
            sa.ForeignKey("feeds.area_id", ondelete="CASCADE"),
            primary_key=True,
        ),
        sa.Column("row_key", sa.Text(), primary_key=True),
        sa.Column("reason", ENUM, nullable=False),
    )
    op.create_table(
        "feed_status_updates",
        sa.Column("id", sa.Uuid(), primary_key=True),
        sa.Column("sequence_number", sa.BigInteger(), sa.Identity(), nullable=False),
        sa.Column("area_id", sa.Uuid(), sa.ForeignKey("areas.id"), nullable=False),
        sa.Column(
            "report_id",
            sa.Uuid(),
            sa.ForeignKey("feed_links.report_id"),
            nullable=False,
            index=True,
        ),
        sa.Column("status", ENUM, nullable=False),
        sa.Column("description", sa.Text(), nullable=False),
        sa.Column("created_at", INSTANT, nullable=False),
        sa.Column("state", ENUM, nullable=False),
        sa.Column("attempt_count", sa.Integer(), nullable=False),
        sa.Column("next_attempt_at", INSTANT, nullable=False),
    )
    op.create_index(None, "feed_status_updates", ["area_id", "created_at"])
    op.create_index(
        None,
        "feed_status_updates",
        ["area_id", "state"],
        postgresql_where=sa.text("state <> 'delivered'"),
    )
    op.create_table(
        "feed_pending_photos",
        sa.Column("id", sa.Uuid(), primary_key=True),
        sa.Column("area_id", sa.Uuid(), sa.ForeignKey("areas.id"), nullable=False),
        sa.Column("report_id", sa.Uuid(), sa.ForeignKey("reports.id"), nullable=False),
        sa.Column("url", sa.Text(), nullable=False),
        sa.Column("attempt_count", sa.Integer(), nullable=False),
        sa.Column("next_attempt_at", INSTANT, nullable=False),
    )
    op.create_table(
        "feed_hosts",
        sa.Column("host", sa.Text(), primary_key=True),
        sa.Column("next_request_at", INSTANT, nullable=False),
    )
