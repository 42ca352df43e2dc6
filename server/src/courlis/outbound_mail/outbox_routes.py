from http import HTTPStatus
from uuid import UUID

from apiflask import APIBlueprint
from sqlalchemy import or_, select

from courlis.auth.current_user import get_current_user, get_owned_row
from courlis.core.database import db
from courlis.core.errors import NotFoundError
from courlis.core.pagination import PageQuery, fetch_page
from courlis.core.route_access import API_PREFIX, allow_expired_plan
from courlis.mail.models import SendState
from courlis.outbound_mail.models import Delivery, Draft
from courlis.outbound_mail.outbox import (
    acknowledge_failure,
    convert_to_draft,
    lock_delivery,
    send_immediately,
)
from courlis.outbound_mail.schemas import DeliveryPage, DeliveryResponse, DraftResponse

blueprint = APIBlueprint("outbox", __name__, url_prefix=API_PREFIX)


def send_if_in_state(message_id: UUID, send_state: SendState) -> None:
    delivery = lock_delivery(get_current_user(), message_id)
    if delivery.message.send_state == send_state:
        send_immediately(delivery)


@blueprint.get("/outbox")
@blueprint.input(PageQuery, location="query")
@blueprint.output(DeliveryPage)
def list_deliveries(query_data: PageQuery) -> DeliveryPage:
    """List the messages that are queued, sending, failed or partly refused."""
    statement = select(Delivery).where(
        Delivery.user_id == get_current_user().id,
        or_(Delivery.due_at.is_not(None), Delivery.failure_reason.is_not(None)),
    )
    deliveries, next_cursor = fetch_page(statement, query_data, (Delivery.created_at, Delivery.id))
    items = list(map(DeliveryResponse.model_validate, deliveries))
    return DeliveryPage(items=items, next_cursor=next_cursor)


@blueprint.post("/outbox/<uuid:message_id>/release")
@blueprint.output({}, HTTPStatus.NO_CONTENT)
def release_message(message_id: UUID) -> str:
    """Send a queued message now. It has no effect in any other state."""
    send_if_in_state(message_id, SendState.QUEUED)
    db.session.commit()
    return ""


@blueprint.post("/outbox/<uuid:message_id>/retry")
@blueprint.output({}, HTTPStatus.NO_CONTENT)
def retry_message(message_id: UUID) -> str:
    """Send a failed message again. It has no effect in any other state."""
    send_if_in_state(message_id, SendState.FAILED)
    db.session.commit()
    return ""


@blueprint.post("/outbox/<uuid:message_id>/withdrawal")
@allow_expired_plan
@blueprint.output(DraftResponse)
def withdraw_message(message_id: UUID) -> DraftResponse:
    """Turn an unsent message back into a draft. Repeating the request returns that draft."""
    user = get_current_user()
    try:
        draft = convert_to_draft(lock_delivery(user, message_id))
    except NotFoundError:
        draft = get_owned_row(Draft, message_id, user)
    db.session.commit()
    return DraftResponse.model_validate(draft)


@blueprint.post("/outbox/<uuid:message_id>/acknowledgement")
@allow_expired_plan
@blueprint.output({}, HTTPStatus.NO_CONTENT)
def acknowledge_delivery(message_id: UUID) -> str:
    """Take a partly refused or unconfirmed message out of the outbox, as sent."""
    acknowledge_failure(lock_delivery(get_current_user(), message_id))
    db.session.commit()
    return ""
