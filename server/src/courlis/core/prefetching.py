"""Producing the next item of an iterator while the caller processes the current one."""

from collections.abc import Iterator
from concurrent.futures import Executor, ThreadPoolExecutor
from contextlib import contextmanager
from typing import TypeVar

Item = TypeVar("Item")


def iterate_ahead(items: Iterator[Item], executor: Executor) -> Iterator[Item]:
    future = executor.submit(next, items, None)
    while (item := future.result()) is not None:
        future = executor.submit(next, items, None)
        yield item


@contextmanager
def prefetch_items(items: Iterator[Item]) -> Iterator[Iterator[Item]]:
    """Advance `items` in another thread, one item ahead. That thread has no application context.

    The thread ends before the block is left, so `items` may use a resource of the caller.
    """
    with ThreadPoolExecutor(max_workers=1) as executor:
        yield iterate_ahead(items, executor)
