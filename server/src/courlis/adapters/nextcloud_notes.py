"""Version 1 of the Nextcloud Notes API."""

import httpx

from courlis.service_interfaces.connectors import ConnectorLogin

CATEGORY = "Courlis"


class NextcloudNotesConnector:
    def __init__(self, client: httpx.Client, login: ConnectorLogin) -> None:
        client.base_url = httpx.URL(f"{login.url}/index.php/apps/notes/api/v1")
        client.auth = httpx.BasicAuth(login.username, login.secret)
        client.headers["Accept"] = "application/json"
        self.client = client

    def list_contents(self) -> list[str]:
        return [
            note["content"]
            for note in self.client.get("/notes", params={"category": CATEGORY}).json()
        ]

    def verify_access(self) -> None:
        self.list_contents()

    def save_note(self, title: str, content: str) -> None:
        # The server alters titles, so only the content identifies an earlier attempt.
        if content not in self.list_contents():
            self.client.post(
                "/notes", json={"title": title, "content": content, "category": CATEGORY}
            )
