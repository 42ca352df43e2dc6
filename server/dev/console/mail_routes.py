from http import HTTPStatus

from flask import abort, flash, redirect, render_template, request, url_for
from werkzeug import Response

from dev.console.navigation import create_console_blueprint
from dev.console.received_mail import list_account_mail, list_received_mail
from dev.console.recipient_actions import OPEN_CLIENTS, REPLIES, open_mail, reply_to_mail
from dev.mail_emulator import ACCOUNT_PASSWORD, EMULATOR_HOST, get_mail_emulator
from dev.seed.demo_account import DEMO_EMAIL

MAX_CODE_COUNT = 5
MAX_MAIL_COUNT = 30

blueprint = create_console_blueprint("console_mail", "Mail")


@blueprint.get("/")
def show_page() -> str:
    mails = list_received_mail()
    return render_template(
        "mail.html",
        code_mails=[mail for mail in mails if mail.code][:MAX_CODE_COUNT],
        received_mails=[mail for mail in mails if not mail.code][:MAX_MAIL_COUNT],
        demo_email=DEMO_EMAIL,
        host=EMULATOR_HOST,
        ports=get_mail_emulator().ports,
        password=ACCOUNT_PASSWORD,
        open_clients=OPEN_CLIENTS,
        replies=REPLIES,
    )


@blueprint.post("/mail-accounts")
def create_account() -> Response:
    get_mail_emulator().ensure_account(request.form["address"])
    flash(f"{request.form['address']} has a mailbox.")
    return redirect(url_for(".show_page"))


@blueprint.post("/mail-accounts/<address>/<int:index>")
def act_as_recipient(address: str, index: int) -> Response:
    mail = next((mail for mail in list_account_mail(address) if mail.index == index), None)
    if mail is None:
        abort(HTTPStatus.NOT_FOUND)
    if "client" in request.form:
        flash(open_mail(mail, request.form["client"]))
    else:
        flash(reply_to_mail(mail, request.form["reply"]))
    return redirect(url_for(".show_page"))
