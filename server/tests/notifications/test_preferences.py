from tests.support.clients import create_signed_in_client
from tests.support.factories import UserFactory

PATH = "/api/v1/notification-preferences"
PREFERENCES = {
    "mutedCategories": ["opens"],
    "hasQuietHours": True,
    "quietStart": "22:30",
    "quietEnd": "08:00",
}


def test_no_category_is_muted_by_default(client):
    assert client.get(PATH).json["mutedCategories"] == []


def test_latest_preferences_are_returned(client):
    client.put(PATH, json={**PREFERENCES, "hasQuietHours": False})
    client.put(PATH, json=PREFERENCES)

    assert client.get(PATH).json == PREFERENCES


def test_invalid_time_is_refused(client):
    assert client.put(PATH, json={**PREFERENCES, "quietEnd": "24:00"}).status_code == 422


def test_expired_account_can_change_its_preferences(app):
    client = create_signed_in_client(UserFactory(expired=True))

    assert client.put(PATH, json=PREFERENCES).status_code == 200
