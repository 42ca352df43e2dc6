from datetime import timedelta
from io import BytesIO

from courlis.auth.models import User
from courlis.core.clock import get_current_time
from courlis.core.database import db
from courlis.core.file_store import save_file
from courlis.letters.documents import FILE_CATEGORY, set_letter_pdf
from courlis.letters.models import LetterStatus, RegisteredLetter
from courlis.letters.schemas import PostalAddress
from dev.seed.sample_files import render_sample_file

SENDER = PostalAddress(
    company="Studio Vela",
    name="Alex Vidal",
    street="14 rue des Verriers",
    postcode="75011",
    city="Paris",
)
CATERER = PostalAddress(
    company="Masson Traiteur",
    name="Olivier Masson",
    street="8 place du Marché",
    postcode="59000",
    city="Lille",
)
INSURER = PostalAddress(
    company="Assur Pro",
    name="Service résiliation",
    street="2 avenue des Tilleuls",
    postcode="69003",
    city="Lyon",
)


def add_letter(
    user: User, recipient: PostalAddress, subject: str, status_ages: dict[LetterStatus, int]
) -> RegisteredLetter:
    """`status_ages` gives the number of days since each status was reached."""
    times = {
        status: get_current_time() - timedelta(days=age) for status, age in status_ages.items()
    }
    letter = RegisteredLetter(
        user_id=user.id,
        created_at=min(times.values()),
        recipient_address=recipient.model_dump(),
        sender_address=SENDER.model_dump(),
        subject=subject,
        text="",
        status=list(times)[-1],
        status_changes=[{"status": status, "at": at.isoformat()} for status, at in times.items()],
        provider_ref=f"1A 000 000 {recipient.postcode}",
    )
    set_letter_pdf(letter, render_sample_file("Lettre.pdf"))
    db.session.add(letter)
    return letter


def seed_letters(user: User) -> None:
    add_letter(
        user, INSURER, "Résiliation du contrat", {LetterStatus.SUBMITTED: 3, LetterStatus.POSTED: 2}
    )
    delivered_letter = add_letter(
        user,
        CATERER,
        "Rappel de facture",
        {LetterStatus.SUBMITTED: 39, LetterStatus.POSTED: 38, LetterStatus.DELIVERED: 36},
    )
    delivered_letter.acknowledgement_ref = save_file(
        user.id, FILE_CATEGORY, BytesIO(render_sample_file("Avis-de-réception.pdf"))
    )
    db.session.commit()
