import pytest

from tests.support.crm import ContactFactory, DealFactory, list_contacts


def create_contact(client, **fields):
    return client.post("/api/v1/contacts", json=fields).json


def test_phone_only_contact_is_stored_in_e164(client):
    contact = create_contact(client, phone="06 39 98 00 01")

    assert (contact["phone"], contact["email"]) == ("+33639980001", None)


@pytest.mark.parametrize(
    ("fields", "expected_code"),
    [({}, "contact_empty"), ({"name": "Léa", "phone": "soon"}, "invalid_phone")],
)
def test_invalid_contact_is_refused_and_not_stored(client, fields, expected_code):
    assert (create_contact(client, **fields)["code"], list_contacts(client)) == (expected_code, [])


def test_address_of_another_contact_is_refused(client):
    create_contact(client, email="lea@a.example")

    assert create_contact(client, email="LEA@a.example")["code"] == "contact_exists"


@pytest.mark.parametrize("query", ["helene", "MARTIN hél", "orée", "06 39 98"])
def test_search_ignores_accents_case_and_phone_format(client, query):
    create_contact(client, name="Hélène Martin", company="Oree", phone="+33639980001")
    create_contact(client, name="Paul Roy")

    assert [contact["name"] for contact in list_contacts(client, q=query)] == ["Hélène Martin"]


def test_search_treats_percent_as_text(client):
    create_contact(client, name="Paul Roy")

    assert list_contacts(client, q="%") == []


def test_sort_by_score_puts_the_highest_first(client, user):
    for score in (10, 95, 35):
        ContactFactory(user_id=user.id, intent_score=score)

    scores = [contact["intentScore"] for contact in list_contacts(client, sort="score")]
    assert scores == [95, 35, 10]


def test_deleting_a_contact_keeps_their_deal(client, user):
    deal = DealFactory(contact=ContactFactory(user_id=user.id))

    client.delete(f"/api/v1/contacts/{deal.contact_id}")

    assert client.get(f"/api/v1/deals/{deal.id}").json["contactId"] is None


def test_merge_keeps_the_details_of_both(client):
    contact = create_contact(client, name="Léa", email="lea@a.example", notes="First")
    duplicate = create_contact(client, email="lea@b.example", notes="Second", doNotContact=True)

    client.post(f"/api/v1/contacts/{contact['id']}/merges", json={"duplicateId": duplicate["id"]})

    [merged] = list_contacts(client)
    assert merged["emails"] == ["lea@a.example", "lea@b.example"]
    assert (merged["notes"], merged["doNotContact"]) == ("First\n\nSecond", True)


def test_merge_moves_the_duplicates_deals(client, user):
    contact = ContactFactory(user_id=user.id)
    deal = DealFactory(contact=ContactFactory(user_id=user.id))

    client.post(f"/api/v1/contacts/{contact.id}/merges", json={"duplicateId": deal.contact_id})

    assert deal.contact_id == contact.id


def test_contact_with_the_same_name_is_a_possible_duplicate(client):
    contact, duplicate = (
        create_contact(client, name="Léa Roy"),
        create_contact(client, name="lea roy"),
    )

    overview = client.get(f"/api/v1/contacts/{contact['id']}/overview").json

    assert [item["id"] for item in overview["possibleDuplicates"]] == [duplicate["id"]]
