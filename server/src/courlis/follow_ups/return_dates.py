"""The return date that an English or French out-of-office message states."""

import re
from collections.abc import Iterator
from contextlib import suppress
from datetime import date, timedelta

from courlis.core.i18n import Locale
from courlis.core.text import fold_text
from courlis.mail.language import detect_language

MAX_TEXT_LENGTH = 3000
MAX_ABSENCE = timedelta(days=400)
# A date without a year that is further away is the past start of the absence.
MAX_YEARLESS_ABSENCE = timedelta(days=200)

# Reading the names from Babel would load 6 MB of locale data into every process.
MONTH_NAMES = (
    ("january", "jan", "janvier", "janv"),
    ("february", "feb", "fevrier", "fevr"),
    ("march", "mar", "mars"),
    ("april", "apr", "avril", "avr"),
    ("may", "mai"),
    ("june", "jun", "juin"),
    ("july", "jul", "juillet", "juil"),
    ("august", "aug", "aout"),
    ("september", "sep", "septembre", "sept"),
    ("october", "oct", "octobre"),
    ("november", "nov", "novembre"),
    ("december", "dec", "decembre"),
)
WEEKDAY_NAMES = (
    ("monday", "tuesday", "wednesday", "thursday", "friday", "saturday", "sunday"),
    ("lundi", "mardi", "mercredi", "jeudi", "vendredi", "samedi", "dimanche"),
)
MONTH_NUMBERS = {name: number for number, names in enumerate(MONTH_NAMES, 1) for name in names}
WEEKDAY_NUMBERS = {name: number for names in WEEKDAY_NAMES for number, name in enumerate(names)}

DAY = r"(?P<day>\d{1,2})(?:er|st|nd|rd|th)?"
MONTH = rf"(?P<month>{'|'.join(MONTH_NUMBERS)})\b\.?"
YEAR = r"(?:,?\s(?P<year>20\d\d))?"
NAMED_DATE_PATTERNS = (
    re.compile(rf"\b{DAY}\s(?:of\s)?{MONTH}{YEAR}"),
    re.compile(rf"\b{MONTH}\s(?:the\s)?{DAY}\b(?!:){YEAR}"),
)
ISO_DATE_PATTERN = re.compile(r"\b(20\d\d)-(\d\d)-(\d\d)\b")
NUMERIC_DATE_PATTERN = re.compile(
    rf"\b(?:le|au|on|to|until|till|through|{'|'.join(WEEKDAY_NUMBERS)}),?\s"
    r"(\d{1,2})[/.-](\d{1,2})(?:[/.-](?:20)?(\d\d))?(?![/.-]?\d)"
)
WEEKDAY_PATTERN = re.compile(
    rf"\b(?:back|return\w*|until|retour|jusqu.a)\s(?:on\s|next\s)?({'|'.join(WEEKDAY_NUMBERS)})\b"
)


def find_nearest_date(today: date, year: str | None, *readings: tuple[int, int]) -> date | None:
    """Return the nearest coming date among the `(month, day)` readings."""
    years = [2000 + int(year) % 100] if year else [today.year, today.year + 1]
    latest_date = today + (MAX_ABSENCE if year else MAX_YEARLESS_ABSENCE)
    candidates = []
    for candidate_year in years:
        for month, day in readings:
            with suppress(ValueError):
                candidates.append(date(candidate_year, month, day))
    return min((day for day in candidates if today <= day <= latest_date), default=None)


def find_stated_dates(text: str, today: date) -> Iterator[date | None]:
    for pattern in NAMED_DATE_PATTERNS:
        for match in pattern.finditer(text):
            yield find_nearest_date(
                today, match["year"], (MONTH_NUMBERS[match["month"]], int(match["day"]))
            )
    for year, month, day in ISO_DATE_PATTERN.findall(text):
        yield find_nearest_date(today, year, (int(month), int(day)))
    for first, second, year in NUMERIC_DATE_PATTERN.findall(text):
        readings = [(int(second), int(first))]
        if detect_language(text, Locale.FR) == Locale.EN:
            readings.append((int(first), int(second)))
        yield find_nearest_date(today, year, *readings)


def find_return_date(text: str, today: date) -> date | None:
    """Return the last coming date in `text`, or else the weekday that it names as the return."""
    folded_text = " ".join(fold_text(text[:MAX_TEXT_LENGTH]).split())
    if return_date := max(filter(None, find_stated_dates(folded_text, today)), default=None):
        return return_date
    if match := WEEKDAY_PATTERN.search(folded_text):
        return today + timedelta(days=(WEEKDAY_NUMBERS[match[1]] - today.weekday() - 1) % 7 + 1)
    return None
