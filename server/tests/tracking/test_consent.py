from courlis.tracking.models import TrackingConsent
from tests.support.queries import count_rows, get_only_row
from tests.tracking.conftest import CAMILLE, PAUL


def check_recipients(client):
    body = {"addresses": [CAMILLE["address"].upper(), PAUL["address"]]}
    return client.post("/api/v1/tracking/recipient-checks", json=body).json


def test_opening_the_page_records_no_answer(mail):
    assert mail.fetch_path(mail.consent_path).status_code == 200
    assert count_rows(TrackingConsent) == 0


def test_page_shows_no_address(mail):
    assert "@" not in mail.fetch_path(mail.consent_path).text


def test_answer_is_stored_with_the_wording_shown(mail, anonymous_client):
    anonymous_client.post(
        mail.consent_path, data={"answer": "allow"}, headers={"Accept-Language": "fr"}
    )

    assert get_only_row(TrackingConsent).wording.startswith("L’expéditeur utilise Courlis")


def test_refusal_stops_recording_and_keeps_links_working(mail, anonymous_client):
    anonymous_client.post(mail.consent_path, data={"answer": "refuse"})

    response = mail.fetch_path(mail.link_paths[0])

    assert (response.status_code, mail.list_events()) == (302, [])


def test_one_refusal_makes_later_group_mail_untrackable(mail, anonymous_client, client):
    anonymous_client.post(mail.consent_path, data={"answer": "refuse"})

    result = check_recipients(client)

    assert (result["canTrack"], result["refusedAddresses"]) == (False, [CAMILLE["address"]])


def test_refusal_of_group_mail_covers_every_recipient(group_mail, anonymous_client, client):
    anonymous_client.post(group_mail.consent_path, data={"answer": "refuse"})

    assert check_recipients(client)["refusedAddresses"] == [CAMILLE["address"], PAUL["address"]]


def test_group_mail_cannot_be_allowed(group_mail, anonymous_client):
    response = anonymous_client.post(group_mail.consent_path, data={"answer": "allow"})

    assert (response.status_code, count_rows(TrackingConsent)) == (422, 0)


def test_strict_setting_requires_every_recipient_to_have_agreed(mail, anonymous_client, client):
    client.put("/api/v1/tracking/settings", json={"requiresConsent": True})
    anonymous_client.post(mail.consent_path, data={"answer": "allow"})

    result = check_recipients(client)

    assert (result["canTrack"], result["unconfirmedAddresses"]) == (False, [PAUL["address"]])
