"""Asterisk's AudioSocket protocol: a type byte, a big-endian length, then the payload."""

import asyncio
import struct
from enum import IntEnum

from courlis.telephony.audio import FRAME_BYTES, FRAME_SECONDS

HEADER = struct.Struct(">BH")


class FrameType(IntEnum):
    HANG_UP = 0x00
    CALL_ID = 0x01
    KEY = 0x03
    AUDIO = 0x10
    ERROR = 0xFF


def encode_frame(frame_type: FrameType, payload: bytes = b"") -> bytes:
    return HEADER.pack(frame_type, len(payload)) + payload


async def read_frame(reader: asyncio.StreamReader) -> tuple[int, bytes]:
    """A closed or reset connection reads as a hang-up."""
    try:
        frame_type, length = HEADER.unpack(await reader.readexactly(HEADER.size))
        return frame_type, await reader.readexactly(length)
    except (asyncio.IncompleteReadError, ConnectionError):
        return FrameType.HANG_UP, b""


class Playback:
    """Sends queued audio in real time, and silence otherwise, since Asterisk drops an idle call."""

    def __init__(self, writer: asyncio.StreamWriter) -> None:
        self.writer = writer
        self.pending_pcm = bytearray()

    def enqueue_audio(self, pcm: bytes) -> None:
        self.pending_pcm += pcm

    def discard_audio(self) -> None:
        self.pending_pcm.clear()

    async def wait_until_drained(self) -> None:
        while self.pending_pcm:
            await asyncio.sleep(FRAME_SECONDS)

    async def send_frames(self) -> None:
        loop = asyncio.get_running_loop()
        send_time = loop.time()
        while not self.writer.is_closing():
            frame = bytes(self.pending_pcm[:FRAME_BYTES]).ljust(FRAME_BYTES, b"\0")
            del self.pending_pcm[:FRAME_BYTES]
            self.writer.write(encode_frame(FrameType.AUDIO, frame))
            try:
                await self.writer.drain()
            except ConnectionError:
                return
            send_time += FRAME_SECONDS
            await asyncio.sleep(send_time - loop.time())
