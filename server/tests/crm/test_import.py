import csv
from contextlib import suppress

import pytest
from hypothesis import given, strategies

from courlis.core.errors import InvalidInputError
from courlis.crm.contact_import import parse_file
from tests.support.crm import import_contacts, list_contacts

CLEAN_CSV = "Nom;E-mail;Téléphone\nHélène Martin;helene@a.example;\nPaul Roy;;06 39 98 00 01\n"
EXPECTED_CONTACTS = [
    ("Hélène Martin", "helene@a.example", None),
    ("Paul Roy", None, "+33639980001"),
]


def summarize_contacts(client):
    return [
        (contact["name"], contact["email"], contact["phone"]) for contact in list_contacts(client)
    ]


@pytest.mark.parametrize("encoding", ["cp1252", "utf-8", "utf-8-sig", "utf-16"])
def test_encoding_does_not_change_the_result(client, encoding):
    import_contacts(client, CLEAN_CSV.encode(encoding))

    assert summarize_contacts(client) == EXPECTED_CONTACTS


@pytest.mark.parametrize(
    "content",
    [
        pytest.param(CLEAN_CSV.replace(";", ","), id="commas"),
        pytest.param(CLEAN_CSV.replace(";", "\t"), id="tabs"),
        pytest.param(CLEAN_CSV.replace("\n", "\r"), id="carriage returns"),
        pytest.param(CLEAN_CSV.replace("\n", "\n;;\n\n"), id="empty rows"),
        pytest.param(f"Clients, export 2027;;\n\n{CLEAN_CSV}", id="title row"),
        pytest.param(
            CLEAN_CSV.replace("E-mail;Téléphone", " COURRIEL ;N° de portable"), id="other headers"
        ),
    ],
)
def test_layout_does_not_change_the_result(client, content):
    import_contacts(client, content)

    assert summarize_contacts(client) == EXPECTED_CONTACTS


def test_second_import_adds_nobody(client):
    import_contacts(client, CLEAN_CSV)

    report = import_contacts(client, CLEAN_CSV)

    assert [row["reason"] for row in report["skippedRows"]] == ["duplicate", "duplicate"]
    assert summarize_contacts(client) == EXPECTED_CONTACTS


def test_import_fills_gaps_without_overwriting(client):
    client.post("/api/v1/contacts", json={"name": "Léa", "email": "lea@a.example"})

    import_contacts(client, "Name,Email,Phone\nOther,LEA@a.example,0639980002")

    assert summarize_contacts(client) == [("Léa", "lea@a.example", "+33639980002")]


def test_colleagues_who_share_a_number_stay_separate(client):
    report = import_contacts(client, "Name,Phone\nLéa,0199000001\nPaul,0199000001")

    assert report["createdCount"] == 2


def test_dry_run_reports_and_stores_nothing(client):
    assert import_contacts(client, CLEAN_CSV, dryRun=True)["createdCount"] == 2
    assert list_contacts(client) == []


def test_chosen_fields_map_a_file_without_a_header(client):
    import_contacts(client, CLEAN_CSV.partition("\n")[2], columnFields="name,email,phone")

    assert summarize_contacts(client) == EXPECTED_CONTACTS


def test_report_gives_the_line_and_reason_of_each_skipped_row(client):
    report = import_contacts(client, "Name,Email,Phone\nA,a@,\n\nB,,3.4E+10\nC,,")

    assert [(row["lineNumber"], row["reason"]) for row in report["skippedRows"]] == [
        (2, "invalid_email"),
        (4, "invalid_phone"),
        (5, "no_email_or_phone"),
    ]


@pytest.mark.parametrize(
    ("content", "expected_code"),
    [
        pytest.param(b"PK\x03\x04\x14\x00\x00\x00\x08\x00", "import_not_text", id="workbook"),
        pytest.param("Name,Email\n", "import_empty", id="header only"),
        pytest.param(
            'Name,Email\n"A,a@a.example\nB,b@a.example', "import_malformed", id="open quote"
        ),
        pytest.param(
            "Email\n" + "a@a.example\n" * 50_001, "import_too_many_rows", id="50,001 rows"
        ),
    ],
)
def test_unreadable_file_is_refused_with_its_cause(client, content, expected_code):
    assert import_contacts(client, content)["code"] == expected_code


def test_vcard_with_a_quoted_printable_soft_break_is_decoded(client):
    lines = [
        "BEGIN:VCARD",
        "VERSION:2.1",
        "FN;CHARSET=UTF-8;ENCODING=QUOTED-PRINTABLE:H=C3=A9l=C3=",
        "=A8ne Martin",
        "EMAIL:helene@a.example",
        "END:VCARD",
    ]

    import_contacts(client, "\r\n".join(lines))

    assert summarize_contacts(client) == EXPECTED_CONTACTS[:1]


def test_exported_cell_is_never_a_formula(client):
    client.post("/api/v1/contacts", json={"name": "=1+1", "phone": "+33639980001"})

    [row] = csv.DictReader(
        client.get("/api/v1/contact-export").data.decode("utf-8-sig").splitlines()
    )

    assert (row["Name"], row["Phone"]) == ("'=1+1", "'+33639980001")


def test_export_imports_back_unchanged(client):
    import_contacts(client, CLEAN_CSV)

    report = import_contacts(client, client.get("/api/v1/contact-export").data)

    assert [row["reason"] for row in report["skippedRows"]] == ["duplicate", "duplicate"]


@given(
    strategies.sampled_from(["", "Email;Phone\n", "BEGIN:VCARD\nEMAIL"]),
    strategies.text(';:,"\\=\n\r @.a1é'),
)
def test_any_text_gives_valid_addresses_or_an_input_error(prefix, text):
    with suppress(InvalidInputError):
        _columns, rows = parse_file(prefix + text, [])
        assert all(email.count("@") == 1 for row in rows for email in row.build_record("FR").emails)
