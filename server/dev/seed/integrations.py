from courlis.auth.models import User
from courlis.core.database import db
from courlis.integrations.connections import open_user_drive, save_integration
from courlis.service_interfaces.connectors import ConnectorLogin, IntegrationKind
from dev.connector_hosts import DRIVE_URL, DRIVE_USERNAME, TOOLS_URL
from dev.fakes.connector_servers import CONNECTOR_SECRET
from dev.seed.sample_files import render_sample_file

CONNECTED_URLS = {IntegrationKind.NOTES: TOOLS_URL, IntegrationKind.DRIVE: DRIVE_URL}


def seed_integrations(user: User) -> None:
    for kind, url in CONNECTED_URLS.items():
        save_integration(user, ConnectorLogin(kind, url, DRIVE_USERNAME, CONNECTOR_SECRET))
    db.session.commit()
    with open_user_drive(user) as drive:
        for file_name in ("Schedule.pdf", "Terms-of-sale.pdf"):
            drive.add_file(file_name, render_sample_file(file_name))
