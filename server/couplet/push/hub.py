import asyncio
import logging
from collections import defaultdict
from collections.abc import AsyncIterator, Callable, Iterator
from contextlib import AbstractContextManager, asynccontextmanager, contextmanager
from datetime import datetime
from functools import partial
from typing import Any

from anyio import CapacityLimiter
from fastapi import FastAPI
from redis import RedisError

from couplet.context import Context
from couplet.push.notices import ALERT_SUBJECT, CHANNEL
from couplet.push.schemas import AlertRevisions
from couplet.push.topics import Topic, Value, create_scan_time_loader, load_alert_revisions
from couplet.radar.isolation import get_feed_group
from couplet.radar.queries import SelectionQuery

logger = logging.getLogger(__name__)

RECONNECT_DELAY_S = 1.0
PING_INTERVAL_S = 15.0
# For each feed, so that the topics of one that hangs delay no others.
MAX_LOAD_THREAD_COUNT = 40


class PushHub:
    """The topics of one API process, and its one Redis subscription."""

    def __init__(self, context: Context) -> None:
        self.context = context
        self.topics: dict[str, Topic[Any]] = {}
        self.limiters: dict[str | None, CapacityLimiter] = defaultdict(
            lambda: CapacityLimiter(MAX_LOAD_THREAD_COUNT)
        )
        self.notice_task: asyncio.Task[None] | None = None

    def watch_alerts(self, listener: asyncio.Event) -> AbstractContextManager[Topic[AlertRevisions]]:
        load_revisions = partial(load_alert_revisions, self.context)
        return self._watch_topic(ALERT_SUBJECT, ALERT_SUBJECT, ALERT_SUBJECT, load_revisions, listener)

    def watch_scans(
        self, query: SelectionQuery, listener: asyncio.Event
    ) -> AbstractContextManager[Topic[datetime | None]]:
        load_scan_time = create_scan_time_loader(self.context, query)
        group = get_feed_group(query.site, query.product)
        return self._watch_topic(query.model_dump_json(), query.site, group, load_scan_time, listener)

    @contextmanager
    def _watch_topic(
        self,
        key: str,
        subject: str,
        group: str | None,
        load_value: Callable[[], Value],
        listener: asyncio.Event,
    ) -> Iterator[Topic[Value]]:
        self.notice_task = self.notice_task or asyncio.create_task(self._receive_notices())
        if key not in self.topics:
            self.topics[key] = Topic(subject, load_value, self.limiters[group])
        topic = self.topics[key]
        topic.listeners.append(listener)
        try:
            yield topic
        finally:
            topic.listeners.remove(listener)
            if not topic.listeners:
                self.topics.pop(key).task.cancel()

    async def _receive_notices(self) -> None:
        while True:
            try:
                async with self.context.async_redis.pubsub() as subscription:
                    await subscription.subscribe(CHANNEL)
                    while True:
                        if message := await subscription.get_message(timeout=PING_INTERVAL_S):
                            self._handle_message(message["type"], message["data"])
                        else:
                            await subscription.ping()
            except RedisError as error:
                logger.warning("The push subscription failed with %r", type(error))
                await asyncio.sleep(RECONNECT_DELAY_S)

    def _handle_message(self, message_type: str, content: object) -> None:
        for topic in self.topics.values():
            # Notices that precede a subscription are lost, so it reloads every topic.
            if message_type == "subscribe" or content == topic.subject.encode():
                topic.is_outdated.set()


@asynccontextmanager
async def provide_push_hub(app: FastAPI) -> AsyncIterator[dict[str, PushHub]]:
    hub = PushHub(app.state.context)
    yield {"push_hub": hub}
    if hub.notice_task:
        hub.notice_task.cancel()
