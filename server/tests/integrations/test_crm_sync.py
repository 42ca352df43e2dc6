from types import SimpleNamespace

import pytest

from courlis.crm.models import Contact
from courlis.integrations.models import Integration
from tests.integrations.conftest import FAULTS, connect_tool
from tests.support.crm import ContactFactory, DealFactory
from tests.support.queries import count_rows, get_only_row
from tests.support.tasks import run_task

TWENTY = SimpleNamespace(
    kind="crm_a",
    people="people",
    deals="opportunities",
    build_person=lambda email: {"emails": {"primaryEmail": email}},
    won_fields={
        "stage": "CUSTOMER",
        "amount": {"amountMicros": 1_200_500_000, "currencyCode": "EUR"},
    },
)
ESPOCRM = SimpleNamespace(
    kind="crm_b",
    people="Contact",
    deals="Opportunity",
    build_person=lambda email: {"emailAddress": email},
    won_fields={"stage": "Closed Won", "amount": 1200.5},
)


@pytest.fixture(params=[TWENTY, ESPOCRM], ids=["twenty", "espocrm"])
def crm(request, client, injector):
    connect_tool(client, request.param.kind)
    return request.param


def sync_crm():
    run_task("sync.sync_crm", get_only_row(Integration).id)


def test_every_page_is_imported_and_nothing_is_written_back(crm, store, injector):
    for index in range(201):
        store.save_record(crm.people, crm.build_person(f"person{index}@a.example"))

    sync_crm()
    sync_crm()

    assert (count_rows(Contact), injector.write_count) == (201, 0)


def test_person_known_on_both_sides_is_not_duplicated(crm, store, user):
    store.save_record(crm.people, crm.build_person(ContactFactory(user_id=user.id).email.upper()))

    sync_crm()

    assert (count_rows(Contact), len(store.list_records(crm.people))) == (1, 1)


def test_deal_change_updates_the_same_remote_record(crm, store, user, client):
    deal = DealFactory(contact=ContactFactory(user_id=user.id))
    sync_crm()

    client.patch(f"/api/v1/deals/{deal.id}", json={"stage": "won", "value": "1200.50"})
    sync_crm()

    [record] = store.list_records(crm.deals)
    assert {name: record[name] for name in crm.won_fields} == crm.won_fields


def test_deleted_contact_stays_in_the_crm_and_does_not_return(crm, store, user, client):
    contact = ContactFactory(user_id=user.id)
    sync_crm()

    client.delete(f"/api/v1/contacts/{contact.id}")
    sync_crm()

    assert (count_rows(Contact), len(store.list_records(crm.people))) == (0, 1)


@pytest.mark.parametrize("fault", FAULTS)
def test_deal_arrives_once_after_a_fault(crm, store, client, injector, fault):
    client.post("/api/v1/deals", json={"title": "Catalogue"})
    injector.next_fault = fault
    sync_crm()
    assert get_only_row(Integration).status == "error"

    connect_tool(client, crm.kind)
    sync_crm()

    assert len(store.list_records(crm.deals)) == 1


def test_rejected_record_is_counted_and_does_not_block_the_next(crm, store, user, injector):
    ContactFactory.create_batch(2, user_id=user.id)
    injector.next_fault = "invalid record"

    sync_crm()

    assert get_only_row(Integration).rejected_record_count == 1
    assert len(store.list_records(crm.people)) == 1
