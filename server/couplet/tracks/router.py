from typing import Annotated

from fastapi import APIRouter, Depends, Query

from couplet.billing.access import BearerCredentials, check_feature, get_tier
from couplet.context import ContextDependency
from couplet.isolation import IsolatedRoute
from couplet.radar.sites import load_site
from couplet.schemas import UtcTime
from couplet.tracks.schemas import TrackPage
from couplet.tracks.service import get_track_page

router = APIRouter(tags=["tracks"], route_class=IsolatedRoute)


async def get_archive_end_time(
    context: ContextDependency,
    credentials: BearerCredentials,
    end: Annotated[UtcTime | None, Query(description="Selects the archive, which needs tier 2.")] = None,
) -> UtcTime | None:
    if end is not None:
        check_feature("archive", await get_tier(context, credentials))
    return end


@router.get("/tracks")
def list_tracks(
    context: ContextDependency,
    site: Annotated[str, Query(pattern=r"^[A-Za-z0-9]{3,8}$")],
    end_time: Annotated[UtcTime | None, Depends(get_archive_end_time)],
    since: UtcTime | None = None,
) -> TrackPage:
    """The storm cells of each volume after `since`: by default of the last hour, at most of 9 hours."""
    return get_track_page(context, load_site(context.database, site), since, end_time)
