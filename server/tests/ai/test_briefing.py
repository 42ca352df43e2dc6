from datetime import UTC, datetime, timedelta
from zoneinfo import ZoneInfo

import pytest

from courlis.briefing.rules import get_next_briefing_time
from courlis.core.clock import get_current_time
from courlis.core.i18n import Locale
from courlis.follow_ups.scheduling import schedule_follow_up
from courlis.mailboxes.models import MailboxStatus
from courlis.service_interfaces.language_model import ModelUnavailableError
from tests.ai.support import create_thread
from tests.support.clients import create_signed_in_client
from tests.support.crm import ContactFactory, DealFactory
from tests.support.factories import MailboxFactory, MessageFactory, ThreadFactory, UserFactory
from tests.support.queries import record_statements
from tests.support.tasks import run_queued_tasks, run_task

PARIS = ZoneInfo("Europe/Paris")
MONDAY_NOON = datetime(2027, 1, 11, 12, tzinfo=PARIS)


@pytest.fixture(autouse=True)
def start_on_monday(clock):
    clock.move_to(MONDAY_NOON.astimezone(UTC))


def sweep_and_get_briefing(client):
    run_task("default.enqueue_due_briefings")
    run_queued_tasks(["default", "ai"])
    return client.get("/api/v1/briefing").json


def sweep_and_list_items(client, field_name):
    return [item[field_name] for item in sweep_and_get_briefing(client)["items"]]


def create_deal(user, untouched_days=7, **fields):
    fields.setdefault("contact", ContactFactory(user_id=user.id))
    return DealFactory(updated_at=get_current_time() - timedelta(days=untouched_days), **fields)


@pytest.fixture
def stale_deal(user, mailbox):
    return create_deal(user)


@pytest.mark.parametrize(
    ("now", "expected_time"),
    [("2027-03-27T06:00Z", "2027-03-28T05:00Z"), ("2027-10-30T05:00Z", "2027-10-31T06:00Z")],
)
def test_next_briefing_is_at_seven_local_time_across_a_clock_change(now, expected_time):
    next_time = get_next_briefing_time(datetime.fromisoformat(now), PARIS)

    assert next_time == datetime.fromisoformat(expected_time)


def test_first_briefing_is_built_when_the_first_sync_ends(client, mailbox, stale_deal):
    mailbox.status = MailboxStatus.SYNCING
    assert sweep_and_list_items(client, "kind") == []

    mailbox.status = MailboxStatus.OK

    assert sweep_and_list_items(client, "kind") == ["stale_deal"]


@pytest.mark.parametrize(
    ("elapsed_time", "expected_date"),
    [
        (timedelta(hours=18, minutes=59), "2027-01-11"),
        (timedelta(hours=19), "2027-01-12"),
        (timedelta(days=3), "2027-01-14"),
    ],
    ids=["06:59", "07:00", "after downtime"],
)
def test_briefing_is_replaced_at_seven(client, stale_deal, clock, elapsed_time, expected_date):
    sweep_and_get_briefing(client)
    clock.shift(elapsed_time)

    assert sweep_and_list_items(client, "date") == [expected_date]


def test_time_zone_change_does_not_build_the_same_day_again(client, user, stale_deal, clock):
    expected_ids = sweep_and_list_items(client, "id")
    user.timezone = "America/New_York"
    sweep_and_get_briefing(client)
    clock.shift(timedelta(hours=2))

    assert sweep_and_list_items(client, "id") == expected_ids


def test_language_change_rewrites_the_briefing(client, user, stale_deal):
    english_actions = sweep_and_list_items(client, "action")

    user.locale = Locale.FR

    [action] = sweep_and_list_items(client, "action")
    assert action not in english_actions


def test_language_change_keeps_a_dismissed_item_dismissed(client, user, stale_deal):
    [item_id] = sweep_and_list_items(client, "id")
    client.patch(f"/api/v1/briefing-items/{item_id}", json={"state": "dismissed"})

    client.patch("/api/v1/user", json={"locale": "fr"})

    assert sweep_and_list_items(client, "state") == ["dismissed"]


