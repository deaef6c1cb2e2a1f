"""Storm tracks from the NOAA Level III bucket."""

import logging
from concurrent.futures import ThreadPoolExecutor
from dataclasses import dataclass
from datetime import datetime, timedelta

from couplet.errors import DecodeError, NotFoundError, UpstreamUnavailableError
from couplet.radar.archive.limits import LEVEL3_DEPTH
from couplet.radar.level3.bucket import ProductKey, list_product_keys
from couplet.radar.level3.file import MAX_FILE_BYTE_COUNT
from couplet.radar.schemas import RadarSite
from couplet.tracks.decoder import VOLUME_TIME_TOLERANCE, merge_products, open_attribute_product
from couplet.tracks.products import AttributeProduct
from couplet.tracks.provider import VolumeListing
from couplet.tracks.schemas import TrackVolume
from couplet.upstream.s3 import S3Bucket

logger = logging.getLogger(__name__)

CURRENT_PRODUCT_IDS = ("NST", "NCR", "NMD")
# The bucket has these until May 2022.
RETIRED_PRODUCT_IDS = ("NHI", "NTV")


@dataclass
class NoaaTrackProvider:
    bucket: S3Bucket
    name: str = "NOAA"
    depth: timedelta = LEVEL3_DEPTH

    def list_volumes(self, site: RadarSite, start_time: datetime, end_time: datetime) -> list[VolumeListing]:
        def list_keys(product_id: str) -> list[ProductKey]:
            return list_product_keys(self.bucket, site.id, product_id, start_time, end_time)

        with ThreadPoolExecutor() as pool:
            track_keys, *attribute_lists = pool.map(list_keys, CURRENT_PRODUCT_IDS + RETIRED_PRODUCT_IDS)
        attribute_keys = [key for keys in attribute_lists for key in keys]
        listings = []
        for track_key in track_keys:
            keys = [track_key.key]
            keys += [key.key for key in attribute_keys if is_same_volume(key.time, track_key.time)]
            is_final = track_key != track_keys[-1] or len(keys) >= len(CURRENT_PRODUCT_IDS)
            listings.append(VolumeListing(track_key.time, tuple(keys), is_final))
        return listings

    def fetch_volume(self, site: RadarSite, listing: VolumeListing) -> TrackVolume:
        track_key, *attribute_keys = listing.keys
        products = [self.fetch_product(track_key, listing.time)]
        for key in attribute_keys:
            try:
                products.append(self.fetch_product(key, listing.time))
            except DecodeError as error:
                logger.warning("serving the tracks of %s without %s: %s", site.id, key, error)
        return merge_products(products)

    def fetch_product(self, key: str, volume_time: datetime) -> AttributeProduct:
        try:
            product = open_attribute_product(self.bucket.fetch_object(key, MAX_FILE_BYTE_COUNT))
        except NotFoundError as error:
            raise UpstreamUnavailableError(f"{key} is listed but does not exist") from error
        if not is_same_volume(product.volume_time, volume_time):
            raise DecodeError(f"{key} has the implausible volume time {product.volume_time}")
        return product


def is_same_volume(first_time: datetime, second_time: datetime) -> bool:
    return abs(first_time - second_time) <= VOLUME_TIME_TOLERANCE
