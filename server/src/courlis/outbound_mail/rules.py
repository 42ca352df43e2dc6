"""Limits on outgoing mail and the timing of retries."""

from datetime import timedelta

from courlis.core.errors import InvalidInputError

MAX_RECIPIENT_COUNT = 100
MAX_ATTACHMENT_MEGABYTES = 25
MAX_ATTACHMENT_BYTES = MAX_ATTACHMENT_MEGABYTES * 1024 * 1024

MIN_FOLLOW_UP_DELAY_DAYS = 3
MAX_FOLLOW_UP_DELAY_DAYS = 90

MAX_ATTEMPT_COUNT = 7
FIRST_RETRY_DELAY = timedelta(seconds=30)


def check_recipient_count(recipient_count: int) -> None:
    if recipient_count == 0:
        raise InvalidInputError("recipient_required", "to, cc or bcc must hold an address")
    if recipient_count > MAX_RECIPIENT_COUNT:
        raise InvalidInputError(
            "too_many_recipients",
            f"A message has at most {MAX_RECIPIENT_COUNT} recipients, got {recipient_count}",
            {"limit": MAX_RECIPIENT_COUNT},
        )


def check_attachment_size(total_bytes: int) -> None:
    if total_bytes > MAX_ATTACHMENT_BYTES:
        raise InvalidInputError(
            "attachments_too_large",
            f"Attachments total at most {MAX_ATTACHMENT_MEGABYTES} MB, got {total_bytes} bytes",
            {"limit": MAX_ATTACHMENT_MEGABYTES},
        )


def get_retry_delay(attempt_count: int) -> timedelta | None:
    """Return the delay after `attempt_count` temporary failures, or None to stop retrying."""
    if attempt_count >= MAX_ATTEMPT_COUNT:
        return None
    delay: timedelta = FIRST_RETRY_DELAY * 2 ** (attempt_count - 1)
    return delay
