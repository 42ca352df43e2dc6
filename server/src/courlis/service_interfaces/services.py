from dataclasses import dataclass

from flask import current_app

from courlis.service_interfaces.calendars import CalendarConnector
from courlis.service_interfaces.connectors import ConnectorFactory
from courlis.service_interfaces.imap import ImapConnector
from courlis.service_interfaces.language_model import LanguageModel
from courlis.service_interfaces.letters import Mailroom, PdfRenderer
from courlis.service_interfaces.lookups import AutoconfigClient, CountryLookup, DnsResolver
from courlis.service_interfaces.mail_submission import GraphMailer, SmtpConnector
from courlis.service_interfaces.network_policy import NetworkPolicy
from courlis.service_interfaces.oauth import OAuthProvider, OAuthProviderName
from courlis.service_interfaces.sms import SmsGateway
from courlis.service_interfaces.speech import SpeechRecognizer, SpeechSynthesizer
from courlis.service_interfaces.stores import Store, StoreName
from courlis.service_interfaces.system_mailer import SystemMailer


@dataclass(kw_only=True)
class Services:
    """The outside capabilities that an entry point hands to `create_app`.

    An optional capability is None when the operator has not configured it.
    """

    network_policy: NetworkPolicy
    system_mailer: SystemMailer
    pdf_renderer: PdfRenderer
    mailroom: Mailroom | None
    connectors: ConnectorFactory
    oauth_providers: dict[OAuthProviderName, OAuthProvider]
    stores: dict[StoreName, Store]
    dns_resolver: DnsResolver
    autoconfig_client: AutoconfigClient
    country_lookup: CountryLookup | None
    imap_connector: ImapConnector
    smtp_connector: SmtpConnector
    graph_mailer: GraphMailer
    language_model: LanguageModel | None
    calendar_connector: CalendarConnector
    sms_gateway: SmsGateway | None
    speech_recognizer: SpeechRecognizer | None
    speech_synthesizer: SpeechSynthesizer | None


def get_services() -> Services:
    services: Services = current_app.extensions["services"]
    return services
