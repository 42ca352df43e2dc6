import re
from datetime import timedelta
from io import BytesIO
from uuid import uuid4

import pytest
from pypdf import PdfReader, PdfWriter
from werkzeug import Request, Response

from courlis.adapters.mailroom import EmailMailroom
from courlis.billing.allowances import get_remaining_allowance
from courlis.billing.rules import AllowanceKind
from tests.support.attachments import store_attachment
from tests.support.clients import create_signed_in_client
from tests.support.concurrency import run_concurrently
from tests.support.factories import MessageFactory, generate_address
from tests.support.http_server import run_http_server
from tests.support.mail_emulator import list_delivered_mail
from tests.support.tasks import run_queued_tasks, run_task

ADDRESS = {
    "name": "Hélène Roy",
    "street": "8, rue de l’Église",
    "postcode": "42000",
    "city": "Saint-Étienne",
}
ONE_PAGE_COST_CENTS = 608


def build_pdf(page_count=1, password=None):
    writer, output = PdfWriter(), BytesIO()
    for _ in range(page_count):
        writer.add_blank_page(595, 842)
    if password:
        writer.encrypt(password)
    writer.write(output)
    return output.getvalue()


def save_draft(client, **fields):
    draft = {"recipientAddress": ADDRESS, "senderAddress": ADDRESS, "subject": "Rappel", **fields}
    return client.put(f"/api/v1/letters/{uuid4()}", json=draft).json


def upload_pdf(client, content):
    return client.put(
        f"/api/v1/letters/{save_draft(client)['id']}/pdf",
        data={"file": (BytesIO(content), "a.pdf")},
    ).json


def submit_letter(client, letter, cost_cents=ONE_PAGE_COST_CENTS):
    return client.post(
        f"/api/v1/letters/{letter['id']}/submission", json={"costCents": cost_cents}
    ).json


@pytest.fixture
def mailroom_address(services):
    address = generate_address()
    services.mailroom = EmailMailroom(services.system_mailer, address)
    return address


@pytest.fixture
def letter(client, mailroom_address):
    return upload_pdf(client, build_pdf())


@pytest.fixture
def mailroom_path(client, letter, mailroom_address):
    submit_letter(client, letter)
    run_queued_tasks()
    return re.search(
        r"/mailroom/\S+", list_delivered_mail(mailroom_address)[0].get_body().get_content()
    )[0]


@pytest.mark.parametrize(("page_count", "expected_cents"), [(2, 608), (3, 677), (100, 1155)])
def test_cost_follows_the_weight(client, page_count, expected_cents):
    assert upload_pdf(client, build_pdf(page_count))["costCents"] == expected_cents


@pytest.mark.parametrize(
    ("content", "expected_code"),
    [
        pytest.param(build_pdf()[:200], "pdf_damaged", id="truncated"),
        pytest.param(build_pdf(password="secret"), "pdf_encrypted", id="encrypted"),
        pytest.param(build_pdf(101), "pdf_too_many_pages", id="101 pages"),
        pytest.param(bytes(20 * 1024 * 1024 + 1), "pdf_too_large", id="over 20 MB"),
    ],
)
def test_unprintable_pdf_is_refused_with_its_cause(client, content, expected_code):
    assert upload_pdf(client, content)["code"] == expected_code


@pytest.mark.parametrize(
    "fields", [{"postcode": "4200"}, {"street": "a" * 39}, {"city": "a" * 33}, {"name": " "}]
)
def test_address_outside_the_french_format_is_refused(client, fields):
    assert save_draft(client, recipientAddress=ADDRESS | fields)["code"] == "validation_error"


def test_written_letter_holds_its_text_and_the_normalised_address(client):
    letter = save_draft(client, text="Merci de régler <b>960 €</b>.")

    text = (
        PdfReader(BytesIO(client.get(f"/api/v1/letters/{letter['id']}/pdf").data))
        .pages[0]
        .extract_text()
    )

    assert "<b>960 €</b>" in text
    assert "8 RUE DE L EGLISE\n42000 SAINT ETIENNE" in text


def test_renderer_fetches_no_url(services):
    requests = []
    with run_http_server(
        Request.application(lambda request: requests.append(request) or Response())
    ) as url:
        services.pdf_renderer.render_pdf(f'<img src="{url}/image.png">')

    assert requests == []


def test_pdf_can_come_from_an_attachment(client, user):
    attachment = store_attachment(MessageFactory(thread__mailbox__user=user), content=build_pdf(4))

    assert save_draft(client, attachmentId=attachment.id)["pageCount"] == 4


def test_letters_are_unavailable_without_a_mailroom(client, services):
    services.mailroom = None

    assert save_draft(client)["code"] == "letters_unavailable"


def test_submission_needs_the_current_estimate(client, letter):
    assert submit_letter(client, letter, cost_cents=1)["code"] == "letter_cost_changed"


def test_concurrent_submissions_send_one_order_with_both_files(user, letter, mailroom_address):
    first_client, second_client = create_signed_in_client(user), create_signed_in_client(user)

    run_concurrently(
        [lambda: submit_letter(first_client, letter), lambda: submit_letter(second_client, letter)]
    )
    run_queued_tasks()

    [mail] = list_delivered_mail(mailroom_address)
    assert len(list(mail.iter_attachments())) == 2


def test_order_is_retried_after_the_mailroom_was_unavailable(
    client, letter, services, mailroom_address, clock
):
    submit_letter(client, letter)
    mailroom, services.mailroom = services.mailroom, None
    run_queued_tasks()
    services.mailroom = mailroom
    clock.shift(timedelta(minutes=6))

    run_task("default.dispatch_letters")

    assert len(list_delivered_mail(mailroom_address)) == 1


def test_delivered_letter_has_its_acknowledgement(client, anonymous_client, letter, mailroom_path):
    scan = build_pdf(2)
    anonymous_client.post(mailroom_path, data={"status": "posted", "trackingNumber": "1A 123"})
    anonymous_client.post(
        mailroom_path, data={"status": "delivered", "file": (BytesIO(scan), "a.pdf")}
    )

    assert client.get(f"/api/v1/letters/{letter['id']}/acknowledgement").data == scan


def test_letter_cannot_be_returned_before_it_is_posted(
    client, anonymous_client, letter, mailroom_path
):
    response = anonymous_client.post(mailroom_path, data={"status": "returned"})

    assert response.status_code == 422
    assert client.get(f"/api/v1/letters/{letter['id']}").json["status"] == "submitted"


def test_failed_letter_is_refunded_to_the_allowance(user, anonymous_client, mailroom_path):
    remaining_count = get_remaining_allowance(user, AllowanceKind.LETTERS)

    anonymous_client.post(mailroom_path, data={"status": "failed", "note": "Printer"})

    assert get_remaining_allowance(user, AllowanceKind.LETTERS) == remaining_count + 1


def test_mailroom_link_needs_its_signature(anonymous_client, mailroom_path):
    assert anonymous_client.get(mailroom_path.rpartition(".")[0]).status_code == 404
