from couplet.radar.catalog import Catalog
from couplet.radar.product_codes import NAMES_AND_UNITS, VOLUME_PRODUCT_CODES
from couplet.radar.schemas import Product


def describe_products(catalog: Catalog) -> list[Product]:
    return [
        Product(
            code=code,
            name=name,
            unit=unit,
            tilts=[] if code in VOLUME_PRODUCT_CODES else sorted(catalog.newest_times[code]),
            tier_required=0,
        )
        for code, (name, unit) in NAMES_AND_UNITS.items()
        if code in catalog.newest_times
    ]
