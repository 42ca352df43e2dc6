import pytest

from courlis.inbox.thread_details import MAX_BODY_COUNT
from courlis.tracking.instrumentation import add_tracking
from tests.support.factories import MessageFactory, ThreadFactory
from tests.support.queries import record_statements


@pytest.fixture
def thread(mailbox):
    return ThreadFactory(mailbox=mailbox)


def fetch_messages(client, thread_id):
    return client.get(f"/api/v1/threads/{thread_id}").json["messages"]


@pytest.fixture
def render_message(client, thread):
    """Store a message with the given fields and return it as the API does."""

    def create_and_fetch_message(**fields):
        MessageFactory(thread=thread, **fields)
        return fetch_messages(client, thread.id)[0]

    return create_and_fetch_message


def test_message_has_addresses_with_names_in_separate_fields(render_message):
    recipient = {"name": "Paul Roy", "address": "paul@studio.example"}

    message = render_message(from_address="camille@client.example", to=[recipient])

    assert message["from"] == "camille@client.example"
    assert message["to"] == ["paul@studio.example"]
    assert message["recipientNames"] == {"paul@studio.example": "Paul Roy"}


def test_html_body_is_sanitized(render_message):
    message = render_message(body_html='<p onclick="run()">Hello</p><script>run()</script>')

    assert message["bodyHtml"] == "<p>Hello</p>"


def test_markup_in_a_text_body_stays_text(render_message):
    assert "&lt;b&gt;Hello" in render_message(body_text="<b>Hello")["bodyHtml"]


def test_url_in_a_text_body_becomes_a_link(render_message):
    message = render_message(body_text="See https://studio.example/work.")

    assert 'href="https://studio.example/work"' in message["bodyHtml"]


def test_html_beyond_the_depth_limit_is_replaced_by_the_text(render_message):
    message = render_message(body_html="<div>" * 201 + "Deep", body_text="Plain version")

    assert message["presentation"]["isSimplified"]
    assert "Plain version" in message["bodyHtml"]


def test_reply_html_omits_the_quoted_history(render_message):
    message = render_message(
        body_html="<p>Agreed.</p><div>On 4 Jan 2027, Alex wrote:</div><blockquote>Old</blockquote>"
    )

    assert message["presentation"]["replyHtml"] == "<p>Agreed.</p>"
    assert "Old" in message["bodyHtml"]


@pytest.mark.parametrize(
    ("body_html", "expected_is_designed"),
    [
        ('<div style="color:#000;background-color: #FFFFFF">Hello</div>', False),
        ("<table><tr><td>Signature</td></tr></table>", False),
        ('<table><tr><td bgcolor="#102030">Sale</td></tr></table>', True),
        ('<table width="600"><tr><td>News</td></tr></table>', True),
    ],
)
def test_colored_blocks_and_layout_tables_mark_a_body_as_designed(
    render_message, body_html, expected_is_designed
):
    assert render_message(body_html=body_html)["presentation"]["isDesigned"] is expected_is_designed


@pytest.mark.parametrize(
    ("source", "expected_is_remote"), [("https://shop.example/a.png", True), ("cid:logo", False)]
)
def test_presentation_reports_remote_images(render_message, source, expected_is_remote):
    message = render_message(body_html=f'<img src="{source}">')

    assert message["presentation"]["hasRemoteImages"] is expected_is_remote


def test_quoted_tracked_mail_has_no_pixel_and_direct_links(mailbox, render_message):
    sent_message = MessageFactory(thread__mailbox=mailbox, sent_by_user=True, tracked=True)
    tracked_html = add_tracking(sent_message, '<a href="https://studio.example/work">Work</a>')

    body_html = render_message(body_html=tracked_html)["bodyHtml"]

    assert "<img" not in body_html
    assert 'href="https://studio.example/work"' in body_html


def test_long_thread_includes_only_the_newest_bodies(client, thread):
    MessageFactory.create_batch(MAX_BODY_COUNT + 2, thread=thread)

    has_body = [message["bodyHtml"] is not None for message in fetch_messages(client, thread.id)]

    assert has_body == [False] * 2 + [True] * MAX_BODY_COUNT


def test_statement_count_is_independent_of_the_message_count(client, thread):
    thread_id = MessageFactory(thread=thread, body_html="<p>Hello</p>").thread_id
    with record_statements() as expected_statements:
        fetch_messages(client, thread_id)
    MessageFactory.create_batch(10, thread=thread, body_html="<p>Hello</p>")

    with record_statements() as statements:
        fetch_messages(client, thread_id)

    assert len(statements) == len(expected_statements)


def test_thread_of_another_user_returns_404(client):
    assert client.get(f"/api/v1/threads/{ThreadFactory().id}").status_code == 404
