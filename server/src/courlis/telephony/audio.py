"""Telephone audio: 16-bit little-endian mono PCM at 8 kHz."""

import math
import wave
from array import array
from io import BytesIO

SAMPLE_RATE = 8000
SAMPLE_BYTES = 2
BYTES_PER_SECOND = SAMPLE_RATE * SAMPLE_BYTES
FRAME_SECONDS = 0.02
FRAME_BYTES = 320
MAX_SAMPLE = 32767


def encode_wav(pcm: bytes) -> bytes:
    output = BytesIO()
    with wave.open(output, "wb") as wav_file:
        wav_file.setnchannels(1)
        wav_file.setsampwidth(SAMPLE_BYTES)
        wav_file.setframerate(SAMPLE_RATE)
        wav_file.writeframes(pcm)
    return output.getvalue()


def decode_wav(wav: bytes) -> bytes:
    """Return the PCM of a WAV file in any format, or raise ValueError."""
    # Imported here, to keep NumPy out of the memory of processes that play no audio.
    import soundfile
    import soxr

    try:
        channels, sample_rate = soundfile.read(BytesIO(wav), dtype="float32", always_2d=True)
    except soundfile.SoundFileError as error:
        raise ValueError("wav is not a readable audio file") from error
    samples = soxr.resample(channels.mean(axis=1), sample_rate, SAMPLE_RATE)
    return bytes((samples.clip(-1, 1) * MAX_SAMPLE).astype("<i2"))


def generate_tone(frequency: float, seconds: float) -> bytes:
    phases = (
        math.tau * frequency * index / SAMPLE_RATE for index in range(int(seconds * SAMPLE_RATE))
    )
    return array("h", (int(MAX_SAMPLE / 4 * math.sin(phase)) for phase in phases)).tobytes()


def compute_levels(pcm: bytes, level_count: int) -> list[int]:
    """Return the peak of each of `level_count` equal parts, as a percentage of the highest."""
    samples = array("h", pcm)
    part_length = math.ceil(len(samples) / level_count)
    peaks = [
        max(map(abs, samples[offset : offset + part_length]))
        for offset in range(0, len(samples), part_length)
    ]
    return [100 * peak // max(*peaks, 1) for peak in peaks]
