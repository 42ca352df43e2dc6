from courlis.core.database import Base
from courlis.privacy.user_tables import is_user_table, list_exported_tables

# A sign-in code precedes its account, and is purged within an hour of its expiry.
TABLES_WITHOUT_USER = {"email_codes"}
TABLES_WITHOUT_USER_CONTENT = {
    "data_exports",
    "oauth_access_tokens",
    "oauth_flows",
    "passkey_challenges",
    "socket_connections",
}


def test_deleting_a_user_cascades_to_every_table(app):
    unreached_tables = {
        table.name for table in Base.metadata.sorted_tables if not is_user_table(table)
    }

    assert unreached_tables == TABLES_WITHOUT_USER


def test_export_covers_every_table(app):
    omitted_tables = set(Base.metadata.tables) - {table.name for table in list_exported_tables()}

    assert omitted_tables == TABLES_WITHOUT_USER | TABLES_WITHOUT_USER_CONTENT
