"""Move the bodies of messages to their own table."""

import sqlalchemy as sa
from alembic import op

revision = "0007"
down_revision = "0006"


def upgrade() -> None:
    op.create_table(
        "message_bodies",
        sa.Column("message_id", sa.Uuid(), primary_key=True),
        sa.Column("text", sa.Text(), nullable=False),
        sa.Column("html", sa.Text(), nullable=False),
    )
    # No message may be stored between the copy and the removal of the columns.
    op.execute("LOCK TABLE messages IN SHARE MODE")
    op.execute("INSERT INTO message_bodies SELECT id, body_text, body_html FROM messages")
    op.create_foreign_key(
        None,
        "message_bodies",
        "messages",
        ["message_id"],
        ["id"],
        ondelete="CASCADE",
        deferrable=True,
        initially="DEFERRED",
    )
    op.drop_column("messages", "body_text")
    op.drop_column("messages", "body_html")
    op.execute("ANALYZE message_bodies")


def downgrade() -> None:
    for column_name in ("body_text", "body_html"):
        op.add_column(
            "messages", sa.Column(column_name, sa.Text(), nullable=False, server_default="")
        )
    op.execute(
        "UPDATE messages SET body_text = body.text, body_html = body.html "
        "FROM message_bodies AS body WHERE body.message_id = messages.id"
    )
    op.drop_table("message_bodies")
