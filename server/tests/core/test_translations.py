from babel.messages.extract import extract_from_dir
from babel.messages.pofile import read_po

from courlis.core.i18n import PACKAGE_DIRECTORY

EXTRACTION_METHODS = [("**.py", "python"), ("**/templates/**", "jinja2")]


def list_source_messages():
    return {
        message for _, _, message, _, _ in extract_from_dir(PACKAGE_DIRECTORY, EXTRACTION_METHODS)
    }


def list_french_messages():
    return {
        message.id
        for catalog_path in PACKAGE_DIRECTORY.glob("*/fr.po")
        for message in read_po(catalog_path.read_bytes().splitlines(), locale="fr")
        if message.id and all(message.string if message.pluralizable else [message.string])
    }


def test_french_catalogs_hold_exactly_the_source_messages():
    assert list_french_messages() == list_source_messages()
