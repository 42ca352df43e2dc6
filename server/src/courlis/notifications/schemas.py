from enum import StrEnum
from typing import Annotated

from pydantic import Field

from courlis.core.schemas import RequestModel

TimeOfDay = Annotated[str, Field(pattern=r"^([01][0-9]|2[0-3]):[0-5][0-9]$")]


class NotificationCategory(StrEnum):
    NEW_MAIL = "new_mail"
    OPENS = "opens"
    HOT_LEADS = "hot_leads"
    FOLLOW_UPS = "follow_ups"
    BRIEFING = "briefing"
    CALLS = "calls"
    BOOKINGS = "bookings"
    MEETINGS = "meetings"


class NotificationPreferences(RequestModel):
    muted_categories: list[NotificationCategory] = Field(max_length=len(NotificationCategory))
    has_quiet_hours: bool
    quiet_start: TimeOfDay
    quiet_end: TimeOfDay
