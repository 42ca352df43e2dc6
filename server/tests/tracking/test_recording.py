from types import SimpleNamespace

from courlis.tracking.models import TrackingRequest
from dev.fakes.lookups import FakeDnsResolver
from dev.storage import delete_redis_keys
from tests.support.queries import count_rows
from tests.support.tasks import run_queued_tasks, run_task

GMAIL_PREFETCH = (
    "Mozilla/5.0 (Windows NT 10.0; Win64; x64) AppleWebKit/537.36 (KHTML, like Gecko) "
    "Chrome/42.0.2311.135 Safari/537.36 Edge/12.246 Mozilla/5.0"
)
GMAIL_PROXY = "Mozilla/5.0 (Windows NT 5.1; rv:11.0) Firefox/11.0 (via ggpht.com GoogleImageProxy)"
FRENCH_COUNTRY_LOOKUP = SimpleNamespace(find_country=lambda _address: "FR")


def test_open_adds_ten_points(mail):
    mail.fetch_pixel()

    assert mail.get_score() == 10


def test_open_is_emitted_with_the_recipient_and_score(socket, mail):
    mail.fetch_pixel()

    payload = socket.wait_for_event("tracking:event")
    assert (payload["recipientName"], payload["intentScore"]) == ("Camille Morel", 10)


def test_open_within_five_seconds_of_sending_records_nothing(mail):
    mail.fetch_pixel(after_seconds=4)

    assert (mail.list_events(), count_rows(TrackingRequest)) == ([], 0)


def test_open_from_the_senders_device_records_nothing(mail, client):
    mail.fetch_path(f"{mail.pixel_path}?deviceId={client.device_id}")

    assert mail.list_events() == []


def test_repeat_within_sixty_seconds_counts_once(mail):
    mail.fetch_pixel()
    mail.fetch_pixel(after_seconds=59)

    assert mail.get_score() == 10


def test_repeat_after_sixty_seconds_counts_again(mail):
    mail.fetch_pixel()
    mail.fetch_pixel(after_seconds=61)

    assert mail.get_score() == 20


def test_apple_privacy_fetch_is_listed_without_points(mail):
    mail.fetch_pixel(after_seconds=40 * 60, user_agent="Mozilla/5.0")

    assert (mail.list_classifications(), mail.get_score()) == (["privacy_proxy"], 0)


def test_gmail_proxy_counts_and_gmail_prefetch_does_not(mail):
    mail.fetch_pixel(after_seconds=8, user_agent=GMAIL_PREFETCH)
    mail.fetch_pixel(after_seconds=7200, user_agent=GMAIL_PROXY)

    assert (mail.list_classifications(), mail.get_score()) == (["automated", "human"], 10)


def test_country_is_stored_for_a_browser_and_not_for_a_proxy(mail, services):
    services.country_lookup = FRENCH_COUNTRY_LOOKUP

    mail.fetch_pixel()
    mail.fetch_pixel(user_agent=GMAIL_PROXY)

    assert [event.ip_country for event in mail.list_events()] == ["FR", ""]


def test_head_request_is_automated(mail):
    mail.fetch_path(mail.link_paths[0], method="HEAD")

    assert mail.list_classifications() == ["automated"]


def test_request_from_a_scanner_host_is_automated(mail, services):
    services.dns_resolver = FakeDnsResolver(host_names={"127.0.0.1": "scan1.ess.barracuda.com"})

    mail.fetch_pixel()

    assert mail.list_classifications() == ["automated"]


def test_burst_is_reclassified_and_a_later_click_counts(mail):
    mail.fetch_pixel(after_seconds=12)
    responses = [mail.fetch_path(path, after_seconds=0.3) for path in mail.link_paths]
    mail.fetch_path(mail.link_paths[0], after_seconds=3 * 3600)

    assert [response.status_code for response in responses] == [302] * 3
    assert (mail.list_classifications(), mail.get_score()) == (["automated"] * 4 + ["human"], 20)


def test_event_of_a_message_with_several_recipients_names_nobody(group_mail):
    group_mail.fetch_pixel()

    [event] = group_mail.list_events()
    assert (event.recipient, event.recipient_count) == (None, 2)


def test_request_is_recorded_after_redis_lost_its_task(mail, anonymous_client, dev_settings):
    anonymous_client.get(mail.link_paths[0])
    delete_redis_keys(dev_settings)

    run_task("default.enqueue_pending_tracking_requests")
    run_queued_tasks()

    assert mail.get_score() == 20


def test_dismissed_event_leaves_the_score(mail, client):
    mail.fetch_pixel()

    client.patch(f"/api/v1/tracking/events/{mail.list_events()[0].id}", json={"isDismissed": True})

    assert mail.get_score() == 0


def test_activity_feed_pages_from_the_newest_event(mail, client):
    mail.fetch_pixel()
    mail.fetch_path(mail.link_paths[0])

    first_page = client.get("/api/v1/tracking/events?limit=1").json
    second_page = client.get(
        "/api/v1/tracking/events", query_string={"cursor": first_page["nextCursor"]}
    ).json

    events = first_page["items"] + second_page["items"]
    assert [event["kind"] for event in events] == ["click", "open"]
