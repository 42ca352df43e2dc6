"""Move the search columns of messages to their own table."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0004"
down_revision = "0003"


def upgrade() -> None:
    op.create_table(
        "search_entries",
        sa.Column("message_id", sa.Uuid(), primary_key=True),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("search_vector", postgresql.TSVECTOR(), nullable=False),
        sa.Column("word_hashes", sa.LargeBinary(), nullable=False),
    )
    # No message may be stored between the copy and the removal of the columns.
    op.execute("LOCK TABLE messages IN SHARE MODE")
    op.execute(
        "INSERT INTO search_entries SELECT id, user_id, search_vector, word_hashes FROM messages"
    )
    op.create_index(None, "search_entries", ["user_id", "search_vector"], postgresql_using="gin")
    op.create_foreign_key(
        None,
        "search_entries",
        "messages",
        ["message_id"],
        ["id"],
        ondelete="CASCADE",
        deferrable=True,
        initially="DEFERRED",
    )
    op.drop_index("ix_messages_user_id_search_vector", "messages")
    op.drop_column("messages", "search_vector")
    op.drop_column("messages", "word_hashes")
    op.execute("ANALYZE search_entries")


def downgrade() -> None:
    op.add_column(
        "messages",
        sa.Column("search_vector", postgresql.TSVECTOR(), nullable=False, server_default=""),
    )
    op.add_column(
        "messages", sa.Column("word_hashes", sa.LargeBinary(), nullable=False, server_default="")
    )
    op.execute(
        "UPDATE messages SET search_vector = entry.search_vector, word_hashes = entry.word_hashes "
        "FROM search_entries AS entry WHERE entry.message_id = messages.id"
    )
    op.create_index(None, "messages", ["user_id", "search_vector"], postgresql_using="gin")
    op.drop_table("search_entries")
