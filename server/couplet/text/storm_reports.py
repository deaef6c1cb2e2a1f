"""Reads the local storm reports of the Iowa Environmental Mesonet."""

import hashlib
import re

from pydantic import BaseModel, Field

from couplet.layers.features.schemas import Latitude, Longitude, StationPoint
from couplet.schemas import UtcTime
from couplet.text.geojson import Feature, decode_features
from couplet.text.offices import get_office_name
from couplet.text.provider import Batch
from couplet.text.schemas import StormReport, StormReportFeature, StormReportType
from couplet.units import MM_PER_INCH, MPS_PER_KNOT, MPS_PER_MPH

MAX_REPORT_COUNT = 10_000
# The archive stores a trace as 0.0001 inches.
MAX_TRACE_IN = 0.001
ABBREVIATIONS = {
    "TSTM": "THUNDERSTORM",
    "WND": "WIND",
    "GST": "GUST",
    "DMG": "DAMAGE",
    "MRN": "MARINE",
    "SUST": "SUSTAINED",
    "FLD": "FLOOD",
}
# The first match with the expanded name applies.
TYPE_PATTERNS: list[tuple[StormReportType, str]] = [
    ("tornado", "TORNADO|LANDSPOUT"),
    ("waterspout", "WATER ?SPOUT"),
    ("funnelCloud", "FUNNEL|WALL CLOUD"),
    ("hail", "HAIL"),
    ("other", "CHILL"),
    ("windDamage", "DAMAGE|DOWNBURST"),
    ("windGust", "WIND"),
    ("flood", "FLOOD|SURGE|DEBRIS FLOW"),
    ("ice", r"FREEZING (RAIN|DRIZZLE)|SLEET|\bICE\b"),
    ("snow", "SNOW|BLIZZARD"),
    ("rain", "RAIN"),
    ("lightning", "LIGHTNING"),
    ("fire", "FIRE"),
]
# Older reports state no unit.
DEFAULT_UNITS = {"hail": "INCH", "rain": "INCH", "snow": "INCH", "ice": "INCH", "windGust": "MPH"}


class ReportProperties(BaseModel):
    valid: UtcTime
    lon: Longitude
    lat: Latitude
    typetext: str
    magf: float | None = Field(None, allow_inf_nan=False)
    unit: str | None = None
    qualifier: str | None = None
    city: str | None = None
    state: str | None = None
    source: str | None = None
    remark: str | None = None
    wfo: str


def apply_magnitude(report: StormReport, value: float, unit: str) -> None:
    if unit.startswith("IN") and value < MAX_TRACE_IN:
        report.magnitude_text = "Trace"
    elif unit.startswith("IN"):
        report.size_mm = round(value * MM_PER_INCH, 2)
    elif unit == "MPH":
        report.speed_mps = round(value * MPS_PER_MPH, 2)
    elif unit.startswith(("KT", "KNOT")):
        report.speed_mps = round(value * MPS_PER_KNOT, 2)
    elif unit:
        report.magnitude_text = f"{value:g} {'°F' if unit == 'F' else unit.lower()}"


def create_report_feature(properties: ReportProperties) -> StormReportFeature:
    name = re.sub(r"[A-Z]+", lambda word: ABBREVIATIONS.get(word[0], word[0]), properties.typetext.upper())
    report = StormReport(
        type=next((report_type for report_type, text in TYPE_PATTERNS if re.search(text, name)), "other"),
        name=name.capitalize(),
        time=properties.valid,
        is_measured={"M": True, "E": False}.get(properties.qualifier or ""),
        location=", ".join(filter(None, (properties.city, properties.state))),
        source=properties.source or "",
        office=get_office_name(properties.wfo),
        remark=properties.remark or "",
    )
    if properties.magf:
        apply_magnitude(
            report, properties.magf, (properties.unit or DEFAULT_UNITS.get(report.type, "")).upper()
        )
    # The upstream's id is a row number, which changes between responses.
    identity = repr((properties.valid.timestamp(), properties.lon, properties.lat, name, properties.magf))
    return StormReportFeature(
        id=hashlib.sha256(identity.encode()).hexdigest()[:12],
        geometry=StationPoint(coordinates=(properties.lon, properties.lat)),
        properties=report,
    )


def decode_storm_reports(content: bytes) -> Batch[StormReportFeature]:
    features, feature_count = decode_features(content, Feature[ReportProperties])
    # A summary bulletin repeats the reports that were already sent one by one.
    reports = {report.id: report for report in (create_report_feature(item.properties) for item in features)}
    is_complete = len(features) == feature_count < MAX_REPORT_COUNT
    return Batch[StormReportFeature](items=list(reports.values()), is_complete=is_complete)
