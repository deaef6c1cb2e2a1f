from datetime import date
from typing import Annotated

from pydantic import AfterValidator, Field

from couplet.schemas import ApiModel, UtcTime

# Adding 0.0 turns -0.0 into 0.0.
Measurement = Annotated[
    float, Field(allow_inf_nan=False), AfterValidator(lambda value: round(value, 2) + 0.0)
]


class SoundingStation(ApiModel):
    id: str
    name: str
    state: str | None
    country: str | None
    lat: float
    lon: float
    last_launch_date: date | None = Field(description="Null while the station is in operation.")


class SoundingTimes(ApiModel):
    station_id: str
    start_time: UtcTime
    end_time: UtcTime
    times: list[UtcTime] = Field(description="Every launch from startTime to endTime, newest first.")


class SoundingLevel(ApiModel):
    pressure_hpa: Measurement
    height_m: Measurement | None = Field(description="Above sea level; null when no level reports a height.")
    height_agl_m: Measurement
    temperature_c: Measurement | None
    dewpoint_c: Measurement | None
    wind_direction_deg: Measurement | None
    wind_speed_mps: Measurement | None


class ParcelPoint(ApiModel):
    pressure_hpa: Measurement
    temperature_c: Measurement
    virtual_temperature_c: Measurement
    environment_virtual_temperature_c: Measurement


class Parcel(ApiModel):
    path: list[ParcelPoint]
    is_truncated: bool = Field(
        description="The profile ends while the parcel is buoyant, so its CAPE, and each composite "
        "parameter that uses it, is a lower bound."
    )


class Parcels(ApiModel):
    surface_based: Parcel | None = None
    mixed_layer: Parcel | None = None
    most_unstable: Parcel | None = None


class SoundingIndices(ApiModel):
    """CAPE and CIN are in J/kg and helicity in m2/s2. Null: the profile does not determine the index."""

    surface_based_cape: Measurement | None = None
    surface_based_cin: Measurement | None = None
    surface_based_lcl_hpa: Measurement | None = None
    surface_based_lcl_agl_m: Measurement | None = None
    surface_based_lfc_hpa: Measurement | None = None
    surface_based_lfc_agl_m: Measurement | None = None
    surface_based_el_hpa: Measurement | None = None
    surface_based_el_agl_m: Measurement | None = None
    mixed_layer_cape: Measurement | None = None
    mixed_layer_cin: Measurement | None = None
    mixed_layer_lcl_hpa: Measurement | None = None
    mixed_layer_lcl_agl_m: Measurement | None = None
    mixed_layer_lfc_hpa: Measurement | None = None
    mixed_layer_lfc_agl_m: Measurement | None = None
    mixed_layer_el_hpa: Measurement | None = None
    mixed_layer_el_agl_m: Measurement | None = None
    most_unstable_cape: Measurement | None = None
    most_unstable_cin: Measurement | None = None
    most_unstable_lcl_hpa: Measurement | None = None
    most_unstable_lcl_agl_m: Measurement | None = None
    most_unstable_lfc_hpa: Measurement | None = None
    most_unstable_lfc_agl_m: Measurement | None = None
    most_unstable_el_hpa: Measurement | None = None
    most_unstable_el_agl_m: Measurement | None = None
    downdraft_cape: Measurement | None = None
    lapse_rate_0_to_3_km_c_per_km: Measurement | None = None
    lapse_rate_700_to_500_hpa_c_per_km: Measurement | None = None
    freezing_level_hpa: Measurement | None = None
    freezing_level_agl_m: Measurement | None = None
    hail_growth_bottom_hpa: Measurement | None = None
    hail_growth_top_hpa: Measurement | None = None
    precipitable_water_mm: Measurement | None = None
    shear_0_to_1_km_mps: Measurement | None = None
    shear_0_to_6_km_mps: Measurement | None = None
    right_mover_u_mps: Measurement | None = None
    right_mover_v_mps: Measurement | None = None
    left_mover_u_mps: Measurement | None = None
    left_mover_v_mps: Measurement | None = None
    mean_wind_u_mps: Measurement | None = None
    mean_wind_v_mps: Measurement | None = None
    srh_0_to_1_km: Measurement | None = None
    srh_0_to_3_km: Measurement | None = None
    effective_shear_mps: Measurement | None = None
    effective_srh: Measurement | None = None
    significant_tornado: Measurement | None = None
    supercell_composite: Measurement | None = None


class Sounding(ApiModel):
    station_id: str
    time: UtcTime = Field(description="The nominal time; the balloon is released up to an hour earlier.")
    provider_name: str
    reported_level_count: int = Field(description="Includes the levels below ground and the duplicates.")
    levels: list[SoundingLevel] = Field(description="From the surface upward, with distinct pressures.")
    parcels: Parcels
    indices: SoundingIndices
