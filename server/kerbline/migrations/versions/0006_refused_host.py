"""Add the refused host to a feed's last error"""

import sqlalchemy as sa
from alembic import op

revision = "0006"
down_revision = "0005"


def upgrade() -> None:
    op.add_column("feeds", sa.Column("last_error_refused_host", sa.Text()))
