from pydantic import HttpUrl


def test_legal_links_come_from_the_settings(anonymous_client, settings):
    settings.terms_url = HttpUrl("https://courlis.example/terms")
    settings.privacy_policy_url = None

    assert anonymous_client.get("/api/v1/legal-links").json == {
        "termsUrl": "https://courlis.example/terms",
        "privacyPolicyUrl": None,
    }
