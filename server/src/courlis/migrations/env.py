"""The Alembic environment. `flask db` runs it inside the application context."""

from typing import Literal

from alembic import context
from alembic.autogenerate.api import AutogenContext

from courlis.core.database import Base, db
from courlis.core.encryption import EncryptedText


def render_item(_kind: str, item: object, _context: AutogenContext) -> str | Literal[False]:
    """Render EncryptedText as its storage type, so that migrations import no application code."""
    return "sa.Text()" if isinstance(item, EncryptedText) else False


with db.engine.connect() as connection:
    context.configure(connection=connection, target_metadata=Base.metadata, render_item=render_item)
    with context.begin_transaction():
        context.run_migrations()
