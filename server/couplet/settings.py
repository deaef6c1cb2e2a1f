import os
from pathlib import Path
from typing import Annotated, TypeVar

from pydantic import AfterValidator, Field, PositiveFloat, SecretStr, ValidationError
from pydantic_settings import BaseSettings

SettingsType = TypeVar("SettingsType", bound=BaseSettings)

MIN_DISTINCT_CHARACTER_COUNT = 8
PLACEHOLDER_WORDS = ("secret", "password", "change", "example", "development")


def check_secret_strength(secret: SecretStr) -> SecretStr:
    value = secret.get_secret_value().lower()
    is_repeated = value in (value + value)[1:-1]
    has_placeholder = any(word in value for word in PLACEHOLDER_WORDS)
    if is_repeated or has_placeholder or len(set(value)) < MIN_DISTINCT_CHARACTER_COUNT:
        raise ValueError("it is predictable; generate one with `openssl rand -hex 32`")
    return secret


class Settings(BaseSettings):
    """Deployment settings from the environment. Upstream URLs are in each domain's own settings."""

    database_url: str
    redis_url: str
    cache_directory: Path
    token_secret: Annotated[SecretStr, Field(min_length=32), AfterValidator(check_secret_strength)]
    operator_contact: str = Field(description="Mail address or URL that upstreams see in the User-Agent.")
    response_timeout_s: PositiveFloat = Field(9, description="Shorter than the app's 10 s timeout.")


def read_environment(settings_type: type[SettingsType]) -> SettingsType:
    """Read the settings, or exit with one line that names each missing or invalid variable."""
    try:
        return settings_type()
    except ValidationError as error:
        prefix = settings_type.model_config.get("env_prefix", "")
        problems = [f"{prefix}{str(item['loc'][0]).upper()}: {item['msg']}" for item in error.errors()]
        raise SystemExit(f"Invalid settings. {'; '.join(problems)}") from None


def load_settings() -> Settings:
    return read_environment(Settings)


def has_variables(settings_type: type[BaseSettings]) -> bool:
    """Whether the environment sets any variable of an optional group of settings."""
    prefix = settings_type.model_config.get("env_prefix", "")
    return any(f"{prefix}{name.upper()}" in os.environ for name in settings_type.model_fields)
