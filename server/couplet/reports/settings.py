from pydantic import SecretStr
from pydantic_settings import BaseSettings, SettingsConfigDict


class ReportSettings(BaseSettings):
    model_config = SettingsConfigDict(env_prefix="REPORTS_", env_ignore_empty=True)

    spotter_url: str = "https://www.spotternetwork.org"
    mping_url: str = "https://mping.ou.edu/mping/api/v2"
    # Submission needs permission from mPING. Without a key, crowd reports are unavailable.
    mping_key: SecretStr | None = None
