from courlis.adapters.autoconfig import HttpAutoconfigClient
from courlis.adapters.calendar_connector import HttpCalendarConnector
from courlis.adapters.connectors import HttpConnectorFactory
from courlis.adapters.country_lookup import build_country_lookup
from courlis.adapters.dns_resolver import SystemDnsResolver
from courlis.adapters.graph_mailer import HttpGraphMailer
from courlis.adapters.imap_connector import ImapClientConnector
from courlis.adapters.kannel import build_sms_gateway
from courlis.adapters.language_model import build_language_model
from courlis.adapters.mailroom import build_mailroom
from courlis.adapters.oauth import build_oauth_providers
from courlis.adapters.pdf_renderer import WeasyPrintRenderer
from courlis.adapters.smtp import SmtplibConnector
from courlis.adapters.speech import build_speech_recognizer, build_speech_synthesizer
from courlis.adapters.stores import build_stores
from courlis.adapters.system_mailer import SmtpSystemMailer
from courlis.core.settings import Settings
from courlis.service_interfaces.network_policy import NetworkPolicy
from courlis.service_interfaces.services import Services


def build_services(settings: Settings, network_policy: NetworkPolicy) -> Services:
    """Build the real adapter of every capability that the environment configures."""
    system_mailer = SmtpSystemMailer(settings, network_policy.get_tls_context())
    return Services(
        network_policy=network_policy,
        oauth_providers=build_oauth_providers(),
        stores=build_stores(settings.app_id),
        dns_resolver=SystemDnsResolver(),
        autoconfig_client=HttpAutoconfigClient(network_policy),
        country_lookup=build_country_lookup(),
        system_mailer=system_mailer,
        pdf_renderer=WeasyPrintRenderer(),
        mailroom=build_mailroom(system_mailer),
        connectors=HttpConnectorFactory(network_policy.create_http_client),
        imap_connector=ImapClientConnector(network_policy),
        smtp_connector=SmtplibConnector(network_policy),
        graph_mailer=HttpGraphMailer(),
        language_model=build_language_model(),
        calendar_connector=HttpCalendarConnector(network_policy),
        sms_gateway=build_sms_gateway(),
        speech_recognizer=build_speech_recognizer(),
        speech_synthesizer=build_speech_synthesizer(),
    )
