from urllib.parse import urlencode

from apiflask import APIBlueprint
from flask import redirect
from werkzeug import Response

from courlis.core.errors import NotFoundError
from courlis.core.rate_limits import limiter
from courlis.core.schemas import RequestModel
from courlis.oauth.flows import CALLBACK_PATH, find_flow, get_refusal_code

blueprint = APIBlueprint("oauth_pages", __name__, enable_openapi=False)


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
    return redirect(f"{flow.return_url}?{urlencode(result)}")
