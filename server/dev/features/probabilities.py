import math
from datetime import datetime, timedelta

import numpy as np

from couplet.layers.features.records import create_feature_records, create_probability_feature
from couplet.layers.features.schemas import ProbabilityFeature, StormPolygon, StormProbability
from couplet.layers.features.segments import HOUR, Records, Segment, list_times
from dev.features.storm_geometry import get_flash_rate_per_min, project_core_offsets
from dev.storms import Storm, get_storms

FILE_INTERVAL = timedelta(minutes=2)
MIN_TRACKED_INTENSITY = 0.2
OUTLINE_ANGLES = np.linspace(0, 2 * np.pi, 18, endpoint=False)


def list_probability_segments(hour: datetime, now: datetime) -> list[Segment]:
    times = list_times(hour, min(hour + HOUR - FILE_INTERVAL, now), FILE_INTERVAL)
    return [Segment(key=time.isoformat(), start=time, end=time) for time in times]


def create_outline(storm: Storm, time: datetime) -> StormPolygon:
    phase = storm.seed % 628 / 100 + time.timestamp() / 1500
    radius = (0.5 + 0.5 * storm.get_intensity(time)) * (1 + 0.08 * np.sin(3 * OUTLINE_ANGLES + phase))
    ahead_m = 17_000 * radius * np.cos(OUTLINE_ANGLES)
    left_m = 9_500 * radius * np.sin(OUTLINE_ANGLES) + 0.3 * ahead_m
    # The real outlines follow the cells of a 0.01 degree grid.
    ring = np.column_stack(project_core_offsets(storm, time, ahead_m, left_m)).round(2).tolist()
    return StormPolygon(coordinates=[[*ring, ring[0]]])


def create_storm_feature(storm: Storm, time: datetime) -> ProbabilityFeature:
    # Updraft pulses make the trend vary while the storm is mature.
    pulse = math.sin(time.timestamp() / 520 + storm.seed % 628 / 100)
    strength = storm.get_intensity(time) ** 2 * (0.88 + 0.1 * pulse) * min(1, storm.size_factor)
    hail, wind = round(97 * strength), round(68 * strength**1.5)
    rotation = strength**3 * (1 if storm.is_tornadic else 0.15)
    properties = StormProbability(
        storm_id=str(storm.seed % 900_000 + 100_000),
        time=time,
        severe_percent=hail + 2,
        hail_percent=hail,
        wind_percent=wind,
        tornado_percent=round(72 * rotation),
        mesh_mm=round(62 * strength * storm.size_factor, 1),
        flash_rate_per_min=round(get_flash_rate_per_min(storm, time)),
        low_level_shear_per_s=round(0.003 + 0.021 * rotation, 3),
        mid_level_shear_per_s=round(0.003 + 0.011 * strength, 3),
        effective_shear_mps=round(1.9 * storm.speed_mps, 1),
        helicity_m2_s2=(240 if storm.is_tornadic else 110) + storm.seed % 60,
        mu_cape_j_kg=round(3100 * storm.size_factor),
        ml_cape_j_kg=round(2600 * storm.size_factor),
        ml_cin_j_kg=-(storm.seed % 45),
    )
    return create_probability_feature(create_outline(storm, time), properties)


def create_probability_records(segment: Segment) -> Records:
    storms = [
        storm
        for storm in get_storms(segment.end)
        if storm.get_intensity(segment.end) >= MIN_TRACKED_INTENSITY
    ]
    return create_feature_records(create_storm_feature(storm, segment.end) for storm in storms)
