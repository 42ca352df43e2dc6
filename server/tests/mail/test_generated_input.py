"""Generated input for the parsers that read what strangers send."""

from hypothesis import given
from hypothesis import strategies as st
from selectolax.lexbor import LexborHTMLParser

from courlis.mail.headers import parse_headers
from courlis.mail.message_parsing import HEADER_NAMES, parse_message
from courlis.mail.quotes import remove_quoted_text
from courlis.mail.sanitizing import sanitize_html
from courlis.service_interfaces.imap import BodyPart


def join_fragments(*fragments):
    return st.lists(st.sampled_from(fragments) | st.text(max_size=4), max_size=12).map("".join)


header_values = join_fragments(
    "<a@b.example>",
    "MAILER-DAEMON@b.example",
    "=?utf-8?b?",
    "?=",
    '"',
    "(",
    "31 Dec 9999 23:59 -2359",
)
html_texts = join_fragments(
    "<script>",
    "<svg>",
    "<math>",
    "<style>",
    "</p>",
    "<a href='javascript:",
    "<img onerror='",
    "'>",
    "<!--",
)
reply_texts = join_fragments(
    "\n", "> ", "On Monday, Alex wrote:", "From: ", "Sent: ", "-----", "Yes"
)


@given(
    st.dictionaries(st.sampled_from(list(HEADER_NAMES)), header_values),
    st.sampled_from(["text/plain", "text/html"]),
    st.binary(),
)
def test_any_message_gives_storable_text(values_by_header, content_type, body):
    raw_headers = "".join(f"{name}: {value}\r\n" for name, value in values_by_header.items())
    part = BodyPart(number="1", content_type=content_type, size=len(body))

    message = parse_message(parse_headers(raw_headers.encode()), part, {"1": body}, None)

    texts = [value for value in message.columns.values() if isinstance(value, str)]
    assert b"\x00" not in "".join(texts).encode()


@given(html_texts)
def test_sanitised_html_can_run_no_script(html):
    document = LexborHTMLParser(sanitize_html(html))

    assert document.css("script, [onerror], [href^='javascript:']") == []


@given(reply_texts)
def test_removing_quotes_invents_no_word(text):
    assert set(remove_quoted_text(text).split()) <= set(text.split())
