"""SMS through the HTTP interface of Kannel's smsbox."""

import hmac
from http import HTTPStatus
from http.client import HTTPException
from string import ascii_letters, digits
from urllib.error import HTTPError, URLError
from urllib.parse import urlencode
from urllib.request import ProxyHandler, build_opener

from pydantic import SecretStr
from pydantic_settings import SettingsConfigDict
from werkzeug import Request

from courlis.core.settings import BaseUrl, EnvironmentSettings
from courlis.service_interfaces.sms import IncomingSms, SmsError, TemporarySmsError

REQUEST_TIMEOUT_SECONDS = 15
UCS2_CODING = "2"
GSM7_CHARACTERS = frozenset(
    ascii_letters
    + digits
    + "\n\r !\"#$%&'()*+,-./:;<=>?@_£¥¤§¡¿èéùìòàäöñüåæøßÇÉÄÖÑÜÅÆØΔΦΓΛΩΠΨΣΘΞ^{}\\[~]|€"
)


class KannelSettings(EnvironmentSettings):
    model_config = SettingsConfigDict(env_prefix="KANNEL_")

    url: BaseUrl | None = None
    username: str = ""
    password: SecretStr = SecretStr("")
    sender: str = "Courlis"
    # The HTTP Basic password in the `post-url` of Kannel's sms-service group.
    callback_password: SecretStr | None = None


class KannelSmsGateway:
    def __init__(self, settings: KannelSettings) -> None:
        self.settings = settings
        # The URL holds the password, the number and the text, and urllib never logs it.
        self.opener = build_opener(ProxyHandler({}))

    def build_send_url(self, recipient: str, text: str) -> str:
        parameters = {
            "username": self.settings.username,
            "password": self.settings.password.get_secret_value(),
            "from": self.settings.sender,
            "to": recipient,
            "text": text,
            "charset": "UTF-8",
        }
        if not GSM7_CHARACTERS.issuperset(text):
            parameters["coding"] = UCS2_CODING
        return f"{self.settings.url}/cgi-bin/sendsms?{urlencode(parameters)}"

    def send_sms(self, recipient: str, text: str) -> None:
        url = self.build_send_url(recipient, text)
        try:
            self.opener.open(url, timeout=REQUEST_TIMEOUT_SECONDS).close()
        except HTTPError as error:
            is_temporary = error.code == HTTPStatus.SERVICE_UNAVAILABLE
            error_class = TemporarySmsError if is_temporary else SmsError
            raise error_class(f"sendsms returned {error.code}") from None
        except URLError as error:
            raise TemporarySmsError(f"The request was not sent: {error.reason}") from None
        except (OSError, HTTPException) as error:
            raise SmsError(f"sendsms gave no answer: {type(error).__name__}") from None

    def is_authentic(self, request: Request) -> bool:
        expected_password = self.settings.callback_password
        password = request.authorization.password if request.authorization else None
        if not (expected_password and password):
            return False
        return hmac.compare_digest(password.encode(), expected_password.get_secret_value().encode())

    def read_incoming_sms(self, request: Request) -> IncomingSms | None:
        if not self.is_authentic(request):
            return None
        # Carriers write an international number with +, with 00 or with neither.
        sender = "+" + request.headers["X-Kannel-From"].removeprefix("+").removeprefix("00")
        encoding = "utf-16-be" if request.headers.get("X-Kannel-Coding") == UCS2_CODING else "utf-8"
        return IncomingSms(sender, request.get_data().decode(encoding, errors="replace"))


def build_sms_gateway() -> KannelSmsGateway | None:
    settings = KannelSettings()
    return KannelSmsGateway(settings) if settings.url else None
