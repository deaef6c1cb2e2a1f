"""The product ids that the Level III bucket holds for a site."""

from dataclasses import dataclass
from datetime import UTC, datetime

from couplet.radar.product_codes import ProductCode

# From the lowest tilt up. Few sites scan X, Y and Z, which are below 0.5 degrees.
TILT_CHARACTERS = "XYZ0A1B23"
# The super-resolution products replaced NtQ and the low NtU tilts during 2022, on dates that vary by site.
SUPER_RESOLUTION_START_TIME = datetime(2022, 1, 1, tzinfo=UTC)
LEGACY_END_TIME = datetime(2023, 1, 1, tzinfo=UTC)
MIN_TIME, MAX_TIME = datetime.min.replace(tzinfo=UTC), datetime.max.replace(tzinfo=UTC)


@dataclass(frozen=True)
class Series:
    product_id: str
    product_code: ProductCode
    # Series with the same character share their tilt. None for a product of the whole volume.
    tilt_character: str | None = None
    start_time: datetime = MIN_TIME
    end_time: datetime = MAX_TIME


def create_tilt_series(
    id_template: str,
    product_code: ProductCode,
    tilt_characters: str = TILT_CHARACTERS,
    start_time: datetime = MIN_TIME,
    end_time: datetime = MAX_TIME,
) -> list[Series]:
    return [
        Series(id_template.format(character), product_code, character, start_time, end_time)
        for character in tilt_characters
    ]


# Of two series with the same product, tilt and time, the earlier one here is used.
SERIES_BY_NETWORK = {
    "WSR-88D": [
        *create_tilt_series("N{}B", "REF", start_time=SUPER_RESOLUTION_START_TIME),
        *create_tilt_series("N{}Q", "REF", end_time=LEGACY_END_TIME),
        *create_tilt_series("N{}G", "VEL", "XYZ0A1", start_time=SUPER_RESOLUTION_START_TIME),
        *create_tilt_series("N{}U", "VEL", "XYZ0A1", end_time=LEGACY_END_TIME),
        *create_tilt_series("N{}U", "VEL", "B23"),
        *create_tilt_series("N{}X", "ZDR"),
        *create_tilt_series("N{}C", "CC"),
        *create_tilt_series("N{}K", "KDP"),
        *create_tilt_series("N{}H", "HCA"),
        Series("N0S", "SRV", "0"),
        Series("NSW", "SW", "0"),
        Series("NCR", "CREF"),
        Series("DVL", "VIL"),
        Series("EET", "ET"),
        Series("HHC", "HHC"),
        Series("DPR", "RATE"),
        Series("DAA", "OHA"),
        Series("DTA", "STA"),
    ],
    "TDWR": [
        *create_tilt_series("TZ{}", "REF", "012L"),
        *create_tilt_series("TV{}", "VEL", "012"),
        Series("NCR", "CREF"),
    ],
}
