import gc

from apiflask import APIFlask
from flask import request
from flask_jwt_extended import JWTManager
from flask_mail import Mail
from sqlalchemy.orm import configure_mappers
from werkzeug.middleware.proxy_fix import ProxyFix

from courlis.application.error_handlers import register_error_handlers
from courlis.application.features import register_features
from courlis.auth.current_user import authenticate_request, get_current_user
from courlis.billing.entitlements import require_feature
from courlis.billing.rules import Feature
from courlis.core.database import init_database
from courlis.core.errors import NotFoundError
from courlis.core.i18n import gettext, ngettext
from courlis.core.page_rendering import add_security_headers
from courlis.core.rate_limits import init_rate_limits
from courlis.core.realtime import init_realtime
from courlis.core.route_access import is_anonymous_allowed, is_api_request, is_expired_plan_allowed
from courlis.core.settings import Settings
from courlis.core.task_queue import init_task_queue
from courlis.mailboxes.removal import hide_removed_mail
from courlis.service_interfaces.services import Services

# An upload route raises its own limit with `limit_request_size`.
MAX_REQUEST_BYTES = 2 * 1024 * 1024
# The default of 700 starts a collection every few messages of a sync.
GC_ALLOCATION_THRESHOLD = 20_000


def reject_nul_in_path() -> None:
    """PostgreSQL refuses a NUL in a parameter, so no token or slug can hold one."""
    if "\x00" in request.path:
        raise NotFoundError("Path")


def enforce_api_access() -> None:
    """Require a signed-in user on every API route, and an unexpired plan on every write."""
    if not is_api_request() or request.endpoint is None or request.method == "OPTIONS":
        return
    if is_anonymous_allowed(request.endpoint):
        return
    authenticate_request()
    hide_removed_mail(get_current_user())
    if request.method not in ("GET", "HEAD") and not is_expired_plan_allowed(request.endpoint):
        require_feature(get_current_user(), Feature.WRITE)


def create_app(settings: Settings, services: Services) -> APIFlask:
    app = APIFlask(
        "courlis.core",
        title="Courlis API",
        version="1",
        json_errors=False,
        enable_openapi=False,
    )
    app.extensions["settings"] = settings
    app.extensions["services"] = services
    app.config["SECRET_KEY"] = settings.secret_key.get_secret_value()
    app.config["MAX_CONTENT_LENGTH"] = MAX_REQUEST_BYTES
    app.jinja_env.add_extension("jinja2.ext.i18n")
    app.jinja_env.install_gettext_callables(gettext, ngettext, newstyle=True)  # type: ignore[attr-defined]

    app.before_request(reject_nul_in_path)
    app.before_request(enforce_api_access)
    app.after_request(add_security_headers)
    register_error_handlers(app)
    register_features(app)

    JWTManager(app)
    Mail(app)
    init_database(app, settings.database_url)
    init_rate_limits(app, settings)
    init_task_queue(app, settings)
    init_realtime(app, settings)
    proxy_count = settings.trusted_proxy_count
    app.wsgi_app = ProxyFix(app.wsgi_app, x_for=proxy_count, x_proto=proxy_count)  # type: ignore[method-assign]
    configure_mappers()
    # A full collection would otherwise pause a request or a task to traverse every loaded module.
    gc.freeze()
    gc.set_threshold(GC_ALLOCATION_THRESHOLD)
    return app
