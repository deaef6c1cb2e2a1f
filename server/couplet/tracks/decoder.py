"""Merges the Level III attribute products of a volume into storm tracks."""

from collections.abc import Iterable
from datetime import timedelta

from couplet.errors import DecodeError
from couplet.radar.level3.file import open_level3
from couplet.tracks.cells import CellTable
from couplet.tracks.products import READERS, AttributeProduct
from couplet.tracks.schemas import Location, TrackVolume

# A TDWR stamps the products of one volume with the times of different cuts.
VOLUME_TIME_TOLERANCE = timedelta(seconds=60)


def open_attribute_product(content: bytes) -> AttributeProduct:
    """Raises DecodeError for any file but a readable NST, NCR, NHI, NTV or NMD product."""
    level3 = open_level3(content)
    header, file = level3.header, level3.file
    if header.message_code not in READERS:
        raise DecodeError(f"the Level III product {header.message_code} has no storm attributes")
    # MetPy omits the attribute of each block that the product lacks.
    graphic_packets = [packet for page in getattr(file, "graph_pages", []) for packet in page]
    product = AttributeProduct(
        code=header.message_code,
        site_suffix=header.site_suffix or "",
        radar=Location(lat=file.lat, lon=file.lon),
        volume_time=header.volume_time,
        generation_delay=file.metadata["prod_time"] - file.metadata["vol_time"],
        symbols=[packet for layer in getattr(file, "sym_block", []) for packet in layer],
        table_text="\n".join(getattr(file, "tab_pages", [])),
        graphic_text="\n".join(packet["text"] for packet in graphic_packets if "text" in packet),
    )
    # A trial run, so that an inconsistent product is refused before it changes the cells of others.
    try:
        merge_products([product])
    except (ArithmeticError, LookupError, TypeError, ValueError) as error:
        raise DecodeError(f"the Level III product {product.code} is inconsistent: {error!r}") from error
    return product


def merge_products(products: Iterable[AttributeProduct]) -> TrackVolume:
    """`products` belong to one volume. The last of several with the same code counts."""
    products_by_code = {product.code: product for product in products}
    ordered = [products_by_code[code] for code in READERS if code in products_by_code]
    cells = CellTable(ordered[0].site_suffix, ordered[0].radar, ordered[0].volume_time)
    for product in ordered:
        READERS[product.code](product, cells)
    return TrackVolume(time=cells.time, tracks=list(cells.tracks.values()))


def group_by_volume(products: Iterable[AttributeProduct]) -> list[list[AttributeProduct]]:
    """Return the products of each site and volume, oldest first within a site."""
    groups: list[list[AttributeProduct]] = []
    for product in sorted(products, key=lambda product: (product.site_suffix, product.volume_time)):
        first = groups[-1][0] if groups else None
        is_same_site = first is not None and first.site_suffix == product.site_suffix
        if first and is_same_site and product.volume_time - first.volume_time <= VOLUME_TIME_TOLERANCE:
            groups[-1].append(product)
        else:
            groups.append([product])
    return groups
