from typing import Annotated, Literal

from pydantic import Field

from couplet.schemas import ApiModel, UtcTime

Longitude = Annotated[float, Field(ge=-180, le=180)]
Latitude = Annotated[float, Field(ge=-90, le=90)]
SkyCover = Literal["CLR", "FEW", "SCT", "BKN", "OVC", "OVX"]
FlightCategory = Literal["VFR", "MVFR", "IFR", "LIFR"]


class DataPeriod(ApiModel):
    start: UtcTime
    end: UtcTime


class WindowMetadata(ApiModel):
    valid_time: UtcTime = Field(description="End of the newest data.")
    periods: list[DataPeriod] = Field(description="The times that have data, ascending. The rest is a gap.")
    max_lag_s: int = Field(description="How long after its end a period still describes the weather.")
    is_complete: bool = Field(description="False while older data is loading; repeat the request for it.")
    credit: str
    coverage: list[tuple[float, float, float, float]] = Field(description="west, south, east, north")
    unavailable_sources: list[str] = Field(description="Sources whose newest data is missing.")


class StationPoint(ApiModel):
    type: Literal["Point"] = "Point"
    coordinates: tuple[Longitude, Latitude]

    def get_positions(self) -> list[tuple[float, float]]:
        return [self.coordinates]


class StormPolygon(ApiModel):
    type: Literal["Polygon"] = "Polygon"
    coordinates: Annotated[
        list[Annotated[list[tuple[Longitude, Latitude]], Field(min_length=4)]], Field(min_length=1)
    ]

    def get_positions(self) -> list[tuple[float, float]]:
        return self.coordinates[0]


class CloudLayer(ApiModel):
    cover: SkyCover
    base_m: float | None = Field(description="Above ground.")


class Observation(ApiModel):
    station_id: str
    time: UtcTime
    raw: str
    temperature_c: float | None
    dewpoint_c: float | None
    wind_direction_deg: float | None = Field(description="Null for a calm or variable wind.")
    wind_speed_mps: float | None
    wind_gust_mps: float | None
    visibility_m: float | None
    is_visibility_lower_bound: bool
    altimeter_hpa: float | None
    sea_level_pressure_hpa: float | None
    weather: str | None = Field(description="METAR present weather groups, such as `-TSRA BR`.")
    sky_cover: SkyCover | None
    clouds: list[CloudLayer]
    flight_category: FlightCategory | None


class StormProbability(ApiModel):
    storm_id: str
    time: UtcTime
    severe_percent: int | None
    hail_percent: int | None
    wind_percent: int | None
    tornado_percent: int | None
    mesh_mm: float | None = Field(description="Maximum expected size of hail.")
    flash_rate_per_min: float | None
    low_level_shear_per_s: float | None = Field(description="Maximum azimuthal shear, 0 to 2 km.")
    mid_level_shear_per_s: float | None = Field(description="98th percentile azimuthal shear, 3 to 6 km.")
    effective_shear_mps: float | None
    helicity_m2_s2: float | None = Field(description="Storm-relative, 0 to 1 km.")
    mu_cape_j_kg: float | None
    ml_cape_j_kg: float | None
    ml_cin_j_kg: float | None


class ObservationFeature(ApiModel):
    type: Literal["Feature"] = "Feature"
    id: str
    geometry: StationPoint
    properties: Observation


class ProbabilityFeature(ApiModel):
    type: Literal["Feature"] = "Feature"
    id: str
    geometry: StormPolygon
    properties: StormProbability


class ObservationCollection(WindowMetadata):
    type: Literal["FeatureCollection"]
    features: list[ObservationFeature]


class ProbabilityCollection(WindowMetadata):
    type: Literal["FeatureCollection"]
    features: list[ProbabilityFeature]
