import time
from concurrent.futures import ThreadPoolExecutor
from threading import Barrier

from flask import current_app

from courlis.core.database import db

MIN_POLL_INTERVAL_SECONDS = 0.02
# A long wait polls less often, which leaves the CPU to the work that it waits for.
POLL_INTERVAL_RATIO = 0.02


def wait_until(get_value, timeout_seconds=20):
    """Return the first truthy result of `get_value`."""
    start_time = time.monotonic()
    while not (value := get_value()):
        elapsed_seconds = time.monotonic() - start_time
        assert elapsed_seconds < timeout_seconds, f"The condition was false for {timeout_seconds} s"
        time.sleep(max(MIN_POLL_INTERVAL_SECONDS, elapsed_seconds * POLL_INTERVAL_RATIO))
    return value


def run_concurrently(functions):
    """Start `functions` together, each in its own thread and session, and return their results."""
    db.session.commit()
    barrier = Barrier(len(functions))

    def call_function(function, app_context):
        with app_context:
            barrier.wait()
            return function()

    app_contexts = [current_app.app_context() for _ in functions]
    with ThreadPoolExecutor(len(functions)) as executor:
        results = list(executor.map(call_function, functions, app_contexts))
    db.session.expire_all()
    return results