def test_next_briefing_follows_the_new_time_zone(client, user, stale_deal, clock):
    sweep_and_get_briefing(client)
    user.timezone = "Asia/Tokyo"
    sweep_and_get_briefing(client)
    clock.shift(timedelta(hours=11))

    assert sweep_and_list_items(client, "date") == ["2027-01-12"]


def test_sweep_runs_two_statements_for_any_number_of_users(app):
    MailboxFactory.create_batch(4)

    with record_statements() as statements:
        run_task("default.enqueue_due_briefings")

    assert len(statements) == 2


def test_items_are_ordered_by_urgency(client, mailbox, stale_deal):
    recipient = {"name": "Lucía Romero", "address": "lucia@client.example"}
    sent_thread = ThreadFactory(mailbox=mailbox, participants=[recipient])
    message = MessageFactory(thread=sent_thread, sent_by_user=True, to=[recipient])
    schedule_follow_up(message).due_at = get_current_time()
    create_thread(mailbox, intent_score=70)

    assert sweep_and_list_items(client, "kind") == ["hot_thread", "overdue_follow_up", "stale_deal"]


def test_briefing_is_empty_below_the_thresholds(client, user, mailbox):
    create_thread(mailbox, intent_score=69)
    create_deal(user, untouched_days=6)

    assert sweep_and_list_items(client, "kind") == []


def test_briefing_has_at_most_ten_items(client, user, mailbox):
    for _ in range(11):
        create_deal(user)

    assert len(sweep_and_list_items(client, "id")) == 10


def test_contact_has_one_item(client, mailbox, stale_deal):
    create_thread(mailbox, address=stale_deal.contact.email, intent_score=90)

    assert sweep_and_list_items(client, "kind") == ["hot_thread"]


def test_contact_marked_do_not_contact_is_left_out(client, stale_deal):
    stale_deal.contact.do_not_contact = True

    assert sweep_and_list_items(client, "kind") == []


def test_model_words_the_action_of_a_hot_thread(client, mailbox):
    create_thread(mailbox, intent_score=90)

    assert sweep_and_list_items(client, "action") == ["Confirm the start date"]


def test_rules_word_the_action_while_the_model_is_down(client, user, mailbox, model):
    model.answers["next_action"] = ModelUnavailableError("refused")
    user.locale = Locale.FR
    create_thread(mailbox, intent_score=90)

    assert sweep_and_list_items(client, "action") == ["Répondre à Camille Morel"]


def test_item_state_is_saved(client, stale_deal):
    [item_id] = sweep_and_list_items(client, "id")

    client.patch(f"/api/v1/briefing-items/{item_id}", json={"state": "done"})

    assert sweep_and_list_items(client, "state") == ["done"]


def test_item_of_another_user_is_not_found(client, stale_deal):
    [item_id] = sweep_and_list_items(client, "id")
    other_client = create_signed_in_client(UserFactory())

    response = other_client.patch(f"/api/v1/briefing-items/{item_id}", json={"state": "done"})

    assert response.status_code == 404


def test_unanswered_mail_lists_only_contacts_with_an_open_deal(client, mailbox, stale_deal):
    expected_thread = create_thread(mailbox, address=stale_deal.contact.email)
    create_thread(mailbox)

    threads = sweep_and_get_briefing(client)["unansweredThreads"]

    assert [thread["id"] for thread in threads] == [str(expected_thread.id)]


def test_next_action_is_listed_from_its_date(client, user):
    today = MONDAY_NOON.date()
    create_deal(user, next_action="Send the schedule", next_action_date=today)
    create_deal(user, next_action="Call back", next_action_date=today + timedelta(days=1))

    actions = sweep_and_get_briefing(client)["dueActions"]

    assert [action["action"] for action in actions] == ["Send the schedule"]
