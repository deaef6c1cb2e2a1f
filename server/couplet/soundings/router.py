from typing import Annotated

from fastapi import APIRouter, Depends, Query, Response

from couplet.billing.access import require_feature
from couplet.context import ContextDependency
from couplet.isolation import IsolatedRoute
from couplet.schemas import UtcTime
from couplet.soundings.catalog import get_stations, get_times
from couplet.soundings.schemas import Sounding, SoundingStation, SoundingTimes
from couplet.soundings.service import get_body, get_newest_body

router = APIRouter(
    prefix="/sounding",
    tags=["soundings"],
    dependencies=[Depends(require_feature("sounding"))],
    route_class=IsolatedRoute,
)


async def parse_station_id(
    station: Annotated[str, Query(pattern=r"^[A-Za-z0-9]{3,4}$", description="OUN is short for KOUN.")],
) -> str:
    return station.upper().rjust(4, "K")


StationId = Annotated[str, Depends(parse_station_id)]


@router.get("", response_model=Sounding)
def get_sounding(context: ContextDependency, station_id: StationId, time: UtcTime | None = None) -> Response:
    """The launch at exactly `time`, or the newest one."""
    body = get_body(context, station_id, time) if time else get_newest_body(context, station_id)
    return Response(body, media_type="application/json", headers={"Content-Encoding": "gzip"})


@router.get("/stations")
def list_sounding_stations(context: ContextDependency) -> list[SoundingStation]:
    return get_stations(context)


@router.get("/times")
def list_sounding_times(
    context: ContextDependency, station_id: StationId, time: UtcTime | None = None
) -> SoundingTimes:
    """The launches within 7 days of `time`, or the newest ones."""
    return get_times(context, station_id, time)
