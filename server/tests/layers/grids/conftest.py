import gzip

import pytest

from couplet.layers.grids.products import PRODUCTS
from couplet.layers.grids.rendering import create_pyramid_file, render_value_tile
from tests.layers.grids.builders import locate_pixel, parse_codes

BUCKET_NAMES = ["mrms-pds", "rtma-pds", "rap-pds", "hrrr-bdp-pds", "gfs-bdp-pds", "rrfs-ops-pds"]
BUCKET_NAMES += ["goes16", "goes17", "goes18", "goes19"]


@pytest.fixture
def subscriber(client, create_tier_headers):
    client.headers.update(create_tier_headers(2))
    return client


@pytest.fixture
def buckets(upstream):
    """The objects of each upstream bucket, for a test to fill."""
    urls = {name: f"https://noaa-{name}.s3.amazonaws.com" for name in BUCKET_NAMES}
    urls["ecmwf"] = "https://ecmwf-forecasts.s3.eu-central-1.amazonaws.com"
    objects = {name: {} for name in urls}
    for name, url in urls.items():
        upstream.add_bucket(url, objects[name].copy)
    return objects


class StoredFrame:
    def __init__(self, path, grids, product_id):
        self.path, self.product = path, PRODUCTS[product_id]
        path.write_bytes(create_pyramid_file(grids, self.product))

    def render_codes(self, tile, component="value"):
        return parse_codes(gzip.decompress(render_value_tile(self.path, component, tile)))

    def read_code(self, lon, lat, zoom=7, component="value"):
        tile, pixel = locate_pixel(lon, lat, zoom)
        return self.render_codes(tile, component)[pixel]

    def read_value(self, lon, lat, zoom=7):
        return self.product.table.to_list()[self.read_code(lon, lat, zoom)]


@pytest.fixture
def store_frame(tmp_path):
    return lambda grids, product_id: StoredFrame(tmp_path / f"{product_id}.h5", grids, product_id)
