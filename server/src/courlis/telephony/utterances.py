from collections.abc import Iterator

import webrtcvad

from courlis.telephony.audio import BYTES_PER_SECOND, FRAME_BYTES, FRAME_SECONDS, SAMPLE_RATE

# From 0 to 3. A higher value rejects more noise, and more quiet speech.
VAD_AGGRESSIVENESS = 2
# The detector keeps reporting speech for about five frames, so a click stays below this.
MIN_SPEECH_FRAME_COUNT = 9
LEADING_AUDIO_BYTES = 20 * FRAME_BYTES


class UtteranceDetector:
    """Cuts a stream of PCM into utterances of at most `max_seconds`."""

    def __init__(self, end_silence_seconds: float, max_seconds: int) -> None:
        self.end_silence_frame_count = round(end_silence_seconds / FRAME_SECONDS)
        self.max_bytes = max_seconds * BYTES_PER_SECOND
        self.voice_detector = webrtcvad.Vad(VAD_AGGRESSIVENESS)
        self.unframed_pcm = bytearray()
        self.utterance_pcm = bytearray()
        self.is_speaking = False
        self.speech_frame_count = 0
        self.silence_frame_count = 0

    def add_audio(self, pcm: bytes) -> Iterator[bytes]:
        """Yield each utterance that `pcm` completes."""
        self.unframed_pcm += pcm
        while len(self.unframed_pcm) >= FRAME_BYTES:
            self.add_frame(bytes(self.unframed_pcm[:FRAME_BYTES]))
            del self.unframed_pcm[:FRAME_BYTES]
            has_paused = self.silence_frame_count >= self.end_silence_frame_count
            if self.is_speaking and (has_paused or len(self.utterance_pcm) >= self.max_bytes):
                yield self.take_utterance()

    def add_frame(self, frame: bytes) -> None:
        is_speech = self.voice_detector.is_speech(frame, SAMPLE_RATE)
        self.speech_frame_count = self.speech_frame_count + 1 if is_speech else 0
        self.silence_frame_count = 0 if is_speech else self.silence_frame_count + 1
        self.is_speaking |= self.speech_frame_count >= MIN_SPEECH_FRAME_COUNT
        self.utterance_pcm += frame
        if not self.is_speaking:
            del self.utterance_pcm[:-LEADING_AUDIO_BYTES]

    def take_utterance(self) -> bytes:
        """Return the speech so far without its trailing silence. It is empty if there is none."""
        length = len(self.utterance_pcm) - self.silence_frame_count * FRAME_BYTES
        pcm = bytes(self.utterance_pcm[:length]) if self.is_speaking else b""
        self.utterance_pcm.clear()
        self.is_speaking = False
        self.speech_frame_count = 0
        return pcm
