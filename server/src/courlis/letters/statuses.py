"""Status transitions of a letter, from its submission onwards."""

from datetime import datetime

from courlis.billing.allowances import consume_allowance, refund_usage
from courlis.billing.rules import AllowanceKind
from courlis.core.clock import get_current_time
from courlis.core.errors import ConflictError
from courlis.core.realtime import emit_after_commit
from courlis.core.task_queue import enqueue_after_commit
from courlis.letters.events import LetterUpdatedEvent
from courlis.letters.models import LetterStatus, RegisteredLetter
from courlis.letters.rules import NEXT_STATUSES


def change_status(letter: RegisteredLetter, status: LetterStatus) -> None:
    if status not in NEXT_STATUSES.get(letter.status, ()):
        raise ConflictError("letter_status", f"status cannot go from {letter.status} to {status}")
    if status == LetterStatus.FAILED:
        submitted_at = datetime.fromisoformat(letter.status_changes[0]["at"])
        refund_usage(letter.user, AllowanceKind.LETTERS, 1, submitted_at)
    letter.status = status
    letter.status_changes = [
        *letter.status_changes,
        {"status": status, "at": get_current_time().isoformat()},
    ]
    emit_after_commit(letter.user_id, LetterUpdatedEvent(letter_id=letter.id))


def submit_draft(letter: RegisteredLetter, confirmed_cost_cents: int) -> None:
    if letter.pdf_ref is None:
        raise ConflictError("letter_without_pdf", "The letter has no PDF")
    if confirmed_cost_cents != letter.cost_cents:
        raise ConflictError("letter_cost_changed", f"costCents must be {letter.cost_cents}")
    consume_allowance(letter.user, AllowanceKind.LETTERS)
    change_status(letter, LetterStatus.SUBMITTED)
    letter.dispatch_due_at = get_current_time()
    enqueue_after_commit("default.dispatch_letters")
