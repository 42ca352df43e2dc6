import pytest
from pydantic import ValidationError

from courlis.production.settings import ProductionSettings
from tests.support.factories import MessageFactory


def test_summary_names_the_configured_region(client, settings):
    settings.data_region = "BE"

    assert client.get("/api/v1/privacy-summary").json["regionName"] == "Belgium"


def test_summary_counts_only_the_rows_of_the_user(user, client):
    MessageFactory(thread__mailbox__user=user)
    MessageFactory()

    assert client.get("/api/v1/privacy-summary").json["messageCount"] == 1


@pytest.mark.parametrize("region", [None, "US"])
def test_production_refuses_a_region_other_than_france(settings, region):
    with pytest.raises(ValidationError, match="data_region"):
        ProductionSettings(**dict(settings) | {"data_region": region})


def test_production_accepts_france(settings):
    assert ProductionSettings(**dict(settings) | {"data_region": "FR"}).data_region == "FR"
