"""A removed mailbox stays, hidden, until its mail is deleted."""

import sqlalchemy as sa
from alembic import op

revision = "0003"
down_revision = "0002"


def upgrade() -> None:
    op.add_column(
        "mailboxes",
        sa.Column("is_removed", sa.Boolean(), server_default=sa.text("false"), nullable=False),
    )
    op.drop_constraint(op.f("uq_mailboxes_user_id_address"), "mailboxes", type_="unique")
    op.create_index(
        "ix_mailboxes_removed", "mailboxes", ["id"], unique=False, postgresql_where="is_removed"
    )
    op.create_index(
        op.f("ix_mailboxes_user_id_address"),
        "mailboxes",
        ["user_id", "address"],
        unique=True,
        postgresql_where="NOT is_removed",
    )
    op.add_column(
        "users",
        sa.Column(
            "has_removed_mailbox", sa.Boolean(), server_default=sa.text("false"), nullable=False
        ),
    )


def downgrade() -> None:
    op.drop_column("users", "has_removed_mailbox")
    op.drop_index(
        op.f("ix_mailboxes_user_id_address"),
        table_name="mailboxes",
        postgresql_where="NOT is_removed",
    )
    op.drop_index("ix_mailboxes_removed", table_name="mailboxes", postgresql_where="is_removed")
    op.create_unique_constraint(
        op.f("uq_mailboxes_user_id_address"),
        "mailboxes",
        ["user_id", "address"],
    )
    op.drop_column("mailboxes", "is_removed")
