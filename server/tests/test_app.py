import asyncio
from dataclasses import replace

import pytest
from alembic.autogenerate import compare_metadata
from alembic.migration import MigrationContext
from fastapi.testclient import TestClient
from redis import Redis

from couplet.app import create_app
from couplet.database import Base
from couplet.settings import load_settings


def test_health_is_ok_when_postgresql_and_redis_answer(client):
    assert client.get("/health").json()["status"] == "ok"


def test_health_is_503_without_redis(context, tmp_path):
    app = create_app(
        replace(context, redis=Redis(unix_socket_path=str(tmp_path / "absent.sock"), retry=None))
    )
    response = TestClient(app).get("/health")
    assert (response.status_code, response.json()["code"]) == (503, "service_unavailable")


def test_unknown_path_has_the_typed_error_body(client):
    assert client.get("/absent").json()["code"] == "not_found"


def test_production_app_has_no_dev_route(client):
    assert client.post("/dev/token", json={"tier": 2}).status_code == 404


def test_missing_setting_stops_startup_with_its_name(monkeypatch):
    monkeypatch.delenv("REDIS_URL", raising=False)
    with pytest.raises(SystemExit, match="REDIS_URL: Field required"):
        load_settings()


def test_short_token_secret_stops_startup(monkeypatch):
    monkeypatch.setenv("TOKEN_SECRET", "short")
    with pytest.raises(SystemExit, match="TOKEN_SECRET"):
        load_settings()


def test_migrations_match_the_models(context):
    with context.database.connect() as connection:
        assert compare_metadata(MigrationContext.configure(connection), Base.metadata) == []


def test_redis_commands_beyond_the_pool_size_wait_for_a_connection(client, context):
    async def send_commands():
        return await asyncio.gather(*(context.async_redis.blpop("couplet:empty", 0.01) for _ in range(150)))

    assert client.portal.call(send_commands) == [None] * 150
