from datetime import datetime
from enum import StrEnum

from sqlalchemy.orm import Mapped, mapped_column, relationship

from courlis.auth.models import User, UserOwnedEntity


class AssistantScope(StrEnum):
    READ = "read"
    DRAFT = "draft"
    SEND = "send"
    ORGANIZE = "organize"


class AssistantToken(UserOwnedEntity):
    __tablename__ = "assistant_tokens"

    label: Mapped[str]
    scopes: Mapped[list[str]]
    token_hash: Mapped[str] = mapped_column(unique=True)
    last_used_at: Mapped[datetime | None]
    revoked: Mapped[bool] = mapped_column(default=False)

    user: Mapped[User] = relationship()
