from flask import render_template
from sqlalchemy import select

from courlis.core.database import db
from courlis.letters.mailroom import build_status_page_url
from courlis.letters.models import LetterStatus, RegisteredLetter
from dev.console.navigation import create_console_blueprint

blueprint = create_console_blueprint("console_mailroom", "Mailroom")


@blueprint.get("/mailroom")
def show_page() -> str:
    statement = select(RegisteredLetter).where(RegisteredLetter.status != LetterStatus.DRAFT)
    letters = db.session.scalars(statement.order_by(RegisteredLetter.created_at.desc()))
    return render_template(
        "mailroom.html", letters={build_status_page_url(letter): letter for letter in letters}
    )
