from importlib import import_module
from pkgutil import iter_modules

from apiflask import APIFlask
from flask_cors import CORS

from courlis.application.factory import create_app
from dev import console
from dev.mail_emulator import MailEmulator
from dev.services import build_dev_services
from dev.settings import DevSettings, build_settings

PREVIEW_ORIGIN_PATTERN = r"^http://(localhost|127\.0\.0\.1):\d+$"


def create_dev_app(dev_settings: DevSettings, mail_emulator: MailEmulator) -> APIFlask:
    settings = build_settings(dev_settings, mail_emulator.ports.smtp_starttls)
    app = create_app(settings, build_dev_services(settings, dev_settings, mail_emulator))
    app.extensions["mail_emulator"] = mail_emulator
    CORS(app, origins=[PREVIEW_ORIGIN_PATTERN], max_age=600)
    for module in iter_modules(console.__path__, prefix="dev.console."):
        if module.name.endswith("_routes"):
            app.register_blueprint(import_module(module.name).blueprint, url_prefix="/dev")
    return app
