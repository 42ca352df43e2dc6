from http import HTTPStatus
from uuid import UUID

from apiflask import APIBlueprint
from sqlalchemy import select

from courlis.auth.current_user import find_created_row, get_current_user, get_owned_row
from courlis.core.database import db
from courlis.core.pagination import fetch_page
from courlis.core.route_access import API_PREFIX
from courlis.crm.contact_records import lock_contacts
from courlis.crm.contacts import apply_contact_changes, match_contact_query, merge_duplicate
from courlis.crm.models import Contact, ContactSource
from courlis.crm.schemas import (
    ContactCreate,
    ContactListQuery,
    ContactMergeRequest,
    ContactPage,
    ContactResponse,
    ContactSort,
    ContactUpdate,
)

blueprint = APIBlueprint("contacts", __name__, url_prefix=API_PREFIX)


@blueprint.get("/contacts")
@blueprint.input(ContactListQuery, location="query")
@blueprint.output(ContactPage)
def list_contacts(query_data: ContactListQuery) -> ContactPage:
    statement = select(Contact).where(
        Contact.user_id == get_current_user().id, match_contact_query(query_data.q)
    )
    is_by_score = query_data.sort == ContactSort.SCORE
    sort_column = Contact.intent_score if is_by_score else Contact.sort_name
    contacts, next_cursor = fetch_page(
        statement, query_data, [sort_column, Contact.id], descending=is_by_score
    )
    return ContactPage(
        items=[ContactResponse.model_validate(contact) for contact in contacts],
        next_cursor=next_cursor,
    )


@blueprint.post("/contacts")
@blueprint.input(ContactCreate)
@blueprint.output(ContactResponse, HTTPStatus.CREATED)
def create_contact(json_data: ContactCreate) -> ContactResponse:
    user = get_current_user()
    lock_contacts(user.id)
    contact = find_created_row(Contact, json_data.id, user)
    if contact is None:
        contact = Contact(id=json_data.id, user_id=user.id, created_from=ContactSource.MANUAL)
        db.session.add(contact)
        db.session.flush()
        apply_contact_changes(user, contact, json_data)
    db.session.commit()
    return ContactResponse.model_validate(contact)


@blueprint.get("/contacts/<uuid:contact_id>")
@blueprint.output(ContactResponse)
def get_contact(contact_id: UUID) -> ContactResponse:
    return ContactResponse.model_validate(get_owned_row(Contact, contact_id, get_current_user()))


@blueprint.patch("/contacts/<uuid:contact_id>")
@blueprint.input(ContactUpdate)
@blueprint.output(ContactResponse)
def update_contact(contact_id: UUID, json_data: ContactUpdate) -> ContactResponse:
    user = get_current_user()
    lock_contacts(user.id)
    contact = get_owned_row(Contact, contact_id, user)
    apply_contact_changes(user, contact, json_data)
    db.session.commit()
    return ContactResponse.model_validate(contact)


@blueprint.delete("/contacts/<uuid:contact_id>")
@blueprint.output({}, HTTPStatus.NO_CONTENT)
def delete_contact(contact_id: UUID) -> str:
    """Delete the contact. Their mail, deals, calls and events are kept."""
    db.session.delete(get_owned_row(Contact, contact_id, get_current_user()))
    db.session.commit()
    return ""


@blueprint.post("/contacts/<uuid:contact_id>/merges")
@blueprint.input(ContactMergeRequest)
@blueprint.output(ContactResponse)
def merge_contacts(contact_id: UUID, json_data: ContactMergeRequest) -> ContactResponse:
    """Move the duplicate's details and history to this contact, and delete the duplicate."""
    user = get_current_user()
    lock_contacts(user.id)
    contact = get_owned_row(Contact, contact_id, user)
    merge_duplicate(contact, get_owned_row(Contact, json_data.duplicate_id, user))
    db.session.commit()
    return ContactResponse.model_validate(contact)
