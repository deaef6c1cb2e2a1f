"""Reads the outlooks of the Storm and Weather Prediction Centers, and their archive."""

import logging
from datetime import UTC, datetime
from typing import Annotated, Any

from pydantic import AfterValidator, BaseModel, BeforeValidator, Field

from couplet.alerts.geometry import convert_to_coordinates, parse_geometry
from couplet.errors import DecodeError
from couplet.schemas import UtcTime
from couplet.text.geojson import Feature, Properties, decode_features
from couplet.text.schemas import AreaGeometry, Outlook, RiskArea, RiskLevel

RAINFALL_LABELS = {"Marginal": "MRGL", "Slight": "SLGT", "Moderate": "MDT", "High": "HIGH"}

logger = logging.getLogger(__name__)

CompactTime = Annotated[UtcTime, BeforeValidator(lambda text: datetime.strptime(f"{text}Z", "%Y%m%d%H%M%z"))]
ZonelessTime = Annotated[datetime, AfterValidator(lambda time: time.replace(tzinfo=UTC))]


class SpcProperties(BaseModel):
    label: str = Field(alias="LABEL")
    issued: CompactTime = Field(alias="ISSUE")
    valid_from: CompactTime = Field(alias="VALID")
    expires: CompactTime = Field(alias="EXPIRE")


class WpcProperties(BaseModel):
    outlook: str
    issue_time: ZonelessTime
    start_time: ZonelessTime
    end_time: ZonelessTime


class ArchiveProperties(BaseModel):
    # An issuance without areas is one row in which both are null.
    category: str | None
    threshold: str | None
    product_issue: UtcTime
    issue: UtcTime
    expire: UtcTime


def decode_all_features(content: bytes, model: type[Feature[Properties]]) -> list[Feature[Properties]]:
    """An outlook with a missing area would understate the risk, so no feature may be skipped."""
    features, feature_count = decode_features(content, model)
    if len(features) < feature_count:
        raise DecodeError(f"{feature_count - len(features)} outlook features lack a label or a time")
    return features


def has_coordinates(geometry: dict[str, Any] | None) -> bool:
    return geometry is not None and bool(geometry.get("coordinates") or geometry.get("geometries"))


def create_risk_area(label: str, geometry: object) -> RiskArea:
    try:
        coordinates = convert_to_coordinates(parse_geometry(geometry))
    except DecodeError as error:
        # The level stays, so that the outlook is not taken for one without risk.
        logger.warning("Outlook area %s is unreadable: %s", label, error)
        coordinates = []
    return RiskArea(geometry=AreaGeometry(coordinates=coordinates), properties=RiskLevel(label=label))


def decode_spc_outlook(content: bytes) -> Outlook:
    features = decode_all_features(content, Feature[SpcProperties])
    if not features:
        raise DecodeError("the outlook has no feature, and so no valid time")
    first = features[0].properties
    areas = [
        create_risk_area(feature.properties.label, feature.geometry)
        for feature in features
        if has_coordinates(feature.geometry)
    ]
    return Outlook(
        features=areas,
        issued=first.issued,
        valid_from=first.valid_from,
        expires=first.expires,
        note=None if areas else first.label,
    )


def decode_rainfall_outlook(content: bytes) -> Outlook:
    features = decode_all_features(content, Feature[WpcProperties])
    if not features:
        return Outlook(features=[])
    first = features[0].properties
    names = [feature.properties.outlook.partition(" ")[0] for feature in features]
    areas = [
        create_risk_area(RAINFALL_LABELS.get(name, name), feature.geometry)
        for name, feature in zip(names, features, strict=True)
        if has_coordinates(feature.geometry)
    ]
    return Outlook(
        features=areas, issued=first.issue_time, valid_from=first.start_time, expires=first.end_time
    )


def decode_archived_outlook(content: bytes, category: str | None) -> Outlook | None:
    """Return the areas of `category`, or of all when it is None. None means that nothing was issued."""
    features = decode_all_features(content, Feature[ArchiveProperties])
    if not features:
        return None
    first = features[0].properties
    areas = [
        create_risk_area(feature.properties.threshold, feature.geometry)
        for feature in features
        if feature.properties.threshold
        and category in (None, feature.properties.category)
        and has_coordinates(feature.geometry)
    ]
    return Outlook(features=areas, issued=first.product_issue, valid_from=first.issue, expires=first.expire)
