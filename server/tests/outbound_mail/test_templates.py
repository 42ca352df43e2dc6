import pytest

from tests.support.clients import create_signed_in_client
from tests.support.factories import UserFactory

TEMPLATES_PATH = "/api/v1/message-templates"
TEMPLATE = {"name": "Quote", "subject": "Your quote", "bodyText": "Hi {first_name},"}


@pytest.fixture
def template_path(client):
    return f"{TEMPLATES_PATH}/{client.post(TEMPLATES_PATH, json=TEMPLATE).json['id']}"


def list_template_names(client):
    return [template["name"] for template in client.get(TEMPLATES_PATH).json["items"]]


def test_templates_are_listed_by_name(client):
    for name in ("Quote", "Introduction"):
        client.post(TEMPLATES_PATH, json={**TEMPLATE, "name": name})

    assert list_template_names(client) == ["Introduction", "Quote"]


def test_template_can_be_renamed(client, template_path):
    client.put(template_path, json={**TEMPLATE, "name": "Estimate"})

    assert list_template_names(client) == ["Estimate"]


def test_template_can_be_deleted(client, template_path):
    client.delete(template_path)

    assert list_template_names(client) == []


def test_template_of_another_user_is_not_found(template_path):
    assert create_signed_in_client(UserFactory()).delete(template_path).status_code == 404
