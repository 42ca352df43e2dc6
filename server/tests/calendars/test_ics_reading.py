from zoneinfo import ZoneInfo

from courlis.calendars.ics_reading import parse_calendar, read_details
from tests.support.calendars import build_ics


def read_start_hour(content):
    return read_details(parse_calendar(content).events[0], ZoneInfo("Europe/Paris")).start.hour


def build_custom_zone_ics(offset):
    timezone = (
        "BEGIN:VTIMEZONE\r\nTZID:Customized Time Zone\r\nBEGIN:STANDARD\r\n"
        f"DTSTART:16010101T000000\r\nTZOFFSETFROM:{offset}\r\nTZOFFSETTO:{offset}\r\n"
        "END:STANDARD\r\nEND:VTIMEZONE\r\n"
    )
    content = build_ics({"DTSTART;TZID=Customized Time Zone": "20270304T090000"})
    return content.replace(b"BEGIN:VEVENT", f"{timezone}BEGIN:VEVENT".encode())


def test_floating_time_is_read_in_the_users_zone():
    content = build_ics({"DTSTART": "20270304T090000", "DTEND": "20270304T100000"})

    assert read_start_hour(content) == 8


def test_each_file_uses_its_own_definition_of_a_shared_tzid():
    hours = [read_start_hour(build_custom_zone_ics(offset)) for offset in ("+0100", "+0500")]

    assert hours == [8, 4]
