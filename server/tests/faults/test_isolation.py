import socket
from contextlib import ExitStack

from sqlalchemy import func, select

from courlis.core.database import db
from courlis.outbound_mail.models import Delivery
from dev.local_servers import LOOPBACK_HOST
from dev.server_processes import ServerProcesses
from tests.support.clients import create_signed_in_client
from tests.support.concurrency import wait_until
from tests.support.factories import MailboxFactory, generate_address
from tests.support.mail_emulator import list_delivered_mail
from tests.support.sending import post_message


def test_unresponsive_provider_does_not_delay_another_users_mail(client, user, dev_settings):
    recipient = generate_address()
    with ExitStack() as exit_stack, socket.create_server((LOOPBACK_HOST, 0)) as silent_listener:
        slow_mailbox = MailboxFactory(smtp_port=silent_listener.getsockname()[1])
        slow_client = create_signed_in_client(slow_mailbox.user)
        for _ in range(20):
            post_message(slow_client, slow_mailbox)
        post_message(client, MailboxFactory(user=user), to=[recipient])

        ServerProcesses(dev_settings, exit_stack).start_celery(
            "worker --queues send --concurrency 2"
        )
        wait_until(lambda: list_delivered_mail(recipient), timeout_seconds=90)

        timeout_count = db.session.scalar(select(func.count(Delivery.failure_reason)))
        assert timeout_count == 0
