from functools import cache
from pathlib import Path

from pydantic import PositiveInt
from pydantic_settings import BaseSettings, SettingsConfigDict


class NationalSettings(BaseSettings):
    model_config = SettingsConfigDict(env_prefix="NATIONAL_RADAR_", env_ignore_empty=True)

    dwd_url: str = "https://opendata.dwd.de/weather/radar/sites"
    fmi_url: str = "https://fmi-opendata-radar-volume-hdf5.s3.amazonaws.com"
    dmi_url: str = "https://opendataapi.dmi.dk/v1/radardata"
    eccc_url: str = "https://hpfx.collab.science.gc.ca"
    # Canadian volume scans need an agreement with ECCC.
    eccc_enabled: bool = False
    poll_interval_s: PositiveInt = 60
    # Without it, the German archive reaches back only as far as DWD's own server.
    dwd_retention_directory: Path | None = None


@cache
def get_national_settings() -> NationalSettings:
    return NationalSettings()
