from flask import Blueprint

# Title to endpoint, for the console's navigation bar.
CONSOLE_PAGES: dict[str, str] = {}


def create_console_blueprint(name: str, title: str) -> Blueprint:
    """Create the blueprint of a console page. Its view function must be named `show_page`."""
    blueprint = Blueprint(name, __name__, template_folder="templates", static_folder="static")
    blueprint.context_processor(
        lambda: {"console_pages": CONSOLE_PAGES, "page_title": title, "locale": "en"}
    )
    CONSOLE_PAGES[title] = f"{name}.show_page"
    return blueprint
