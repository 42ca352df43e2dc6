"""`app` is for gunicorn and the `flask` command; `celery` is for workers and the scheduler."""

from celery.signals import setup_logging

from courlis.adapters.network_policy import PublicNetworkPolicy
from courlis.application.factory import create_app
from courlis.core.task_queue import celery
from courlis.production.logs import configure_logging, init_request_logging
from courlis.production.services import build_services
from courlis.production.settings import ProductionSettings

__all__ = ["app", "celery"]

configure_logging()
# With a receiver on this signal, Celery leaves the logging configuration alone.
setup_logging.connect(configure_logging)

settings = ProductionSettings()
network_policy = PublicNetworkPolicy(settings.allowed_private_networks)
app = create_app(settings, build_services(settings, network_policy))
init_request_logging(app)
