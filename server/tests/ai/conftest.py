import pytest

from tests.ai.support import create_thread
from tests.support.factories import MailboxFactory
from tests.support.language_model import ScriptedLanguageModel


@pytest.fixture
def model(services):
    services.language_model = ScriptedLanguageModel()
    return services.language_model


@pytest.fixture
def mailbox(user):
    return MailboxFactory(user=user)


@pytest.fixture
def thread(mailbox):
    return create_thread(mailbox)
