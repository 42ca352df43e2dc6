"""Types shared by the IMAP and SMTP interfaces."""

from dataclasses import dataclass, field
from enum import StrEnum


class TlsMode(StrEnum):
    IMPLICIT = "implicit"
    STARTTLS = "starttls"


@dataclass(frozen=True, kw_only=True)
class MailServerLogin:
    host: str
    port: int
    tls_mode: TlsMode
    username: str
    # The password, or the access token when `uses_oauth` is true.
    secret: str = field(repr=False)
    uses_oauth: bool = False


class ConnectionStep(StrEnum):
    DNS = "dns"
    CONNECT = "connect"
    TLS = "tls"
    AUTH = "auth"
    SMTP = "smtp"


class MailConnectionError(Exception):
    """Opening a session failed at `step`. AUTH means a final refusal; throttling is CONNECT."""

    def __init__(self, step: ConnectionStep, message: str) -> None:
        super().__init__(message)
        self.step = step
