from http import HTTPStatus

from apiflask import APIBlueprint

from courlis.auth.current_user import get_current_user
from courlis.core.database import db
from courlis.core.route_access import API_PREFIX, allow_expired_plan
from courlis.oauth.flows import start_flow
from courlis.oauth.schemas import OAuthFlowRequest, OAuthFlowResponse

blueprint = APIBlueprint("oauth", __name__, url_prefix=API_PREFIX)


@blueprint.post("/oauth-flows")
@allow_expired_plan
@blueprint.input(OAuthFlowRequest)
@blueprint.output(OAuthFlowResponse, HTTPStatus.CREATED)
def start_oauth_flow(json_data: OAuthFlowRequest) -> OAuthFlowResponse:
    authorization_url = start_flow(get_current_user(), json_data)
    db.session.commit()
    return OAuthFlowResponse(authorization_url=authorization_url)
