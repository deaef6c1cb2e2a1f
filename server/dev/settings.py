from pathlib import Path
from typing import Literal

from pydantic import SecretStr

from couplet.settings import Settings

SERVER_DIRECTORY = Path(__file__).resolve().parent.parent


class DevSettings(Settings):
    database_url: str = "postgresql://localhost:5432/couplet_dev"
    redis_url: str = "redis://localhost:6379/0"
    cache_directory: Path = SERVER_DIRECTORY / ".cache" / "data"
    token_secret: SecretStr = SecretStr("couplet-development-secret-that-is-public")
    operator_contact: str = "development build"

    weather_mode: Literal["simulated", "live", "replay"] = "simulated"
    samples_dir: Path | None = None
    clock_offset_ms: int = 0
