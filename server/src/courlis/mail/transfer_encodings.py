"""Incremental decoding of a MIME part's Content-Transfer-Encoding."""

import binascii
import re
from collections.abc import Iterable, Iterator
from contextlib import suppress
from string import ascii_letters, digits

NON_BASE64_BYTES = bytes(set(range(256)) - set(f"{ascii_letters}{digits}+/=".encode()))
UUENCODE_NAMES = ("x-uuencode", "uuencode", "x-uue", "uue")
UUENCODE_DATA_LINE_PATTERN = re.compile(rb"^[!-M][ -`]+(?=\r?$)", re.MULTILINE)
# A line of 76 characters and its CRLF hold 57 bytes.
BASE64_SIZE_RATIO = 57 / 78


def decode_base64_run(run: bytes) -> bytes:
    """Decode unpadded base64. One leftover character holds no whole byte."""
    return binascii.a2b_base64((run[:-1] if len(run) % 4 == 1 else run) + b"==")


def decode_base64(chunks: Iterable[bytes]) -> Iterator[bytes]:
    remainder = b""
    for chunk in chunks:
        # Some senders pad every line, so padding ends a run and not the content.
        *padded_runs, open_run = (remainder + chunk.translate(None, NON_BASE64_BYTES)).split(b"=")
        aligned_length = len(open_run) - len(open_run) % 4
        remainder = open_run[aligned_length:]
        yield b"".join(map(decode_base64_run, [*padded_runs, open_run[:aligned_length]]))
    yield decode_base64_run(remainder)


def align_to_lines(chunks: Iterable[bytes]) -> Iterator[bytes]:
    remainder = b""
    for chunk in chunks:
        lines, line_break, remainder = (remainder + chunk).rpartition(b"\n")
        yield lines + line_break
    yield remainder


def decode_uuencoded_lines(lines: bytes) -> bytes:
    content = bytearray()
    for line in UUENCODE_DATA_LINE_PATTERN.findall(lines):
        with suppress(binascii.Error):
            content += binascii.a2b_uu(line)
    return bytes(content)


def decode_chunks(chunks: Iterable[bytes], transfer_encoding: str | None) -> Iterator[bytes]:
    if transfer_encoding == "base64":
        return decode_base64(chunks)
    if transfer_encoding == "quoted-printable":
        return map(binascii.a2b_qp, align_to_lines(chunks))
    if transfer_encoding in UUENCODE_NAMES:
        return map(decode_uuencoded_lines, align_to_lines(chunks))
    return iter(chunks)


def estimate_decoded_size(encoded_size: int, transfer_encoding: str) -> int:
    return (
        round(encoded_size * BASE64_SIZE_RATIO) if transfer_encoding == "base64" else encoded_size
    )
