"""The TCP server to which Asterisk streams every call."""

import asyncio
import logging
from concurrent.futures import ThreadPoolExecutor
from contextlib import closing
from dataclasses import dataclass
from uuid import UUID

from flask import Flask

from courlis.core.clock import get_current_time
from courlis.core.database import db
from courlis.core.i18n import Locale
from courlis.telephony.audio_socket import FrameType, encode_frame, read_frame
from courlis.telephony.call_session import CallSession
from courlis.telephony.caller_line import CallerLine
from courlis.telephony.calls import MAX_CALL_DURATION
from courlis.telephony.models import Call
from courlis.telephony.receptionists import ensure_receptionist
from courlis.telephony.speech import PromptAudio
from courlis.telephony.state import DialogueStep
from courlis.telephony.voicemail import MAX_VOICEMAIL_SECONDS

CALL_ID_TIMEOUT_SECONDS = 5
# A call holds a thread only while it waits for the database or for a model.
THREAD_COUNT = 100

logger = logging.getLogger(__name__)


@dataclass(frozen=True)
class WaitingCall:
    id: UUID
    locale: Locale
    has_failed_transfer: bool
    remaining_seconds: float


@dataclass(frozen=True)
class CallServer:
    app: Flask
    prompt_audio: PromptAudio

    def find_waiting_call(self, call_id: UUID) -> WaitingCall | None:
        """A call connects once when it starts, and once more if its transfer is not answered."""
        with self.app.app_context():
            call = db.session.get(Call, call_id)
            if call is None or call.is_finished:
                return None
            has_failed_transfer = call.dialogue_state["step"] == DialogueStep.TRANSFER
            if call.turns and not has_failed_transfer:
                return None
            remaining_time = call.started_at + MAX_CALL_DURATION - get_current_time()
            locale = ensure_receptionist(call.user).locale
            return WaitingCall(call_id, locale, has_failed_transfer, remaining_time.total_seconds())

    async def run_call(self, call: WaitingCall, line: CallerLine) -> None:
        session = CallSession(self.app, self.prompt_audio, line, call.id, call.locale)
        dialogue_seconds = call.remaining_seconds - MAX_VOICEMAIL_SECONDS
        conversation = asyncio.create_task(
            session.run_conversation(call.has_failed_transfer, dialogue_seconds)
        )
        audio_tasks = map(asyncio.create_task, (line.receive_frames(), line.playback.send_frames()))
        finished_tasks, pending_tasks = await asyncio.wait(
            [conversation, *audio_tasks],
            timeout=call.remaining_seconds,
            return_when=asyncio.FIRST_COMPLETED,
        )
        for task in pending_tasks:
            task.cancel()
        is_transferred = any(task.result() for task in finished_tasks)
        if not is_transferred:
            await session.end_call()

    async def handle_connection(
        self, reader: asyncio.StreamReader, writer: asyncio.StreamWriter
    ) -> None:
        with closing(writer):
            try:
                frame_type, payload = await asyncio.wait_for(
                    read_frame(reader), CALL_ID_TIMEOUT_SECONDS
                )
                if frame_type != FrameType.CALL_ID:
                    return
                if call := await asyncio.to_thread(self.find_waiting_call, UUID(bytes=payload)):
                    await self.run_call(call, CallerLine(reader, writer))
            except Exception:
                logger.exception("An AudioSocket connection failed")
            writer.write(encode_frame(FrameType.HANG_UP))

    async def serve_calls(self, host: str, port: int) -> None:
        asyncio.get_running_loop().set_default_executor(ThreadPoolExecutor(THREAD_COUNT))
        async with await asyncio.start_server(self.handle_connection, host, port) as server:
            await server.serve_forever()
