"""Conversion of IMAPClient's parsed responses to the types of the IMAP interface."""

from collections.abc import Sequence
from typing import Any

from imapclient import imap_utf7

from courlis.service_interfaces.imap import (
    INBOX_PATH,
    BodyPart,
    MessageFlags,
    MessageOverview,
    RemoteFolder,
)

FetchItems = dict[bytes, Any]

MAX_STRUCTURE_DEPTH = 100
LABEL_ALIASES = {b"\\Drafts": b"\\Draft"}


def read_bytes(atom: object) -> bytes:
    """IMAPClient returns NIL as None and an unquoted run of digits as an int."""
    if isinstance(atom, int):
        return str(atom).encode()
    return atom if isinstance(atom, bytes) else b""


def read_text(atom: object) -> str:
    return read_bytes(atom).decode(errors="replace").replace("\x00", "")


def parse_folder(attributes: Sequence[bytes], delimiter: bytes | None, path: str) -> RemoteFolder:
    return RemoteFolder(
        path=INBOX_PATH if path.upper() == INBOX_PATH else path,
        segments=path.split(read_text(delimiter)) if delimiter else [path],
        attributes=frozenset(read_text(attribute).lower() for attribute in attributes),
    )


def parse_flags(items: FetchItems) -> MessageFlags:
    flags = {read_bytes(flag).lower() for flag in items.get(b"FLAGS") or ()}
    labels = map(read_bytes, items.get(b"X-GM-LABELS") or ())
    return MessageFlags(
        unread=b"\\seen" not in flags,
        starred=b"\\flagged" in flags,
        is_deleted=b"\\deleted" in flags,
        is_draft=b"\\draft" in flags,
        labels=[imap_utf7.decode(LABEL_ALIASES.get(label, label)) for label in labels],
    )


def parse_parameters(atoms: object) -> dict[str, bytes]:
    if not isinstance(atoms, tuple):
        return {}
    pairs = zip(atoms[::2], atoms[1::2], strict=False)
    return {read_text(name).lower(): read_bytes(value) for name, value in pairs}


def parse_single_part(fields: Sequence[Any], number: str) -> BodyPart:
    """Parse `body-type-1part` of RFC 3501, whose trailing fields are optional."""
    get_field = dict(enumerate(fields)).get
    content_type = f"{read_text(get_field(0))}/{read_text(get_field(1))}".lower()
    # The disposition's index depends on the media type. It is the first pair after the size.
    pairs = (field for field in fields[7:] if isinstance(field, tuple) and len(field) == 2)
    disposition, disposition_parameters = next(pairs, (None, None))
    size = get_field(6)
    return BodyPart(
        number=number,
        content_type=content_type,
        parameters=parse_parameters(get_field(2)),
        content_id=read_text(get_field(3)).strip("<> "),
        transfer_encoding=read_text(get_field(5)).lower().strip(),
        size=size if isinstance(size, int) else 0,
        disposition=read_text(disposition).lower(),
        disposition_parameters=parse_parameters(disposition_parameters),
    )


def parse_structure(fields: Sequence[Any], indexes: tuple[int, ...] = ()) -> BodyPart:
    number = ".".join(map(str, indexes))
    if not isinstance(fields[0], list):
        return parse_single_part(fields, number or "1")
    children = fields[0] if len(indexes) < MAX_STRUCTURE_DEPTH else []
    return BodyPart(
        number=number,
        content_type=f"multipart/{read_text(fields[1]).lower()}",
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
    structure = items.get(b"BODYSTRUCTURE")
    return MessageOverview(
        uid=uid,
        flags=parse_flags(items),
        received_at=items[b"INTERNALDATE"],
        raw_headers=b"".join(parse_sections(items).values()),
        structure=parse_structure(structure) if structure else None,
    )
