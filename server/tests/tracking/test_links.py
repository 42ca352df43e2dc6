from urllib.parse import urlsplit

from courlis.core.database import db
from courlis.tracking.instrumentation import add_tracking, create_attachment_link
from courlis.tracking.restoration import remove_tracking
from tests.support.attachments import store_attachment
from tests.support.factories import UserFactory
from tests.tracking.conftest import BODY_HTML


def create_attachment_path(message, name="Quote.pdf", content_type="application/pdf"):
    attachment = store_attachment(message, name, content_type=content_type)
    return urlsplit(create_attachment_link(attachment)).path


def test_link_redirects_to_its_stored_target_only(mail):
    response = mail.fetch_path(f"{mail.link_paths[0]}?url=https://other.example")

    assert response.location == "https://vela.example/portfolio?a=1&b=2"


def test_link_redirects_after_the_plan_expired(mail):
    assert mail.fetch_path(mail.link_paths[0], after_seconds=20 * 86400).status_code == 302


def test_link_redirects_after_its_message_was_deleted(mail):
    db.session.flush()
    db.session.delete(mail.message)

    assert mail.fetch_path(mail.link_paths[0]).status_code == 302


def test_unknown_link_token_returns_404(anonymous_client):
    assert anonymous_client.get(f"/t/c/{'0' * 32}").status_code == 404


def test_token_with_a_nul_character_returns_404(anonymous_client):
    assert anonymous_client.get("/t/c/a%00b").status_code == 404


def test_unknown_pixel_token_returns_the_image(anonymous_client):
    assert anonymous_client.get("/t/o/unknown.gif").mimetype == "image/gif"


def test_repeated_send_reuses_the_tokens(mail):
    assert add_tracking(mail.message, BODY_HTML) == mail.html


def test_mailto_and_quoted_links_are_not_rewritten(mail):
    html = '<a href="mailto:a@b.example">a</a><blockquote><a href="https://b.example">b</a></blockquote>'

    assert add_tracking(mail.message, html).startswith(html)


def test_remove_tracking_restores_links_and_drops_the_pixel(mail, user):
    html = remove_tracking(user.id, mail.html)

    assert html.startswith(BODY_HTML)
    assert "<img" not in html


def test_remove_tracking_does_not_reveal_another_users_targets(mail):
    assert "vela.example" not in remove_tracking(UserFactory().id, mail.html)


def test_attachment_page_adds_25_points(mail):
    mail.fetch_path(create_attachment_path(mail.message))

    assert (mail.list_events()[0].label, mail.get_score()) == ("Quote.pdf", 25)


def test_pdf_is_served_inline(mail):
    response = mail.fetch_path(f"{create_attachment_path(mail.message)}/content")

    assert (response.mimetype, response.data) == ("application/pdf", b"content")


def test_html_attachment_is_served_as_a_download(mail):
    response = mail.fetch_path(
        f"{create_attachment_path(mail.message, 'a.html', 'text/html')}/content"
    )

    assert response.mimetype == "application/octet-stream"
    assert response.headers["Content-Disposition"].startswith("attachment")


def test_attachment_is_not_cached(mail):
    response = mail.fetch_path(f"{create_attachment_path(mail.message)}/content")

    assert response.headers["Cache-Control"] == "no-store"
