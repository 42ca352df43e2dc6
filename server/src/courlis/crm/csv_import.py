"""Reading contacts from delimited text."""

import csv
from collections.abc import Iterator, Sequence
from io import StringIO
from itertools import islice
from typing import NamedTuple

from courlis.core.errors import InvalidInputError
from courlis.crm.csv_export import unescape_cell
from courlis.crm.csv_headers import find_header_field
from courlis.crm.import_rows import EMAIL_PATTERN, ImportRow
from courlis.crm.import_schemas import ContactField, ImportColumn

DELIMITERS = ",;\t|"
INSPECTED_LINE_COUNT = 30
INSPECTED_CHARACTER_COUNT = 100_000
MAX_COLUMN_COUNT = 500


class Line(NamedTuple):
    number: int
    cells: list[str]


class Layout(NamedTuple):
    delimiter: str
    # Line 0 when the file has no header.
    header: Line


def read_lines(text: str, delimiter: str, strict: bool = False) -> Iterator[Line]:
    """Yield the lines that are not empty. With `strict`, a misplaced quote raises a 422."""
    reader = csv.reader(
        StringIO(text, newline=""), delimiter=delimiter, skipinitialspace=True, strict=strict
    )
    line_number = 1
    try:
        for cells in reader:
            if "".join(cells).strip():
                yield Line(line_number, cells[:MAX_COLUMN_COUNT])
            line_number = reader.line_num + 1
    except csv.Error as error:
        raise InvalidInputError(
            "import_malformed",
            f"line {line_number} has a misplaced quote: {error}",
            {"line": line_number},
        ) from error


def count_known_headers(layout: Layout) -> int:
    return sum(
        find_header_field(cell) != ContactField.IGNORED for cell in layout.header.cells if cell
    )


def detect_layout(text: str) -> Layout:
    """Find the delimiter and the line that together give the most known headers."""
    layouts = [
        Layout(delimiter, line)
        for delimiter in DELIMITERS
        for line in islice(
            read_lines(text[:INSPECTED_CHARACTER_COUNT], delimiter), INSPECTED_LINE_COUNT
        )
    ]
    best_layout = max(layouts, key=count_known_headers, default=Layout(",", Line(0, [])))
    if count_known_headers(best_layout):
        return best_layout
    widest_layout = max(layouts, key=lambda layout: len(layout.header.cells), default=best_layout)
    return Layout(widest_layout.delimiter, Line(0, [""] * len(widest_layout.header.cells)))


def read_data_lines(text: str, layout: Layout) -> Iterator[Line]:
    for line in read_lines(text, layout.delimiter, strict=True):
        if line.number > layout.header.number and line.cells != layout.header.cells:
            yield line


def describe_column(header: str, cells: Sequence[str]) -> ImportColumn:
    field = find_header_field(header)
    if not header and any(EMAIL_PATTERN.fullmatch(cell.strip()) for cell in cells):
        field = ContactField.EMAIL
    return ImportColumn(
        header=header.strip(), sample=next(filter(str.strip, cells), "")[:80], field=field
    )


def describe_columns(
    text: str, layout: Layout, chosen_fields: Sequence[ContactField]
) -> list[ImportColumn]:
    lines = list(islice(read_data_lines(text, layout), INSPECTED_LINE_COUNT))
    columns = [
        describe_column(header, [line.cells[index] for line in lines if index < len(line.cells)])
        for index, header in enumerate(layout.header.cells)
    ]
    detected_fields = {column.field for column in columns}
    # Beside "First name" and no last name, "Name" means the last name.
    is_name_last = (
        ContactField.FIRST_NAME in detected_fields and ContactField.LAST_NAME not in detected_fields
    )
    for column in columns:
        if column.field == ContactField.NAME and is_name_last and column.header.lower() == "name":
            column.field = ContactField.LAST_NAME
    for column, chosen_field in zip(columns, chosen_fields, strict=False):
        column.field = chosen_field
    return columns


def build_row(line: Line, columns: Sequence[ImportColumn]) -> ImportRow:
    row = ImportRow(line.number)
    for column, cell in zip(columns, line.cells, strict=False):
        row.add_value(column.field, unescape_cell(cell))
    return row


def parse_csv(
    text: str, chosen_fields: Sequence[ContactField]
) -> tuple[list[ImportColumn], Iterator[ImportRow]]:
    layout = detect_layout(text)
    columns = describe_columns(text, layout, chosen_fields)
    return columns, (build_row(line, columns) for line in read_data_lines(text, layout))
