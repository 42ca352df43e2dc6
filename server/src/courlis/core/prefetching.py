"""Producing the next items of an iterator while the caller processes the current one."""

from collections import deque
from collections.abc import Iterator
from concurrent.futures import Executor, ThreadPoolExecutor
from contextlib import contextmanager
from typing import TypeVar

Item = TypeVar("Item")

PREFETCH_COUNT = 2


def iterate_ahead(items: Iterator[Item], executor: Executor) -> Iterator[Item]:
    futures = deque(executor.submit(next, items, None) for _ in range(PREFETCH_COUNT))
    while (item := futures.popleft().result()) is not None:
        futures.append(executor.submit(next, items, None))
        yield item


@contextmanager
def prefetch_items(items: Iterator[Item]) -> Iterator[Iterator[Item]]:
    """Advance `items` ahead of the caller, in a thread that has no application context.

    The thread ends before the block is left, so `items` may use a resource of the caller.
    """
    with ThreadPoolExecutor(max_workers=1) as executor:
        yield iterate_ahead(items, executor)
