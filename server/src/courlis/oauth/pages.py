from urllib.parse import urlencode

from apiflask import APIBlueprint
from flask import Response
from werkzeug.urls import iri_to_uri

from courlis.core.errors import NotFoundError
from courlis.core.page_rendering import render_page
from courlis.core.rate_limits import limiter
from courlis.core.schemas import RequestModel
from courlis.oauth.flows import CALLBACK_PATH, find_flow, get_refusal_code

blueprint = APIBlueprint("oauth_pages", __name__, enable_openapi=False, template_folder="templates")


class CallbackQuery(RequestModel):
    state: str = ""
    code: str = ""
    error: str = ""
    error_description: str = ""


@blueprint.get(CALLBACK_PATH)
@limiter.limit("60 per minute")
@blueprint.input(CallbackQuery, location="query")
def redirect_to_app(query_data: CallbackQuery) -> Response:
    flow = find_flow(query_data.state)
    if flow is None:
        raise NotFoundError("OAuthFlow")
    if query_data.code:
        result = {"state": flow.state, "code": query_data.code}
    else:
        result = {"error": get_refusal_code(f"{query_data.error} {query_data.error_description}")}
    deep_link = f"{flow.return_url}?{urlencode(result)}"
    # Some browsers open an app only on a tap, so the page has a button besides the redirect.
    response = render_page("oauth/return_to_app.html", deep_link=deep_link)
    response.headers["Refresh"] = f"0; url={iri_to_uri(deep_link)}"
    return response
