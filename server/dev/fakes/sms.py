import json
from dataclasses import asdict, dataclass
from typing import cast

from redis import Redis
from werkzeug import Request

from courlis.core.clock import get_current_time
from courlis.core.settings import Settings
from courlis.service_interfaces.sms import IncomingSms


@dataclass(frozen=True)
class SentSms:
    recipient: str
    text: str
    sent_at: str


class FakeSmsGateway:
    """Keeps messages in Redis, and takes an incoming one as the form fields `sender` and `text`."""

    def __init__(self, settings: Settings) -> None:
        self.redis = Redis.from_url(settings.redis_url)
        self.key = f"{settings.redis_namespace}:sent_sms"

    def send_sms(self, recipient: str, text: str) -> None:
        sms = SentSms(recipient, text, f"{get_current_time():%Y-%m-%d %H:%M} UTC")
        self.redis.rpush(self.key, json.dumps(asdict(sms)))

    def read_incoming_sms(self, request: Request) -> IncomingSms:
        return IncomingSms(request.form["sender"], request.form["text"])

    def list_sent_sms(self) -> list[SentSms]:
        entries = cast(list[bytes], self.redis.lrange(self.key, 0, -1))
        return [SentSms(**json.loads(entry)) for entry in entries]
