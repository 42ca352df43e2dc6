"""Removing a mailbox. Deleting its mail can take a minute, so the mail is hidden until then."""

from collections.abc import Iterator
from functools import cache

from sqlalchemy import ColumnElement, event, exists, select
from sqlalchemy.orm import Mapper, ORMExecuteState, with_loader_criteria
from sqlalchemy.orm.interfaces import ORMOption

from courlis.auth.current_user import lock_user
from courlis.auth.models import User
from courlis.core.database import Base, db
from courlis.core.task_queue import enqueue_after_commit
from courlis.mailboxes.models import Mailbox
from courlis.mailboxes.selection import ensure_primary_mailbox
from courlis.oauth.grants import release_grant

HIDES_REMOVED_MAIL_KEY = "hides_removed_mail"


def remove_mailbox(mailbox: Mailbox) -> None:
    """Disconnect the mailbox and queue its deletion. The mail at the provider is untouched."""
    lock_user(mailbox.user)
    if mailbox.oauth_grant_id:
        release_grant(mailbox.oauth_grant_id)
    mailbox.secret = ""
    mailbox.is_active = mailbox.is_primary = False
    mailbox.is_removed = mailbox.user.has_removed_mailbox = True
    ensure_primary_mailbox(mailbox.user)
    enqueue_after_commit("default.delete_removed_mail")


def hide_removed_mail(user: User) -> None:
    """Make the session's queries skip the rows that will be deleted with a removed mailbox."""
    db.session.info[HIDES_REMOVED_MAIL_KEY] = user.has_removed_mailbox


@event.listens_for(db.session, "do_orm_execute")
def apply_removal_criteria(state: ORMExecuteState) -> None:
    if state.session.info.get(HIDES_REMOVED_MAIL_KEY) and state.is_select:
        state.statement = state.statement.options(*build_removal_criteria())


@cache
def build_removal_criteria() -> list[ORMOption]:
    conditions = [
        (mapper.class_, condition)
        for mapper in Base.registry.mappers
        for condition in iterate_removal_conditions(mapper)
    ]
    return [
        with_loader_criteria(model, ~condition, include_aliases=True, propagate_to_loaders=False)
        for model, condition in conditions
    ]


def iterate_removal_conditions(mapper: Mapper[Base]) -> Iterator[ColumnElement[bool]]:
    """Match the rows that cascade from a removed mailbox, directly or through one parent row."""
    if mapper.class_ is Mailbox:
        yield Mailbox.is_removed.expression
    mailboxes = Mailbox.__table__.alias()
    removed_ids = select(mailboxes.c.id).where(mailboxes.c.is_removed)
    for key in mapper.local_table.foreign_keys:
        parent = key.column.table.alias()
        mailbox_id = parent.c.get("id" if key.column.table is Mailbox.__table__ else "mailbox_id")
        if key.ondelete == "CASCADE" and mailbox_id is not None:
            parent_id = getattr(mapper.class_, key.parent.name)
            yield exists().where(parent.c.id == parent_id, mailbox_id.in_(removed_ids))
