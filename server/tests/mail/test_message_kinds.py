import pytest

from courlis.mail.delivery_reports import parse_delivery_report
from courlis.mail.message_kinds import classify_headers
from courlis.mail.models import MessageKind


@pytest.mark.parametrize(
    ("headers", "subject", "expected_kind"),
    [
        ({}, "Re: Out of office: Devis", MessageKind.HUMAN),
        ({"auto-submitted": "no"}, "Devis", MessageKind.HUMAN),
        ({"list-id": "<sales>", "in-reply-to": "<1@a>"}, "Re: Devis", MessageKind.HUMAN),
        ({"list-id": "<news>"}, "January", MessageKind.NEWSLETTER),
        ({"auto-submitted": "auto-generated"}, "Receipt", MessageKind.NOTIFICATION),
        ({"auto-submitted": "auto-replied"}, "Absence", MessageKind.AUTO_REPLY),
        ({}, "Réponse automatique : Devis", MessageKind.AUTO_REPLY),
    ],
)
def test_headers_decide_the_kind(headers, subject, expected_kind):
    assert classify_headers(headers, subject, "camille@client.example") == expected_kind


@pytest.mark.parametrize("local_part", ["no-reply", "billing.noreply", "ne-pas-repondre"])
def test_no_reply_sender_is_a_notification(local_part):
    assert classify_headers({}, "Receipt", f"{local_part}@shop.example") == MessageKind.NOTIFICATION


def test_person_who_writes_about_a_failure_sends_no_bounce():
    headers = {"from": "camille@client.example", "subject": "Undeliverable parcel"}

    assert parse_delivery_report(headers, "Action: failed\nStatus: 5.1.1", "", "") is None
