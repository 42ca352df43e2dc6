"""Plays the part of Asterisk and of a caller on an AudioSocket connection."""

import random
import socket
import time
from contextlib import suppress
from uuid import UUID

from courlis.telephony.audio import FRAME_BYTES, FRAME_SECONDS
from courlis.telephony.audio_socket import HEADER, FrameType, encode_frame
from dev.local_servers import LOOPBACK_HOST

SILENT_FRAME = bytes(FRAME_BYTES)
REPLY_TIMEOUT_SECONDS = 60


def generate_speech_like_noise(seconds: float) -> bytes:
    """The voice detector ignores a pure tone, and takes loud noise for speech."""
    return random.Random(1).randbytes(round(seconds / FRAME_SECONDS) * FRAME_BYTES)


class AudioCaller:
    """It sends one frame for each frame that it receives, which keeps it in real time."""

    def __init__(self, port: int, call_id: UUID) -> None:
        self.socket = socket.create_connection((LOOPBACK_HOST, port), REPLY_TIMEOUT_SECONDS)
        self.socket.setsockopt(socket.IPPROTO_TCP, socket.TCP_NODELAY, 1)
        self.stream = self.socket.makefile("rb")
        self.socket.sendall(encode_frame(FrameType.CALL_ID, call_id.bytes))
        self.has_ended = False

    def exchange_frame(self, pcm: bytes = SILENT_FRAME) -> bytes:
        """Return the received audio, which is silence once the server has hung up."""
        if not self.has_ended:
            frame_type, length = HEADER.unpack(self.stream.read(HEADER.size))
            self.has_ended = frame_type == FrameType.HANG_UP
        if self.has_ended:
            return SILENT_FRAME
        with suppress(ConnectionError):
            self.socket.sendall(encode_frame(FrameType.AUDIO, pcm))
        return self.stream.read(length)

    def send_audio(self, pcm: bytes) -> bytes:
        """Return the audio that arrived meanwhile."""
        offsets = range(0, len(pcm), FRAME_BYTES)
        return b"".join(
            self.exchange_frame(pcm[offset : offset + FRAME_BYTES]) for offset in offsets
        )

    def press_key(self, key: str) -> None:
        self.socket.sendall(encode_frame(FrameType.KEY, key.encode()))

    def wait_for_audio(self) -> bytes:
        deadline = time.monotonic() + REPLY_TIMEOUT_SECONDS
        while (frame := self.exchange_frame()) == SILENT_FRAME:
            if self.has_ended or time.monotonic() > deadline:
                raise TimeoutError("The receptionist said nothing")
        return frame

    def receive_reply(self, end_silence_seconds: float = 0.3) -> bytes:
        ending = SILENT_FRAME * round(end_silence_seconds / FRAME_SECONDS)
        pcm = bytearray(self.wait_for_audio())
        while not pcm.endswith(ending):
            pcm += self.exchange_frame()
        return bytes(pcm)

    def wait_for_hang_up(self) -> None:
        while not self.has_ended:
            self.exchange_frame()

    def hang_up(self) -> None:
        self.stream.close()
        self.socket.close()
