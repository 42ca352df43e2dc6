from datetime import datetime
from enum import StrEnum

from pydantic import BaseModel

from courlis.telephony.slot_offers import TimePreference


class DialogueStep(StrEnum):
    """What the receptionist is waiting for."""

    REQUEST = "request"
    SLOT_CHOICE = "slot_choice"
    NAME = "name"
    CONFIRMATION = "confirmation"
    VOICEMAIL = "voicemail"
    TRANSFER = "transfer"
    ENDED = "ended"


class DialogueState(BaseModel):
    step: DialogueStep = DialogueStep.REQUEST
    is_keypad_only: bool = False
    # Without synthesis, only the stored prompts can be played, so no slot can be read out.
    can_synthesize: bool = True
    misunderstanding_count: int = 0

    caller_name: str = ""
    is_known_contact: bool = False
    can_send_sms: bool = False

    preference: TimePreference = TimePreference()
    # After a choice, only the chosen slot is left.
    offered_starts: list[datetime] = []
    declined_starts: list[datetime] = []
    has_booked: bool = False
    transfer_number: str = ""
