from ipaddress import ip_network
from pathlib import Path

from courlis.adapters.network_policy import PublicNetworkPolicy
from courlis.service_interfaces.network_policy import HostResolutionError

LOOPBACK_NETWORKS = (ip_network("127.0.0.0/8"), ip_network("::1"))
RESERVED_DOMAIN_SUFFIXES = (".example", ".invalid", ".test")


class DevNetworkPolicy(PublicNetworkPolicy):
    """Also allows loopback and trusts the dev authority. Reserved domains cause no DNS query."""

    def __init__(self, authority_path: Path) -> None:
        super().__init__(LOOPBACK_NETWORKS)
        self.tls_context.load_verify_locations(authority_path)

    def resolve_host(self, host: str) -> list[str]:
        if host.endswith(RESERVED_DOMAIN_SUFFIXES):
            raise HostResolutionError(f"host {host!r} is in a reserved domain")
        return super().resolve_host(host)
