from dataclasses import dataclass

import httpx
from pydantic import FilePath
from pydantic_settings import BaseSettings, SettingsConfigDict

from couplet.billing.apple.verifier import AppleVerifier
from couplet.billing.google.authentication import GoogleAuthenticator
from couplet.billing.google.client import GooglePlayClient
from couplet.billing.google.documents import ServiceAccountKey
from couplet.clock import Clock
from couplet.errors import ServiceUnavailableError
from couplet.settings import has_variables, read_environment


class StoreSettings(BaseSettings):
    model_config = SettingsConfigDict(env_prefix="STORE_")

    # The iOS bundle identifier and the Android package name.
    app_id: str = "app.couplet.radar"
    app_apple_id: int | None = None
    accepts_sandbox: bool = False


class GooglePlaySettings(BaseSettings):
    model_config = SettingsConfigDict(env_prefix="GOOGLE_PLAY_")

    key_file: FilePath
    push_audience: str
    push_email: str


@dataclass(frozen=True)
class StoreClients:
    apple: AppleVerifier
    google: GooglePlayClient | None
    # Sandbox purchases cost nothing.
    accepts_sandbox: bool

    def get_google_client(self) -> GooglePlayClient:
        if self.google is None:
            raise ServiceUnavailableError("GOOGLE_PLAY_KEY_FILE is not set")
        return self.google


def create_google_client(http: httpx.Client, clock: Clock, package_name: str) -> GooglePlayClient:
    settings = read_environment(GooglePlaySettings)
    try:
        key = ServiceAccountKey.model_validate_json(settings.key_file.read_bytes())
    except ValueError:
        raise SystemExit("Invalid settings. GOOGLE_PLAY_KEY_FILE: not a service account key") from None
    authenticator = GoogleAuthenticator(http, clock, key, settings.push_audience, settings.push_email)
    return GooglePlayClient(http, clock, package_name, authenticator)


def create_store_clients(http: httpx.Client, clock: Clock) -> StoreClients:
    settings = read_environment(StoreSettings)
    has_google = has_variables(GooglePlaySettings)
    return StoreClients(
        apple=AppleVerifier(settings.app_id, settings.app_apple_id),
        google=create_google_client(http, clock, settings.app_id) if has_google else None,
        accepts_sandbox=settings.accepts_sandbox,
    )
