import json
from typing import cast

import click
from apiflask import APIFlask
from flask import Blueprint, current_app

from courlis.application.key_rotation import list_encrypted_columns, reencrypt_column
from courlis.application.openapi import build_openapi_document
from courlis.core.migrations import LazyMigrationCommand

blueprint = Blueprint("application_commands", __name__, cli_group=None)
blueprint.cli.add_command(LazyMigrationCommand("db", help="Perform database migrations."))


@blueprint.cli.command("openapi")
def print_openapi_document() -> None:
    """Print the OpenAPI document."""
    document = build_openapi_document(cast(APIFlask, current_app))
    click.echo(json.dumps(document, indent=2, sort_keys=True))


@blueprint.cli.command("rotate-encryption-keys")
def rotate_encryption_keys() -> None:
    """Encrypt every stored secret with the first of ENCRYPTION_KEYS."""
    for column in list_encrypted_columns():
        click.echo(f"{column}: {reencrypt_column(column)} values")
