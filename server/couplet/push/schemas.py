from typing import Annotated

from pydantic import Field

from couplet.radar.queries import SelectionQuery
from couplet.schemas import ApiModel, UtcTime

MAX_LOOP_COUNT = 8
LoopKey = Annotated[str, Field(max_length=512)]


class PushSubscription(ApiModel):
    """From the client. Each message replaces the previous one."""

    token: str = Field(description="The tier token. The connection closes when it expires.")
    loops: dict[LoopKey, SelectionQuery] = Field(
        max_length=MAX_LOOP_COUNT, description="The parameters of `/scan`, under keys of the client's choice."
    )


class AlertRevisions(ApiModel, frozen=True):
    """Each value changes whenever that part of `/alerts` does, feed status included."""

    alerts: str
    statements: str


class PushStatus(ApiModel):
    """From the server, on every change and as the heartbeat. Null means that the client must poll."""

    revisions: AlertRevisions | None
    scan_times: dict[str, UtcTime | None] = Field(description="The newest `scanTime` of each loop.")
