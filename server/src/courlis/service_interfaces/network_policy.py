from ssl import SSLContext
from typing import Protocol

import httpx


class HostResolutionError(OSError):
    """The host name has no address."""


class ForbiddenHostError(HostResolutionError):
    """The host name resolves to an address that the policy refuses."""


class NetworkPolicy(Protocol):
    """Decides which user-supplied hosts the server connects to and which certificates it trusts."""

    def resolve_host(self, host: str) -> list[str]:
        """Return the IP addresses of `host`. Connect to these, and verify TLS against `host`."""

    def get_tls_context(self) -> SSLContext: ...

    def create_http_client(self) -> httpx.Client:
        """Return an HTTPS-only client that applies this policy to every request and redirect."""
