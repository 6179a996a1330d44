"""Create sessions, invites, mail and deletion requests"""

revision = "0002"
down_revision = "0001"


def upgrade() -> None:
    pass
