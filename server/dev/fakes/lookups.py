from dev.mail_emulator import EMULATOR_HOST, EmulatorPorts


class FakeDnsResolver:
    def __init__(
        self, mx_hosts: dict[str, list[str]] | None = None, host_names: dict[str, str] | None = None
    ) -> None:
        self.mx_hosts = mx_hosts or {}
        self.host_names = host_names or {}

    def list_mx_hosts(self, domain: str) -> list[str]:
        return self.mx_hosts.get(domain, [])

    def find_host_name(self, address: str) -> str:
        return self.host_names.get(address, "")


class FakeAutoconfigClient:
    """Points every `.example` domain at the mail emulator."""

    def __init__(self, ports: EmulatorPorts) -> None:
        self.ports = ports

    def fetch_document(self, domain: str) -> bytes:
        if not domain.endswith(".example"):
            return b""
        return f"""<clientConfig version="1.1"><emailProvider id="{domain}">
          <incomingServer type="imap">
            <hostname>{EMULATOR_HOST}</hostname><port>{self.ports.imap_tls}</port>
            <socketType>SSL</socketType><username>%EMAILADDRESS%</username>
          </incomingServer>
          <outgoingServer type="smtp">
            <hostname>{EMULATOR_HOST}</hostname><port>{self.ports.smtp_starttls}</port>
            <socketType>STARTTLS</socketType><username>%EMAILADDRESS%</username>
          </outgoingServer>
        </emailProvider></clientConfig>""".encode()
