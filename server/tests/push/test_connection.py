import asyncio
import json

import pytest
from fastapi import WebSocketDisconnect

from couplet.billing.tokens import issue_tier_token
from couplet.push import connection as push_connection
from couplet.push.connection import MAX_MESSAGE_LENGTH, MAX_SUBSCRIPTIONS_PER_HEARTBEAT, PushConnection
from couplet.push.hub import PushHub


def create_subscription(context, tier=2, loops=None):
    return json.dumps({"token": issue_tier_token(context, tier).token, "loops": loops or {}})


def receive_close(connection):
    with pytest.raises(WebSocketDisconnect) as disconnection:
        while True:
            connection.receive_text()
    return disconnection.value.code, disconnection.value.reason


def send_until_closed(client, *texts):
    with client.websocket_connect("/push") as connection:
        for text in texts:
            connection.send_text(text)
        return receive_close(connection)


def test_tier_1_is_refused(context, client):
    assert send_until_closed(client, create_subscription(context, tier=1)) == (4403, "feature_locked")


def test_a_forged_token_is_refused(client):
    assert send_until_closed(client, '{"token": "forged", "loops": {}}') == (4401, "invalid_token")


def test_a_malformed_message_is_refused(client):
    assert send_until_closed(client, "hello") == (4422, "invalid_parameter")


def test_an_oversized_message_is_refused(client):
    assert send_until_closed(client, " " * (MAX_MESSAGE_LENGTH + 1)) == (4413, "content_too_large")


def test_too_many_subscriptions_are_refused(context, client):
    texts = [create_subscription(context)] * (MAX_SUBSCRIPTIONS_PER_HEARTBEAT + 1)
    assert send_until_closed(client, *texts) == (4429, "rate_limited")


def test_the_connection_closes_when_its_token_expires(context, client, clock, monkeypatch):
    monkeypatch.setattr(push_connection, "HEARTBEAT_INTERVAL_S", 0.01)
    with client.websocket_connect("/push") as connection:
        connection.send_text(create_subscription(context))
        connection.receive_text()
        clock.advance(minutes=15)
        assert receive_close(connection) == (4401, "token_expired")


def test_an_unknown_site_is_left_to_polling(context, client):
    with client.websocket_connect("/push") as connection:
        connection.send_text(create_subscription(context, loops={"a": {"site": "NONE", "product": "REF"}}))
        assert connection.receive_json()["scanTimes"] == {"a": None}


def test_a_plain_request_gets_426(client):
    assert client.get("/push").json()["code"] == "upgrade_required"


class StubSocket:
    def __init__(self, subscription, is_stalled):
        self.messages = asyncio.Queue()
        self.messages.put_nowait({"type": "websocket.receive", "text": subscription})
        self.receive, self.is_stalled, self.sent_count = self.messages.get, is_stalled, 0

    async def send_text(self, text):
        if self.is_stalled:
            await asyncio.Event().wait()
        self.sent_count += 1


def test_a_stalled_client_is_dropped_while_another_is_served(context, monkeypatch):
    monkeypatch.setattr(push_connection, "HEARTBEAT_INTERVAL_S", 0)
    monkeypatch.setattr(push_connection, "SEND_TIMEOUT_S", 0.5)

    async def serve_both_clients():
        hub, subscription = PushHub(context), create_subscription(context)
        stalled, healthy = StubSocket(subscription, True), StubSocket(subscription, False)
        healthy_task = asyncio.create_task(PushConnection(healthy, hub).serve_client())
        with pytest.RaisesGroup(TimeoutError):
            await PushConnection(stalled, hub).serve_client()
        return healthy.sent_count, healthy_task.done()

    sent_count, is_healthy_closed = asyncio.run(serve_both_clients())
    assert sent_count > 0
    assert not is_healthy_closed
