"""Postage, address lines and status transitions."""

import re
import tomllib
from datetime import date
from pathlib import Path

from pydantic import BaseModel

from courlis.core.text import fold_text
from courlis.letters.models import LetterStatus

DEFAULT_TARIFFS_PATH = Path(__file__).with_name("tariffs.toml")
GRAMS_PER_SHEET = 5
# The address sheet and the envelope.
EXTRA_SHEET_COUNT = 2

NEXT_STATUSES = {
    LetterStatus.DRAFT: (LetterStatus.SUBMITTED,),
    LetterStatus.SUBMITTED: (LetterStatus.POSTED, LetterStatus.FAILED),
    LetterStatus.POSTED: (LetterStatus.DELIVERED, LetterStatus.RETURNED, LetterStatus.FAILED),
}


class Tariff(BaseModel):
    valid_from: date
    acknowledgement_cents: int
    postage_cents: dict[int, int]

    def compute_cost_cents(self, page_count: int) -> int:
        """Each page is printed on its own sheet."""
        weight_grams = (page_count + EXTRA_SHEET_COUNT) * GRAMS_PER_SHEET
        weight_class = min(
            max_grams for max_grams in self.postage_cents if weight_grams <= max_grams
        )
        return self.postage_cents[weight_class] + self.acknowledgement_cents


def load_tariff(tariffs_path: Path | None, today: date) -> Tariff:
    entries = tomllib.loads((tariffs_path or DEFAULT_TARIFFS_PATH).read_text())["tariffs"]
    tariffs = map(Tariff.model_validate, entries)
    return max(
        (tariff for tariff in tariffs if tariff.valid_from <= today),
        key=lambda tariff: tariff.valid_from,
    )


def format_address_lines(address: dict[str, str]) -> list[str]:
    """Apply NF Z10-011: from the street onwards, capitals without accents or punctuation."""
    delivery_lines = [
        address["street"],
        address["locality"],
        f"{address['postcode']} {address['city']}",
    ]
    capital_lines = [
        " ".join(re.findall(r"\w+", fold_text(line))).upper() for line in delivery_lines
    ]
    return list(
        filter(None, [address["company"], address["name"], address["building"], *capital_lines])
    )
