import pytest

from courlis.core.prefetching import prefetch_items


def test_items_keep_their_order():
    with prefetch_items(iter(range(5))) as items:
        assert list(items) == [0, 1, 2, 3, 4]


def test_iterator_stops_two_items_ahead_of_the_caller():
    numbers = iter(range(5))

    with prefetch_items(numbers) as items:
        next(items)

    assert list(numbers) == [3, 4]


def test_error_of_the_iterator_reaches_the_caller():
    with prefetch_items(map(int, ["1", "x"])) as items, pytest.raises(ValueError, match="'x'"):
        list(items)
