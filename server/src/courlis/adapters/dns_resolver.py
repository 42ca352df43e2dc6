from functools import lru_cache

from dns import resolver
from dns.exception import DNSException

from courlis.adapters.network_policy import is_public_address

MX_TIMEOUT_SECONDS = 2
# A reverse look-up delays a recipient's redirect, so its timeout is short.
REVERSE_TIMEOUT_SECONDS = 0.15


@lru_cache(maxsize=10_000)
def resolve_host_name(address: str) -> str:
    try:
        if not is_public_address(address):
            return ""
        records = resolver.resolve_address(address, lifetime=REVERSE_TIMEOUT_SECONDS)
    except (DNSException, ValueError):
        return ""
    return str(records[0]).rstrip(".").lower()


class SystemDnsResolver:
    def list_mx_hosts(self, domain: str) -> list[str]:
        try:
            answer = resolver.resolve(domain, "MX", lifetime=MX_TIMEOUT_SECONDS)
        except DNSException:
            return []
        records = sorted(answer, key=lambda record: record.preference)
        return [str(record.exchange).rstrip(".").lower() for record in records]

    def find_host_name(self, address: str) -> str:
        return resolve_host_name(address)
