import pytest

from tests.ai.support import create_thread


@pytest.fixture
def thread(mailbox):
    return create_thread(mailbox)
