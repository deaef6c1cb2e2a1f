"""NOAA/CIMSS ProbSevere storm objects, versions 2 and 3."""

import re
from contextlib import suppress
from dataclasses import dataclass
from datetime import UTC, datetime
from threading import Lock
from typing import Any

from pydantic import BaseModel, Field

from couplet.bbox import BoundingBox
from couplet.errors import DecodeError
from couplet.layers.features.metar import parse_number
from couplet.layers.features.records import create_feature_records, create_probability_feature
from couplet.layers.features.schemas import ProbabilityFeature, StormPolygon, StormProbability
from couplet.layers.features.segments import Records, Segment
from couplet.units import MM_PER_INCH, MPS_PER_KNOT
from couplet.upstream.http import MEBIBYTE
from couplet.upstream.s3 import S3Bucket

MAX_FILE_BYTE_COUNT = 32 * MEBIBYTE
MRMS_CONUS = BoundingBox(-130, 20, -60, 55)
KEY_PATTERN = re.compile(r"_(\d{8}_\d{6})\.json$")
# Threads that decode share one core, so concurrent decoding would only multiply the peak memory.
DECODE_LOCK = Lock()


class StormFile(BaseModel):
    valid_time: str = Field(alias="validTime")
    features: list[Any]


class StormObject(BaseModel, coerce_numbers_to_str=True):
    geometry: StormPolygon
    properties: dict[str, str | None]
    models: dict[str, dict[str, str | None]] = {}

    def get_percent(self, name: str) -> int | None:
        """Version 3 has probabilities in `properties`, version 2 only in `models`. Negative is missing."""
        percent = parse_number(
            self.properties.get(name) or self.models.get(name.lower(), {}).get("PROB") or ""
        )
        return round(percent) if percent is not None and 0 <= percent <= 100 else None

    def get_predictor(self, name: str, factor: float = 1, minimum: float = 0) -> float | None:
        """A value below `minimum` is a missing-data code."""
        with suppress(ValueError):
            value = parse_number(self.properties.get(name) or "", factor, 3)
            return value if value is not None and value >= minimum else None
        return None


def parse_time(text: str) -> datetime:
    return datetime.strptime(text.removesuffix(" UTC"), "%Y%m%d_%H%M%S").replace(tzinfo=UTC)


def parse_storm(storm: StormObject, time: datetime) -> ProbabilityFeature:
    properties = StormProbability(
        storm_id=storm.properties.get("ID"),
        time=time,
        severe_percent=storm.get_percent("ProbSevere"),
        hail_percent=storm.get_percent("ProbHail"),
        wind_percent=storm.get_percent("ProbWind"),
        tornado_percent=storm.get_percent("ProbTor"),
        mesh_mm=storm.get_predictor("MESH", MM_PER_INCH),
        flash_rate_per_min=storm.get_predictor("FLASH_RATE"),
        low_level_shear_per_s=storm.get_predictor("MAXLLAZ", minimum=-0.1),
        mid_level_shear_per_s=storm.get_predictor("P98MLAZ", minimum=-0.1),
        effective_shear_mps=storm.get_predictor("EBSHEAR", MPS_PER_KNOT),
        helicity_m2_s2=storm.get_predictor("SRH01KM", minimum=-998),
        mu_cape_j_kg=storm.get_predictor("MUCAPE"),
        ml_cape_j_kg=storm.get_predictor("MLCAPE"),
        ml_cin_j_kg=storm.get_predictor("MLCIN", minimum=-998),
    )
    return create_probability_feature(storm.geometry, properties)


def decode_probsevere(content: bytes) -> list[ProbabilityFeature]:
    """Skips a malformed storm. A file whose storms are all malformed is an error, not calm weather."""
    try:
        file = StormFile.model_validate_json(content)
        time = parse_time(file.valid_time)
    except ValueError as error:
        raise DecodeError("the ProbSevere file is not JSON with validTime and features") from error
    features = []
    for storm in file.features:
        with suppress(ValueError):
            features.append(parse_storm(StormObject.model_validate(storm), time))
    if file.features and not features:
        raise DecodeError(f"none of the {len(file.features)} storms of the ProbSevere file is readable")
    return features


@dataclass
class ProbSevereSource:
    bucket: S3Bucket
    name: str = "ProbSevere"
    credit: str = "NOAA/CIMSS ProbSevere"
    coverage: BoundingBox = MRMS_CONUS

    def list_segments(self, hour: datetime) -> list[Segment]:
        segments = []
        for entry in self.bucket.list_objects(f"ProbSevere/{hour:%Y%m%d}/MRMS_PROBSEVERE_{hour:%Y%m%d_%H}"):
            if match := KEY_PATTERN.search(entry.key):
                with suppress(ValueError):
                    time = parse_time(match[1])
                    segments.append(Segment(key=entry.key, start=time, end=time))
        return segments

    def fetch_records(self, segment: Segment) -> Records:
        content = self.bucket.fetch_object(segment.key, MAX_FILE_BYTE_COUNT)
        with DECODE_LOCK:
            return create_feature_records(decode_probsevere(content))
