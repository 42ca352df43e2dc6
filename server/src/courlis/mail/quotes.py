"""Detection of the quoted history in a reply, from the lines of its text."""

import re
from collections.abc import Sequence

MAX_ATTRIBUTION_LINE_COUNT = 3
MAX_ATTRIBUTION_LENGTH = 300
HEADER_BLOCK_LINE_COUNT = 8
# A travel itinerary also has From, To and Date.
ITINERARY_FIELD_COUNT = 3
# A client that wraps a quoted line of this length may leave the remainder without its prefix.
MIN_WRAPPED_LINE_LENGTH = 60

WROTE_PATTERN = re.compile(
    r"\b(wrote|a écrit|schrieb|escribió|ha scritto|escreveu|schreef|geschreven|skrev|kirjoitti"
    r"|napisał|pisze|napsal|napísal|a scris|írta|yazdı|έγραψε|написа[лв]\w?|пишет|пише|đã viết)\b"
    r"|写道|寫道|작성|書きました|のメール|كتب",
    re.IGNORECASE,
)
DATE_PATTERN = re.compile(r"(?<!\d)(19|20)\d\d(?!\d)|\d{1,2}[/.-]\d{1,2}[/.-]\d\d")
# Windows surrounds each number of a date with left-to-right marks.
TIME_PATTERN = re.compile(r"\d\u200e?[:.h]\u200e?\d\d")
ADDRESS_END_PATTERN = re.compile(r"@[\w.-]+\s*[>)\]]*\s*[:：]$")
SEPARATOR_PATTERN = re.compile(
    r"\*?[-_=]{2,}\s*(original message|reply message|message d['’]origine|(mail|message) original"
    r"|ursprüngliche nachricht|original-?nachricht|mensaje original|messaggio originale"
    r"|mensagem original|oorspronkelijk bericht|oprindelig meddelelse|ursprungligt meddelande"
    r"|opprinnelig melding|alkuperäinen viesti|wiadomość oryginalna|исходное сообщение"
    r"|antwort nachricht|oprindelig besked|původní (e.mail|zpráva)"
    rf"|原始邮件|元のメッセージ|원본 메시지|\w.*({WROTE_PATTERN.pattern}))\s*[-_=]{{2,}}\*?",
    re.IGNORECASE,
)
FORWARD_PATTERN = re.compile(
    r"[-\s]*(begin |début du )?(forwarded message|(message|mail) (transféré|réexpédié)"
    r"|weitergeleitete nachricht|mensaje reenviado|messaggio inoltrato|mensagem encaminhada"
    r"|doorgestuurd bericht)[-:\s]*",
    re.IGNORECASE,
)
FROM_LABELS = "from|de|von|van|da|fra|från|od|lähettäjä|от|发件人|寄件者|差出人|보낸 사람"
SENT_LABELS = (
    "sent|envoyé|envoyé le|gesendet|verzonden|enviad[oa]( el| em)?|inviato|sendt|skickat|wysłano"
    "|lähetetty|отправлено|发送时间|送信日時|보낸 날짜"
)
OTHER_LABELS = (
    "to|cc|subject|à|pour|objet|sujet|an|betreff|aan|onderwerp|para|asunto|assunto|a|oggetto"
    "|till?|emne|ämne|do|temat|vastaanottaja|aihe|кому|тема|收件人|主题|宛先|件名|받는 사람|제목"
    "|komu|předmět|date|datum|fecha|data|dato|дата|日期"
)
# The lookahead spares most lines the comparison with every label.
HEADER_PATTERN = re.compile(
    r"(?=[^:：]*+[:：])"
    rf"\*?(?:(?P<sender>{FROM_LABELS})|(?P<sent>{SENT_LABELS})|{OTHER_LABELS})\s*\*?[:：]",
    re.IGNORECASE,
)
# A blank line or a horizontal rule, which may hold a title.
RULE_PATTERN = re.compile(r"([-_=]{5,}+(\D{1,40}[-_=]{5})?)?")


def is_quoted(line: str) -> bool:
    return line.startswith(">")


