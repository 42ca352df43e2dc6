"""Names, dates and times as an attendee reads them, in the current locale."""

from datetime import date, datetime
from zoneinfo import ZoneInfo

from babel import dates

from courlis.auth.models import User
from courlis.calendars.models import Event
from courlis.calendars.rules import ONE_DAY
from courlis.core.i18n import Locale, current_locale, gettext


def get_host_name(user: User) -> str:
    """The sign-in address is private, so it is not the fallback."""
    return user.name or user.company or gettext("your host")


def get_attendee_locale(event: Event) -> Locale:
    return event.attendee_locale or event.user.locale


def get_attendee_zone(event: Event) -> ZoneInfo:
    return ZoneInfo(event.attendee_timezone or event.user.timezone)


def format_day(day: date, pattern: str = "EEEE d MMMM") -> str:
    return dates.format_date(day, pattern, current_locale.get())


def format_clock_time(instant: datetime, zone: ZoneInfo) -> str:
    return f"{instant.astimezone(zone):%H:%M}"


def format_zone(timezone: str) -> str:
    city = timezone.rpartition("/")[2].replace("_", " ")
    return gettext("{city} time").format(city=city)


def format_event_time(event: Event) -> str:
    day_pattern = "EEEE d MMMM y"
    if event.all_day:
        days = sorted({event.start.date(), event.end.date() - ONE_DAY})
        return " – ".join(format_day(day, day_pattern) for day in days)
    zone = get_attendee_zone(event)
    start_day, end_day = event.start.astimezone(zone).date(), event.end.astimezone(zone).date()
    start_text = f"{format_day(start_day, day_pattern)}, {format_clock_time(event.start, zone)}"
    end_text = format_clock_time(event.end, zone)
    if end_day != start_day:
        end_text = f"{format_day(end_day, day_pattern)}, {end_text}"
    return f"{start_text} – {end_text} ({format_zone(zone.key)})"


def get_initials(name: str) -> str:
    return "".join(word[0] for word in name.split()[:2]).upper()
