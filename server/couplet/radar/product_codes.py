"""The radar products and the units of their values."""

from enum import IntEnum
from typing import Literal

ProductCode = Literal[
    "REF", "VEL", "SRV", "SW", "ZDR", "CC", "PHI", "KDP", "HCA",
    "CREF", "VIL", "ET", "HHC", "RATE", "OHA", "STA",
]  # fmt: skip

# In the order of the Product Picker.
NAMES_AND_UNITS: dict[ProductCode, tuple[str, str]] = {
    "REF": ("Reflectivity", "dBZ"),
    "VEL": ("Velocity", "m/s"),
    "SRV": ("Storm-relative velocity", "m/s"),
    "SW": ("Spectrum width", "m/s"),
    "ZDR": ("Differential reflectivity", "dB"),
    "CC": ("Correlation coefficient", ""),
    "PHI": ("Differential phase", "°"),
    "KDP": ("Specific differential phase", "°/km"),
    "HCA": ("Hydrometeor class", ""),
    "CREF": ("Composite reflectivity", "dBZ"),
    "VIL": ("Vertically integrated liquid", "kg/m²"),
    "ET": ("Echo tops", "m"),
    "HHC": ("Hybrid hydrometeor class", ""),
    "RATE": ("Precipitation rate", "mm/h"),
    "OHA": ("One-hour accumulation", "mm"),
    "STA": ("Storm total accumulation", "mm"),
}

# Derived from the whole volume. Their sweeps have VOLUME_PRODUCT_TILT_DEG, and their range is ground range.
VOLUME_PRODUCT_CODES: frozenset[ProductCode] = frozenset({"CREF", "VIL", "ET", "HHC", "RATE", "OHA", "STA"})
VOLUME_PRODUCT_TILT_DEG = 0.0

# Their values are members of HydrometeorClass, so they are never averaged or interpolated.
CATEGORICAL_PRODUCT_CODES: frozenset[ProductCode] = frozenset({"HCA", "HHC"})


class HydrometeorClass(IntEnum):
    """The class code of the Level III products 165 and 177, divided by 10."""

    BIOLOGICAL = 1
    GROUND_CLUTTER = 2
    ICE_CRYSTALS = 3
    DRY_SNOW = 4
    WET_SNOW = 5
    RAIN = 6
    HEAVY_RAIN = 7
    BIG_DROPS = 8
    GRAUPEL = 9
    HAIL = 10
    LARGE_HAIL = 11
    GIANT_HAIL = 12
    UNKNOWN = 14
