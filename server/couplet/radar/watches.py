"""Which feeds, products and tilts clients requested recently. The worker polls only those."""

from datetime import timedelta
from typing import cast

from pydantic import BaseModel

from couplet.context import Context
from couplet.radar.frame_options import FrameOptions
from couplet.radar.schemas import ProductCode

WATCHED_FEEDS_KEY = "couplet:radar:watched"
# The app polls every 60 s, so a feed stays watched through one lost request.
FEED_WATCH_DURATION = timedelta(seconds=150)
# Only a request that returns a frame renews a selection, so this spans the slowest scan pattern.
SELECTION_WATCH_DURATION = timedelta(minutes=15)


class Selection(BaseModel, frozen=True):
    product_code: ProductCode
    # None is the lowest tilt.
    tilt_deg: float | None
    options: FrameOptions


def get_watch_member(site_id: str, feed_id: str) -> str:
    return f"{site_id} {feed_id}"


def get_selections_key(site_id: str, feed_id: str) -> str:
    return f"couplet:radar:{site_id}:{feed_id}:selections"


def add_member(context: Context, key: str, member: str, duration: timedelta) -> None:
    with context.redis.pipeline() as pipeline:
        pipeline.zadd(key, {member: (context.get_time() + duration).timestamp()})
        pipeline.expire(key, duration)
        pipeline.execute()


def list_members(context: Context, key: str) -> list[str]:
    context.redis.zremrangebyscore(key, "-inf", context.get_time().timestamp())
    return [member.decode() for member in cast(list[bytes], context.redis.zrange(key, 0, -1))]


def watch_feed(context: Context, site_id: str, feed_id: str) -> None:
    add_member(context, WATCHED_FEEDS_KEY, get_watch_member(site_id, feed_id), FEED_WATCH_DURATION)


def watch_selection(context: Context, site_id: str, feed_id: str, selection: Selection) -> None:
    key = get_selections_key(site_id, feed_id)
    add_member(context, key, selection.model_dump_json(), SELECTION_WATCH_DURATION)


def list_watched_feeds(context: Context) -> list[list[str]]:
    """Return pairs of a site id and a feed id."""
    return [member.split() for member in list_members(context, WATCHED_FEEDS_KEY)]


def list_watched_selections(context: Context, site_id: str, feed_id: str) -> list[Selection]:
    members = list_members(context, get_selections_key(site_id, feed_id))
    return [Selection.model_validate_json(member) for member in members]
