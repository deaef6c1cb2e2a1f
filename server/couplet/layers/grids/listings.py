"""Frame listings, cached in Redis by hour so that upstream requests do not grow with the user count."""

import asyncio
import json
from concurrent.futures import ThreadPoolExecutor
from datetime import UTC, datetime, timedelta

from couplet.cache.locks import load_once
from couplet.context import Context
from couplet.layers.grids.datasets import Dataset
from couplet.layers.grids.frames import Frame
from couplet.layers.grids.schemas import GridProductId

RECENT_LISTING_TTL_S = 30
SETTLED_LISTING_TTL_S = 900
# A separate pool: a slow bucket cannot take the threads of other routes.
LISTING_EXECUTOR = ThreadPoolExecutor(max_workers=24, thread_name_prefix="grid-listing")


def get_listing_ttl_s(dataset: Dataset, age: timedelta) -> int:
    settling_time = timedelta(hours=12 if dataset.schedule else 4)
    return SETTLED_LISTING_TTL_S if age > settling_time else RECENT_LISTING_TTL_S


def list_hour(context: Context, dataset: Dataset, product_id: GridProductId, hour: datetime) -> list[Frame]:
    # The products of an analysis or a model share their files.
    scope = "all" if dataset.kind in ("analysis", "model") else product_id
    key = f"grids:listing:{dataset.kind}:{dataset.id}:{scope}:{hour:%Y%m%d%H}"

    def load_listing() -> bytes:
        frames = context.sources.grids.by_kind[dataset.kind].list_frames(dataset, product_id, hour)
        listing = json.dumps(sorted({(frame.time.timestamp(), frame.forecast_hour) for frame in frames}))
        context.redis.set(f"couplet:{key}", listing, ex=get_listing_ttl_s(dataset, context.get_time() - hour))
        return listing.encode()

    listing = load_once(context.redis, key, lambda: context.redis.get(f"couplet:{key}"), load_listing, 10)
    return [
        Frame(dataset, product_id, datetime.fromtimestamp(timestamp, UTC), forecast_hour)
        for timestamp, forecast_hour in json.loads(listing)
    ]


async def list_hours(
    context: Context, dataset: Dataset, product_id: GridProductId, hours: list[datetime]
) -> list[list[Frame]]:
    """Return the frames of each hour, oldest first."""
    loop = asyncio.get_running_loop()
    return await asyncio.gather(
        *(
            loop.run_in_executor(LISTING_EXECUTOR, list_hour, context, dataset, product_id, hour)
            for hour in hours
        )
    )
