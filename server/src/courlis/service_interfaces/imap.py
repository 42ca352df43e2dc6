from collections.abc import Iterator, Mapping, Sequence
from contextlib import AbstractContextManager
from dataclasses import dataclass, field
from datetime import datetime
from enum import StrEnum
from typing import Protocol

from courlis.service_interfaces.mail_server import (
    ConnectionStep,
    MailConnectionError,
    MailServerLogin,
)

INBOX_PATH = "INBOX"


class ImapCommandError(MailConnectionError):
    """The server refused one command, or its response is malformed. The session is still open."""

    def __init__(self, message: str) -> None:
        super().__init__(ConnectionStep.CONNECT, message)


class ImapFlag(StrEnum):
    SEEN = "\\Seen"
    FLAGGED = "\\Flagged"
    DELETED = "\\Deleted"


@dataclass(frozen=True)
class RemoteFolder:
    path: str
    # The levels of `path`, split at the server's hierarchy delimiter.
    segments: Sequence[str]
    # LIST attributes in lower case, such as `\sent`.
    attributes: frozenset[str]


@dataclass(frozen=True)
class FolderStatus:
    uid_validity: int
    uid_next: int
    message_count: int
    # None without CONDSTORE.
    highest_modseq: int | None


@dataclass(frozen=True)
class MessageFlags:
    unread: bool
    starred: bool
    is_deleted: bool
    is_draft: bool
    labels: Sequence[str]


@dataclass(kw_only=True, slots=True)
class BodyPart:
    """A node of BODYSTRUCTURE. Names and tokens are in lower case; parameter values are raw."""

    number: str
    content_type: str
    parameters: Mapping[str, bytes] = field(default_factory=dict)
    children: Sequence["BodyPart"] = ()
    content_id: str = ""
    transfer_encoding: str = ""
    size: int = 0
    disposition: str = ""
    disposition_parameters: Mapping[str, bytes] = field(default_factory=dict)


@dataclass(frozen=True)
class MessageOverview:
    uid: int
    flags: MessageFlags
    received_at: datetime | None
    raw_headers: bytes
    # None if the server cannot describe the message.
    structure: BodyPart | None


class ImapSession(Protocol):
    """An authenticated session. UIDs refer to the selected folder.

    Every method raises MailConnectionError if the connection fails or the server throttles it.
    """

    def has_labels(self) -> bool:
        """Return whether the server presents Gmail labels as folders."""

    def list_folders(self) -> list[RemoteFolder]:
        """Return the selectable folders."""

    def create_folder(self, name: str) -> str:
        """Create `name` at the top of the personal namespace and return its path."""

    def select_folder(self, path: str, *, writable: bool = False) -> FolderStatus: ...

    def search_uids(self, *criteria: str) -> set[int]: ...

    def search_uid_range(self, first_uid: int, last_uid: int) -> set[int]: ...

    def search_label(self, label: str) -> set[int]: ...

    def fetch_flags(self, uids: Sequence[int]) -> dict[int, MessageFlags]: ...

    def fetch_changed_flags(self, since_modseq: int) -> dict[int, MessageFlags]: ...

    def fetch_overviews(
        self, uids: Sequence[int], header_names: Sequence[str], *, with_structure: bool = True
    ) -> list[MessageOverview]: ...

    def fetch_parts(
        self, uids: Sequence[int], part_numbers: Sequence[str], *, length: int, offset: int = 0
    ) -> dict[int, dict[str, bytes]]:
        """Return at most `length` encoded bytes of each part, by UID and part number."""

    def set_flag(self, uids: Sequence[int], flag: ImapFlag, is_set: bool) -> None: ...

    def set_label(self, uids: Sequence[int], label: str, is_set: bool) -> None: ...

    def copy_messages(self, uids: Sequence[int], destination_path: str) -> None: ...

    def move_messages(self, uids: Sequence[int], destination_path: str) -> None: ...

    def erase_messages(self, uids: Sequence[int]) -> None:
        """Without UIDPLUS, this also erases the folder's other messages marked as deleted."""

    def append_message(self, path: str, raw_message: bytes) -> None:
        """Store `raw_message` in `path`, marked as read."""

    def watch_folder(self, timeout_seconds: float) -> Iterator[bool]:
        """Enter IDLE and yield True, then yield whether the folder changed, at least once per
        `timeout_seconds`. Yield nothing if the server lacks IDLE. No command can follow.
        """


class ImapConnector(Protocol):
    def connect(self, login: MailServerLogin) -> AbstractContextManager[ImapSession]:
        """Open a session over verified TLS, or raise MailConnectionError."""
