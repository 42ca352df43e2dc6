from http import HTTPStatus
from uuid import UUID

from apiflask import APIBlueprint

from courlis.auth.current_user import get_current_user, get_owned_row
from courlis.core.database import db
from courlis.core.route_access import API_PREFIX
from courlis.crm.contact_records import ContactRecord, ensure_contact
from courlis.crm.deals import add_deal
from courlis.crm.models import ContactSource
from courlis.crm.schemas import DealCreate, DealResponse
from courlis.mail.models import Thread
from courlis.mail.thread_summaries import emit_threads_updated
from courlis.tracking.contact_scores import update_contact_scores

blueprint = APIBlueprint("thread_deals", __name__, url_prefix=API_PREFIX)


@blueprint.post("/threads/<uuid:thread_id>/deals")
@blueprint.input(DealCreate)
@blueprint.output(DealResponse, HTTPStatus.CREATED)
def create_thread_deal(thread_id: UUID, json_data: DealCreate) -> DealResponse:
    """Add the thread to the pipeline. Its correspondent is the default contact."""
    user = get_current_user()
    thread = get_owned_row(Thread, thread_id, user)
    deal = add_deal(user, json_data)
    deal.thread_id = thread.id
    if deal.contact is None and thread.correspondent_address:
        record = ContactRecord(thread.participants[0]["name"], [thread.correspondent_address])
        deal.contact = ensure_contact(user.id, record, ContactSource.EMAIL)
        update_contact_scores(user.id, deal.contact.emails)
    emit_threads_updated([thread])
    db.session.commit()
    return DealResponse.model_validate(deal)
