from contextlib import suppress

import httpx

from courlis.service_interfaces.network_policy import NetworkPolicy

URL_TEMPLATES = (
    "https://autoconfig.{domain}/.well-known/client-autoconfig.xml",
    "https://autoconfig.{domain}/mail/config-v1.1.xml",
    "https://{domain}/.well-known/autoconfig/mail/config-v1.1.xml",
)
REQUEST_TIMEOUT_SECONDS = 2
MAX_DOCUMENT_BYTES = 64 * 1024


def fetch_limited_body(client: httpx.Client, url: str) -> bytes:
    with client.stream(
        "GET", url, timeout=REQUEST_TIMEOUT_SECONDS, follow_redirects=True
    ) as response:
        return next(response.raise_for_status().iter_bytes(MAX_DOCUMENT_BYTES), b"")


class HttpAutoconfigClient:
    def __init__(self, network_policy: NetworkPolicy) -> None:
        self.network_policy = network_policy

    def fetch_document(self, domain: str) -> bytes:
        with self.network_policy.create_http_client() as client:
            for url_template in URL_TEMPLATES:
                with suppress(httpx.HTTPError, httpx.InvalidURL):
                    document = fetch_limited_body(client, url_template.format(domain=domain))
                    # Many sites answer any path with their home page.
                    if b"<clientConfig" in document:
                        return document
        return b""
