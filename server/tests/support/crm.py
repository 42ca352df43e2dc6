from io import BytesIO

import factory

from courlis.crm.contact_records import mark_contact_changed
from courlis.crm.models import Contact, ContactSource, Deal
from tests.support.factories import ModelFactory, generate_address


class ContactFactory(ModelFactory):
    """Needs `user_id`."""

    class Meta:
        model = Contact

    name = "Camille Morel"
    emails = factory.LazyFunction(lambda: [generate_address()])
    created_from = ContactSource.MANUAL
    search_columns = factory.PostGeneration(
        lambda contact, *_arguments: mark_contact_changed(contact)
    )


class DealFactory(ModelFactory):
    """Needs `contact`."""

    class Meta:
        model = Deal

    user_id = factory.SelfAttribute("contact.user_id")
    title = "Spring catalogue"


def import_contacts(client, content, **query):
    upload = BytesIO(content.encode() if isinstance(content, str) else content)
    return client.post(
        "/api/v1/contact-imports", data={"file": (upload, "contacts")}, query_string=query
    ).json


def list_contacts(client, **query):
    return client.get("/api/v1/contacts", query_string={"limit": 200, **query}).json["items"]
