from couplet.radar.catalog import Catalog
from couplet.radar.schemas import Product, ProductCode

# In the order of the Product Picker.
NAMES_AND_UNITS: dict[ProductCode, tuple[str, str]] = {
    "REF": ("Reflectivity", "dBZ"),
    "VEL": ("Velocity", "m/s"),
    "SW": ("Spectrum width", "m/s"),
    "ZDR": ("Differential reflectivity", "dB"),
    "CC": ("Correlation coefficient", ""),
    "PHI": ("Differential phase", "°"),
}


def describe_products(catalog: Catalog) -> list[Product]:
    return [
        Product(code=code, name=name, unit=unit, tilts=sorted(catalog.newest_times[code]), tier_required=0)
        for code, (name, unit) in NAMES_AND_UNITS.items()
        if code in catalog.newest_times
    ]
