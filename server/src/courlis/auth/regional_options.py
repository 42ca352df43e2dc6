"""Localised names of countries and time zones, which the app's JavaScript engine lacks."""

from collections.abc import Iterable
from zoneinfo import ZoneInfo

import babel
from babel.core import get_global
from babel.dates import get_timezone_gmt, get_timezone_location
from phonenumbers import SUPPORTED_REGIONS

from courlis.auth.schemas import RegionalOption, get_timezone_names
from courlis.core.clock import get_current_time
from courlis.core.i18n import Locale
from courlis.core.text import fold_text


def get_country_name(country: str, locale: Locale) -> str:
    return str(babel.Locale(locale).territories.get(country, country))


def sort_options(options: Iterable[RegionalOption]) -> list[RegionalOption]:
    return sorted(options, key=lambda option: fold_text(option.label))


def list_countries(locale: Locale) -> list[RegionalOption]:
    return sort_options(
        RegionalOption(value=country, label=get_country_name(country, locale), description="")
        for country in SUPPORTED_REGIONS
    )


def describe_timezone(timezone: ZoneInfo, country: str, locale: Locale) -> RegionalOption:
    offset = get_timezone_gmt(get_current_time().astimezone(timezone), locale=locale)
    return RegionalOption(
        value=timezone.key,
        label=get_timezone_location(timezone, locale, return_city=True),
        description=f"{get_country_name(country, locale)} · {offset}",
    )


def list_timezones(locale: Locale) -> list[RegionalOption]:
    aliases = get_global("zone_aliases")
    return sort_options(
        describe_timezone(ZoneInfo(name), country, locale)
        for name, country in get_global("zone_territories").items()
        if country in SUPPORTED_REGIONS and name in get_timezone_names() and name not in aliases
    )
