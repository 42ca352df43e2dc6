import pytest
from werkzeug import Request, Response

from tests.support.factories import MessageFactory, generate_address
from tests.support.http_server import run_http_server
from tests.support.mail_emulator import list_delivered_mail
from tests.support.tasks import run_queued_tasks

ONE_CLICK_HEADER = "List-Unsubscribe=One-Click"


@pytest.fixture
def received_requests():
    return []


@pytest.fixture
def list_url(server_tls_context, received_requests):
    """The URL of a mailing list's server, which accepts requests to /leave only."""

    @Request.application
    def handle_request(request):
        received_requests.append((request.method, request.form.to_dict()))
        return Response(status=200 if request.path == "/leave" else 500)

    with run_http_server(handle_request, server_tls_context) as url:
        yield url


def create_newsletter(mailbox, header, post_header=None):
    return MessageFactory(
        thread__mailbox=mailbox, list_unsubscribe=header, list_unsubscribe_post=post_header
    )


def post_unsubscription(client, message):
    return client.post(f"/api/v1/messages/{message.id}/unsubscription")


def fetch_subscription(client, message):
    return client.get(f"/api/v1/threads/{message.thread_id}").json["subscription"]


def test_one_click_list_receives_the_standard_post(client, mailbox, list_url, received_requests):
    post_unsubscription(client, create_newsletter(mailbox, f"<{list_url}/leave>", ONE_CLICK_HEADER))

    assert received_requests == [("POST", {"List-Unsubscribe": "One-Click"})]


def test_thread_reports_an_accepted_request(client, mailbox, list_url):
    message = create_newsletter(mailbox, f"<{list_url}/leave>", ONE_CLICK_HEADER)

    post_unsubscription(client, message)

    assert fetch_subscription(client, message)["isUnsubscribed"]


def test_refused_one_click_request_returns_the_web_page(client, mailbox, list_url):
    message = create_newsletter(mailbox, f"<{list_url}/broken>", ONE_CLICK_HEADER)

    assert post_unsubscription(client, message).json == {"webUrl": f"{list_url}/broken"}
    assert not fetch_subscription(client, message)["isUnsubscribed"]


def test_link_without_one_click_is_not_requested(client, mailbox, list_url, received_requests):
    response = post_unsubscription(client, create_newsletter(mailbox, f"<{list_url}/leave>"))

    assert response.json == {"webUrl": f"{list_url}/leave"}
    assert received_requests == []


def test_mailto_list_receives_a_message(client, mailbox):
    address = generate_address()
    post_unsubscription(
        client, create_newsletter(mailbox, f"<mailto:{address}?subject=stop%20a+b>")
    )

    run_queued_tasks(["send"])

    assert [mail["Subject"] for mail in list_delivered_mail(address)] == ["stop a+b"]


@pytest.mark.parametrize("header", [None, "<javascript:run()>", "<mailto:not-an-address>"])
def test_unusable_header_offers_no_unsubscription(client, mailbox, header):
    assert fetch_subscription(client, create_newsletter(mailbox, header)) is None


def test_message_of_another_user_returns_404(client):
    assert post_unsubscription(client, MessageFactory()).status_code == 404
