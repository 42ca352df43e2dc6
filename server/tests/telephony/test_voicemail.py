from datetime import timedelta
from unittest.mock import Mock

import pytest

from courlis.service_interfaces.system_mailer import SystemMailError
from tests.support.mail_emulator import list_delivered_mail
from tests.support.tasks import run_task


@pytest.fixture
def call(place_call, mailbox):
    return place_call("This is Léa Fournier, can I leave a message?", "Please call about the logo.")


def deliver_and_read_mail(mailbox):
    run_task("default.deliver_voicemails")
    (mail,) = list_delivered_mail(mailbox.address)
    (attachment,) = mail.iter_attachments()
    return mail.get_body().get_content(), attachment.get_content()


def test_primary_mailbox_receives_the_transcript_and_the_audio(client, call, mailbox):
    text, audio = deliver_and_read_mail(mailbox)

    assert text.startswith("Please call about the logo.")
    assert audio == client.get(f"/api/v1/calls/{call.id}/voicemail").data


def test_mail_is_from_the_receptionist(call, mailbox):
    run_task("default.deliver_voicemails")

    assert list_delivered_mail(mailbox.address)[0]["From"].startswith("Receptionist <")


def test_failed_transcription_still_delivers_the_audio(call, mailbox, services):
    services.speech_recognizer = None

    text, audio = deliver_and_read_mail(mailbox)

    assert (text.startswith("This message could not be transcribed"), audio[:4]) == (True, b"RIFF")


def test_mail_is_sent_again_after_a_relay_failure(call, mailbox, services, clock):
    working_mailer = services.system_mailer
    services.system_mailer = Mock(**{"send_mail.side_effect": SystemMailError("The relay is down")})
    run_task("default.deliver_voicemails")
    services.system_mailer = working_mailer
    clock.shift(timedelta(minutes=5))

    assert deliver_and_read_mail(mailbox)[0].startswith("Please call about the logo.")


def test_call_appears_in_the_history_of_its_contact(client, call):
    history = client.get(f"/api/v1/contacts/{call.contact_id}/history").json["items"]

    assert [(entry["kind"], entry["id"]) for entry in history] == [("call", str(call.id))]


def test_ended_call_is_announced_on_the_socket(socket, call):
    assert socket.wait_for_event("call:new") == {"callId": str(call.id)}
