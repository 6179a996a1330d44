"""Add area display and import data"""

revision = "0003"
down_revision = "0002"


def upgrade() -> None:
    pass
