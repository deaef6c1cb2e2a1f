"""The alert state that all processes share in Redis."""

from dataclasses import dataclass
from datetime import datetime, timedelta
from functools import cached_property, lru_cache
from typing import TypeVar

import shapely
from pydantic import BaseModel
from redis import Redis

from couplet.alerts.assembly import ZoneArea
from couplet.alerts.geometry import convert_to_area
from couplet.alerts.messages import FeedSnapshot
from couplet.alerts.schemas import Alert
from couplet.cache.shared import read_bytes

Model = TypeVar("Model", bound=BaseModel)

STATE_LIFETIME = timedelta(days=1)
# An incomplete or absent supplement expires sooner, which causes the next attempt.
RETRY_INTERVAL = timedelta(minutes=1)


class PollRecord(BaseModel):
    attempted: datetime
    succeeded: datetime | None


class Publication(BaseModel):
    version: int = 0
    alerts: list[Alert] = []
    # The publication version in which each alert last changed.
    versions_by_id: dict[str, int] = {}

    @cached_property
    def areas_by_id(self) -> dict[str, shapely.Geometry]:
        return {alert.id: convert_to_area(alert.polygon) for alert in self.alerts}


@lru_cache(maxsize=2)
def parse_publication(content: bytes) -> Publication:
    return Publication.model_validate_json(content)


@dataclass(frozen=True)
class AlertStore:
    redis: Redis

    def read(self, key: str) -> bytes | None:
        return read_bytes(self.redis, f"couplet:alerts:{key}")

    def read_model(self, key: str, model: type[Model]) -> Model | None:
        content = self.read(key)
        return None if content is None else model.model_validate_json(content)

    def write(self, key: str, content: str, is_final: bool = True) -> None:
        self.redis.set(f"couplet:alerts:{key}", content, ex=STATE_LIFETIME if is_final else RETRY_INTERVAL)

    def read_publication(self) -> Publication:
        return parse_publication(self.read("publication") or b"{}")

    def write_publication(self, publication: Publication) -> None:
        self.write("publication", publication.model_dump_json())

    def read_snapshot(self, feed_id: str) -> FeedSnapshot | None:
        return self.read_model(f"snapshot:{feed_id}", FeedSnapshot)

    def write_snapshot(self, feed_id: str, snapshot: FeedSnapshot) -> None:
        self.write(f"snapshot:{feed_id}", snapshot.model_dump_json())

    def read_poll_record(self, feed_id: str) -> PollRecord | None:
        return self.read_model(f"poll:{feed_id}", PollRecord)

    def write_poll_record(self, feed_id: str, record: PollRecord) -> None:
        self.write(f"poll:{feed_id}", record.model_dump_json())

    def read_area(self, area_key: str) -> ZoneArea | None:
        return self.read_model(f"area:{area_key}", ZoneArea)

    def write_area(self, area_key: str, area: ZoneArea) -> None:
        self.write(f"area:{area_key}", area.model_dump_json(), area.is_complete)

    def read_watch_text(self, watch_number: int) -> str | None:
        content = self.read(f"watch-text:{watch_number}")
        return None if content is None else content.decode()

    def write_watch_text(self, watch_number: int, text: str) -> None:
        self.write(f"watch-text:{watch_number}", text, bool(text))
