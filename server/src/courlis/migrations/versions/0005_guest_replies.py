"""The answer of an event's attendee."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0005"
down_revision = "0004"


def upgrade() -> None:
    op.add_column(
        "events",
        sa.Column(
            "attendee_status",
            sa.Enum(
                "accepted",
                "declined",
                "tentative",
                name="attendeestatus",
                native_enum=False,
                length=32,
            ),
            nullable=True,
        ),
    )
    op.add_column(
        "events",
        sa.Column(
            "processed_reply_ids", postgresql.ARRAY(sa.Uuid()), server_default="{}", nullable=False
        ),
    )
    op.create_index(
        "ix_events_with_attendee",
        "events",
        ["end"],
        unique=False,
        postgresql_where="attendee_email IS NOT NULL",
    )


def downgrade() -> None:
    op.drop_index(
        "ix_events_with_attendee",
        table_name="events",
        postgresql_where="attendee_email IS NOT NULL",
    )
    op.drop_column("events", "processed_reply_ids")
    op.drop_column("events", "attendee_status")
