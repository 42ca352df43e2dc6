from flask import Flask, request
from flask_limiter import Limiter
from flask_limiter.util import get_remote_address

from courlis.core.route_access import is_anonymous_allowed, is_api_request
from courlis.core.settings import Settings


def requires_session() -> bool:
    return is_api_request() and not (request.endpoint and is_anonymous_allowed(request.endpoint))


# The default applies to each public route that has no limit of its own.
limiter = Limiter(
    get_remote_address,
    default_limits=["120 per minute"],
    default_limits_exempt_when=requires_session,
)


def init_rate_limits(app: Flask, settings: Settings) -> None:
    app.config["RATELIMIT_STORAGE_URI"] = settings.redis_url
    app.config["RATELIMIT_STORAGE_OPTIONS"] = {"key_prefix": f"{settings.redis_namespace}:limits"}
    app.config["RATELIMIT_IN_MEMORY_FALLBACK_ENABLED"] = True
    limiter.init_app(app)
