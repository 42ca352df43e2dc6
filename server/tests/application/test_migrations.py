"""`revision_0002.sql.gz` is a `pg_dump --data-only --column-inserts` of the demo account."""

import gzip
from pathlib import Path

import pytest
from alembic.autogenerate import compare_metadata
from alembic.migration import MigrationContext
from flask import Flask
from sqlalchemy import inspect, select, text

from courlis.core.database import Base, db, init_database
from courlis.core.migrations import upgrade_database
from courlis.mail.models import Message, SearchEntry
from courlis.mail.search import parse_search_query, select_matching_messages
from courlis.mail.search_index import hash_words
from dev.storage import delete_environment, ensure_database

DUMP_PATH = Path(__file__).with_name("revision_0002.sql.gz")


def count_rows_by_table():
    return {
        name: db.session.scalar(text(f"SELECT count(*) FROM {name}"))
        for name in inspect(db.engine).get_table_names()
    }


@pytest.fixture(scope="module")
def original_row_counts(migrated_app, dev_settings):
    """Loads the dump at its own revision, then upgrades to the latest one."""
    settings = dev_settings.with_database_suffix("upgrade")
    ensure_database(settings)
    app = Flask(__name__)
    app.extensions["settings"] = migrated_app.extensions["settings"]
    init_database(app, settings.database_url)
    with app.app_context():
        upgrade_database(revision="0002")
        db.session.connection().connection.execute(gzip.decompress(DUMP_PATH.read_bytes()))
        db.session.execute(text("RESET ALL"))
        row_counts = count_rows_by_table()
        db.session.commit()
        upgrade_database()
        yield row_counts
    delete_environment(settings)


def test_migrations_match_the_models(original_row_counts):
    context = MigrationContext.configure(db.session.connection())

    assert compare_metadata(context, Base.metadata) == []


def test_upgrade_keeps_every_row(original_row_counts):
    assert count_rows_by_table().items() >= original_row_counts.items()


def test_models_can_read_every_upgraded_row(original_row_counts):
    read_counts = {
        table.name: len(db.session.execute(select(table)).all())
        for table in Base.metadata.sorted_tables
    }

    assert read_counts.items() <= count_rows_by_table().items()


def test_upgraded_messages_have_their_text(original_row_counts):
    messages = db.session.scalars(select(Message).where(Message.snippet != "")).all()

    assert messages
    assert all(message.snippet.split()[0] in message.body_text for message in messages)


def test_upgraded_message_is_found_by_its_subject(original_row_counts):
    message = db.session.scalar(select(Message).order_by(Message.id).limit(1))
    query = parse_search_query(f'subject:"{message.subject}"')

    assert message in db.session.scalars(select_matching_messages(message.user_id, query)).all()


def test_upgraded_search_entries_have_their_words_in_order(original_row_counts):
    entries = db.session.scalars(select(SearchEntry)).all()

    assert entries
    for entry in entries:
        assert hash_words(entry.word_sequence.encode().split()) == entry.word_hashes
