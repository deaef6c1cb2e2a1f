from functools import cache

from pydantic import PositiveFloat
from pydantic_settings import BaseSettings, SettingsConfigDict


class Level3Settings(BaseSettings):
    model_config = SettingsConfigDict(env_prefix="LEVEL3_")

    bucket_url: str = "https://unidata-nexrad-level3.s3.amazonaws.com"
    poll_interval_s: PositiveFloat = 30


@cache
def get_level3_settings() -> Level3Settings:
    return Level3Settings()
