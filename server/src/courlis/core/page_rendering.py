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
    """Apply the strict defaults to each header that the route has not set itself."""
    response.headers.setdefault("Content-Security-Policy", CONTENT_SECURITY_POLICY)
    response.headers.setdefault("X-Content-Type-Options", "nosniff")
    response.headers.setdefault("Referrer-Policy", "no-referrer")
    response.headers.setdefault("Cache-Control", "no-store")
    return response
