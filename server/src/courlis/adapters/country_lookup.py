from pathlib import Path
from typing import Any

import maxminddb

from courlis.core.settings import EnvironmentSettings


class CountryLookupSettings(EnvironmentSettings):
    country_database_path: Path | None = None


class MmdbCountryLookup:
    def __init__(self, database_path: Path) -> None:
        self.reader = maxminddb.open_database(database_path)

    def find_country(self, address: str) -> str:
        try:
            record: Any = self.reader.get(address) or {}
        except ValueError:
            return ""
        return str(record.get("country", {}).get("iso_code", ""))


def build_country_lookup() -> MmdbCountryLookup | None:
    database_path = CountryLookupSettings().country_database_path
    return MmdbCountryLookup(database_path) if database_path else None
