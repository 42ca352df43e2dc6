"""Runs the dialogue over one AudioSocket connection."""

import asyncio
import logging
from collections.abc import Callable
from typing import TypeVar
from uuid import UUID

from flask import Flask

from courlis.core.database import db
from courlis.core.i18n import Locale
from courlis.service_interfaces.speech import SpeechError
from courlis.telephony.audio import encode_wav, generate_tone
from courlis.telephony.caller_line import CallerInput, CallerLine
from courlis.telephony.calls import Reply, answer_caller, finish_call, run_turn, update_duration
from courlis.telephony.dialogue import Dialogue
from courlis.telephony.models import Call
from courlis.telephony.speech import PromptAudio, synthesize_pcm, transcribe_audio, translate_prompt
from courlis.telephony.state import DialogueStep
from courlis.telephony.voicemail import store_voicemail
from courlis.telephony.wording import Prompt

TURN_TRANSCRIPTION_TIMEOUT_SECONDS = 5
HOLD_PROMPT_DELAY_SECONDS = 3
RECORDING_TONE = generate_tone(frequency=1000, seconds=0.3)
FINAL_STEPS = (DialogueStep.VOICEMAIL, DialogueStep.TRANSFER, DialogueStep.ENDED)

ResultT = TypeVar("ResultT")

logger = logging.getLogger(__name__)


def answer_input(call: Call, caller_input: CallerInput, locale: Locale) -> Reply:
    if isinstance(caller_input, str):
        return answer_caller(call, caller_input)
    try:
        text = transcribe_audio(
            encode_wav(caller_input), locale, TURN_TRANSCRIPTION_TIMEOUT_SECONDS
        )
    except SpeechError as error:
        logger.warning("Call %s continues by keypad: %s", call.id, error)
        return run_turn(call, Dialogue.switch_to_keypad)
    return answer_caller(call, text)


class CallSession:
    def __init__(
        self, app: Flask, prompt_audio: PromptAudio, line: CallerLine, call_id: UUID, locale: Locale
    ) -> None:
        self.app = app
        self.prompt_audio = prompt_audio
        self.line = line
        self.call_id = call_id
        self.locale = locale
        self.call_lock = asyncio.Lock()
        self.is_recording = False

    async def update_call(self, function: Callable[[Call], ResultT]) -> ResultT:
        """Run `function` in a thread and commit. A hang-up waits for it and does not cancel it."""

        def run_and_commit() -> ResultT:
            with self.app.app_context():
                call = db.session.get_one(Call, self.call_id)
                db.session.commit()
                result = function(call)
                db.session.commit()
                return result

        async def run_in_order() -> ResultT:
            async with self.call_lock:
                return await asyncio.to_thread(run_and_commit)

        return await asyncio.shield(run_in_order())

    def play_prompt(self, prompt: Prompt) -> None:
        pcm = self.prompt_audio[self.locale, translate_prompt(prompt, self.locale)]
        self.line.playback.enqueue_audio(pcm)

    async def load_audio(self, sentence: str) -> bytes:
        if pcm := self.prompt_audio.get((self.locale, sentence)):
            return pcm
        with self.app.app_context():
            return await asyncio.to_thread(synthesize_pcm, sentence, self.locale)

    async def switch_to_prompts(self, error: SpeechError) -> Reply:
        logger.warning("Call %s continues with stored prompts: %s", self.call_id, error)
        return await self.update_call(
            lambda call: run_turn(call, Dialogue.handle_synthesis_failure)
        )

    async def open_call(self) -> Reply:
        """Play the disclosure, which the caller cannot interrupt, and return the rest."""
        reply = await self.update_call(lambda call: run_turn(call, Dialogue.open_call))
        try:
            self.line.playback.enqueue_audio(await self.load_audio(reply.sentences.pop(0)))
        except SpeechError as error:
            self.play_prompt(Prompt.DISCLOSURE)
            reply = await self.switch_to_prompts(error)
        await self.line.playback.wait_until_drained()
        return reply

    async def play_question(self, reply: Reply) -> None:
        for sentence in reply.sentences:
            pcm = await self.load_audio(sentence)
            if self.line.is_interrupted():
                return
            self.line.playback.enqueue_audio(pcm)
            self.line.start_listening(accepts_speech=not reply.state.is_keypad_only)

    async def run_exchange(self, reply: Reply) -> Reply:
        try:
            await self.play_question(reply)
        except SpeechError as error:
            return await self.switch_to_prompts(error)
        caller_input = await self.line.wait_for_input()
        hold_timer = asyncio.get_running_loop().call_later(
            HOLD_PROMPT_DELAY_SECONDS, self.play_prompt, Prompt.ONE_MOMENT
        )
        try:
            return await self.update_call(
                lambda call: answer_input(call, caller_input, self.locale)
            )
        finally:
            hold_timer.cancel()

    async def run_dialogue(self, has_failed_transfer: bool) -> DialogueStep:
        """Return the step at which the questions end."""
        if has_failed_transfer:
            reply = await self.update_call(
                lambda call: run_turn(call, Dialogue.handle_failed_transfer)
            )
        else:
            reply = await self.open_call()
        while reply.state.step not in FINAL_STEPS:
            reply = await self.run_exchange(reply)
        for sentence in reply.sentences:
            self.line.playback.enqueue_audio(await self.load_audio(sentence))
        return reply.state.step

    async def save_recording(self, pcm: bytes) -> None:
        self.is_recording = False
        if pcm:
            await self.update_call(lambda call: store_voicemail(call, pcm))
            self.play_prompt(Prompt.MESSAGE_SAVED)

    async def record_voicemail(self) -> None:
        self.line.playback.enqueue_audio(RECORDING_TONE)
        await self.line.playback.wait_until_drained()
        self.line.start_recording()
        self.is_recording = True
        caller_input = await self.line.wait_for_input()
        pcm = caller_input if isinstance(caller_input, bytes) else self.line.take_unread_speech()
        await self.save_recording(pcm)
        self.play_prompt(Prompt.GOODBYE)

    async def run_conversation(self, has_failed_transfer: bool, max_seconds: float) -> bool:
        """Return whether Asterisk must now transfer the call."""
        try:
            async with asyncio.timeout(max_seconds):
                step = await self.run_dialogue(has_failed_transfer)
        except Exception:
            # Whatever went wrong, the time limit included, the caller can still leave a message.
            logger.exception("The dialogue of call %s stopped", self.call_id)
            self.play_prompt(Prompt.RECORD_MESSAGE)
            step = DialogueStep.VOICEMAIL
        if step == DialogueStep.VOICEMAIL:
            await self.record_voicemail()
        await self.line.playback.wait_until_drained()
        return step == DialogueStep.TRANSFER

    async def end_call(self) -> None:
        if self.is_recording:
            await self.save_recording(self.line.take_unread_speech())
        await self.update_call(update_duration)
        await self.update_call(finish_call)
