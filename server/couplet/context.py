from dataclasses import dataclass
from typing import Annotated, Any

from celery import Celery
from fastapi import Depends, Request
from redis import BlockingConnectionPool, Redis
from redis.asyncio import BlockingConnectionPool as AsyncBlockingConnectionPool
from redis.asyncio import Redis as AsyncRedis
from sqlalchemy import Engine

from couplet.clock import Clock
from couplet.database import create_database_engine
from couplet.integrations import Integrations
from couplet.settings import Settings
from couplet.sources import Sources
from couplet.task_queue import create_task_queue

REDIS_TIMEOUT_S = 3
# A command waits for a free connection. The default pool fails the 101st concurrent one.
REDIS_POOL_OPTIONS: dict[str, Any] = {
    "max_connections": 100,
    "timeout": REDIS_TIMEOUT_S,
    "socket_timeout": REDIS_TIMEOUT_S,
}


@dataclass(frozen=True)
class Context:
    """The dependencies of routes and tasks. Every Redis key starts with `couplet:`."""

    settings: Settings
    get_time: Clock
    sources: Sources
    integrations: Integrations
    database: Engine
    redis: Redis
    async_redis: AsyncRedis
    task_queue: Celery


def create_context(settings: Settings, clock: Clock, sources: Sources, integrations: Integrations) -> Context:
    """Build the clients. None of them connects before its first use."""
    return Context(
        settings=settings,
        get_time=clock,
        sources=sources,
        integrations=integrations,
        database=create_database_engine(settings.database_url),
        redis=Redis.from_pool(BlockingConnectionPool.from_url(settings.redis_url, **REDIS_POOL_OPTIONS)),
        async_redis=AsyncRedis.from_pool(
            AsyncBlockingConnectionPool.from_url(settings.redis_url, **REDIS_POOL_OPTIONS)
        ),
        task_queue=create_task_queue(settings.redis_url),
    )


async def get_context(request: Request) -> Context:
    context: Context = request.app.state.context
    return context


ContextDependency = Annotated[Context, Depends(get_context)]
