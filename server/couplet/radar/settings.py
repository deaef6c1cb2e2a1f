from functools import cache

from pydantic import Field, PositiveFloat, PositiveInt
from pydantic_settings import BaseSettings, SettingsConfigDict


class RadarSettings(BaseSettings):
    model_config = SettingsConfigDict(env_prefix="RADAR_", env_ignore_empty=True)

    archive_url: str = "https://unidata-nexrad-level2.s3.amazonaws.com"
    chunks_url: str = "https://unidata-nexrad-level2-chunks.s3.amazonaws.com"
    nws_url: str = "https://tgftp.nws.noaa.gov/data/radar/nexrad_level2"
    iowa_url: str = "https://mesonet-nexrad.agron.iastate.edu/level2/raw"
    stations_url: str = "https://api.weather.gov/radar/stations"
    max_loop_fill_count: PositiveInt = 2
    # Leaves half of the 3 s from a sweep's last chunk to its frame for download and decoding.
    poll_interval_s: PositiveFloat = 1.5
    frame_cache_mib: PositiveInt = 4096
    download_cache_mib: PositiveInt = 4096
    archive_cache_mib: PositiveInt = 4096
    # The polling directory of the data plan, with `{key}` in place of the subscriber's key.
    data_plan_url: str | None = Field(None, pattern=r"^https?://[^/{}]+/[^{}]*\{key\}[^{}]*$")
    data_plan_name: str = "AllisonHouse"


@cache
def get_radar_settings() -> RadarSettings:
    return RadarSettings()
