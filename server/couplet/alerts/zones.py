import logging
from collections import Counter
from concurrent.futures import ThreadPoolExecutor
from datetime import timedelta
from functools import partial

import shapely
from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from couplet.alerts.assembly import ZoneArea
from couplet.alerts.geometry import convert_to_coordinates, merge_areas
from couplet.alerts.models import AlertZone
from couplet.context import Context
from couplet.errors import CoupletError

logger = logging.getLogger(__name__)

# The NWS redraws some zones twice a year.
ZONE_MAX_AGE = timedelta(days=90)
DOWNLOAD_THREAD_COUNT = 4


def download_zone(context: Context, zone_id: str) -> str | None:
    """Store the zone, or return the code of the error that prevented it."""
    try:
        geometry = context.sources.alerts.fetch_zone(zone_id)
    except CoupletError as error:
        return error.code
    values = {"geometry_wkb": geometry.wkb, "fetched_at": context.get_time()}
    statement = insert(AlertZone).values(id=zone_id, **values)
    with context.database.begin() as connection:
        connection.execute(statement.on_conflict_do_update(index_elements=[AlertZone.id], set_=values))
    return None


def load_zone_area(context: Context, zone_ids: list[str]) -> ZoneArea:
    """Merge the stored zones, after downloading those that are absent or older than ZONE_MAX_AGE."""
    is_requested = AlertZone.id.in_(zone_ids)
    is_current = AlertZone.fetched_at > context.get_time() - ZONE_MAX_AGE
    with Session(context.database) as session:
        current_ids = set(session.scalars(select(AlertZone.id).where(is_requested, is_current)))
    with ThreadPoolExecutor(DOWNLOAD_THREAD_COUNT) as executor:
        results = executor.map(partial(download_zone, context), set(zone_ids) - current_ids)
    if error_counts := Counter(filter(None, results)):
        logger.warning("Zone downloads failed: %s", dict(error_counts))
    with Session(context.database) as session:
        geometries = session.scalars(select(AlertZone.geometry_wkb).where(is_requested)).all()
    polygon = convert_to_coordinates(merge_areas(map(shapely.from_wkb, geometries)))
    return ZoneArea(polygon=polygon, is_complete=len(geometries) == len(zone_ids))
