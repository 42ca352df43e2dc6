"""Look-ups of public facts about domains and addresses. A failed one returns an empty result."""

from typing import Protocol


class DnsResolver(Protocol):
    def list_mx_hosts(self, domain: str) -> list[str]:
        """Return the mail exchangers of `domain`, the preferred one first."""

    def find_host_name(self, address: str) -> str:
        """Return the reverse DNS name of the IP `address`."""


class CountryLookup(Protocol):
    def find_country(self, address: str) -> str:
        """Return the ISO 3166-1 alpha-2 code for the IP `address`."""


class AutoconfigClient(Protocol):
    def fetch_document(self, domain: str) -> bytes:
        """Return the mail autoconfig XML that `domain` publishes."""
