from tests.support.factories import MessageFactory


def test_summary_names_the_configured_region(client, settings):
    settings.data_region = "BE"

    assert client.get("/api/v1/privacy-summary").json["regionName"] == "Belgium"


def test_summary_counts_only_the_rows_of_the_user(user, client):
    MessageFactory(thread__mailbox__user=user)
    MessageFactory()

    assert client.get("/api/v1/privacy-summary").json["messageCount"] == 1
