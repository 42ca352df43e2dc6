from datetime import datetime

from pydantic import Field

from courlis.calendars.models import ParticipationStatus
from courlis.core.schemas import ApiModel, RequestModel


class InvitationAnswerRequest(RequestModel):
    status: ParticipationStatus


class InvitationResponse(ApiModel):
    title: str
    location: str
    start: datetime
    end: datetime
    all_day: bool
    is_recurring: bool
    organizer: str
    status: ParticipationStatus | None
    is_cancelled: bool
    is_outdated: bool = Field(description="The user has answered a later version.")
    is_in_calendar: bool
    conflicting_titles: list[str]


class MessageInvitation(ApiModel):
    invitation: InvitationResponse | None
