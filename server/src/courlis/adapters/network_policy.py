"""The production network policy: public addresses and the system's certificate authorities."""

import socket
import ssl
from collections.abc import Sequence
from ipaddress import IPv4Network, IPv6Address, IPv6Network, ip_address

import httpx

from courlis.adapters.pinned_http import create_pinned_client
from courlis.service_interfaces.network_policy import ForbiddenHostError, HostResolutionError


def is_public_address(address: str) -> bool:
    parsed_address = ip_address(address)
    if isinstance(parsed_address, IPv6Address):
        parsed_address = parsed_address.ipv4_mapped or parsed_address.sixtofour or parsed_address
    return parsed_address.is_global and not (
        parsed_address.is_multicast or parsed_address.is_reserved
    )


class PublicNetworkPolicy:
    def __init__(self, allowed_networks: Sequence[IPv4Network | IPv6Network] = ()) -> None:
        self.allowed_networks = allowed_networks
        self.tls_context = ssl.create_default_context()

    def is_address_allowed(self, address: str) -> bool:
        return is_public_address(address) or any(
            ip_address(address) in network for network in self.allowed_networks
        )

    def resolve_host(self, host: str) -> list[str]:
        try:
            records = socket.getaddrinfo(host, None, type=socket.SOCK_STREAM)
        except (socket.gaierror, UnicodeError) as error:
            raise HostResolutionError(f"host {host!r} has no address") from error
        addresses = list(dict.fromkeys(str(record[4][0]) for record in records))
        if not all(self.is_address_allowed(address) for address in addresses):
            raise ForbiddenHostError(f"host {host!r} resolves to an address that is not public")
        return addresses

    def get_tls_context(self) -> ssl.SSLContext:
        return self.tls_context

    def create_http_client(self) -> httpx.Client:
        return create_pinned_client(self)
