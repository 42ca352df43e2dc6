"""Flask-Migrate, loaded on demand: Alembic would add 6 MB to every API and worker process."""

from pathlib import Path
from typing import Any

import click
from flask import current_app

from courlis.core.database import db

MIGRATIONS_DIRECTORY = Path(__file__).parent.parent / "migrations"


def load_migration_commands() -> click.Command:
    """Register Flask-Migrate on the current application, and return its `db` command."""
    from flask_migrate import Migrate

    Migrate(current_app, db, directory=str(MIGRATIONS_DIRECTORY))
    return current_app.cli.commands["db"]


def upgrade_database(revision: str = "head") -> None:
    from flask_migrate import upgrade

    load_migration_commands()
    upgrade(revision=revision)


class LazyMigrationCommand(click.Command):
    def make_context(self, *args: Any, **kwargs: Any) -> click.Context:
        return load_migration_commands().make_context(*args, **kwargs)
