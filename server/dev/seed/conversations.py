"""The seeded conversations, read from `conversation_data/`."""

import tomllib
from datetime import datetime, time, timedelta
from pathlib import Path
from zlib import crc32

from pydantic import BaseModel

DATA_DIRECTORY = Path(__file__).with_name("conversation_data")


class SeedMessage(BaseModel):
    text: str
    is_from_user: bool = False
    is_unread: bool = False
    days_ago: int = 0
    local_time: time | None = None
    minutes_ago: int = 0
    attachment_name: str | None = None
    # Keys of `dev.seed.tracking.EVENT_TYPES`.
    tracking_events: list[str] = []

    def get_sent_time(self, local_now: datetime) -> datetime:
        moment = local_now - timedelta(days=self.days_ago, minutes=self.minutes_ago)
        return datetime.combine(moment, self.local_time or moment.time(), moment.tzinfo)


class SeedConversation(BaseModel):
    name: str
    address: str
    subject: str
    is_newsletter: bool = False
    messages: list[SeedMessage]

    def get_message_id(self, message_index: int) -> str:
        return f"seed-{crc32(self.subject.encode()):08x}-{message_index}@mail.example"


def load_conversations() -> list[SeedConversation]:
    return [
        SeedConversation.model_validate(entry)
        for path in sorted(DATA_DIRECTORY.glob("*.toml"))
        for entry in tomllib.loads(path.read_text(encoding="utf-8"))["conversations"]
    ]
