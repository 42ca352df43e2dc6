"""Store the follow-up delay of a draft and of a delivery."""

import sqlalchemy as sa
from alembic import op

revision = "0006"
down_revision = "0005"

TABLE_NAMES = ("deliveries", "drafts")


def upgrade() -> None:
    for table_name in TABLE_NAMES:
        op.add_column(
            table_name,
            sa.Column("follow_up_delay_days", sa.Integer(), server_default="3", nullable=False),
        )


def downgrade() -> None:
    for table_name in TABLE_NAMES:
        op.drop_column(table_name, "follow_up_delay_days")
