from sqlalchemy import Column, select, tuple_, update

from courlis.core.database import Base, db
from courlis.core.encryption import EncryptedText


def list_encrypted_columns() -> list[Column[str]]:
    return [
        column
        for table in Base.metadata.sorted_tables
        for column in table.columns
        if isinstance(column.type, EncryptedText)
    ]


def reencrypt_column(column: Column[str]) -> int:
    """Rewrite each value in its own transaction, so that the server can keep running."""
    key_columns = column.table.primary_key
    keys = db.session.execute(select(*key_columns).where(column.is_not(None))).all()
    for key in keys:
        has_key = tuple_(*key_columns) == tuple(key)
        value = db.session.scalar(select(column).where(has_key).with_for_update())
        db.session.execute(update(column.table).where(has_key).values({column: value}))
        db.session.commit()
    return len(keys)
