from shutil import which

from courlis.adapters.connectors import HttpConnectorFactory
from courlis.adapters.mailroom import EmailMailroom
from courlis.core.settings import Settings
from courlis.production.services import build_services
from courlis.service_interfaces.services import Services
from courlis.service_interfaces.stores import StoreName
from dev.certificates import ensure_certificates
from dev.connector_hosts import create_connector_client
from dev.fakes.app_store import build_app_store_adapter
from dev.fakes.language_model import FakeLanguageModel
from dev.fakes.lookups import FakeAutoconfigClient, FakeDnsResolver
from dev.fakes.network_policy import DevNetworkPolicy
from dev.fakes.sms import FakeSmsGateway
from dev.fakes.speech import FakeRecognizer, FliteSynthesizer, ToneSynthesizer
from dev.mail_emulator import MailEmulator
from dev.oauth_providers import build_emulator_oauth_providers
from dev.settings import DevSettings


def build_dev_services(
    settings: Settings, dev_settings: DevSettings, mail_emulator: MailEmulator
) -> Services:
    """Return the real services, with a fake for each one that needs an outside account."""
    certificates = ensure_certificates(dev_settings.data_directory)
    services = build_services(settings, DevNetworkPolicy(certificates.authority_path))
    services.stores = {StoreName.APP_STORE: build_app_store_adapter(settings)}
    services.dns_resolver = FakeDnsResolver()
    services.autoconfig_client = FakeAutoconfigClient(mail_emulator.ports)
    services.sms_gateway = FakeSmsGateway(settings)
    services.oauth_providers = build_emulator_oauth_providers(mail_emulator.ports)
    services.mailroom = EmailMailroom(services.system_mailer, "mailroom@courlis.example")
    services.connectors = HttpConnectorFactory(
        lambda: create_connector_client(dev_settings, services.network_policy)
    )
    services.language_model = services.language_model or FakeLanguageModel()
    services.speech_recognizer = FakeRecognizer(settings)
    services.speech_synthesizer = FliteSynthesizer() if which("flite") else ToneSynthesizer()
    return services
