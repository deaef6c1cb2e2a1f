"""Converts a radial or raster Level III product to a sweep."""

import numpy as np

from couplet.errors import DecodeError
from couplet.radar.level3.file import Level3Product
from couplet.radar.level3.radials import create_empty_radials, read_radials
from couplet.radar.level3.specifications import SPECIFICATIONS, Specification
from couplet.radar.product_codes import VOLUME_PRODUCT_CODES, VOLUME_PRODUCT_TILT_DEG
from couplet.radar.sweep import Sweep, index_values

RANGE_FOLDED_LABEL = "RF"


def read_level3_sweep(product: Level3Product) -> Sweep:
    """A null accumulation product, which reports no precipitation, gives a sweep without data."""
    message_code = product.header.message_code
    if message_code not in SPECIFICATIONS:
        raise DecodeError(f"Level III product {message_code} is not a supported radial or raster product")
    try:
        return build_sweep(product, SPECIFICATIONS[message_code])
    except (AttributeError, LookupError, ValueError, OverflowError) as error:
        raise DecodeError(f"Level III product {message_code} has no valid data array: {error!r}") from error


def build_sweep(product: Level3Product, specification: Specification) -> Sweep:
    file, header = product.file, product.header
    if file.metadata.get("null_product"):
        radials = create_empty_radials(specification.gate_size_m)
    else:
        radials = read_radials(file.sym_block[0][0], specification.gate_size_m)
    labels = file.map_data.labels if len(file.map_data.lut) == len(file.thresholds) else []
    range_folded_level = (
        labels.index(RANGE_FOLDED_LABEL) if RANGE_FOLDED_LABEL in labels else specification.range_folded_level
    )
    level_values = file.map_data.lut * specification.unit_factor
    codes, value_table = index_values(radials.levels, level_values, range_folded_level)
    is_volume_product = specification.product_code in VOLUME_PRODUCT_CODES
    return Sweep(
        product_code=specification.product_code,
        tilt_deg=VOLUME_PRODUCT_TILT_DEG if is_volume_product else header.tilt_deg,
        start_time=header.volume_time,
        azimuths_deg=radials.azimuths_deg.astype(np.float32),
        radial_width_deg=radials.width_deg,
        gate_start_m=radials.first_gate_index * radials.gate_size_m,
        gate_size_m=radials.gate_size_m,
        codes=codes,
        value_table=value_table,
    )
