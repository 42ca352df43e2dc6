"""What the receptionist can do in a turn. Each action sets the next step and adds to the reply."""

from collections.abc import Callable
from datetime import datetime, timedelta

from courlis.calendars.availability import list_free_slots
from courlis.calendars.booking_settings import ensure_booking_page
from courlis.calendars.bookings import SlotNotOfferedError, SlotTakenError
from courlis.core.clock import get_current_time
from courlis.core.i18n import gettext
from courlis.telephony.models import Receptionist
from courlis.telephony.slot_offers import select_offer
from courlis.telephony.state import DialogueState, DialogueStep
from courlis.telephony.transfer_rules import TransferRule, list_allowed_rules
from courlis.telephony.wording import (
    Prompt,
    build_keypad_offer,
    build_read_back,
    build_spoken_offer,
)

BOOKING_HORIZON = timedelta(days=30)


class DialogueActions:
    def __init__(
        self,
        receptionist: Receptionist,
        state: DialogueState,
        book_start: Callable[[datetime], None],
    ) -> None:
        self.receptionist = receptionist
        self.state = state
        self.book_start = book_start
        self.transfer_rules = list_allowed_rules(receptionist)
        self.sentences: list[str] = []

    def add_prompt(self, prompt: Prompt) -> None:
        self.sentences.append(gettext(prompt))

    def can_book(self) -> bool:
        return (
            self.receptionist.may_book and self.state.can_synthesize and not self.state.has_booked
        )

    def find_caller_rule(self) -> TransferRule | None:
        local_time = get_current_time().astimezone(self.receptionist.user.zone_info)
        for rule in self.transfer_rules:
            if rule.accepts_caller(local_time, self.state.is_known_contact):
                return rule
        return None

    def build_menu(self) -> list[str]:
        is_offered = {
            Prompt.PRESS_TO_BOOK: self.can_book(),
            Prompt.PRESS_FOR_MESSAGE: True,
            Prompt.PRESS_FOR_PERSON: self.find_caller_rule() is not None,
        }
        return [gettext(prompt) for prompt in is_offered if is_offered[prompt]]

    def build_question(self) -> list[str]:
        starts = self.state.offered_starts
        match self.state.step, self.state.is_keypad_only:
            case DialogueStep.SLOT_CHOICE, False:
                return [build_spoken_offer(starts)]
            case DialogueStep.SLOT_CHOICE, True:
                return [build_keypad_offer(starts), gettext(Prompt.PRESS_FOR_OTHER_TIMES)]
            case DialogueStep.NAME, _:
                return [gettext(Prompt.ASK_NAME)]
            case DialogueStep.CONFIRMATION, False:
                return [build_read_back(starts[0]), gettext(Prompt.SAY_TO_CONFIRM)]
            case DialogueStep.CONFIRMATION, True:
                return [build_read_back(starts[0]), gettext(Prompt.PRESS_TO_CONFIRM)]
            case _, True:
                return self.build_menu()
            case _:
                return [gettext(Prompt.HOW_CAN_I_HELP)]

    def ask_question(self, step: DialogueStep) -> None:
        self.state.step = step
        self.sentences.extend(self.build_question())

    def offer_further_help(self) -> None:
        if self.state.is_keypad_only:
            self.end_call()
        else:
            self.state.step = DialogueStep.REQUEST
            self.add_prompt(Prompt.ANYTHING_ELSE)

    def list_free_starts(self) -> list[datetime]:
        user, now = self.receptionist.user, get_current_time()
        return [
            slot.start.astimezone(user.zone_info)
            for slot in list_free_slots(ensure_booking_page(user), now, now + BOOKING_HORIZON)
            if slot.start not in self.state.declined_starts
        ]

    def offer_slots(self) -> None:
        starts = (
            select_offer(self.list_free_starts(), self.state.preference) if self.can_book() else []
        )
        if not starts:
            self.start_voicemail(Prompt.CANNOT_BOOK)
            return
        if not self.state.preference.matches_start(starts[0]):
            self.add_prompt(Prompt.PREFERENCE_UNAVAILABLE)
        self.state.offered_starts = starts
        self.ask_question(DialogueStep.SLOT_CHOICE)

    def offer_other_slots(self) -> None:
        self.state.declined_starts += self.state.offered_starts
        self.offer_slots()

    def choose_slot(self, option_index: int) -> None:
        self.state.offered_starts = [self.state.offered_starts[option_index]]
        needs_name = not (self.state.caller_name or self.state.is_keypad_only)
        self.ask_question(DialogueStep.NAME if needs_name else DialogueStep.CONFIRMATION)

    def book_chosen_slot(self) -> None:
        try:
            self.book_start(self.state.offered_starts.pop())
        except (SlotTakenError, SlotNotOfferedError):
            self.add_prompt(Prompt.SLOT_TAKEN)
            self.offer_slots()
            return
        self.state.has_booked = True
        self.add_prompt(Prompt.BOOKED)
        if self.state.can_send_sms:
            self.add_prompt(Prompt.SMS_FOLLOWS)
        self.offer_further_help()

    def transfer_call(self, rule: TransferRule | None) -> None:
        if rule is None:
            self.start_voicemail(Prompt.NOBODY_AVAILABLE)
            return
        self.state.step = DialogueStep.TRANSFER
        self.state.transfer_number = rule.number
        self.add_prompt(Prompt.TRANSFERRING)

    def start_voicemail(self, *reasons: Prompt) -> None:
        self.state.step = DialogueStep.VOICEMAIL
        for prompt in (*reasons, Prompt.RECORD_MESSAGE):
            self.add_prompt(prompt)

    def end_call(self, *reasons: Prompt) -> None:
        self.state.step = DialogueStep.ENDED
        for prompt in (*reasons, Prompt.GOODBYE):
            self.add_prompt(prompt)
