"""Downloading headers, structure and text. Attachment bytes stay at the provider."""

import logging
from collections import defaultdict
from collections.abc import Callable, Iterable, Iterator, Sequence
from dataclasses import dataclass
from functools import partial
from typing import TypeVar

from courlis.mail.headers import parse_headers
from courlis.mail.message_parsing import (
    HEADER_NAMES,
    MAX_BODY_BYTES,
    ParsedMessage,
    list_required_parts,
    parse_message,
)
from courlis.mail.mime_parts import PLAIN_TYPE, iterate_single_parts
from courlis.service_interfaces.imap import (
    BodyPart,
    ImapCommandError,
    ImapSession,
    MessageFlags,
    MessageOverview,
)

Result = TypeVar("Result")

MAX_CHUNK_BYTES = 2 * 1024 * 1024
# Stands for the body of a message whose structure the server cannot describe.
UNSTRUCTURED_BODY = BodyPart(number="TEXT", content_type=PLAIN_TYPE, size=MAX_BODY_BYTES)

logger = logging.getLogger(__name__)


@dataclass(frozen=True)
class DownloadedMessage:
    uid: int
    flags: MessageFlags
    parsed: ParsedMessage


class MessageDownload:
    def __init__(self, overview: MessageOverview) -> None:
        self.overview = overview
        self.headers = parse_headers(overview.raw_headers)
        self.structure = overview.structure or UNSTRUCTURED_BODY
        self.part_lengths = list_required_parts(self.headers, self.structure)
        self.byte_count = sum(
            min(part.size, self.part_lengths.get(part.number, 0))
            for part in iterate_single_parts(self.structure)
        )

    def parse_contents(self, contents: dict[str, bytes]) -> DownloadedMessage:
        overview = self.overview
        try:
            parsed = parse_message(self.headers, self.structure, contents, overview.received_at)
        except Exception as error:
            # No message may stop a sync. The exception's text could quote the mail.
            logger.error("Parsing UID %d raised %s", overview.uid, type(error).__name__)
            headers = {name: self.headers.get(name, "") for name in ("subject", "message-id")}
            raw_body = {UNSTRUCTURED_BODY.number: b"\n".join(contents.values())}
            parsed = parse_message(headers, UNSTRUCTURED_BODY, raw_body, overview.received_at)
        return DownloadedMessage(overview.uid, overview.flags, parsed)


def fetch_readable(
    fetch: Callable[[Sequence[int]], Result], uids: Sequence[int]
) -> Iterator[Result]:
    """Yield the results of `fetch`, bisecting `uids` to leave out those that the server refuses."""
    try:
        yield fetch(uids)
    except ImapCommandError:
        if len(uids) > 1:
            yield from fetch_readable(fetch, uids[: len(uids) // 2])
            yield from fetch_readable(fetch, uids[len(uids) // 2 :])
        else:
            logger.warning("The server refused to fetch UIDs %s", uids)


def fetch_overviews(session: ImapSession, uids: Sequence[int]) -> Iterable[MessageOverview]:
    overviews: dict[int, MessageOverview] = {}
    for with_structure in (True, False):
        fetch = partial(
            session.fetch_overviews, header_names=HEADER_NAMES, with_structure=with_structure
        )
        for results in fetch_readable(fetch, sorted(set(uids) - overviews.keys())):
            overviews.update({overview.uid: overview for overview in results})
    return [overviews[uid] for uid in sorted(overviews)]


def download_chunk(
    session: ImapSession, downloads: Sequence[MessageDownload]
) -> list[DownloadedMessage]:
    """Fetch the text parts with one command for all the messages that need the same sections."""
    uids_by_request = defaultdict(list)
    for download in downloads:
        lengths = download.part_lengths
        for length in set(lengths.values()):
            part_numbers = tuple(number for number in lengths if lengths[number] == length)
            uids_by_request[part_numbers, length].append(download.overview.uid)
    contents: defaultdict[int, dict[str, bytes]] = defaultdict(dict)
    for (part_numbers, length), uids in uids_by_request.items():
        fetch = partial(session.fetch_parts, part_numbers=part_numbers, length=length)
        for results in fetch_readable(fetch, uids):
            for uid, parts in results.items():
                contents[uid].update(parts)
    return [
        download.parse_contents(contents.pop(download.overview.uid, {}))
        for download in downloads
        # Storing a message without the text that the server refused would prevent a retry.
        if download.overview.uid in contents or not download.part_lengths
    ]


def download_messages(
    session: ImapSession, uids: Sequence[int]
) -> Iterator[list[DownloadedMessage]]:
    """Yield the messages of the selected folder in chunks of bounded size."""
    chunk: list[MessageDownload] = []
    byte_count = 0
    for download in map(MessageDownload, fetch_overviews(session, uids)):
        if chunk and byte_count + download.byte_count > MAX_CHUNK_BYTES:
            yield download_chunk(session, chunk)
            chunk, byte_count = [], 0
        chunk.append(download)
        byte_count += download.byte_count
    if chunk:
        yield download_chunk(session, chunk)
