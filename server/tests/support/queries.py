from contextlib import contextmanager

from sqlalchemy import event, func, select

from courlis.core.database import db


def count_rows(model):
    return db.session.scalar(select(func.count()).select_from(model))


def get_only_row(model):
    return db.session.scalars(select(model)).one()


@contextmanager
def record_statements():
    """Yield a list that collects the SQL statements executed inside the block."""
    statements = []

    def record_statement(statement, **_details):
        statements.append(statement)

    event.listen(db.engine, "before_cursor_execute", record_statement, named=True)
    try:
        yield statements
    finally:
        event.remove(db.engine, "before_cursor_execute", record_statement)
