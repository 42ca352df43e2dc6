"""The commands of an authenticated IMAP session, on IMAPClient."""

import time
from collections.abc import Iterator, Sequence
from contextlib import suppress

from imapclient import imap_utf7
from imapclient.exceptions import IMAPClientError

from courlis.adapters.imap_client import PinnedClient
from courlis.adapters.imap_errors import convert_imap_errors
from courlis.adapters.imap_fetch_parser import FetchItems
from courlis.adapters.imap_responses import (
    parse_flags,
    parse_folder,
    parse_overview,
    parse_sections,
)
from courlis.service_interfaces.imap import (
    FolderStatus,
    ImapFlag,
    MessageFlags,
    MessageOverview,
    RemoteFolder,
)

UNSELECTABLE_ATTRIBUTES = {"\\noselect", "\\nonexistent"}
# SEARCH returns every UID on one line. imaplib refuses 1 MB, and parsing it takes much memory.
SEARCH_WINDOW_SIZE = 10_000
# NAT gateways and some providers drop a silent connection well before RFC 2177's 29 minutes.
IDLE_RENEWAL_SECONDS = 240


class ImapClientSession:
    def __init__(self, client: PinnedClient) -> None:
        self.client = client
        self.selected_message_count = 0
        self.is_idling = False
        self.flag_items = ["FLAGS", "X-GM-LABELS"] if self.has_labels() else ["FLAGS"]
        if client.has_capability("CONDSTORE") and client.has_capability("ENABLE"):
            client.enable("CONDSTORE")

    def log_out(self) -> None:
        if not self.is_idling:
            with suppress(IMAPClientError, OSError):
                self.client.logout()

    def has_labels(self) -> bool:
        return bool(self.client.has_capability("X-GM-EXT-1"))

    @convert_imap_errors()
    def list_folders(self) -> list[RemoteFolder]:
        folders = [parse_folder(*entry) for entry in self.client.list_folders()]
        return [folder for folder in folders if not folder.attributes & UNSELECTABLE_ATTRIBUTES]

    @convert_imap_errors()
    def create_folder(self, name: str) -> str:
        namespaces = self.client.has_capability("NAMESPACE") and self.client.namespace().personal
        path = f"{namespaces[0][0]}{name}" if namespaces else name
        self.client.create_folder(path)
        self.client.subscribe_folder(path)
        return path

    @convert_imap_errors()
    def select_folder(self, path: str, *, writable: bool = False) -> FolderStatus:
        response = self.client.select_folder(path, readonly=not writable)
        self.selected_message_count = response[b"EXISTS"]
        has_condstore = self.client.has_capability("CONDSTORE")
        return FolderStatus(
            uid_validity=response[b"UIDVALIDITY"],
            uid_next=response.get(b"UIDNEXT") or max(self.search_uids("ALL"), default=0) + 1,
            message_count=self.selected_message_count,
            highest_modseq=response.get(b"HIGHESTMODSEQ") if has_condstore else None,
        )

    @convert_imap_errors()
    def search_uids(self, *criteria: str) -> set[int]:
        if 0 < self.selected_message_count <= SEARCH_WINDOW_SIZE:
            return set(self.client.search(list(criteria)))
        uids: set[int] = set()
        # An expunge only lowers sequence numbers, so descending windows miss no message.
        for last_number in range(self.selected_message_count, 0, -SEARCH_WINDOW_SIZE):
            first_number = max(last_number - SEARCH_WINDOW_SIZE + 1, 1)
            uids.update(self.client.search([f"{first_number}:{last_number}", *criteria]))
        return uids

    @convert_imap_errors()
    def search_uid_range(self, first_uid: int, last_uid: int) -> set[int]:
        criteria = ["UID", f"{first_uid}:{last_uid}"]
        if last_uid - first_uid < SEARCH_WINDOW_SIZE:
            return set(self.client.search(criteria))
        return self.search_uids(*criteria)

    def search_label(self, label: str) -> set[int]:
        return self.search_uids("X-GM-LABELS", imap_utf7.encode(label).decode())

    def fetch_items(self, uids: Sequence[int], item_names: Sequence[str]) -> dict[int, FetchItems]:
        response = self.client.fetch_items(",".join(map(str, uids)), item_names) if uids else {}
        return {uid: response[uid] for uid in uids if uid in response}

    @convert_imap_errors()
    def fetch_flags(self, uids: Sequence[int]) -> dict[int, MessageFlags]:
        response = self.fetch_items(uids, self.flag_items)
        return {uid: parse_flags(items) for uid, items in response.items()}

    @convert_imap_errors()
    def fetch_changed_flags(self, since_modseq: int) -> dict[int, MessageFlags]:
        if not self.selected_message_count:
            return {}
        response = self.client.fetch_items("1:*", self.flag_items, f"(CHANGEDSINCE {since_modseq})")
        return {uid: parse_flags(items) for uid, items in response.items()}

    @convert_imap_errors()
    def fetch_overviews(
        self, uids: Sequence[int], header_names: Sequence[str], *, with_structure: bool = True
    ) -> list[MessageOverview]:
        header_item = f"BODY.PEEK[HEADER.FIELDS ({' '.join(header_names)})]"
        item_names = [*self.flag_items, "INTERNALDATE", header_item]
        if with_structure:
            item_names.append("BODYSTRUCTURE")
        return [
            parse_overview(uid, items)
            for uid, items in self.fetch_items(uids, item_names).items()
            # An unsolicited flag update has no INTERNALDATE.
            if b"INTERNALDATE" in items
        ]

    @convert_imap_errors()
    def fetch_parts(
        self, uids: Sequence[int], part_numbers: Sequence[str], *, length: int, offset: int = 0
    ) -> dict[int, dict[str, bytes]]:
        item_names = [f"BODY.PEEK[{number}]<{offset}.{length}>" for number in part_numbers]
        response = self.fetch_items(uids, item_names)
        return {uid: parse_sections(items) for uid, items in response.items()}

    @convert_imap_errors()
    def set_flag(self, uids: Sequence[int], flag: ImapFlag, is_set: bool) -> None:
        store_flags = self.client.add_flags if is_set else self.client.remove_flags
        store_flags(uids, [flag.value], silent=True)

    @convert_imap_errors()
    def set_label(self, uids: Sequence[int], label: str, is_set: bool) -> None:
        if label.startswith("\\"):
            self.client.store_system_label(uids, label, is_set)
        elif is_set:
            self.client.add_gmail_labels(uids, [label], silent=True)
        else:
            self.client.remove_gmail_labels(uids, [label], silent=True)

    @convert_imap_errors()
    def copy_messages(self, uids: Sequence[int], destination_path: str) -> None:
        self.client.copy(uids, destination_path)

    @convert_imap_errors()
    def move_messages(self, uids: Sequence[int], destination_path: str) -> None:
        if self.client.has_capability("MOVE"):
            self.client.move(uids, destination_path)
            return
        self.copy_messages(uids, destination_path)
        self.set_flag(uids, ImapFlag.DELETED, True)
        # A plain EXPUNGE would also erase messages that another client only marked as deleted.
        if self.client.has_capability("UIDPLUS"):
            self.client.uid_expunge(uids)

    @convert_imap_errors()
    def erase_messages(self, uids: Sequence[int]) -> None:
        self.set_flag(uids, ImapFlag.DELETED, True)
        if self.client.has_capability("UIDPLUS"):
            self.client.uid_expunge(uids)
        else:
            self.client.expunge()

    @convert_imap_errors()
    def append_message(self, path: str, raw_message: bytes) -> None:
        self.client.append(path, raw_message, [ImapFlag.SEEN.value])

    def watch_folder(self, timeout_seconds: float) -> Iterator[bool]:
        if not self.client.has_capability("IDLE"):
            return
        self.is_idling = True
        with convert_imap_errors():
            while True:
                self.client.idle()
                yield True
                renewal_time = time.monotonic() + IDLE_RENEWAL_SECONDS
                while time.monotonic() < renewal_time:
                    responses = self.client.idle_check(timeout_seconds)
                    yield any(response[0] != b"OK" for response in responses)
                self.client.idle_done()
