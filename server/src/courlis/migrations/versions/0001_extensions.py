"""Extensions. Each is trusted, so the database's owner may create it."""

from alembic import op

revision = "0001"
down_revision = None

EXTENSION_NAMES = ("btree_gin", "btree_gist", "unaccent")


def upgrade() -> None:
    for extension_name in EXTENSION_NAMES:
        op.execute(f"CREATE EXTENSION IF NOT EXISTS {extension_name}")


def downgrade() -> None:
    for extension_name in EXTENSION_NAMES:
        op.execute(f"DROP EXTENSION {extension_name}")
