"""The state machine that chooses an action for each input from the caller."""

from courlis.core.i18n import gettext
from courlis.service_interfaces.language_model import InvalidAnswerError, LanguageModelError
from courlis.telephony.dialogue_actions import DialogueActions
from courlis.telephony.interpretation import (
    CallerTurn,
    Interpretation,
    interpret_key,
    interpret_speech,
)
from courlis.telephony.slot_offers import TimePreference
from courlis.telephony.state import DialogueStep
from courlis.telephony.transfer_rules import TransferCondition, TransferRule
from courlis.telephony.wording import Prompt, build_disclosure, format_slot

MAX_MISUNDERSTANDING_COUNT = 2
KEYS = frozenset("0123456789*#")


class Dialogue(DialogueActions):
    def list_topic_rules(self) -> list[TransferRule]:
        return [rule for rule in self.transfer_rules if rule.condition == TransferCondition.TOPIC]

    def open_call(self) -> None:
        greeting = self.receptionist.greeting or gettext(Prompt.HOW_CAN_I_HELP)
        self.sentences += [build_disclosure(self.receptionist.user), greeting]

    def handle_input(self, text: str, last_question: str) -> None:
        """`text` is a key, the caller's words, or empty when the caller stayed silent."""
        if self.state.step == DialogueStep.VOICEMAIL:
            self.end_call(Prompt.MESSAGE_SAVED)
        elif text in KEYS:
            self.apply_interpretation(interpret_key(self.state.step, text))
        elif text and not self.state.is_keypad_only:
            self.handle_speech(text, last_question)
        else:
            self.handle_misunderstanding()

    def handle_speech(self, text: str, last_question: str) -> None:
        turn = CallerTurn(
            last_question=last_question,
            options=list(map(format_slot, self.state.offered_starts)),
            topics=[rule.topic for rule in self.list_topic_rules()],
            caller_text=text,
        )
        try:
            interpretation = interpret_speech(self.receptionist, turn)
        except InvalidAnswerError:
            self.handle_misunderstanding()
        except LanguageModelError:
            self.switch_to_keypad()
        else:
            self.apply_interpretation(interpretation)

    def handle_misunderstanding(self) -> None:
        self.state.misunderstanding_count += 1
        if self.state.misunderstanding_count < MAX_MISUNDERSTANDING_COUNT:
            self.add_prompt(Prompt.NOT_UNDERSTOOD)
            self.ask_question(self.state.step)
        elif self.state.has_booked:
            self.end_call()
        elif self.state.is_keypad_only:
            self.start_voicemail()
        else:
            self.switch_to_keypad()

    def switch_to_keypad(self) -> None:
        self.state.is_keypad_only = True
        self.state.misunderstanding_count = 0
        self.add_prompt(Prompt.USE_KEYPAD)
        is_asking_name = self.state.step == DialogueStep.NAME
        self.ask_question(DialogueStep.CONFIRMATION if is_asking_name else self.state.step)

    def handle_synthesis_failure(self) -> None:
        self.state.can_synthesize = False
        self.state.step = DialogueStep.REQUEST
        self.switch_to_keypad()

    def handle_failed_transfer(self) -> None:
        self.start_voicemail(Prompt.NOBODY_AVAILABLE)

    def apply_interpretation(self, interpretation: Interpretation) -> None:
        self.state.caller_name = " ".join(interpretation.name.split()) or self.state.caller_name
        if self.apply_booking_answer(interpretation) or self.apply_request(interpretation):
            self.state.misunderstanding_count = 0
        else:
            self.handle_misunderstanding()

    def apply_booking_answer(self, answer: Interpretation) -> bool:
        """Return False if `answer` does not answer a question about the appointment."""
        option_count = len(self.state.offered_starts)
        match self.state.step, answer.intent:
            case (DialogueStep.REQUEST, _) | (_, "question" | "person" | "message" | "goodbye"):
                return False
            case DialogueStep.SLOT_CHOICE, "choose" | "yes" if 0 < answer.option <= option_count:
                self.choose_slot(answer.option - 1)
            case _ if self.asks_for_another_time(answer):
                self.offer_preferred_slots(answer)
            case DialogueStep.SLOT_CHOICE, "yes":
                self.choose_slot(0)
            case DialogueStep.NAME, intent if answer.name or intent == "no":
                self.ask_question(DialogueStep.CONFIRMATION)
            case DialogueStep.CONFIRMATION, "yes":
                self.book_chosen_slot()
            case _, "no":
                self.offer_other_slots()
            case _:
                return False
        return True

    def apply_request(self, request: Interpretation) -> bool:
        """Return False if `request` asks for nothing that the receptionist can do."""
        topic_rules = self.list_topic_rules()
        match request.intent:
            case "goodbye" | "no":
                self.end_call()
            case "book":
                self.offer_preferred_slots(request)
            case "message":
                self.start_voicemail()
            case _ if 0 < request.topic <= len(topic_rules):
                self.transfer_call(topic_rules[request.topic - 1])
            case "person":
                self.transfer_call(self.find_caller_rule())
            case "question":
                self.answer_question(request.answer)
            case "introduction" | "yes":
                self.ask_question(self.state.step)
            case _:
                return False
        return True

    def merge_preference(self, request: Interpretation) -> TimePreference:
        """A time without a day keeps the day that the caller named before."""
        return TimePreference(
            day=request.day or self.state.preference.day,
            clock_time=request.clock_time,
            part_of_day=request.part_of_day,
        )

    def asks_for_another_time(self, answer: Interpretation) -> bool:
        """A yes that repeats the time of the slot accepts it. One with another time does not."""
        repeats_slot = self.merge_preference(answer).matches_start(self.state.offered_starts[0])
        return answer.has_preference and not (answer.intent == "yes" and repeats_slot)

    def offer_preferred_slots(self, request: Interpretation) -> None:
        self.state.preference = self.merge_preference(request)
        self.state.declined_starts = []
        self.offer_slots()

    def answer_question(self, answer: str) -> None:
        has_source = bool(self.receptionist.business_hours_text)
        self.sentences.append(answer if answer and has_source else gettext(Prompt.NO_ANSWER_KNOWN))
        if self.state.step == DialogueStep.REQUEST:
            self.offer_further_help()
        else:
            self.ask_question(self.state.step)
