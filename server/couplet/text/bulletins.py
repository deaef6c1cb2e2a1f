"""Reads NWS text bulletins."""

import hashlib
import re
from contextlib import suppress
from datetime import UTC, date, datetime, time, timedelta

from couplet.alerts.geometry import convert_to_coordinates, parse_geometry
from couplet.alerts.schemas import MultiPolygonCoordinates, Position
from couplet.errors import DecodeError
from couplet.text.catalog import BULLETIN_TYPES, OUTLOOKS_BY_PIL
from couplet.text.offices import get_office_name
from couplet.text.schemas import TextProduct, TextType

FLAGS = re.IGNORECASE | re.MULTILINE
HEADER_PATTERN = re.compile(r"^[A-Z]{4}\d\d (?P<office>[A-Z]{4}) (?P<stamp>\d{6}).*\n(?P<pil>\w{4,6})", re.M)
VALID_PATTERN = re.compile(r"^Valid \d{6}Z ?- ?(\d{6})Z", FLAGS)
# The list of zones ends with the time until which the bulletin applies.
ZONE_LIST_PATTERN = re.compile(r"(?:^|-)(\d{6})- *$", FLAGS)
POLYGON_PATTERN = re.compile(r"^ *LAT\.\.\.LON((?:\s+\d{4,8}\b)+)", FLAGS)
NUMBER_PATTERN = re.compile(r"^Mesoscale (?:Precipitation )?Discussion (\d{1,4})", FLAGS)
WATCH_PATTERN = re.compile(r"^ *((?:Tornado|Severe Thunderstorm) Watch) Number (\d{1,4})", FLAGS)
PROBABILITY_PATTERN = re.compile(r"^Probability of Watch Issuance\.\.\.(\d{1,3})", FLAGS)
HEADLINE_PATTERN = re.compile(r"^\.\.\.(?!SUMMARY|Please see)(\w.{15,}?(?:\n.+?){0,3}?)\.\.\. *$", FLAGS)
WARNED_AREA_PATTERN = re.compile(r"^\* .+ Warning for\.\.\. *\n((?: +\S.*\n)+)", FLAGS)
FIELD_END = r"(?=\n\s*\n|\nConcerning|\nValid|\Z)"
AREAS_PATTERN = re.compile(rf"^Areas affected\.\.\.(.+?){FIELD_END}", FLAGS | re.DOTALL)
CONCERNING_PATTERN = re.compile(rf"^Concerning\.\.\.(.+?){FIELD_END}", FLAGS | re.DOTALL)
EAST_LONGITUDE_OFFICE = "PGUM"
# No part of the contiguous United States is east of this, so a smaller value has lost its leading 1.
MIN_PACKED_LON_DEG = 50
MAX_STAMP_OFFSET_DAYS = 15


def resolve_stamp(stamp: str, reference: date) -> datetime | None:
    """Return the time nearest to `reference` that has the day, hour and minute of `stamp` (DDHHMM)."""
    offsets = sorted(range(-MAX_STAMP_OFFSET_DAYS, MAX_STAMP_OFFSET_DAYS + 1), key=abs)
    for day in (reference + timedelta(days=offset) for offset in offsets):
        if day.day == int(stamp[:2]):
            clock_time = timedelta(hours=int(stamp[2:4]), minutes=int(stamp[4:]))
            return datetime.combine(day, time(), UTC) + clock_time
    return None


def parse_ring(numbers: list[str], lon_sign: int) -> list[Position]:
    """National centers pack each position into eight digits. Local offices write two numbers."""
    if all(len(number) == 8 for number in numbers):
        pairs = [(int(number[:4]) / 100, int(number[4:]) / 100) for number in numbers]
        return [(-lon - (100 if lon < MIN_PACKED_LON_DEG else 0), lat) for lat, lon in pairs]
    return [
        (lon_sign * int(lon) / 100, int(lat) / 100)
        for lat, lon in zip(numbers[::2], numbers[1::2], strict=False)
    ]


