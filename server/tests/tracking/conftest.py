import re
from datetime import timedelta

import pytest
from flask import current_app

from courlis.tracking.instrumentation import add_tracking
from courlis.tracking.timeline import list_thread_events
from tests.support.factories import MessageFactory
from tests.support.tasks import run_queued_tasks

BROWSER_USER_AGENT = "Mozilla/5.0 (Macintosh; Intel Mac OS X 14_5) Safari/605.1.15"
CAMILLE = {"name": "Camille Morel", "address": "camille@lenne.example"}
PAUL = {"name": "Paul Roy", "address": "paul@lenne.example"}
BODY_HTML = "".join(
    f'<a href="https://vela.example/{name}?a=1&amp;b=2">{name}</a>'
    for name in ("portfolio", "prices", "terms")
)


class TrackedMail:
    """A sent message with three links, and the requests that a recipient's client makes."""

    def __init__(self, user, clock, recipients):
        self.clock = clock
        self.message = MessageFactory(
            thread__mailbox__user=user, sent_by_user=True, tracked=True, to=recipients
        )
        self.html = add_tracking(self.message, BODY_HTML)
        self.pixel_path = re.search(r'/t/o/[^"]+', self.html)[0]
        self.consent_path = re.search(r'/t/p/[^"]+', self.html)[0]
        self.link_paths = re.findall(r'/t/c/[^"]+', self.html)

    def fetch_path(self, path, after_seconds=600, user_agent=BROWSER_USER_AGENT, method="GET"):
        self.clock.shift(timedelta(seconds=after_seconds))
        response = current_app.test_client().open(
            path, method=method, headers={"User-Agent": user_agent}
        )
        run_queued_tasks(["default"])
        return response

    def fetch_pixel(self, **options):
        return self.fetch_path(self.pixel_path, **options)

    def list_events(self):
        return list_thread_events(self.message.thread_id)[::-1]

    def list_classifications(self):
        return [event.classification for event in self.list_events()]

    def get_score(self):
        return self.message.thread.intent_score


@pytest.fixture
def mail(user, clock):
    return TrackedMail(user, clock, [CAMILLE])


@pytest.fixture
def group_mail(user, clock):
    return TrackedMail(user, clock, [CAMILLE, PAUL])
