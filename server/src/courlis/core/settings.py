"""Server settings, read from environment variables of the same name in upper case."""

from typing import Annotated, Literal

from flask import current_app
from pydantic import (
    AfterValidator,
    BaseModel,
    BeforeValidator,
    Field,
    FilePath,
    HttpUrl,
    NonNegativeInt,
    SecretStr,
)
from pydantic_settings import BaseSettings, NoDecode, SettingsConfigDict

MIN_SECRET_KEY_LENGTH = 32


def split_comma_separated(value: object) -> object:
    if isinstance(value, str):
        return [item.strip() for item in value.split(",") if item.strip()]
    return value


CommaSeparated = BeforeValidator(split_comma_separated)
BaseUrl = Annotated[str, Field(pattern=r"^https?://"), AfterValidator(lambda url: url.rstrip("/"))]
CertificateFingerprint = Annotated[str, Field(pattern=r"^[0-9A-F]{2}(:[0-9A-F]{2}){31}$")]


class PlanAllowances(BaseModel):
    """One monthly allowance for each plan. Its environment variable holds a JSON object."""

    trial: NonNegativeInt
    solo: NonNegativeInt
    pro: NonNegativeInt
    business: NonNegativeInt


class EnvironmentSettings(BaseSettings):
    """Base class of the settings below and of each adapter's own settings."""

    model_config = SettingsConfigDict(env_ignore_empty=True, hide_input_in_errors=True)


class Settings(EnvironmentSettings):
    database_url: str
    redis_url: str
    redis_namespace: str = "courlis"
    public_url: BaseUrl
    app_link_prefixes: Annotated[list[str], NoDecode, CommaSeparated] = ["courlis://"]
    file_store_url: str
    trusted_proxy_count: int = Field(default=0, ge=0)

    secret_key: SecretStr = Field(min_length=MIN_SECRET_KEY_LENGTH)
    # Fernet keys. The first encrypts; all of them decrypt.
    encryption_keys: Annotated[list[SecretStr], NoDecode, CommaSeparated] = Field(min_length=1)

    # Where the operator hosts PostgreSQL, Redis and the file store, as an ISO 3166-1 code.
    data_region: str | None = Field(default=None, pattern=r"^[A-Z]{2}$")

    # The operator's pages, which both stores require on a subscription screen.
    terms_url: HttpUrl | None = None
    privacy_policy_url: HttpUrl | None = None

    # The iOS bundle identifier and the Android package name.
    app_id: str = "com.courlis.app"
    apple_team_id: str | None = None
    # SHA-256 fingerprints of the Android signing certificates, as keytool prints them.
    android_certificate_fingerprints: Annotated[
        list[CertificateFingerprint], NoDecode, CommaSeparated
    ] = []

    monthly_letters: PlanAllowances = PlanAllowances(trial=1, solo=1, pro=3, business=10)
    monthly_sms: PlanAllowances = PlanAllowances(trial=20, solo=50, pro=200, business=600)
    monthly_call_minutes: PlanAllowances = PlanAllowances(trial=30, solo=0, pro=200, business=600)

    letter_tariffs_path: FilePath | None = None
    ai_daily_limit: NonNegativeInt = 300
    # The kinds of mailbox whose mail may reach the model or an outside assistant.
    ai_mailbox_kinds: Annotated[
        list[Literal["google", "microsoft", "imap"]], NoDecode, CommaSeparated
    ] = ["google", "microsoft", "imap"]

    telephony_secret: SecretStr | None = Field(default=None, min_length=MIN_SECRET_KEY_LENGTH)
    # French landlines and mobiles. +338 is left out, because it includes premium rates.
    transfer_number_prefixes: Annotated[list[str], NoDecode, CommaSeparated] = [
        f"+33{digit}" for digit in "12345679"
    ]

    turn_urls: Annotated[list[str], NoDecode, CommaSeparated] = []
    turn_secret: SecretStr | None = None

    system_mail_sender: str
    system_mail_host: str
    system_mail_port: int = 587
    system_mail_username: str | None = None
    system_mail_password: SecretStr | None = None

    secure_message_lifetime_days: int = Field(default=30, ge=1)


def get_settings() -> Settings:
    settings: Settings = current_app.extensions["settings"]
    return settings
