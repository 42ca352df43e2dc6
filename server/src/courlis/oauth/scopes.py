"""A Microsoft access token serves one resource, so each resource has its own scope list."""

from courlis.oauth.models import OAuthPurpose
from courlis.service_interfaces.oauth import OAuthProviderName

IDENTITY_SCOPES = {
    OAuthProviderName.GOOGLE: ["openid", "email", "profile"],
    OAuthProviderName.MICROSOFT: ["openid", "email", "profile", "offline_access"],
}
MAIL_SCOPES = {
    OAuthProviderName.GOOGLE: ["https://mail.google.com/"],
    OAuthProviderName.MICROSOFT: [
        "https://outlook.office.com/IMAP.AccessAsUser.All",
        "https://outlook.office.com/SMTP.Send",
    ],
}
CALENDAR_SCOPES = {
    OAuthProviderName.GOOGLE: ["https://www.googleapis.com/auth/calendar.events"],
    OAuthProviderName.MICROSOFT: ["https://graph.microsoft.com/Calendars.ReadWrite"],
}
GRAPH_SEND_SCOPES = ["https://graph.microsoft.com/Mail.Send"]


def list_exchange_scopes(provider: OAuthProviderName, purpose: OAuthPurpose) -> list[str]:
    resource_scopes = MAIL_SCOPES if purpose == OAuthPurpose.MAILBOX else CALENDAR_SCOPES
    return IDENTITY_SCOPES[provider] + resource_scopes[provider]


def list_consent_scopes(provider: OAuthProviderName, purpose: OAuthPurpose) -> list[str]:
    scopes = list_exchange_scopes(provider, purpose)
    if provider == OAuthProviderName.MICROSOFT and purpose == OAuthPurpose.MAILBOX:
        return scopes + GRAPH_SEND_SCOPES
    return scopes
