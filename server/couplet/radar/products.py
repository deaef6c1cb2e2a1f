import logging
from collections.abc import Callable
from concurrent.futures import ThreadPoolExecutor

from couplet.errors import CoupletError
from couplet.radar.catalog import Catalog
from couplet.radar.product_codes import NAMES_AND_UNITS, VOLUME_PRODUCT_CODES
from couplet.radar.schemas import Product

logger = logging.getLogger(__name__)

# A Level III bucket that does not answer must not withhold the Level II products.
DERIVED_PRODUCTS_TIMEOUT_S = 5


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


def load_site_products(
    site_id: str, load_base_catalog: Callable[[], Catalog], load_derived_catalog: Callable[[], Catalog]
) -> list[Product]:
    """Load both catalogs in parallel. The derived products are left out when their catalog fails."""
    executor = ThreadPoolExecutor(1)
    derived_catalog = executor.submit(load_derived_catalog)
    executor.shutdown(wait=False)
    products = describe_products(load_base_catalog())
    try:
        products += describe_products(derived_catalog.result(DERIVED_PRODUCTS_TIMEOUT_S))
    except (CoupletError, TimeoutError) as error:
        logger.warning("The Level III products of %s are unavailable: %r", site_id, error)
    codes = list(NAMES_AND_UNITS)
    return sorted(products, key=lambda product: codes.index(product.code))
