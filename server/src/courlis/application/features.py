"""Discovery of the conventionally named modules in each feature package."""

from importlib import import_module
from pathlib import Path
from types import ModuleType

from flask import Flask

PACKAGE_DIRECTORY = Path(__file__).parent.parent


def import_feature_modules(suffix: str) -> list[ModuleType]:
    """Import each feature's modules whose name ends in `suffix`: `routes`, `deal_routes`."""
    module_paths = sorted(PACKAGE_DIRECTORY.glob(f"*/*{suffix}.py"))
    return [import_module(f"courlis.{path.parent.name}.{path.stem}") for path in module_paths]


def register_features(app: Flask) -> None:
    # These modules register their tables, tasks and handlers on import.
    for suffix in ("models", "events", "tasks", "sockets"):
        import_feature_modules(suffix)
    for suffix in ("routes", "pages", "commands"):
        for module in import_feature_modules(suffix):
            app.register_blueprint(module.blueprint)
