"""The steps that the decoders of all feeds share."""

import hashlib
import logging
from collections.abc import Callable, Iterable
from typing import Any, TypeVar
from xml.etree.ElementTree import Element, ParseError

from defusedxml import DefusedXmlException, ElementTree
from pydantic import ValidationError

from couplet.alerts.geometry import convert_to_coordinates, merge_areas, parse_geometry
from couplet.alerts.schemas import MultiPolygonCoordinates
from couplet.errors import DecodeError, NotFoundError, SizeLimitError
from couplet.schemas import ApiModel, UtcTime
from couplet.upstream.http import MEBIBYTE

logger = logging.getLogger(__name__)

Entry = TypeVar("Entry")
Result = TypeVar("Result")

MAX_FEED_BYTE_COUNT = 32 * MEBIBYTE


class FeatureCollection(ApiModel):
    features: list[Any]
    name: str | None = None
    updated: UtcTime | None = None


def check_feed_size(content: bytes) -> None:
    if len(content) > MAX_FEED_BYTE_COUNT:
        raise SizeLimitError(f"the alert feed is larger than {MAX_FEED_BYTE_COUNT} bytes")


def parse_feature_collection(content: bytes) -> FeatureCollection:
    check_feed_size(content)
    try:
        return FeatureCollection.model_validate_json(content)
    except ValidationError as error:
        raise DecodeError(f"the file is not a GeoJSON alert feed: {error.errors()[0]['msg']}") from error


def parse_xml(content: bytes) -> Element:
    check_feed_size(content)
    try:
        return ElementTree.fromstring(content)
    # LookupError and ValueError report an unknown or multi-byte encoding in the XML declaration.
    except (ParseError, DefusedXmlException, LookupError, ValueError) as error:
        raise DecodeError(f"the alert document is not XML: {error}") from error


def decode_entries(entries: Iterable[Entry], decode_entry: Callable[[Entry], Result | None]) -> list[Result]:
    """Skip malformed entries, and those for which `decode_entry` returns None."""
    results, malformed_count = [], 0
    for entry in entries:
        try:
            if (result := decode_entry(entry)) is not None:
                results.append(result)
        except (ValidationError, DecodeError, NotFoundError):
            malformed_count += 1
    if malformed_count and not results:
        # After a format change, an empty result would read as "no warnings".
        raise DecodeError(f"the alert feed has {malformed_count} malformed entries and no readable alert")
    if malformed_count:
        logger.warning("Skipped %d malformed entries of the alert feed", malformed_count)
    return results


def merge_geometries(geometries: list[Any]) -> tuple[MultiPolygonCoordinates, bool]:
    """Return the union of the readable GeoJSON `geometries`, and whether all of them are readable."""
    areas = []
    for geometry in geometries:
        try:
            areas.append(parse_geometry(geometry))
        except DecodeError as error:
            logger.debug("An alert area has no outline: %s", error.code)
    return convert_to_coordinates(merge_areas(areas)), len(areas) == len(geometries)


def create_event_id(country: str, source_id: str) -> str:
    """Return an id that is safe in a URL path, whichever characters `source_id` has."""
    return f"{country}-{hashlib.sha256(source_id.encode()).hexdigest()[:16]}"


def join_distinct(separator: str, texts: Iterable[str | None]) -> str:
    return separator.join(dict.fromkeys(text for text in texts if text))
