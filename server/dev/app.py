"""The development entry point."""

from courlis.core.task_queue import celery
from dev.commands import blueprint as commands_blueprint
from dev.factory import create_dev_app
from dev.mail_emulator import EmulatorPorts, MailEmulator
from dev.settings import DevSettings

__all__ = ["app", "celery"]

dev_settings = DevSettings()
default_ports = EmulatorPorts.from_first_port(dev_settings.api_port + 1)
mail_emulator = MailEmulator(EmulatorPorts(*(dev_settings.emulator_ports or default_ports)))
app = create_dev_app(dev_settings, mail_emulator)
app.register_blueprint(commands_blueprint)
