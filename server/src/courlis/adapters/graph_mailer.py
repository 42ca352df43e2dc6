"""Microsoft Graph's sendMail, for mailboxes whose tenant has SMTP AUTH off."""

from base64 import b64encode
from http import HTTPStatus

import httpx

from courlis.service_interfaces.mail_server import ConnectionStep, MailConnectionError
from courlis.service_interfaces.mail_submission import (
    MessageRefusedError,
    SubmissionResult,
    SubmissionUnconfirmedError,
)

REQUEST_TIMEOUT = httpx.Timeout(120, connect=8)
AUTH_STATUSES = (HTTPStatus.UNAUTHORIZED, HTTPStatus.FORBIDDEN)
THROTTLING_STATUSES = (HTTPStatus.TOO_MANY_REQUESTS, HTTPStatus.SERVICE_UNAVAILABLE)


def check_response(response: httpx.Response) -> None:
    status_line = f"{response.status_code} {response.reason_phrase}"
    if response.status_code in AUTH_STATUSES:
        raise MailConnectionError(ConnectionStep.AUTH, f"sendMail returned {status_line}")
    if response.status_code in THROTTLING_STATUSES:
        raise MessageRefusedError(status_line, is_temporary=True)
    if response.is_server_error:
        raise SubmissionUnconfirmedError(f"sendMail returned {status_line}")
    if not response.is_success:
        raise MessageRefusedError(status_line, is_temporary=False)


class HttpGraphMailer:
    def send_message(self, api_url: str, access_token: str, raw_message: bytes) -> SubmissionResult:
        try:
            response = httpx.post(
                f"{api_url}/v1.0/me/sendMail",
                content=b64encode(raw_message),
                headers={"Authorization": f"Bearer {access_token}", "Content-Type": "text/plain"},
                timeout=REQUEST_TIMEOUT,
                trust_env=False,
            )
        except (httpx.ConnectError, httpx.ConnectTimeout) as error:
            raise MailConnectionError(ConnectionStep.CONNECT, str(error)) from error
        except httpx.RequestError as error:
            raise SubmissionUnconfirmedError("sendMail gave no answer") from error
        check_response(response)
        return SubmissionResult()
