from typing import Literal

from fastapi import APIRouter
from sqlalchemy import select

from couplet import VERSION
from couplet.context import ContextDependency
from couplet.isolation import IsolatedRoute
from couplet.schemas import ApiModel

router = APIRouter(tags=["health"], route_class=IsolatedRoute)


class Health(ApiModel):
    status: Literal["ok"]
    version: str


@router.get("/health")
def get_health(context: ContextDependency) -> Health:
    """Answer 200 when PostgreSQL and Redis answer, and 503 otherwise."""
    with context.database.connect() as connection:
        connection.execute(select(1))
    context.redis.ping()
    return Health(status="ok", version=VERSION)
