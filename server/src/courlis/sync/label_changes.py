"""Label changes that CONDSTORE does not report on All Mail, such as a renamed Gmail label."""

from courlis.mail.models import Folder, MessageLocation
from courlis.service_interfaces.imap import ImapSession
from courlis.sync.folder_changes import fetch_stored_flags
from courlis.sync.locations import LabelResolver, load_uids, update_locations


def sync_labels(session: ImapSession, folder: Folder) -> None:
    """Compare the members of each label whose counters changed. Only All Mail has labels."""
    changed_statuses = {}
    for label, label_folder in LabelResolver(folder).label_folders.items():
        status = session.select_folder(label_folder.path)
        if (status.uid_next, status.message_count) != (
            label_folder.uid_next,
            label_folder.message_count,
        ):
            changed_statuses[label, label_folder] = status
    if not changed_statuses:
        return
    if session.select_folder(folder.path).uid_validity != folder.uid_validity:
        return
    changed_uids: set[int] = set()
    for (label, label_folder), status in changed_statuses.items():
        has_label = MessageLocation.label_folder_ids.contains([label_folder.id])
        changed_uids |= session.search_label(label) ^ load_uids(folder, has_label)
        label_folder.uid_next = status.uid_next
        label_folder.message_count = status.message_count
    update_locations(folder, fetch_stored_flags(session, folder, changed_uids))
