import pytest

from tests.support.notifications import list_notifications
from tests.support.provider_account import build_mail


def test_new_mail_from_a_person_alerts(user, account, socket):
    account.sync_threads()

    [thread] = account.receive_mail(build_mail("Devis"))

    [alert] = list_notifications(socket, user)
    assert (alert["name"], alert["subject"]) == ("Camille Morel", "Devis")
    assert alert["path"] == f"threads/{thread.id}"


def test_initial_sync_does_not_alert(user, account, socket):
    account.receive_mail(build_mail())

    assert list_notifications(socket, user) == []


@pytest.mark.parametrize(
    "headers",
    [
        {"date": "Mon, 05 Jan 2026 09:00:00 +0100"},
        {"list_unsubscribe": "<https://news.example/unsubscribe>"},
        {"auto_submitted": "auto-replied"},
    ],
)
def test_old_or_automatic_mail_does_not_alert(user, account, socket, headers):
    account.sync_threads()

    account.receive_mail(build_mail(**headers))

    assert list_notifications(socket, user) == []
