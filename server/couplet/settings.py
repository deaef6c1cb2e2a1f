from pathlib import Path

from pydantic import Field, SecretStr, ValidationError
from pydantic_settings import BaseSettings


class Settings(BaseSettings):
    """Deployment settings from the environment. Upstream URLs are in each domain's own settings."""

    database_url: str
    redis_url: str
    cache_directory: Path
    token_secret: SecretStr = Field(min_length=32)
    operator_contact: str = Field(description="Mail address or URL that upstreams see in the User-Agent.")


def load_settings() -> Settings:
    """Read the settings, or exit with one line that names each missing or invalid variable."""
    try:
        return Settings()
    except ValidationError as error:
        problems = [f"{str(problem['loc'][0]).upper()}: {problem['msg']}" for problem in error.errors()]
        raise SystemExit(f"Invalid settings. {'; '.join(problems)}") from None
