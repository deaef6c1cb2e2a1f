"""Reports along the paths of the simulated storms."""

from collections.abc import Iterator
from datetime import datetime

from couplet.layers.features.segments import list_times
from couplet.text.schemas import StormReportFeature
from couplet.text.storm_reports import ReportProperties, create_report_feature
from dev.alerts.features import offset_position
from dev.alerts.storm_warnings import is_in_outbreak
from dev.storms import STORM_INTERVAL, STORM_LIFETIME, Storm, get_storms

# (fraction of the lifetime, km left of the mesocyclone, type, magnitude, source, remark)
Example = tuple[float, float, str, float | None, str, str]

EXAMPLES: list[Example] = [
    (0.30, 9, "HAIL", 1.0, "Public", "Quarter size hail covered the ground."),
    (0.46, 12, "HAIL", 2.5, "Trained Spotter", "Hail broke windshields. Report relayed with a photo."),
    (0.68, -5, "TSTM WND GST", 67, "Mesonet", "Gust measured in the rear-flank downdraft."),
]
OUTBREAK_EXAMPLES: list[Example] = [
    (0.36, 0, "FUNNEL CLOUD", None, "Storm Chaser", "Funnel cloud reached halfway to the ground."),
    (0.78, -3, "TSTM WND DMG", None, "Emergency Mngr", "Large tree limbs and power lines are down."),
    (0.62, 17, "FLASH FLOOD", None, "Law Enforcement", "Water is flowing over the highway."),
    (0.84, 14, "RAIN", 2.4, "Cocorahs", ""),
]
TORNADO: Example = (0.55, 0, "TORNADO", None, "Storm Chaser", "Large tornado crossed the road with debris.")


def list_storms(start: datetime, end: datetime) -> list[Storm]:
    times = [*list_times(start, end, STORM_INTERVAL), end]
    return list({storm.id: storm for time in times for storm in get_storms(time)}.values())


def create_storm_reports(storm: Storm, start: datetime, end: datetime) -> Iterator[StormReportFeature]:
    examples = [*EXAMPLES]
    if is_in_outbreak(storm):
        examples += [*OUTBREAK_EXAMPLES, TORNADO] if storm.is_tornadic else OUTBREAK_EXAMPLES
    for age_fraction, left_km, type_text, magnitude, source, remark in examples:
        time = (storm.start_time + age_fraction * STORM_LIFETIME).replace(second=0, microsecond=0)
        if not start <= time < end:
            continue
        lon, lat = offset_position(storm.get_position(time), storm.heading_deg, 0, left_km)
        properties = ReportProperties(
            valid=time,
            lon=lon,
            lat=lat,
            typetext=type_text,
            magf=magnitude and round(4 * magnitude * storm.size_factor) / 4,
            qualifier=("M" if source in ("Mesonet", "Cocorahs") else "E") if magnitude else None,
            city=f"Near {storm.site.name}",
            state=storm.site.state,
            source=source,
            remark=remark,
            wfo="Simulated",
        )
        yield create_report_feature(properties)
