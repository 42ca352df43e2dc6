import ssl

import pytest

from courlis.adapters.system_mailer import SmtpSystemMailer
from courlis.service_interfaces.system_mailer import SystemMail, SystemMailError
from tests.support.factories import generate_address
from tests.support.mail_emulator import list_delivered_mail


def test_relay_with_an_untrusted_certificate_is_refused(settings):
    mailer = SmtpSystemMailer(settings, ssl.create_default_context())

    with pytest.raises(SystemMailError, match="SSLCertVerificationError"):
        mailer.send_mail(SystemMail(generate_address(), "Subject", "Text"))


def test_sender_name_with_accents_and_a_comma_stays_one_name(services):
    recipient = generate_address()

    services.system_mailer.send_mail(
        SystemMail(recipient, "Subject", "Text", sender_name="Roy, Hélène")
    )

    senders = list_delivered_mail(recipient)[0]["From"].addresses
    assert [sender.display_name for sender in senders] == ["Roy, Hélène"]
