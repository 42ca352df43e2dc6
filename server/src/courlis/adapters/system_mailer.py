"""System mail through Flask-Mail and the operator's SMTP relay."""

import smtplib
from email.utils import formataddr
from ssl import SSLContext

from flask import current_app
from flask_mail import Connection, Message

from courlis.core.settings import Settings
from courlis.service_interfaces.system_mailer import SystemMail, SystemMailError

IMPLICIT_TLS_PORT = 465
SMTP_TIMEOUT_SECONDS = 8


class VerifiedConnection(Connection):
    """Flask-Mail's own connection has no timeout and verifies no certificate."""

    def __init__(self, settings: Settings, tls_context: SSLContext) -> None:
        super().__init__(current_app.extensions["mail"])
        self.settings = settings
        self.tls_context = tls_context

    def configure_host(self) -> smtplib.SMTP:
        host, port = self.settings.system_mail_host, self.settings.system_mail_port
        client: smtplib.SMTP
        if port == IMPLICIT_TLS_PORT:
            client = smtplib.SMTP_SSL(
                host, port, timeout=SMTP_TIMEOUT_SECONDS, context=self.tls_context
            )
        else:
            client = smtplib.SMTP(host, port, timeout=SMTP_TIMEOUT_SECONDS)
            client.starttls(context=self.tls_context)
        username, password = self.settings.system_mail_username, self.settings.system_mail_password
        if username and password:
            client.login(username, password.get_secret_value())
        return client


class SmtpSystemMailer:
    def __init__(self, settings: Settings, tls_context: SSLContext) -> None:
        self.settings = settings
        self.tls_context = tls_context

    def send_mail(self, mail: SystemMail) -> None:
        message = Message(
            subject=" ".join(mail.subject.split()),
            sender=formataddr((mail.sender_name, self.settings.system_mail_sender)),
            recipients=[mail.recipient],
            reply_to=mail.reply_to,
            body=mail.text,
            extra_headers={"Auto-Submitted": "auto-generated"},
        )
        for attachment in mail.attachments:
            message.attach(attachment.name, attachment.content_type, attachment.content)
        try:
            with VerifiedConnection(self.settings, self.tls_context) as connection:
                connection.send(message)
        except OSError as error:
            # The relay's reply can name the recipient, so it is kept out of the error.
            raise SystemMailError(f"The SMTP relay failed with {type(error).__name__}") from None
