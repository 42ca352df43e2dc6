"""Exemptions from the default access rules of routes under API_PREFIX.

By default a route requires a signed-in user, and a write also requires an unexpired plan.
"""

from collections.abc import Callable
from typing import Any, TypeVar

from flask import current_app, request

API_PREFIX = "/api/v1"

ViewT = TypeVar("ViewT", bound=Callable[..., Any])


def allow_anonymous(view: ViewT) -> ViewT:
    vars(view)["allows_anonymous"] = True
    return view


def allow_expired_plan(view: ViewT) -> ViewT:
    vars(view)["allows_expired_plan"] = True
    return view


def is_anonymous_allowed(endpoint: str) -> bool:
    return hasattr(current_app.view_functions[endpoint], "allows_anonymous")


def is_expired_plan_allowed(endpoint: str) -> bool:
    return hasattr(current_app.view_functions[endpoint], "allows_expired_plan")


def is_api_request() -> bool:
    return request.path.startswith(API_PREFIX)
