import re
from uuid import uuid4

import pytest

from courlis.core.rate_limits import limiter
from courlis.core.route_access import API_PREFIX, is_anonymous_allowed

# The pixel has no limit, because an image proxy fetches it for many recipients.
UNLIMITED_PATH_PATTERN = re.compile(r"^/(dev/|health|ready)|/static/|\.gif$")


def build_matching_path(pattern):
    path = re.sub(r"<uuid:\w+>", str(uuid4()), pattern)
    path = re.sub(r"<any\((\w+)[^>]+>", r"\1", path)
    return re.sub("<[^>]+>", "0", path)


@pytest.fixture
def public_responses(shared_app, monkeypatch):
    """The response of each route that needs no session, to a request with unknown parameters."""
    monkeypatch.setattr(limiter, "enabled", True)
    responses = {}
    for rule in shared_app.url_map.iter_rules():
        is_public = not rule.rule.startswith(API_PREFIX) or is_anonymous_allowed(rule.endpoint)
        if is_public and not UNLIMITED_PATH_PATTERN.search(rule.rule):
            path = build_matching_path(rule.rule)
            method = min(rule.methods - {"HEAD", "OPTIONS"})
            with shared_app.app_context(), shared_app.test_request_context(path, method=method):
                response = shared_app.full_dispatch_request()
                response.rate_limit = limiter.current_limit
            responses[f"{method} {rule.rule}"] = response
    return responses


def test_every_public_route_is_rate_limited(public_responses):
    assert [route for route, response in public_responses.items() if not response.rate_limit] == []


def test_every_public_route_has_a_strict_content_security_policy(public_responses):
    policies = {
        response.headers["Content-Security-Policy"] for response in public_responses.values()
    }

    assert {policy.partition(";")[0] for policy in policies} == {"default-src 'none'"}
