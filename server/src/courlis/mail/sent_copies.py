"""The provider's copy of a message that Courlis sent."""

from sqlalchemy.dialects.postgresql import insert

from courlis.core.database import db
from courlis.mail.folder_roles import find_role_path, get_default_folder_name
from courlis.mail.models import FolderRole, Message, ThreadReference
from courlis.mail.thread_merging import merge_threads
from courlis.mail.thread_summaries import refresh_threads
from courlis.mailboxes.credentials import get_imap_login
from courlis.mailboxes.models import Mailbox, MailboxKind
from courlis.service_interfaces.imap import ImapSession
from courlis.service_interfaces.services import get_services

# Holds Message.id, which identifies a Sent copy whose Message-ID the provider replaced.
COURLIS_ID_HEADER = "X-Courlis-Message-Id"


def ensure_sent_path(session: ImapSession) -> str:
    path = find_role_path(session.list_folders(), FolderRole.SENT)
    return path or session.create_folder(get_default_folder_name(FolderRole.SENT))


def file_sent_copy(mailbox: Mailbox, message_id_header: str, raw_message: bytes) -> None:
    """Append `raw_message` to Sent unless it is there, or raise MailConnectionError.

    Google and Microsoft always file their own copy. Other servers may do so a few seconds after
    the submission, so call this after a delay. Repeating the call is safe.
    """
    if mailbox.kind != MailboxKind.IMAP:
        return
    with get_services().imap_connector.connect(get_imap_login(mailbox)) as session:
        if session.has_labels():
            return
        path = ensure_sent_path(session)
        session.select_folder(path)
        if not session.search_uids("HEADER", "Message-ID", f"<{message_id_header}>"):
            session.append_message(path, raw_message)


def record_rewritten_message_id(message: Message, rewritten_message_id: str) -> None:
    """Record the Message-ID that the provider substituted, which is the one that replies cite."""
    if rewritten_message_id == message.message_id_header:
        return
    message.rewritten_message_id = rewritten_message_id
    reference = insert(ThreadReference).values(
        mailbox_id=message.mailbox_id,
        message_id_header=rewritten_message_id,
        thread_id=message.thread_id,
    )
    db.session.execute(reference.on_conflict_do_nothing())
    # A reply that was synced first has started a thread of its own.
    cited_thread_id = db.session.get_one(
        ThreadReference, (message.mailbox_id, rewritten_message_id)
    ).thread_id
    if cited_thread_id != message.thread_id:
        thread_ids = {cited_thread_id, message.thread_id}
        merge_threads(thread_ids)
        refresh_threads(thread_ids)
