"""What each radial or raster product holds, by message code (ICD 2620001, table III).

MetPy's maximum range divided by the gate count is wrong on the higher tilts, so gate sizes are listed here.
"""

from dataclasses import dataclass

from couplet.radar.product_codes import ProductCode
from couplet.units import METERS_PER_KILOFOOT, MM_PER_INCH, MPS_PER_KNOT

HYDROMETEOR_RANGE_FOLDED_LEVEL = 150


@dataclass(frozen=True)
class Specification:
    product_code: ProductCode
    # For a raster, the size of a cell.
    gate_size_m: float
    # From the unit of MetPy's values to the unit of the API.
    unit_factor: float = 1
    # The 16-level products name this level in their header instead.
    range_folded_level: int | None = None


SPECIFICATIONS = {
    19: Specification("REF", 1000),
    27: Specification("VEL", 1000, MPS_PER_KNOT),
    30: Specification("SW", 1000, MPS_PER_KNOT),
    37: Specification("CREF", 1000),
    56: Specification("SRV", 1000, MPS_PER_KNOT),
    94: Specification("REF", 1000),
    99: Specification("VEL", 250, range_folded_level=1),
    134: Specification("VIL", 1000),
    135: Specification("ET", 1000, METERS_PER_KILOFOOT),
    153: Specification("REF", 250, range_folded_level=1),
    154: Specification("VEL", 250, range_folded_level=1),
    159: Specification("ZDR", 250, range_folded_level=1),
    161: Specification("CC", 250, range_folded_level=1),
    163: Specification("KDP", 250, range_folded_level=1),
    165: Specification("HCA", 250, range_folded_level=HYDROMETEOR_RANGE_FOLDED_LEVEL),
    169: Specification("OHA", 2000, MM_PER_INCH),
    170: Specification("OHA", 250, MM_PER_INCH / 100),
    172: Specification("STA", 250, MM_PER_INCH / 100),
    176: Specification("RATE", 250, MM_PER_INCH),
    177: Specification("HHC", 250, range_folded_level=HYDROMETEOR_RANGE_FOLDED_LEVEL),
    180: Specification("REF", 150),
    181: Specification("REF", 150),
    182: Specification("VEL", 150, range_folded_level=1),
    186: Specification("REF", 300),
}
