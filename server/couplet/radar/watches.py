"""Which sites, products and tilts clients requested recently. The worker polls only those."""

from datetime import timedelta
from typing import cast

from pydantic import BaseModel

from couplet.context import Context
from couplet.radar.schemas import ProductCode

WATCHED_SITES_KEY = "couplet:radar:watched"
# The app polls every 60 s, so a site stays watched through one lost request.
SITE_WATCH_DURATION = timedelta(seconds=150)
# Only a request that returns a frame renews a selection, so this spans the slowest scan pattern.
SELECTION_WATCH_DURATION = timedelta(minutes=15)


class Selection(BaseModel, frozen=True):
    product_code: ProductCode
    tilt_deg: float


def get_selections_key(site_id: str) -> str:
    return f"couplet:radar:{site_id}:selections"


def add_member(context: Context, key: str, member: str, duration: timedelta) -> None:
    with context.redis.pipeline() as pipeline:
        pipeline.zadd(key, {member: (context.get_time() + duration).timestamp()})
        pipeline.expire(key, duration)
        pipeline.execute()


def list_members(context: Context, key: str) -> list[str]:
    context.redis.zremrangebyscore(key, "-inf", context.get_time().timestamp())
    return [member.decode() for member in cast(list[bytes], context.redis.zrange(key, 0, -1))]


def watch_site(context: Context, site_id: str) -> None:
    add_member(context, WATCHED_SITES_KEY, site_id, SITE_WATCH_DURATION)


def watch_selection(context: Context, site_id: str, selection: Selection) -> None:
    add_member(context, get_selections_key(site_id), selection.model_dump_json(), SELECTION_WATCH_DURATION)


def list_watched_sites(context: Context) -> list[str]:
    return list_members(context, WATCHED_SITES_KEY)


def list_watched_selections(context: Context, site_id: str) -> list[Selection]:
    members = list_members(context, get_selections_key(site_id))
    return [Selection.model_validate_json(member) for member in members]
