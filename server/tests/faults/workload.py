"""What one user does while the faults happen."""

from itertools import cycle

from tests.follow_ups.conftest import Conversation
from tests.support.clients import create_signed_in_client
from tests.support.concurrency import wait_until
from tests.support.factories import generate_address
from tests.support.provider_account import ProviderAccount, build_mail
from tests.support.sending import build_message_request

MESSAGE_COUNT = 100
MESSAGES_PER_RECEIVED_MAIL = 20


class Workload:
    def __init__(self, mailbox, clock):
        self.mailbox = mailbox
        self.provider_account = ProviderAccount(mailbox)
        self.client = create_signed_in_client(mailbox.user)
        self.recipient = generate_address()
        self.message_requests = [
            build_message_request(mailbox, to=[self.recipient], subject=f"Quote {index}")
            for index in range(MESSAGE_COUNT)
        ]
        self.conversations = [Conversation(mailbox, clock, generate_address()) for _ in range(4)]
        self.answered_conversation = self.conversations[0]
        for conversation in self.conversations:
            conversation.approve_follow_up()
        slug = self.client.patch("/api/v1/booking-page", json={"enabled": True}).json["slug"]
        self.page_path = f"/api/v1/public/booking-pages/{slug}"
        self.requested_starts = []

    def connect(self, cluster):
        self.slots = self.client.get(f"{self.page_path}/slots").json["items"][::4]
        self.api_clients = cycle(
            [instance.create_client(self.client.token) for instance in cluster.instances]
        )

    def post_with_retries(self, path, body):
        """Repeat a request that a fault interrupted, as the app's write queue does."""
        wait_until(lambda: not next(self.api_clients).post(path, json=body).is_server_error)

    def request_slot_twice(self):
        start = self.slots.pop()["start"]
        self.requested_starts.append(start)
        for name in ("Camille", "Hugo"):
            booking = {"start": start, "name": name, "email": generate_address()}
            self.post_with_retries(f"{self.page_path}/bookings", booking)

    def run(self):
        for index, request in enumerate(self.message_requests):
            self.post_with_retries("/api/v1/messages", request)
            if index % MESSAGES_PER_RECEIVED_MAIL == 0:
                self.provider_account.add_mail(build_mail(f"Question {index}"))
        self.request_slot_twice()
