"""The test that runs before a mailbox's settings are saved."""

from courlis.core.errors import InvalidInputError
from courlis.service_interfaces.mail_server import (
    ConnectionStep,
    MailConnectionError,
    MailServerLogin,
)
from courlis.service_interfaces.services import get_services

ERROR_CODE = "connection_failed"


def verify_imap_login(login: MailServerLogin) -> None:
    try:
        with get_services().imap_connector.connect(login):
            pass
    except MailConnectionError as error:
        raise InvalidInputError(ERROR_CODE, str(error), {"step": error.step}) from error


def verify_smtp_login(login: MailServerLogin) -> None:
    try:
        with get_services().smtp_connector.connect(login):
            pass
    except MailConnectionError as error:
        details = {"step": ConnectionStep.SMTP, "smtpStep": error.step}
        raise InvalidInputError(ERROR_CODE, str(error), details) from error
