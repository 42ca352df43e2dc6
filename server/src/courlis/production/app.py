"""`app` is for gunicorn and the `flask` command; `celery` is for workers and the scheduler."""

from courlis.adapters.network_policy import PublicNetworkPolicy
from courlis.application.factory import create_app
from courlis.core.task_queue import celery
from courlis.production.services import build_services
from courlis.production.settings import ProductionSettings

__all__ = ["app", "celery"]

settings = ProductionSettings()
app = create_app(settings, build_services(settings, PublicNetworkPolicy()))
