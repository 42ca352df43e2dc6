from cryptography.fernet import Fernet
from pydantic import SecretStr

from courlis.core.database import db
from dev.mail_emulator import ACCOUNT_PASSWORD
from tests.support.factories import MailboxFactory


def test_secret_opens_without_the_old_key_after_rotation(app, settings):
    mailbox = MailboxFactory()
    new_key = SecretStr(Fernet.generate_key().decode())
    settings.encryption_keys = [new_key, *settings.encryption_keys]

    app.test_cli_runner().invoke(args=["rotate-encryption-keys"], catch_exceptions=False)

    settings.encryption_keys = [new_key]
    db.session.expire_all()
    assert mailbox.secret == ACCOUNT_PASSWORD
