from datetime import date
from typing import Literal

from pydantic import Field

from couplet.billing.features import Tier
from couplet.radar.product_codes import ProductCode as ProductCode
from couplet.schemas import ApiModel, UtcTime

# The US providers among which the user chooses.
ProviderId = Literal["noaa", "nws", "iowa", "dataPlan"]


class Provider(ApiModel):
    id: ProviderId
    name: str
    description: str
    tier_required: Tier


class DataPlanAccount(ApiModel):
    provider_name: str


class SiteOutage(ApiModel):
    site_id: str
    reason: Literal["no_recent_data", "feed_not_licensed"]
    last_data_time: UtcTime | None


class RadarSite(ApiModel):
    id: str
    name: str
    state: str | None
    country: str
    network: str
    lat: float
    lon: float
    elevation_m: float | None = Field(description="Antenna height above sea level, where it is known.")
    tower_height_m: float | None = Field(description="Antenna height above the ground, where it is known.")
    range_m: float = Field(description="Radius of the range ring and of the area that the site covers.")
    provider_ids: list[str]
    valid_from: date | None
    valid_until: date | None


class Product(ApiModel):
    code: ProductCode
    name: str
    unit: str
    tilts: list[float]
    tier_required: Tier


class Scan(ApiModel):
    site_id: str
    product_code: ProductCode
    tilt: float = Field(description="Degrees. 0 for a product without tilts.")
    scan_time: UtcTime = Field(description="Start of the sweep.")
    provider_id: str
    provider_name: str
    radial_count: int
    gate_count: int
    gate_start_m: float = Field(description="Slant range of the first gate's near edge.")
    gate_size_m: float
    radial_width_deg: float
    is_raw_velocity: bool = Field(description="True for velocity that has not been dealiased.")
    data_path: str
