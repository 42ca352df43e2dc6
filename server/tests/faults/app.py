"""The development entry point, with the clock moved forward by CLOCK_OFFSET_SECONDS."""

import os
import time

import time_machine

from dev.app import app, celery

__all__ = ["app", "celery"]

time_machine.travel(time.time() + float(os.environ["CLOCK_OFFSET_SECONDS"])).start()
