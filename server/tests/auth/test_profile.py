import pytest


def test_update_changes_only_the_fields_sent(client):
    client.patch("/api/v1/user", json={"company": " Studio Vela "})

    user = client.get("/api/v1/user").json

    assert (user["name"], user["company"]) == ("Alex Vidal", "Studio Vela")


@pytest.mark.parametrize(
    ("field_name", "value"),
    [("timezone", "Mars/Olympus"), ("country", "XX"), ("name", None), ("name", "A\x00B")],
)
def test_invalid_value_returns_422_with_the_field_name(client, field_name, value):
    response = client.patch("/api/v1/user", json={field_name: value})

    assert (response.status_code, list(response.json["details"]["json"])) == (422, [field_name])


def test_regional_options_are_named_in_the_requested_language(client):
    options = client.get("/api/v1/regional-options?locale=fr").json

    labels = {item["value"]: item["label"] for item in options["countries"] + options["timezones"]}

    assert (labels["DE"], labels["Europe/Brussels"]) == ("Allemagne", "Bruxelles")
