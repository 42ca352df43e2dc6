"""HTTP requests to hosts that a user, or a mail that they received, supplied."""

import httpx

from courlis.service_interfaces.network_policy import HostResolutionError, NetworkPolicy

REQUEST_TIMEOUT_SECONDS = 15


class PinnedTransport(httpx.HTTPTransport):
    """Sends HTTPS requests to the address that the policy approved and verifies the host name."""

    def __init__(self, network_policy: NetworkPolicy) -> None:
        # The pool is keyed by address, so a kept connection could serve another host name.
        limits = httpx.Limits(max_keepalive_connections=0)
        super().__init__(verify=network_policy.get_tls_context(), limits=limits)
        self.network_policy = network_policy

    def handle_request(self, request: httpx.Request) -> httpx.Response:
        if request.url.scheme != "https":
            raise httpx.UnsupportedProtocol(f"scheme must be https, got {request.url.scheme}")
        host = request.url.raw_host.decode()
        try:
            address = self.network_policy.resolve_host(host)[0]
        except HostResolutionError as error:
            raise httpx.ConnectError(str(error)) from error
        pinned_request = httpx.Request(
            request.method,
            request.url.copy_with(host=address),
            headers=request.headers,
            stream=request.stream,
            extensions={**request.extensions, "sni_hostname": host},
        )
        return super().handle_request(pinned_request)


def create_pinned_client(network_policy: NetworkPolicy) -> httpx.Client:
    return httpx.Client(
        transport=PinnedTransport(network_policy), timeout=REQUEST_TIMEOUT_SECONDS, trust_env=False
    )
