"""Decoding mail text as browsers do, so that ISO-8859-1 includes the Windows-1252 characters."""

import charset_normalizer
import webencodings

# Labels that mail uses and the WHATWG Encoding Standard lacks or disables.
MAIL_ONLY_CODECS = {
    "utf-7": "utf_7",
    "unicode-1-1-utf-7": "utf_7",
    "iso-2022-kr": "iso2022_kr",
    "hz-gb-2312": "hz",
    "cp850": "cp850",
    "cp932": "cp932",
    "cp949": "cp949",
}
# WHATWG encodings that have no Python codec.
PSEUDO_ENCODINGS = ("replacement", "x-user-defined")
UNDECLARED_CODECS = ["utf_8", "cp1252"]


def find_codec_name(content: bytes, charset: str) -> str:
    if charset in MAIL_ONLY_CODECS:
        return MAIL_ONLY_CODECS[charset]
    encoding = webencodings.lookup(charset)
    # IMAP servers report us-ascii for a part that declares no charset.
    if charset != "us-ascii" and encoding and encoding.name not in PSEUDO_ENCODINGS:
        return str(encoding.codec_info.name)
    if content.isascii():
        return "ascii"
    match = charset_normalizer.from_bytes(content, cp_isolation=UNDECLARED_CODECS).best()
    return match.encoding if match else "utf_8"


def decode_text(content: bytes, charset: str = "") -> str:
    """Return text that PostgreSQL can store: no NUL and no lone surrogate."""
    codec_name = find_codec_name(content, charset.lower().strip())
    if codec_name == "iso2022_jp":
        # Mail uses NEC characters such as № and ①, which Python has only in JIS X 0213.
        content = content.replace(b"\x1b$B", b"\x1b$(Q").replace(b"\x1b(J", b"\x1b(B")
        codec_name = "iso2022_jp_2004"
    text = content.decode(codec_name, errors="replace").removeprefix("\ufeff")
    # Searching for a character is much faster than replacing one that is absent.
    if "\x00" in text:
        text = text.replace("\x00", "")
    # Only the UTF-7 decoder lets a lone surrogate through.
    return text.encode(errors="replace").decode() if codec_name == "utf_7" else text
