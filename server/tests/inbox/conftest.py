import pytest

from tests.support.factories import MailboxFactory


@pytest.fixture
def mailbox(user):
    return MailboxFactory(user=user)
