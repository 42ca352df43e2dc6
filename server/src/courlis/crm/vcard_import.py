"""Reading contacts from vCard 2.1, 3.0 and 4.0.

vobject splits the lines. Its component parser is not used, because it refuses a whole card for
one property that it cannot decode, such as a truncated photo.
"""

import quopri
from collections.abc import Iterator
from io import StringIO

import webencodings
from vobject.base import ParseError, getLogicalLines, parseLine
from vobject.icalendar import stringToTextValues

from courlis.crm.import_rows import ImportRow
from courlis.crm.import_schemas import ContactField

# The field of each component of a property, in order.
PROPERTY_FIELDS = {
    "FN": [ContactField.NAME],
    "N": [ContactField.LAST_NAME, ContactField.FIRST_NAME, ContactField.MIDDLE_NAME],
    "EMAIL": [ContactField.EMAIL],
    "TEL": [ContactField.PHONE],
    "ORG": [ContactField.COMPANY, ContactField.IGNORED],
    "TITLE": [ContactField.JOB_TITLE],
    "NOTE": [ContactField.NOTES],
}


def decode_value(value: str, parameters: list[list[str]]) -> str:
    """`parameters` holds `[name, value]` items, or `[value]` in vCard 2.1's short form."""
    options = {parameter[0].upper(): parameter[-1].upper() for parameter in parameters}
    if "QUOTED-PRINTABLE" not in options.values():
        return value
    encoding = webencodings.lookup(options.get("CHARSET", "")) or webencodings.UTF8
    text, _encoding = webencodings.decode(quopri.decodestring(value.encode()), encoding)
    return str(text).replace("\x00", "")


def add_property(row: ImportRow, fields: list[ContactField], value: str) -> None:
    components = stringToTextValues(value, listSeparator=";")
    texts = components if len(fields) > 1 else [";".join(components)]
    for field, text in zip(fields, texts, strict=False):
        row.add_value(field, text)


def parse_vcards(text: str) -> Iterator[ImportRow]:
    row = None
    for line, line_number in getLogicalLines(StringIO(text, newline=None), allowQP=True):
        try:
            name, parameters, value, _group = parseLine(line)
        except ParseError:
            continue
        if name.upper() == "BEGIN":
            if row:
                yield row
            row = ImportRow(max(line_number, 1))
        elif row and (fields := PROPERTY_FIELDS.get(name.upper())):
            add_property(row, fields, decode_value(value, parameters))
    if row:
        yield row
