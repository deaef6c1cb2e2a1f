"""One client's WebSocket. Each message carries the whole status, so nothing is queued or replayed."""

import asyncio
from contextlib import ExitStack
from datetime import datetime
from functools import lru_cache

from fastapi import WebSocket, WebSocketDisconnect
from pydantic import ValidationError

from couplet.billing.access import check_feature
from couplet.billing.tokens import verify_tier_token
from couplet.errors import BodyTooLargeError, InvalidParameterError, RateLimitedError
from couplet.push.hub import PushHub
from couplet.push.schemas import AlertRevisions, PushStatus, PushSubscription
from couplet.push.topics import Topic

HEARTBEAT_INTERVAL_S = 15.0
SUBSCRIPTION_TIMEOUT_S = 10.0
SEND_TIMEOUT_S = 10.0
MAX_MESSAGE_LENGTH = 8192
MAX_SUBSCRIPTIONS_PER_HEARTBEAT = 60


class PushConnection:
    def __init__(self, socket: WebSocket, hub: PushHub) -> None:
        self.socket, self.hub = socket, hub
        self.is_status_due = asyncio.Event()
        self.token = ""
        self.subscription_count = 0
        self.scan_topics: dict[str, Topic[datetime | None]] = {}
        self.scan_watches = ExitStack()

    async def serve_client(self) -> None:
        """Ends by raising: WebSocketDisconnect, TimeoutError for a slow client, or a CoupletError."""
        try:
            await asyncio.wait_for(self._receive_subscription(), SUBSCRIPTION_TIMEOUT_S)
            async with asyncio.TaskGroup() as tasks:
                tasks.create_task(self._send_statuses())
                tasks.create_task(self._schedule_heartbeats())
                while True:
                    await self._receive_subscription()
        finally:
            self.scan_watches.close()

    def _check_token(self) -> None:
        check_feature("push", verify_tier_token(self.hub.context, self.token))

    async def _receive_subscription(self) -> None:
        message = await self.socket.receive()
        if message["type"] == "websocket.disconnect":
            raise WebSocketDisconnect(message["code"])
        self.subscription_count += 1
        if self.subscription_count > MAX_SUBSCRIPTIONS_PER_HEARTBEAT:
            raise RateLimitedError("too many subscription messages", round(HEARTBEAT_INTERVAL_S))
        subscription = parse_subscription(message.get("text") or "")
        self.token = subscription.token
        self._check_token()
        # The previous watches end last, so that a topic in both subscriptions keeps its value.
        with self.scan_watches.pop_all():
            self.scan_topics = {
                key: self.scan_watches.enter_context(self.hub.watch_scans(query, self.is_status_due))
                for key, query in subscription.loops.items()
            }
        self.is_status_due.set()

    async def _schedule_heartbeats(self) -> None:
        while True:
            await asyncio.sleep(HEARTBEAT_INTERVAL_S)
            self._check_token()
            self.subscription_count = 0
            self.is_status_due.set()

    async def _send_statuses(self) -> None:
        with self.hub.watch_alerts(self.is_status_due) as alert_topic:
            while True:
                await self.is_status_due.wait()
                self.is_status_due.clear()
                scan_times = tuple((key, topic.value) for key, topic in self.scan_topics.items())
                async with asyncio.timeout(SEND_TIMEOUT_S):
                    await self.socket.send_text(encode_status(alert_topic.value, scan_times))


# The clients that watch the same loops get the same text.
@lru_cache(maxsize=1024)
def encode_status(
    revisions: AlertRevisions | None, scan_times: tuple[tuple[str, datetime | None], ...]
) -> str:
    return PushStatus(revisions=revisions, scan_times=dict(scan_times)).model_dump_json()


def parse_subscription(text: str) -> PushSubscription:
    if len(text) > MAX_MESSAGE_LENGTH:
        raise BodyTooLargeError(f"the message exceeds {MAX_MESSAGE_LENGTH} characters")
    try:
        return PushSubscription.model_validate_json(text)
    except ValidationError as error:
        raise InvalidParameterError("message", "is not a PushSubscription") from error
