import pytest

DEFAULT_LIMIT = 120


def get_status(client, forwarded_for):
    return client.get("/book/unknown", headers={"X-Forwarded-For": forwarded_for}).status_code


@pytest.fixture
def limited_client(app, anonymous_client, monkeypatch):
    """A client behind one trusted proxy, whose address 192.0.2.1 has reached the limit."""
    monkeypatch.setattr(app.wsgi_app, "x_for", 1)
    for _ in range(DEFAULT_LIMIT):
        get_status(anonymous_client, "192.0.2.1")
    return anonymous_client


def test_another_address_behind_the_proxy_is_not_limited(limited_client):
    assert get_status(limited_client, "192.0.2.2") == 404


def test_address_that_the_client_adds_to_the_header_is_ignored(limited_client):
    assert get_status(limited_client, "192.0.2.2, 192.0.2.1") == 429
