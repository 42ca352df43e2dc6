"""The `flask dev` commands that `npm run dev` and `npm run dev:reset` call."""

import click
import psycopg
from flask import Blueprint
from redis import Redis, RedisError

from courlis.core.migrations import upgrade_database
from dev.seed.demo_account import DEMO_EMAIL, is_seeded, seed_demo_account
from dev.settings import DevSettings
from dev.storage import delete_environment, ensure_database

blueprint = Blueprint("dev_commands", __name__, cli_group="dev")


@blueprint.cli.command("prepare")
def prepare_environment() -> None:
    """Check Redis, then create and migrate the database."""
    dev_settings = DevSettings()
    try:
        Redis.from_url(dev_settings.redis_url).ping()
        ensure_database(dev_settings)
    except RedisError as error:
        raise click.ClickException(f"Redis is not available at REDIS_URL: {error}") from error
    except psycopg.Error as error:
        reason = str(error).splitlines()[0]
        raise click.ClickException(
            f"PostgreSQL is not available at DATABASE_URL: {reason}"
        ) from error
    upgrade_database()


@blueprint.cli.command("seed")
def seed_environment() -> None:
    """Create the demo account unless it exists, and print its address."""
    if not is_seeded():
        seed_demo_account()
    click.echo(DEMO_EMAIL)


@blueprint.cli.command("reset")
def reset_environment() -> None:
    """Delete the database, the Redis keys, the files and the emulator's mail."""
    delete_environment(DevSettings())
