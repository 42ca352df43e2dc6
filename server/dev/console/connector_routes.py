from flask import render_template

from dev.connector_hosts import (
    DRIVE_URL,
    DRIVE_USERNAME,
    TOOLS_URL,
    get_drive_directory,
    get_record_store,
)
from dev.console.navigation import create_console_blueprint
from dev.fakes.connector_servers import CONNECTOR_SECRET
from dev.settings import DevSettings

COLLECTION_TITLES = {
    "people": "Twenty people",
    "opportunities": "Twenty opportunities",
    "Contact": "EspoCRM contacts",
    "Opportunity": "EspoCRM opportunities",
    "notes": "Nextcloud notes",
}

blueprint = create_console_blueprint("console_connectors", "Integrations")


@blueprint.get("/integrations")
def show_page() -> str:
    store = get_record_store(DevSettings())
    return render_template(
        "connectors.html",
        tools_url=TOOLS_URL,
        drive_url=DRIVE_URL,
        drive_directory=get_drive_directory(DevSettings()),
        username=DRIVE_USERNAME,
        secret=CONNECTOR_SECRET,
        collections={title: store.list_records(name) for name, title in COLLECTION_TITLES.items()},
    )
