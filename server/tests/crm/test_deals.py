from datetime import UTC, datetime
from decimal import Decimal
from uuid import uuid4

import pytest
from babel.numbers import format_decimal
from hypothesis import given, strategies

from courlis.crm.rules import parse_amount
from tests.support.clients import create_signed_in_client
from tests.support.concurrency import run_concurrently
from tests.support.crm import ContactFactory
from tests.support.factories import UserFactory
from tests.support.queries import record_statements


def create_deal(client, title="Catalogue", **fields):
    return client.post("/api/v1/deals", json={"title": title, **fields}).json


def update_deal(client, deal, **fields):
    return client.patch(f"/api/v1/deals/{deal['id']}", json=fields).json


def get_column(client, stage, **query):
    columns = client.get("/api/v1/pipeline", query_string=query).json["columns"]
    return next(column for column in columns if column["stage"] == stage)


def list_card_fields(client, stage, field_name="title", **query):
    return [card["deal"][field_name] for card in get_column(client, stage, **query)["cards"]]


@pytest.mark.parametrize("value", ["1 200,50", "1,200.50", "1.200,5", "€1200.50", 1200.5])
def test_value_accepts_common_spellings(client, value):
    assert create_deal(client, value=value)["value"] == "1200.50"


@pytest.mark.parametrize("value", ["", "-5", "0.125", "1,20,0", "12k", "9" * 13, None])
def test_value_that_is_not_an_amount_is_refused(client, value):
    assert create_deal(client, value=value)["code"] == "validation_error"


@given(strategies.integers(0, 10**13), strategies.sampled_from(["en", "fr", "de", "de_CH"]))
def test_amount_round_trips_through_locale_formats(cent_count, locale):
    amount = Decimal(cent_count) / 100

    assert parse_amount(format_decimal(amount, locale=locale)) == amount


@pytest.mark.parametrize("stage", ["won", "lost"])
def test_closing_stage_sets_closed_at(client, stage):
    assert update_deal(client, create_deal(client), stage=stage)["closedAt"] is not None


def test_leaving_a_closing_stage_clears_closed_at(client):
    deal = create_deal(client, stage="won")

    assert update_deal(client, deal, stage="proposal")["closedAt"] is None


def test_repeated_move_keeps_closed_at(client):
    deal = create_deal(client, stage="won")

    assert update_deal(client, deal, stage="won", position=0)["closedAt"] == deal["closedAt"]


def test_repeated_create_returns_the_first_deal(client):
    deal_id = uuid4()
    create_deal(client, "First", id=deal_id)
    create_deal(client, "Second", id=deal_id)

    assert list_card_fields(client, "new") == ["First"]


@pytest.mark.parametrize(
    ("title", "position", "expected_order"), [("A", 1, "BAC"), ("C", 0, "CAB"), ("A", 99, "BCA")]
)
def test_position_reorders_the_column(client, title, position, expected_order):
    deals = {name: create_deal(client, name) for name in "CBA"}

    update_deal(client, deals[title], position=position)

    assert list_card_fields(client, "new") == list(expected_order)


def test_concurrent_moves_leave_positions_without_gaps(client, user):
    deals = [create_deal(client) for _ in range(8)]

    def prepare_move(deal):
        device_client = create_signed_in_client(user)
        return lambda: update_deal(device_client, deal, stage="won")

    run_concurrently([prepare_move(deal) for deal in deals[::2]])

    assert list_card_fields(client, "new", "position") == [0, 1, 2, 3]
    assert list_card_fields(client, "won", "position") == [0, 1, 2, 3]


def test_totals_are_kept_per_currency(client):
    for value, currency in [("0.10", "EUR"), ("0.20", "EUR"), ("5", "USD")]:
        create_deal(client, value=value, currency=currency)

    assert get_column(client, "new")["totals"] == [
        {"currency": "EUR", "value": "0.30"},
        {"currency": "USD", "value": "5.00"},
    ]


def test_search_matches_title_or_contact_without_accents(client, user):
    create_deal(client, "Other")
    create_deal(client, "Logo", contactId=ContactFactory(user_id=user.id, name="Étienne").id)
    create_deal(client, "Étiquettes")

    assert list_card_fields(client, "new", q="eti") == ["Étiquettes", "Logo"]


def test_pipeline_query_count_is_constant(client, user):
    for _ in range(5):
        create_deal(client, contactId=ContactFactory(user_id=user.id).id)

    with record_statements() as statements:
        client.get("/api/v1/pipeline")

    assert len(statements) == 4


def test_another_users_contact_is_not_found(client):
    contact = ContactFactory(user_id=UserFactory().id)

    assert create_deal(client, contactId=contact.id)["code"] == "not_found"


def test_won_month_follows_the_users_time_zone(client, user, clock):
    user.trial_ends_at = datetime(2027, 6, 1, tzinfo=UTC)
    clock.move_to(datetime(2027, 1, 31, 23, 30, tzinfo=UTC))
    create_deal(client, value="100", stage="won")

    last_month = client.get("/api/v1/insights").json["wonByMonth"][-1]

    assert last_month == {"month": "2027-02-01", "totals": [{"currency": "EUR", "value": "100.00"}]}
