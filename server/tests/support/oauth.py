from urllib.parse import parse_qsl, urlsplit

from courlis.mailboxes.models import Mailbox
from tests.support.factories import generate_address
from tests.support.queries import get_only_row


def authorize_account(client, emulator, address, provider, purpose="mailbox", consent="approve"):
    """Run the browser's part of an OAuth flow and return the parameters of the app's deep link."""
    emulator.ensure_account(address)
    emulator.call_api("POST", "/oauth/decisions", {"user": address, "decision": consent})
    flow = {
        "provider": provider,
        "purpose": purpose,
        "loginHint": address,
        "returnUrl": "courlis://oauth",
    }
    authorization_url = client.post("/api/v1/oauth-flows", json=flow).json["authorizationUrl"]
    callback_url = urlsplit(emulator.http_client.get(authorization_url).headers["Location"])
    callback_page = client.get(f"{callback_url.path}?{callback_url.query}")
    deep_link = callback_page.headers["Refresh"].removeprefix("0; url=")
    return dict(parse_qsl(urlsplit(deep_link).query))


def connect_account(client, emulator, provider="google", address=None):
    result = authorize_account(client, emulator, address or generate_address(), provider)
    response = client.post("/api/v1/oauth-mailboxes", json=result)
    assert response.status_code == 201, response.json
    return get_only_row(Mailbox)
