"""Development configuration. `npm run dev` exports these variables; see `.env.example`."""

from base64 import urlsafe_b64encode
from pathlib import Path

from pydantic import HttpUrl, SecretStr
from pydantic_settings import SettingsConfigDict

from courlis.core.database import parse_database_url
from courlis.core.settings import EnvironmentSettings, Settings

REPOSITORY_DIRECTORY = Path(__file__).parents[2]
DEV_SECRET = b"courlis-development-secret-00000"


class DevSettings(EnvironmentSettings):
    model_config = SettingsConfigDict(env_file=REPOSITORY_DIRECTORY / ".env", extra="ignore")

    database_url: str = "postgresql:///courlis_dev"
    redis_url: str = "redis://127.0.0.1:6379"
    api_port: int = 5050
    metro_port: int = 8081
    dev_host: str = "127.0.0.1"
    # When empty, the mail emulator listens on the ports that follow `api_port`.
    emulator_ports: list[int] = []

    @property
    def database_name(self) -> str:
        database_name = parse_database_url(self.database_url).database
        if not database_name:
            raise ValueError("DATABASE_URL must end with a database name")
        return database_name

    @property
    def data_directory(self) -> Path:
        return REPOSITORY_DIRECTORY / ".dev" / self.database_name

    def with_database_suffix(self, suffix: str) -> "DevSettings":
        """Return settings with their own database, Redis namespace and data directory."""
        url = parse_database_url(self.database_url).set(database=f"{self.database_name}_{suffix}")
        return self.model_copy(update={"database_url": url.render_as_string(hide_password=False)})


def build_settings(dev_settings: DevSettings, smtp_port: int) -> Settings:
    return Settings(
        database_url=dev_settings.database_url,
        redis_url=dev_settings.redis_url,
        redis_namespace=dev_settings.database_name,
        public_url=f"http://{dev_settings.dev_host}:{dev_settings.api_port}",
        app_link_prefixes=[
            "courlis://",
            *(f"http://{host}:{dev_settings.metro_port}/" for host in ("localhost", "127.0.0.1")),
        ],
        file_store_url=str(dev_settings.data_directory / "files"),
        secret_key=SecretStr(DEV_SECRET.decode()),
        encryption_keys=[SecretStr(urlsafe_b64encode(DEV_SECRET).decode())],
        telephony_secret=SecretStr(DEV_SECRET.decode()),
        data_region="FR",
        terms_url=HttpUrl("https://courlis.example/terms"),
        privacy_policy_url=HttpUrl("https://courlis.example/privacy"),
        system_mail_sender="no-reply@courlis.example",
        system_mail_host="127.0.0.1",
        system_mail_port=smtp_port,
    )
