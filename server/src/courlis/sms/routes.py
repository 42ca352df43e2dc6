from http import HTTPStatus

from flask import Blueprint, Response, request

from courlis.core.database import db
from courlis.core.errors import ApiError, ServiceUnavailableError
from courlis.service_interfaces.services import get_services
from courlis.sms.opt_outs import apply_incoming_sms

blueprint = Blueprint("sms", __name__)


@blueprint.post("/sms/incoming")
def receive_sms() -> Response:
    """The gateway's callback for a recipient's answer."""
    gateway = get_services().sms_gateway
    if gateway is None:
        raise ServiceUnavailableError("sms_unavailable", "No SMS gateway is configured")
    sms = gateway.read_incoming_sms(request)
    if sms is None:
        raise ApiError(HTTPStatus.UNAUTHORIZED, "unauthorized", "The credentials are not valid")
    apply_incoming_sms(sms)
    db.session.commit()
    # A gateway sends the response body back to the sender as an SMS.
    return Response("", mimetype="text/plain")