def is_attribution(text: str) -> bool:
    """Return whether `text` has the form "On <date>, <sender> wrote:" in any language."""
    if len(text) > MAX_ATTRIBUTION_LENGTH or not text.endswith((":", "：")):
        return False
    has_date = bool(DATE_PATTERN.search(text))
    if WROTE_PATTERN.search(text):
        return has_date or "@" in text or bool(TIME_PATTERN.search(text))
    has_time_or_brackets = bool(TIME_PATTERN.search(text)) or "<" in text
    return has_date and has_time_or_brackets and bool(ADDRESS_END_PATTERN.search(text))


def find_attribution_start(lines: Sequence[str], end_index: int) -> int | None:
    """Return the first line of the attribution, possibly wrapped, that ends at `end_index`."""
    if not lines[end_index].endswith((":", "：")):
        return None
    start_index = None
    for index in range(end_index, max(end_index - MAX_ATTRIBUTION_LINE_COUNT, -1), -1):
        if not lines[index]:
            break
        text = " ".join(lines[index : end_index + 1])
        if is_attribution(text):
            if DATE_PATTERN.search(text):
                return index
            start_index = index if start_index is None else start_index
    return start_index


def is_header_block(lines: Sequence[str], index: int) -> bool:
    """Return whether a block such as "From: … Sent: … To: …" starts at `index`."""
    if not HEADER_PATTERN.match(lines[index]):
        return False
    block = lines[index : index + HEADER_BLOCK_LINE_COUNT]
    headers = [header for line in block if (header := HEADER_PATTERN.match(line))]
    if len(headers) == 1 or not any(header["sender"] for header in headers):
        return False
    return len(headers) > ITINERARY_FIELD_COUNT or any(
        header["sent"] or "@" in header.string for header in headers
    )


def list_prefixed_blocks(lines: Sequence[str]) -> list[range]:
    """Return the runs of lines that start with ">". Blank lines do not end a run."""
    blocks: list[range] = []
    is_block_open = False
    for index, line in enumerate(lines):
        if is_quoted(line):
            start_index = blocks.pop().start if is_block_open else index
            blocks.append(range(start_index, index + 1))
            is_block_open = True
        elif line and is_block_open:
            is_block_open = is_wrapped_remainder(lines, index)
    return blocks


def is_wrapped_remainder(lines: Sequence[str], index: int) -> bool:
    return (
        len(lines[index - 1]) >= MIN_WRAPPED_LINE_LENGTH
        and lines[index][0].islower()
        and any(map(is_quoted, lines[index + 1 : index + 2]))
    )


def find_trailing_block(lines: Sequence[str]) -> range:
    blocks = list_prefixed_blocks(lines)
    return blocks[-1] if blocks and not any(lines[blocks[-1].stop :]) else range(0)


def find_attributed_quote(lines: Sequence[str], attribution: range) -> range:
    first_line = next(filter(None, lines[attribution.stop :]), "")
    if not is_quoted(first_line):
        return range(attribution.start, len(lines))
    blocks = [block for block in list_prefixed_blocks(lines) if block.stop > attribution.stop]
    if len(blocks) == 1:
        return range(attribution.start, blocks[0].stop)
    # The sender answered between the quoted passages, which are needed to read the answers.
    return find_trailing_block(lines)


def find_history(lines: Sequence[str]) -> range:
    for index, line in enumerate(lines):
        if not line or len(line) > MAX_ATTRIBUTION_LENGTH:
            continue
        if FORWARD_PATTERN.fullmatch(line.lstrip(">")):
            return range(0)
        if SEPARATOR_PATTERN.fullmatch(line) or is_header_block(lines, index):
            return range(index, len(lines))
        if (start_index := find_attribution_start(lines, index)) is not None:
            return find_attributed_quote(lines, range(start_index, index + 1))
    return find_trailing_block(lines)


def find_quote_range(lines: Sequence[str]) -> range:
    """Return the indexes of the stripped `lines` to fold. It never covers the whole message."""
    history = find_history(lines)
    start_index = history.start
    while start_index > 0 and RULE_PATTERN.fullmatch(lines[start_index - 1]):
        start_index -= 1
    has_reply = any(lines[:start_index]) or any(lines[history.stop :])
    return range(start_index, history.stop) if has_reply else range(0)


def remove_quoted_text(text: str) -> str:
    """Return what the sender wrote, without the history that they quoted."""
    lines = text.splitlines()
    quote_range = find_quote_range([line.strip() for line in lines])
    if not quote_range:
        return text
    return "\n".join(lines[: quote_range.start] + lines[quote_range.stop :]).strip()
