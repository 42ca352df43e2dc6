"""Translation of text for users. English is the source; each package has its own `fr.po`."""

from collections.abc import Iterator
from contextlib import contextmanager
from contextvars import ContextVar
from enum import StrEnum
from functools import cache
from io import BytesIO
from pathlib import Path

from babel.messages.mofile import write_mo
from babel.messages.pofile import read_po
from babel.support import Translations

PACKAGE_DIRECTORY = Path(__file__).parent.parent


class Locale(StrEnum):
    EN = "en"
    FR = "fr"


current_locale = ContextVar("current_locale", default=Locale.EN)


@contextmanager
def use_locale(locale: Locale) -> Iterator[None]:
    token = current_locale.set(locale)
    try:
        yield
    finally:
        current_locale.reset(token)


@cache
def load_translations(locale: Locale) -> Translations:
    translations = Translations()
    for catalog_path in sorted(PACKAGE_DIRECTORY.glob(f"*/{locale}.po")):
        compiled_catalog = BytesIO()
        with catalog_path.open("rb") as catalog_file:
            write_mo(compiled_catalog, read_po(catalog_file, locale=locale.value))
        compiled_catalog.seek(0)
        translations = Translations(compiled_catalog).merge(translations)
    return translations


def gettext(message: str) -> str:
    return load_translations(current_locale.get()).gettext(message)


def ngettext(singular: str, plural: str, count: int) -> str:
    return load_translations(current_locale.get()).ngettext(singular, plural, count)
