from sqlalchemy import Column, select, update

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
    (id_column,) = column.table.primary_key
    row_ids = db.session.scalars(select(id_column).where(column.is_not(None))).all()
    for row_id in row_ids:
        value = db.session.scalar(select(column).where(id_column == row_id).with_for_update())
        db.session.execute(update(column.table).where(id_column == row_id).values({column: value}))
        db.session.commit()
    return len(row_ids)
