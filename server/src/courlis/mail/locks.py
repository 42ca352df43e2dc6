from uuid import UUID

from courlis.core.locks import acquire_transaction_lock


def lock_mail_storage(mailbox_id: UUID) -> None:
    """Serialise changes to the mailbox's folders, threads and flags until the next commit."""
    acquire_transaction_lock("storage", mailbox_id)
