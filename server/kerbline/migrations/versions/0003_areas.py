"""Add area display and import data"""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0003"
down_revision = "0002"


def upgrade() -> None:
    op.add_column("areas", sa.Column("simplified_rings", postgresql.JSONB(), nullable=True))
    op.add_column(
        "areas", sa.Column("address_count", sa.Integer(), server_default="0", nullable=False)
    )
    op.add_column(
        "areas", sa.Column("boundary_version", sa.Integer(), server_default="1", nullable=False)
    )
