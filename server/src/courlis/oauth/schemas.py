from pydantic import Field

from courlis.core.schemas import ApiModel, EmailAddress, RequestModel, RequiredShortText
from courlis.oauth.models import OAuthPurpose
from courlis.service_interfaces.oauth import OAuthProviderName


class OAuthFlowRequest(RequestModel):
    provider: OAuthProviderName
    purpose: OAuthPurpose
    return_url: RequiredShortText = Field(description="The deep link that receives the result.")
    login_hint: EmailAddress | None = None


class OAuthFlowResponse(ApiModel):
    authorization_url: str


class OAuthResult(RequestModel):
    state: RequiredShortText
    code: str = Field(min_length=1, max_length=8000)
