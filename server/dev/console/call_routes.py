from uuid import UUID

from flask import flash, redirect, render_template, request, url_for
from sqlalchemy import select
from werkzeug import Response

from courlis.core.database import db
from courlis.telephony.calls import find_answering_receptionist, finish_call, run_turn
from courlis.telephony.dialogue import Dialogue
from courlis.telephony.models import Call, Receptionist
from dev.console.navigation import create_console_blueprint
from dev.typed_calls import send_typed_turn, start_typed_call

blueprint = create_console_blueprint("console_calls", "Calls")


@blueprint.get("/calls")
def show_page() -> str:
    statement = select(Receptionist).filter_by(enabled=True).order_by(Receptionist.created_at)
    return render_template("calls.html", receptionists=db.session.scalars(statement).all())


@blueprint.post("/calls")
def place_call() -> Response:
    receptionist = find_answering_receptionist(request.form["to"])
    if receptionist is None:
        flash("The line is busy: the plan has no receptionist or no minutes left.")
        return redirect(url_for(".show_page"))
    call = start_typed_call(receptionist, request.form["from"])
    return redirect(url_for(".show_call", call_id=call.id))


@blueprint.get("/calls/<uuid:call_id>")
def show_call(call_id: UUID) -> str:
    return render_template("call.html", call=db.get_or_404(Call, call_id))


@blueprint.post("/calls/<uuid:call_id>")
def continue_call(call_id: UUID) -> Response:
    call = db.get_or_404(Call, call_id)
    match request.form["action"]:
        case "say":
            send_typed_turn(call, request.form["text"].strip())
        case "fail_transfer":
            run_turn(call, Dialogue.handle_failed_transfer)
        case "hang_up":
            finish_call(call)
    db.session.commit()
    return redirect(url_for(".show_call", call_id=call.id))
