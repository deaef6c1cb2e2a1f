from typing import Annotated

from fastapi import APIRouter, Query

from couplet.context import ContextDependency
from couplet.radar.sites import load_site
from couplet.schemas import UtcTime
from couplet.tracks.schemas import TrackPage
from couplet.tracks.service import get_track_page

router = APIRouter(tags=["tracks"])


@router.get("/tracks")
def list_tracks(
    context: ContextDependency,
    site: Annotated[str, Query(pattern=r"^[A-Za-z0-9]{3,8}$")],
    since: UtcTime | None = None,
) -> TrackPage:
    """The storm cells of each volume after `since`: by default of the last hour, at most of 9 hours."""
    return get_track_page(context, load_site(context.database, site), since)
