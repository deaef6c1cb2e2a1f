"""GeoJSON features as records. A feature is serialized once, when its segment is decoded."""

from collections.abc import Iterable

import numpy as np

from couplet.layers.features.schemas import (
    Observation,
    ObservationFeature,
    ProbabilityFeature,
    StationPoint,
    StormPolygon,
    StormProbability,
)
from couplet.layers.features.segments import Records

BOUNDS_FIELDS = [(name, "f4") for name in ("west", "south", "east", "north")]
# Rows have a fixed width, so one outsized feature would multiply the size of its segment.
MAX_FEATURE_BYTE_COUNT = 32_000


def create_observation_feature(lon: float, lat: float, report: Observation) -> ObservationFeature:
    return ObservationFeature(
        id=f"{report.station_id}-{report.time.timestamp():.0f}",
        geometry=StationPoint(coordinates=(lon, lat)),
        properties=report,
    )


def create_probability_feature(outline: StormPolygon, storm: StormProbability) -> ProbabilityFeature:
    return ProbabilityFeature(
        id=f"{storm.storm_id}-{storm.time.timestamp():.0f}", geometry=outline, properties=storm
    )


def create_feature_records(features: Iterable[ObservationFeature | ProbabilityFeature]) -> Records:
    rows = []
    for feature in features:
        lons, lats = zip(*feature.geometry.get_positions(), strict=True)
        bounds = min(lons), min(lats), max(lons), max(lats)
        text = feature.model_dump_json().encode()
        if len(text) <= MAX_FEATURE_BYTE_COUNT:
            rows.append((feature.id.encode(), text, feature.properties.time.timestamp(), *bounds))
    id_width = max((len(row[0]) for row in rows), default=1)
    text_width = max((len(row[1]) for row in rows), default=1)
    return np.array(
        rows, [("id", f"S{id_width}"), ("json", f"S{text_width}"), ("time", "f8"), *BOUNDS_FIELDS]
    )
