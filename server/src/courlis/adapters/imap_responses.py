"""Conversion of parsed responses to the types of the IMAP interface."""

from collections.abc import Sequence
from itertools import takewhile

from imapclient import imap_utf7

from courlis.adapters.imap_fetch_parser import FetchItems, Value
from courlis.mail.headers import parse_date
from courlis.service_interfaces.imap import (
    INBOX_PATH,
    BodyPart,
    MessageFlags,
    MessageOverview,
    RemoteFolder,
)

MAX_STRUCTURE_DEPTH = 100
LABEL_ALIASES = {b"\\Drafts": b"\\Draft"}


def read_bytes(value: Value) -> bytes:
    return value if isinstance(value, bytes) else b""


def read_list(value: Value) -> list[Value]:
    return value if isinstance(value, list) else []


def read_text(value: Value) -> str:
    return read_bytes(value).decode(errors="replace").replace("\x00", "")


def parse_folder(attributes: Sequence[bytes], delimiter: bytes | None, path: str) -> RemoteFolder:
    return RemoteFolder(
        path=INBOX_PATH if path.upper() == INBOX_PATH else path,
        segments=path.split(read_text(delimiter)) if delimiter else [path],
        attributes=frozenset(read_text(attribute).lower() for attribute in attributes),
    )


def parse_flags(items: FetchItems) -> MessageFlags:
    flags = {read_bytes(flag).lower() for flag in read_list(items.get(b"FLAGS"))}
    labels = map(read_bytes, read_list(items.get(b"X-GM-LABELS")))
    return MessageFlags(
        unread=b"\\seen" not in flags,
        starred=b"\\flagged" in flags,
        is_deleted=b"\\deleted" in flags,
        is_draft=b"\\draft" in flags,
        labels=[imap_utf7.decode(LABEL_ALIASES.get(label, label)) for label in labels],
    )


def parse_parameters(values: Value) -> dict[str, bytes]:
    if not isinstance(values, list):
        return {}
    pairs = zip(values[::2], values[1::2], strict=False)
    return {read_text(name).lower(): read_bytes(value) for name, value in pairs}


def parse_single_part(fields: Sequence[Value], number: str) -> BodyPart:
    """Parse `body-type-1part` of RFC 3501, whose trailing fields are optional."""
    get_field = dict(enumerate(fields)).get
    content_type = f"{read_text(get_field(0))}/{read_text(get_field(1))}".lower()
    # The disposition's index depends on the media type. It is the first pair after the size.
    pairs = (field for field in fields[7:] if isinstance(field, list) and len(field) == 2)
    disposition, disposition_parameters = next(pairs, (None, None))
    size = read_bytes(get_field(6))
    return BodyPart(
        number=number,
        content_type=content_type,
        parameters=parse_parameters(get_field(2)),
        content_id=read_text(get_field(3)).strip("<> "),
        transfer_encoding=read_text(get_field(5)).lower().strip(),
        size=int(size) if size.isdigit() else 0,
        disposition=read_text(disposition).lower(),
        disposition_parameters=parse_parameters(disposition_parameters),
    )


def parse_structure(fields: Sequence[Value], indexes: tuple[int, ...] = ()) -> BodyPart:
    number = ".".join(map(str, indexes))
    children = list(takewhile(bool, map(read_list, fields)))
    if not children:
        return parse_single_part(fields, number or "1")
    subtype = fields[len(children)] if len(fields) > len(children) else None
    if len(indexes) >= MAX_STRUCTURE_DEPTH:
        children = []
    return BodyPart(
        number=number,
        content_type=f"multipart/{read_text(subtype).lower()}",
        children=[
            parse_structure(child, (*indexes, index)) for index, child in enumerate(children, 1)
        ],
    )


def parse_sections(items: FetchItems) -> dict[str, bytes]:
    """Return the content of each `BODY[section]<offset>` item by section."""
    return {
        read_text(name).removeprefix("BODY[").partition("]")[0]: read_bytes(content)
        for name, content in items.items()
        if name.startswith(b"BODY[")
    }


def parse_overview(uid: int, items: FetchItems) -> MessageOverview:
    structure = read_list(items.get(b"BODYSTRUCTURE"))
    return MessageOverview(
        uid=uid,
        flags=parse_flags(items),
        received_at=parse_date(read_text(items[b"INTERNALDATE"])),
        raw_headers=b"".join(parse_sections(items).values()),
        structure=parse_structure(structure) if structure else None,
    )
