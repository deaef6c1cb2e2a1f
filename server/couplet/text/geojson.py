from typing import Any, Generic, TypeVar

from pydantic import BaseModel, ValidationError

from couplet.errors import DecodeError

Properties = TypeVar("Properties", bound=BaseModel)


class Feature(BaseModel, Generic[Properties]):
    geometry: dict[str, Any] | None
    properties: Properties


class FeatureCollection(BaseModel):
    features: list[dict[str, Any]]


def decode_features(
    content: bytes, model: type[Feature[Properties]]
) -> tuple[list[Feature[Properties]], int]:
    """Return the readable features, and the number of all features."""
    try:
        documents = FeatureCollection.model_validate_json(content).features
    except ValidationError as error:
        raise DecodeError("the response is not a GeoJSON FeatureCollection") from error
    features = []
    for document in documents:
        try:
            features.append(model.model_validate(document))
        except ValidationError:
            continue
    if documents and not features:
        raise DecodeError(f"none of the {len(documents)} features is readable")
    return features, len(documents)
