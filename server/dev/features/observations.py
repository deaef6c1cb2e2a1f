import math
import random
from datetime import datetime, timedelta
from functools import lru_cache

import numpy as np
from numpy.typing import NDArray

from couplet.layers.features.records import create_feature_records, create_observation_feature
from couplet.layers.features.schemas import CloudLayer, Observation, ObservationFeature, SkyCover
from couplet.layers.features.segments import Records, Segment, floor_time
from couplet.units import HPA_PER_INCH_HG, METERS_PER_FOOT, METERS_PER_MILE, MPS_PER_KNOT
from dev.features.stations import Station, get_stations
from dev.features.storm_geometry import project_core_offsets
from dev.grids.atmosphere import Atmosphere
from dev.storms import METERS_PER_DEGREE, get_storms

COLD_POOL_RADIUS_M = 20_000
# One grid for all stations is much faster than one evaluation for each.
ATMOSPHERE_LONS = np.arange(-170, 35, 0.3, dtype=np.float32)
ATMOSPHERE_LATS = np.arange(15, 70, 0.3, dtype=np.float32)
ATMOSPHERE_INTERVAL = timedelta(minutes=30)
FAIR_SKY_COVERS: list[SkyCover] = ["CLR", "CLR", "FEW", "FEW", "SCT", "SCT", "BKN", "OVC"]


@lru_cache(maxsize=64)
def get_storm_cores(time: datetime) -> NDArray[np.float64]:
    """Return the rows lon, lat and intensity, with one column per storm."""
    origin = np.zeros(1)
    cores = [
        np.append(project_core_offsets(storm, time, origin, origin), storm.get_intensity(time))
        for storm in get_storms(time)
    ]
    return np.array(cores).T.copy()


def get_outflow(station: Station, time: datetime) -> tuple[float, float]:
    """Return the strength of the nearest cold pool, from 0 to 1, and the direction that it blows from."""
    lon, lat, intensity = get_storm_cores(time)
    east_m = (lon - station.lon) * METERS_PER_DEGREE * math.cos(math.radians(station.lat))
    north_m = (lat - station.lat) * METERS_PER_DEGREE
    strengths = intensity * np.exp(-(east_m**2 + north_m**2) / COLD_POOL_RADIUS_M**2)
    index = strengths.argmax()
    return float(strengths[index]), math.degrees(math.atan2(east_m[index], north_m[index]))


@lru_cache(maxsize=4)
def get_atmosphere(time: datetime) -> Atmosphere:
    return Atmosphere(ATMOSPHERE_LONS, ATMOSPHERE_LATS[:, np.newaxis], time)


def get_ambient_weather(station: Station, time: datetime) -> tuple[float, float, float, float, float]:
    """Return temperature and dewpoint in °C, wind direction in degrees, speed in m/s and pressure in hPa."""
    atmosphere = get_atmosphere(floor_time(time, ATMOSPHERE_INTERVAL))
    cell = ATMOSPHERE_LATS[:-1].searchsorted(station.lat), ATMOSPHERE_LONS[:-1].searchsorted(station.lon)
    fields = atmosphere.temperature_c, atmosphere.dewpoint_c, *atmosphere.wind_mps, atmosphere.pressure_hpa
    temperature_c, dewpoint_c, u, v, pressure_hpa = (float(field[cell]) for field in fields)
    return temperature_c, dewpoint_c, math.degrees(math.atan2(-u, -v)), math.hypot(u, v), pressure_hpa


def format_temperature(value_c: float) -> str:
    return f"{'M' if value_c < 0 else ''}{abs(round(value_c)):02}"


@lru_cache(maxsize=8192)
def create_report(station: Station, time: datetime) -> ObservationFeature:
    generator = random.Random(f"{station.id}-{time}")
    temperature_c, dewpoint_c, direction_deg, speed_mps, pressure_hpa = get_ambient_weather(station, time)
    outflow, outflow_direction_deg = get_outflow(station, time)
    is_storming = outflow > 0.4
    temperature_c = round(temperature_c - 8 * outflow + generator.gauss(0, 0.4), 1)
    dewpoint_c = round(min(temperature_c, dewpoint_c - 2 * outflow + generator.gauss(0, 0.5)), 1)
    direction_deg = (outflow_direction_deg if is_storming else direction_deg) + generator.gauss(0, 9)
    speed_kt = max(3, round((speed_mps + 10 * outflow) / MPS_PER_KNOT + generator.gauss(0, 1.5)))
    is_gusty = is_storming or (speed_kt > 14 and generator.random() < 0.35)
    gust_kt = round(speed_kt * generator.uniform(1.3, 1.5)) if is_gusty else None
    direction_deg = round(direction_deg / 10) % 36 * 10 or 360
    visibility_mi = 2 if is_storming else 10
    cover = "OVC" if is_storming else random.Random(f"{station.id}-{time.hour}").choice(FAIR_SKY_COVERS)
    base_hundreds_ft = max(12, round(4.1 * (temperature_c - dewpoint_c)))
    has_low_ceiling = cover in ("BKN", "OVC") and base_hundreds_ft <= 30
    altimeter_in = round((pressure_hpa + 2.5 * outflow) / HPA_PER_INCH_HG, 2)
    weather = ("+TSRA" if outflow > 0.7 else "-TSRA") if is_storming else "VCTS" if outflow > 0.15 else None
    groups = [
        f"METAR {station.id} {time:%d%H%M}Z AUTO",
        f"{direction_deg:03}{speed_kt:02}{f'G{gust_kt}' if gust_kt else ''}KT {visibility_mi}SM",
        weather,
        cover if cover == "CLR" else f"{cover}{base_hundreds_ft:03}",
        f"{format_temperature(temperature_c)}/{format_temperature(dewpoint_c)}",
        f"A{altimeter_in * 100:.0f} RMK AO2",
    ]
    base_m = round(base_hundreds_ft * 100 * METERS_PER_FOOT, 1)
    report = Observation(
        station_id=station.id,
        time=time,
        raw=" ".join(filter(None, groups)),
        temperature_c=temperature_c,
        dewpoint_c=dewpoint_c,
        wind_direction_deg=direction_deg,
        wind_speed_mps=round(speed_kt * MPS_PER_KNOT, 2),
        wind_gust_mps=gust_kt and round(gust_kt * MPS_PER_KNOT, 2),
        visibility_m=round(visibility_mi * METERS_PER_MILE),
        is_visibility_lower_bound=not is_storming,
        altimeter_hpa=round(altimeter_in * HPA_PER_INCH_HG, 2),
        sea_level_pressure_hpa=None,
        weather=weather,
        sky_cover=cover,
        clouds=[] if cover == "CLR" else [CloudLayer(cover=cover, base_m=base_m)],
        flight_category="IFR" if is_storming else "MVFR" if has_low_ceiling else "VFR",
    )
    return create_observation_feature(station.lon, station.lat, report)


def get_latest_report_time(station: Station, time: datetime) -> datetime:
    offset = timedelta(minutes=station.report_minute)
    return floor_time(time - offset, timedelta(minutes=station.interval_min)) + offset


def create_observation_records(segment: Segment) -> Records:
    return create_feature_records(
        create_report(station, get_latest_report_time(station, segment.end)) for station in get_stations()
    )
