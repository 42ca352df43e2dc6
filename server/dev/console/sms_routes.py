from typing import cast

from flask import flash, redirect, render_template, request, url_for
from werkzeug import Response

from courlis.service_interfaces.services import get_services
from courlis.sms.opt_outs import is_opted_out
from courlis.sms.routes import receive_sms
from dev.console.navigation import create_console_blueprint
from dev.fakes.sms import FakeSmsGateway

blueprint = create_console_blueprint("console_sms", "SMS")


@blueprint.get("/sms")
def show_page() -> str:
    gateway = cast(FakeSmsGateway, get_services().sms_gateway)
    return render_template(
        "sms.html", messages=gateway.list_sent_sms()[::-1], is_opted_out=is_opted_out
    )


@blueprint.post("/sms")
def reply_as_recipient() -> Response:
    receive_sms()
    flash(f"{request.form['sender']} replied {request.form['text']}.")
    return redirect(url_for(".show_page"))
