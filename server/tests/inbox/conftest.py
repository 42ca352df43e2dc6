import pytest

from tests.support.factories import MailboxFactory
from tests.support.provider_account import ProviderAccount


@pytest.fixture
def mailbox(user):
    return MailboxFactory(user=user)


@pytest.fixture
def account(mailbox):
    provider_account = ProviderAccount(mailbox)
    yield provider_account
    provider_account.clear_faults()
