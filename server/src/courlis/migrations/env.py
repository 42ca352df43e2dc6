"""The Alembic environment. `flask db` runs it inside the application context."""

from typing import Literal

from alembic import context
from alembic.autogenerate.api import AutogenContext
from alembic.operations import MigrationScript

from courlis.core.database import Base, db
from courlis.core.encryption import EncryptedText


def render_item(_kind: str, item: object, _context: AutogenContext) -> str | Literal[False]:
    """Render EncryptedText as its storage type, so that migrations import no application code."""
    return "sa.Text()" if isinstance(item, EncryptedText) else False


def number_revision(_context: object, _revision: object, scripts: list[MigrationScript]) -> None:
    """Give a generated migration the next number in place of a random id."""
    scripts[0].rev_id = f"{len(list(context.script.walk_revisions())) + 1:04d}"


with db.engine.connect() as connection:
    context.configure(
        connection=connection,
        target_metadata=Base.metadata,
        render_item=render_item,
        process_revision_directives=number_revision,
    )
    with context.begin_transaction():
        context.run_migrations()
