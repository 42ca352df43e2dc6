"""Factories of the rows that most features need. Other factories are beside their tests."""

from datetime import timedelta
from uuid import uuid4

import factory

from courlis.auth.models import User
from courlis.core.clock import get_current_time
from courlis.core.database import db
from courlis.mail.models import FolderRole, Message, Thread
from courlis.mailboxes.models import Mailbox, MailboxKind, MailboxStatus
from courlis.service_interfaces.mail_server import TlsMode
from dev.mail_emulator import ACCOUNT_PASSWORD, EMULATOR_HOST, get_mail_emulator


def generate_address(domain="client.example"):
    """Return an address that no other test uses, because the emulator outlives a test."""
    return f"person-{uuid4().hex[:10]}@{domain}"


class ModelFactory(factory.alchemy.SQLAlchemyModelFactory):
    class Meta:
        abstract = True
        sqlalchemy_session = db.session
        sqlalchemy_session_persistence = "commit"


class UserFactory(ModelFactory):
    class Meta:
        model = User

    class Params:
        expired = factory.Trait(
            trial_ends_at=factory.LazyFunction(lambda: get_current_time() - timedelta(days=1))
        )

    email = factory.LazyFunction(lambda: generate_address("studio.example"))
    name = "Alex Vidal"
    paid_plan = None
    paid_until = factory.LazyAttribute(
        lambda user: user.paid_plan and get_current_time() + timedelta(days=365)
    )


class MailboxFactory(ModelFactory):
    """A mailbox whose credentials work on the mail emulator."""

    class Meta:
        model = Mailbox

    user = factory.SubFactory(UserFactory)
    kind = MailboxKind.IMAP
    status = MailboxStatus.OK
    address = factory.LazyFunction(lambda: generate_address("studio.example"))
    is_primary = True
    imap_host = EMULATOR_HOST
    imap_port = factory.LazyFunction(lambda: get_mail_emulator().ports.imap_tls)
    imap_tls = TlsMode.IMPLICIT
    imap_username = factory.SelfAttribute("address")
    smtp_host = EMULATOR_HOST
    smtp_port = factory.LazyFunction(lambda: get_mail_emulator().ports.smtp_starttls)
    smtp_tls = TlsMode.STARTTLS
    smtp_username = factory.SelfAttribute("address")
    secret = ACCOUNT_PASSWORD

    @factory.post_generation
    def create_emulator_account(self, _create, _extracted):
        get_mail_emulator().ensure_account(self.address)


class ThreadFactory(ModelFactory):
    class Meta:
        model = Thread

    mailbox = factory.SubFactory(MailboxFactory)
    user_id = factory.SelfAttribute("mailbox.user_id")
    subject = "Quote for the spring catalogue"
    last_message_at = factory.LazyFunction(get_current_time)
    folder_roles = factory.List([FolderRole.INBOX])


class MessageFactory(ModelFactory):
    class Meta:
        model = Message

    thread = factory.SubFactory(ThreadFactory)
    user_id = factory.SelfAttribute("thread.user_id")
    mailbox_id = factory.SelfAttribute("thread.mailbox_id")
    message_id_header = factory.LazyFunction(generate_address)
    provider_id = factory.SelfAttribute("message_id_header")
    subject = factory.SelfAttribute("thread.subject")
    from_address = factory.LazyFunction(generate_address)
    from_name = "Camille Morel"
    sent_at = factory.LazyFunction(get_current_time)
    body_text = "Looks good to us. Could you start on the 1st?"
    snippet = factory.LazyAttribute(lambda message: message.body_text[:200])
