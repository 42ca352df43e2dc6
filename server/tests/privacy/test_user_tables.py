from courlis.core.database import Base
from courlis.core.encryption import EncryptedText
from courlis.privacy.user_tables import (
    SECRET_COLUMN_PATTERN,
    is_exported_column,
    is_user_table,
    list_exported_tables,
)

TABLES_WITHOUT_USER = {
    # A sign-in code precedes its account, and is purged within an hour of its expiry.
    "email_codes",
    # A recipient's STOP applies to every account.
    "phone_numbers",
    "sms_opt_outs",
}
TABLES_IN_MBOX = {"message_bodies"}
TABLES_WITHOUT_USER_CONTENT = {
    "data_exports",
    "oauth_access_tokens",
    "oauth_flows",
    "passkey_challenges",
    "search_entries",
    "socket_connections",
}


def test_deleting_a_user_cascades_to_every_table(app):
    unreached_tables = {
        table.name for table in Base.metadata.sorted_tables if not is_user_table(table)
    }

    assert unreached_tables == TABLES_WITHOUT_USER


def test_export_covers_every_table(app):
    omitted_tables = set(Base.metadata.tables) - {table.name for table in list_exported_tables()}

    assert omitted_tables == TABLES_WITHOUT_USER | TABLES_WITHOUT_USER_CONTENT | TABLES_IN_MBOX


def test_every_encrypted_column_is_exported_or_is_a_credential(app):
    omitted_columns = {
        column.name
        for table in list_exported_tables()
        for column in table.columns
        if isinstance(column.type, EncryptedText) and not is_exported_column(column)
    }

    assert {name for name in omitted_columns if not SECRET_COLUMN_PATTERN.search(name)} == {
        "content_key"
    }
