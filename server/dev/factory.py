from importlib import import_module
from pkgutil import iter_modules

from apiflask import APIFlask
from flask import Response, request
from flask_cors import CORS

from courlis.application.factory import create_app
from courlis.core.page_rendering import CONTENT_SECURITY_POLICY
from courlis.video.models import ROOM_PATH
from dev import console
from dev.mail_emulator import MailEmulator
from dev.services import build_dev_services
from dev.settings import DevSettings, build_settings

PREVIEW_ORIGIN_PATTERN = r"^http://(localhost|127\.0\.0\.1):\d+$"


def allow_room_in_preview(response: Response) -> Response:
    """The browser preview shows the video room in a frame, where a phone has a WebView."""
    if request.path.startswith(ROOM_PATH):
        response.headers["Content-Security-Policy"] = CONTENT_SECURITY_POLICY.replace(
            "frame-ancestors 'none'", "frame-ancestors localhost:* 127.0.0.1:*"
        )
    return response


def create_dev_app(dev_settings: DevSettings, mail_emulator: MailEmulator) -> APIFlask:
    settings = build_settings(dev_settings, mail_emulator.ports.smtp_starttls)
    app = create_app(settings, build_dev_services(settings, dev_settings, mail_emulator))
    app.extensions["mail_emulator"] = mail_emulator
    CORS(app, origins=[PREVIEW_ORIGIN_PATTERN], max_age=600)
    app.after_request(allow_room_in_preview)
    for module in iter_modules(console.__path__, prefix="dev.console."):
        if module.name.endswith("_routes"):
            app.register_blueprint(import_module(module.name).blueprint, url_prefix="/dev")
    return app