def parse_area(text: str, office_id: str) -> MultiPolygonCoordinates | None:
    lon_sign = 1 if office_id == EAST_LONGITUDE_OFFICE else -1
    rings = [parse_ring(numbers.split(), lon_sign) for numbers in POLYGON_PATTERN.findall(text)]
    polygons = [[[*ring, ring[0]]] for ring in rings if len(ring) >= 3]
    # The text is still of use when its polygon is malformed.
    with suppress(DecodeError):
        if polygons:
            return convert_to_coordinates(parse_geometry({"type": "MultiPolygon", "coordinates": polygons}))
    return None


def find_phrase(text: str, *patterns: re.Pattern[str]) -> str:
    """Return the first match on one line, with commas in place of the teletype's ellipses."""
    phrase = next((match[1] for pattern in patterns if (match := pattern.search(text))), "")
    return re.sub(r" ?\.\.\. ?", ", ", " ".join(phrase.split())).strip(" .,")


def create_title(text: str, text_type: TextType, name: str) -> str:
    if text_type == "discussion" and (match := NUMBER_PATTERN.search(text)):
        return f"{name} {int(match[1])}"
    if text_type == "watch" and (match := WATCH_PATTERN.search(text)):
        return f"{match[1].title()} {int(match[2])}"
    return name


def decode_bulletin(content: str, text_type: TextType, day: date, credit: str) -> TextProduct:
    """`day` supplies the month and year, which the header lacks."""
    content = re.sub(r"[\x00-\x08\x0b-\x1f]", "", content)
    header = HEADER_PATTERN.search(content)
    issued = resolve_stamp(header["stamp"], day) if header else None
    if header is None or issued is None:
        raise DecodeError("the bulletin has no WMO header with a valid time")
    text, pil, bulletin_type = content[header.start() :].strip(), header["pil"], BULLETIN_TYPES[text_type]
    name = bulletin_type.titles_by_pil.get(pil) or bulletin_type.titles_by_pil.get(pil[:3])
    if name is None:
        raise DecodeError(f"{pil} is not a bulletin of type {text_type}")
    end_stamp = (
        "" if bulletin_type.scope == "routine" else find_phrase(text, VALID_PATTERN, ZONE_LIST_PATTERN)
    )
    probability = find_phrase(text, PROBABILITY_PATTERN)
    return TextProduct(
        id=f"{issued:%Y%m%d%H%M}-{header['office']}-{pil}-{hashlib.sha256(text.encode()).hexdigest()[:8]}",
        type=text_type,
        title=create_title(text, text_type, name),
        office=get_office_name(header["office"]),
        issued=issued,
        expires=resolve_stamp(end_stamp, issued.date()) if end_stamp else None,
        summary=find_phrase(text, CONCERNING_PATTERN, HEADLINE_PATTERN),
        area_names=find_phrase(text, AREAS_PATTERN, WARNED_AREA_PATTERN),
        text=text,
        area_polygon=parse_area(text, header["office"]),
        outlook=OUTLOOKS_BY_PIL.get(pil),
        watch_probability_percent=int(probability) if probability else None,
        credit=credit,
    )


def is_correction(product: TextProduct) -> bool:
    return re.search(r"\d{6} (COR|CC[A-Z])\b", product.text) is not None


def merge_corrections(discussions: list[TextProduct]) -> list[TextProduct]:
    """A correction repeats the number of its discussion. It replaces the text and keeps the issue time."""
    merged: dict[str, TextProduct] = {}
    for product in sorted(discussions, key=lambda product: (product.issued, is_correction(product))):
        key = product.title if NUMBER_PATTERN.search(product.text) else product.id
        original = merged.get(key, product)
        merged[key] = product.model_copy(update={"id": original.id, "issued": original.issued})
    return list(merged.values())


def is_addressed_to(product: TextProduct, office_id: str) -> bool:
    """Whether the office issued a national bulletin, or is named in its attention line."""
    attention = re.search(r"^ATTN\.\.\.WFO(.+?)(?:\n\s*\n|\Z)", product.text, FLAGS | re.DOTALL)
    is_named = attention is not None and office_id[1:] in attention[1]
    return is_named or product.office == get_office_name(office_id)
