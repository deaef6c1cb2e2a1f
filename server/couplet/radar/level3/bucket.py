"""The NOAA Level III bucket, whose flat keys are `{SSS}_{PPP}_{YYYY}_{MM}_{DD}_{HH}_{MM}_{SS}`."""

from contextlib import suppress
from dataclasses import dataclass
from datetime import UTC, datetime, timedelta

from couplet.upstream.s3 import S3Bucket

KEY_TIME_FORMAT = "%Y_%m_%d_%H_%M_%S"
MAX_PAGE_SIZE = 1000


@dataclass(frozen=True)
class ProductKey:
    key: str
    time: datetime


def list_product_keys(
    bucket: S3Bucket, site_id: str, product_id: str, start_time: datetime, end_time: datetime
) -> list[ProductKey]:
    """Return the keys after `start_time` up to and including `end_time`, oldest first.

    `site_id` has four characters (KTLX) and `product_id` three (N0B).
    """
    prefix = f"{site_id[-3:]}_{product_id}_"
    keys = []
    # An archive listing continues to the present, and a product has at most about one key a minute.
    page_size = min(max((end_time - start_time) // timedelta(minutes=1), 0) + 2, MAX_PAGE_SIZE)
    for entry in bucket.list_objects(prefix, f"{prefix}{start_time:{KEY_TIME_FORMAT}}", page_size):
        with suppress(ValueError):
            time = datetime.strptime(entry.key.removeprefix(prefix), KEY_TIME_FORMAT).replace(tzinfo=UTC)
            if time > end_time:
                break
            keys.append(ProductKey(entry.key, time))
    return keys
