"""The audio of one call: what the caller hears, says and presses."""

import asyncio
from contextlib import suppress

from courlis.telephony.audio_socket import FrameType, Playback, read_frame
from courlis.telephony.utterances import UtteranceDetector
from courlis.telephony.voicemail import MAX_VOICEMAIL_SECONDS

TURN_END_SILENCE_SECONDS = 0.46
MAX_TURN_SECONDS = 30
VOICEMAIL_END_SILENCE_SECONDS = 6
INPUT_TIMEOUT_SECONDS = 7

# A key, or the PCM of an utterance. An empty string means that the caller stayed silent.
CallerInput = str | bytes


class CallerLine:
    def __init__(self, reader: asyncio.StreamReader, writer: asyncio.StreamWriter) -> None:
        self.reader = reader
        self.playback = Playback(writer)
        self.detector = UtteranceDetector(TURN_END_SILENCE_SECONDS, MAX_TURN_SECONDS)
        self.inputs: asyncio.Queue[CallerInput] = asyncio.Queue(maxsize=1)
        self.is_listening = False
        self.accepts_speech = False

    def start_listening(self, accepts_speech: bool) -> None:
        """Accept one input. What ended earlier cannot answer the question that starts now."""
        self.is_listening = True
        self.accepts_speech = accepts_speech

    def start_recording(self) -> None:
        self.detector = UtteranceDetector(VOICEMAIL_END_SILENCE_SECONDS, MAX_VOICEMAIL_SECONDS)
        self.start_listening(accepts_speech=True)

    def is_caller_speaking(self) -> bool:
        return self.is_listening and self.accepts_speech and self.detector.is_speaking

    def is_interrupted(self) -> bool:
        return self.is_caller_speaking() or self.inputs.full()

    def accept_input(self, caller_input: CallerInput) -> None:
        if self.is_listening and self.inputs.empty():
            self.is_listening = False
            self.playback.discard_audio()
            self.inputs.put_nowait(caller_input)

    def handle_audio(self, pcm: bytes) -> None:
        for utterance in self.detector.add_audio(pcm):
            if self.accepts_speech:
                self.accept_input(utterance)
        if self.is_caller_speaking():
            self.playback.discard_audio()

    async def receive_frames(self) -> None:
        """Return when the caller hangs up."""
        while True:
            match await read_frame(self.reader):
                case FrameType.AUDIO, pcm:
                    self.handle_audio(pcm)
                case FrameType.KEY, key:
                    self.accept_input(key.decode("ascii"))
                case FrameType.HANG_UP | FrameType.ERROR, _:
                    return

    async def wait_for_input(self) -> CallerInput:
        await self.playback.wait_until_drained()
        while True:
            with suppress(TimeoutError):
                async with asyncio.timeout(INPUT_TIMEOUT_SECONDS):
                    return await self.inputs.get()
            if not self.is_interrupted():
                self.is_listening = False
                return ""

    def take_unread_speech(self) -> bytes:
        caller_input = "" if self.inputs.empty() else self.inputs.get_nowait()
        return caller_input if isinstance(caller_input, bytes) else self.detector.take_utterance()
