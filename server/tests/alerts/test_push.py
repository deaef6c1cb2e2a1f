import json
import os
import socket
import subprocess
import sys
from contextlib import ExitStack
from datetime import timedelta

from websockets.sync.client import connect

from couplet.alerts.polling import poll_feed
from couplet.billing.tokens import issue_tier_token
from couplet.clock import get_system_time
from couplet.push.topics import RELOAD_INTERVAL_S


def poll_feeds(context):
    for feed in context.sources.alerts.feeds:
        poll_feed(context, feed)


def receive_revisions(receive_text):
    while (revisions := json.loads(receive_text())["revisions"]) is None:
        pass
    return revisions


def create_subscription(context):
    return json.dumps({"token": issue_tier_token(context, 2).token, "loops": {}})


def start_api_process(stack, settings, clock):
    """Return the port. The listener exists first, so a connection waits for the process to start."""
    listener = stack.enter_context(socket.create_server(("127.0.0.1", 0)))
    environment = os.environ | {
        "DATABASE_URL": settings.database_url,
        "REDIS_URL": settings.redis_url,
        "CACHE_DIRECTORY": str(settings.cache_directory),
        "WEATHER_MODE": "simulated",
        "CLOCK_OFFSET_MS": str((clock() - get_system_time()) // timedelta(milliseconds=1)),
    }
    command = [
        sys.executable,
        "-m",
        "uvicorn",
        "dev.main:app",
        f"--fd={listener.fileno()}",
        "--log-level=error",
    ]
    process = stack.enter_context(subprocess.Popen(command, env=environment, pass_fds=[listener.fileno()]))
    stack.callback(process.kill)
    return listener.getsockname()[1]


def test_a_new_warning_changes_only_the_alert_revision(context, client, nws):
    poll_feeds(context)
    with client.websocket_connect("/push") as connection:
        connection.send_text(create_subscription(context))
        before = receive_revisions(connection.receive_text)
        nws.serve(nws.create_message())
        poll_feeds(context)
        after = receive_revisions(connection.receive_text)
    assert after["alerts"] != before["alerts"]
    assert after["statements"] == before["statements"]


def test_clients_of_two_api_processes_are_told_of_a_new_warning(context, settings, clock, nws):
    with ExitStack() as stack:
        ports = [start_api_process(stack, settings, clock) for _ in range(2)]
        connections = [
            stack.enter_context(connect(f"ws://127.0.0.1:{port}/push", open_timeout=120, proxy=None))
            for port in ports
        ]
        for connection in connections:
            connection.send(create_subscription(context))
        earlier_revisions = [receive_revisions(connection.recv) for connection in connections]
        clock.advance(minutes=3)
        nws.serve(nws.create_message())
        poll_feed(context, context.sources.alerts.feeds[0])
        for connection, earlier in zip(connections, earlier_revisions, strict=True):
            # A periodic reload would come later, so the change arrived through Redis.
            status = json.loads(connection.recv(timeout=RELOAD_INTERVAL_S / 2))
            assert status["revisions"] != earlier
