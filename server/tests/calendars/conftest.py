import pytest

from tests.support.calendars import NOW, enable_booking_page


@pytest.fixture(autouse=True)
def fixed_date(clock):
    clock.move_to(NOW)


@pytest.fixture
def slug(client):
    return enable_booking_page(client)
