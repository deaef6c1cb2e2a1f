"""The cuts of one simulated volume and the polar grid, by network."""

from couplet.radar.product_codes import VOLUME_PRODUCT_CODES, VOLUME_PRODUCT_TILT_DEG, ProductCode
from dev.radar.canvas import Geometry

Pattern = list[tuple[float, tuple[ProductCode, ...]]]

SURVEILLANCE: tuple[ProductCode, ...] = ("REF", "ZDR", "CC", "PHI")
DOPPLER: tuple[ProductCode, ...] = ("VEL", "SW")
BATCH = SURVEILLANCE + DOPPLER


def create_cuts(tilts_deg: list[float], *halves: tuple[ProductCode, ...]) -> Pattern:
    return [(tilt_deg, product_codes) for tilt_deg in tilts_deg for product_codes in halves]


# Both US patterns repeat the lowest tilt in the middle of the volume, as SAILS does.
PATTERNS: dict[str, Pattern] = {
    "WSR-88D": [
        *create_cuts([0.5, 0.9, 1.3], SURVEILLANCE, DOPPLER),
        *create_cuts([1.8, 2.4], BATCH),
        *create_cuts([0.5], SURVEILLANCE, DOPPLER),
        *create_cuts([3.1, 4, 5.1, 6.4, 8, 10], BATCH),
    ],
    "TDWR": create_cuts([0.3, 1, 2, 3, 4.5, 6, 8, 10, 0.3, 12, 15, 18, 21, 24, 28, 32], ("REF", *DOPPLER)),
    "DWD": create_cuts([5.5, 4.5, 3.5, 2.5, 1.5, 0.5, 8, 12, 17, 25], (*SURVEILLANCE, "VEL")),
    "FMI": create_cuts([0.3, 0.7, 1.5, 3, 5, 7, 9, 11, 15, 25], (*BATCH, "KDP")),
    "DMI": create_cuts([0.5, 0.7, 1, 1.5, 2.4, 4.5, 8.5, 10, 13, 15], BATCH),
    "ECCC": create_cuts([12, 10, 8, 6.4, 4.5, 3.5, 2.4, 1.6, 0.8, 0.4], BATCH),
}
DERIVED_PATTERNS: dict[str, Pattern] = {
    "WSR-88D": [
        *create_cuts([0.5, 0.9, 1.3, 1.8, 2.4], ("KDP", "HCA")),
        *create_cuts([VOLUME_PRODUCT_TILT_DEG], tuple(sorted(VOLUME_PRODUCT_CODES))),
    ],
    "TDWR": create_cuts([VOLUME_PRODUCT_TILT_DEG], ("CREF",)),
}
GEOMETRIES = {
    "WSR-88D": Geometry(720, 1192, 2000, 250),
    "TDWR": Geometry(360, 600, 0, 150),
    "DWD": Geometry(360, 720, 0, 250),
    "FMI": Geometry(360, 496, 0, 500),
    "DMI": Geometry(360, 480, 0, 500),
    "ECCC": Geometry(720, 480, 0, 500),
}
