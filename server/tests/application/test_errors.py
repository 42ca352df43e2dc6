CHROME_ACCEPT_HEADER = (
    "text/html,application/xhtml+xml,*/*;q=0.8,application/signed-exchange;v=b3;q=0.7"
)


def test_unknown_api_route_returns_the_error_shape(client):
    response = client.get("/api/v1/unknown")

    assert (response.status_code, set(response.json)) == (404, {"code", "message", "details"})


def test_unknown_page_renders_html_in_the_browser_language(anonymous_client):
    headers = {"Accept": CHROME_ACCEPT_HEADER, "Accept-Language": "fr-FR,fr;q=0.9"}

    assert "Cette page n’existe pas" in anonymous_client.get("/unknown", headers=headers).text


def test_json_body_over_2_mb_is_refused_with_the_limit(client):
    response = client.patch("/api/v1/user", json={"name": "a" * 2_100_000})

    assert (response.status_code, response.json["details"]) == (413, {"maxBytes": 2_097_152})


def test_malformed_json_returns_400(client):
    assert client.patch("/api/v1/user", data="{").json["code"] == "bad_request"
