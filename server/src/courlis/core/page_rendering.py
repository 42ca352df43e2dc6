"""Rendering of the web pages for people without an account."""

from http import HTTPStatus

from flask import Response, make_response, render_template, request

from courlis.core.i18n import Locale, use_locale
from courlis.core.settings import get_settings

CONTENT_SECURITY_POLICY = (
    "default-src 'none'; style-src 'self'; script-src 'self'; font-src 'self'; "
    "img-src 'self' data:; connect-src 'self'; form-action 'self'; base-uri 'none'; "
    "frame-ancestors 'none'"
)


def build_public_url(path: str) -> str:
    return f"{get_settings().public_url}{path}"


def get_visitor_locale() -> Locale:
    return Locale(request.accept_languages.best_match(list(Locale), default=Locale.EN))


def render_page(template_name: str, status: int = HTTPStatus.OK, **context: object) -> Response:
    """Render a template that extends `page.html` in the language of the visitor's browser."""
    locale = get_visitor_locale()
    with use_locale(locale):
        return make_response(render_template(template_name, locale=locale, **context), status)


def add_security_headers(response: Response) -> Response:
    """A route can set its own Content-Security-Policy. Only static files can be cached."""
    response.headers.setdefault("Content-Security-Policy", CONTENT_SECURITY_POLICY)
    response.headers.setdefault("X-Content-Type-Options", "nosniff")
    response.headers.setdefault("Referrer-Policy", "no-referrer")
    # This replaces the `no-cache` of `send_file`, which lets a browser keep a private file.
    if not str(request.endpoint).endswith("static"):
        response.headers["Cache-Control"] = "no-store"
    return response
