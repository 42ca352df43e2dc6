from flask import Flask
from flask_limiter import Limiter
from flask_limiter.util import get_remote_address

from courlis.core.settings import Settings

limiter = Limiter(get_remote_address)


def init_rate_limits(app: Flask, settings: Settings) -> None:
    app.config["RATELIMIT_STORAGE_URI"] = settings.redis_url
    app.config["RATELIMIT_STORAGE_OPTIONS"] = {"key_prefix": f"{settings.redis_namespace}:limits"}
    app.config["RATELIMIT_IN_MEMORY_FALLBACK_ENABLED"] = True
    limiter.init_app(app)
