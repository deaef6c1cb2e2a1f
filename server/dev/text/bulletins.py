"""Bulletins about the simulated storms, in the layout of the National Weather Service."""

import textwrap
from collections.abc import Iterator
from datetime import date, datetime

import shapely

from couplet.layers.features.segments import HOUR, list_times
from couplet.radar.schemas import RadarSite
from couplet.text.catalog import BULLETIN_TYPES, OUTLOOKS_BY_PIL
from couplet.text.layers import CONTIGUOUS_STATES
from couplet.text.offices import get_office_name, get_offices
from couplet.text.schemas import TextType
from couplet.text.store import DAY, get_midnight
from dev.alerts.features import SIMULATION_NOTICE
from dev.storms import get_site_storms, get_storm_sites
from dev.text.outlooks import create_outlooks

LINE_WIDTH = 68
DISCUSSION_DURATION = 3 * HOUR
# This site is always under a discussion. Each other site has one a day.
OUTBREAK_SITE_ID = "KTLX"
DEFAULT_OFFICE_ID = "KOUN"
ENVIRONMENT = (
    "Surface dewpoints near 70 F beneath steep mid-level lapse rates yield MLCAPE of 2500-3000 J/kg. "
    "Effective shear near 50 kt and enlarging low-level hodographs favor discrete supercells, which "
    "will move east-northeast at 25 to 30 kt ahead of the dryline."
)
OUTLOOK_HEADLINES = {
    "convective": "SEVERE THUNDERSTORMS ARE EXPECTED ACROSS THE SOUTHERN PLAINS",
    "fire": "DRY AND WINDY WEATHER IS EXPECTED WEST OF THE DRYLINE",
    "rainfall": "EXCESSIVE RAINFALL IS POSSIBLE ACROSS THE OZARKS",
}


def format_bulletin(office_id: str, pil: str, title: str, issued: datetime, paragraphs: list[str]) -> str:
    header = f"ACUS11 {office_id} {issued:%d%H%M}\n{pil}"
    heading = f"{title}\n{get_office_name(office_id)}\n{issued:%I%M %p} UTC {issued:%a %b %d %Y}"
    wrapped = [
        "\n".join(textwrap.fill(line, LINE_WIDTH, break_on_hyphens=False) for line in paragraph.split("\n"))
        for paragraph in (*paragraphs, SIMULATION_NOTICE)
    ]
    return "\n\n".join([header, heading, *wrapped])


def format_storm_area(site: RadarSite, start: datetime, end: datetime, margin_deg: float) -> str:
    """Return the LAT...LON paragraph around the paths of the site's storms."""
    times = list_times(start, end, (end - start) / 3)
    points = [storm.get_position(time) for time in times for storm in get_site_storms(site, time)]
    outline = shapely.MultiPoint(points).convex_hull.buffer(margin_deg, quad_segs=3).simplify(0.02)
    positions = shapely.get_coordinates(outline).tolist()
    return "LAT...LON " + " ".join(f"{lat * 100:04.0f} {abs(lon) * 100:04.0f}" for lon, lat in positions)


def create_discussion(site: RadarSite, issued: datetime, number: int) -> str:
    expires = issued + DISCUSSION_DURATION
    is_tornadic = any(storm.is_tornadic for storm in get_site_storms(site, issued))
    hazards = "tornadoes and very large hail" if is_tornadic else "large hail and damaging gusts"
    paragraphs = [
        f"Areas affected...{site.name}, {site.state} and vicinity",
        f"Concerning...Severe potential...Watch {'likely' if is_tornadic else 'possible'}",
        f"Valid {issued:%d%H%M}Z - {expires:%d%H%M}Z",
        f"Probability of Watch Issuance...{80 if is_tornadic else 40} percent",
        f"SUMMARY...Supercells near {site.name} will be capable of {hazards} over the next few hours.",
        f"DISCUSSION...{ENVIRONMENT}",
        *(["ATTN...WFO...OUN..."] if site.id == OUTBREAK_SITE_ID else []),
        format_storm_area(site, issued, expires, 0.2),
    ]
    return format_bulletin("KWNS", "SWOMCD", f"Mesoscale Discussion {number:04}", issued, paragraphs)


def create_discussions(day: date) -> Iterator[str]:
    midnight, region = get_midnight(day), CONTIGUOUS_STATES.to_geometry()
    sites = [site for site in get_storm_sites() if shapely.intersects_xy(region, site.lon, site.lat)]
    schedule = [
        (issued, site)
        for index, site in enumerate(sites)
        for issued in (
            list_times(midnight, midnight + DAY - HOUR, DISCUSSION_DURATION)
            if site.id == OUTBREAK_SITE_ID
            else [midnight + DAY * index / len(sites)]
        )
    ]
    first_number = day.toordinal() % 10 * len(schedule) + 1
    for number, (issued, site) in enumerate(sorted(schedule, key=lambda entry: entry[0]), first_number):
        yield create_discussion(site, issued, number)


def create_outlook_texts(day: date) -> Iterator[str]:
    for pil, key in OUTLOOKS_BY_PIL.items():
        valid_date = day + (key.day - 1) * DAY
        for outlook in (*create_outlooks(key, valid_date - DAY), *create_outlooks(key, valid_date)):
            if outlook.issued is None or outlook.issued.date() != day:
                continue
            paragraphs = [
                f"Valid {outlook.valid_from:%d%H%M}Z - {outlook.expires:%d%H%M}Z",
                f"...{OUTLOOK_HEADLINES[key.type]}...",
                "...SUMMARY...\nA strong trough will cross the Rockies while a surface low deepens over "
                "western Kansas, and a dryline will sharpen across western Oklahoma and Texas.",
                f"...Southern Plains...\n{ENVIRONMENT}",
            ]
            office_id = "KWBC" if key.type == "rainfall" else "KWNS"
            title = BULLETIN_TYPES["outlook"].titles_by_pil[pil]
            yield format_bulletin(office_id, pil, title, outlook.issued, paragraphs)


def create_local_bulletins(text_type: TextType, office_id: str | None, day: date) -> Iterator[str]:
    office = get_offices().get(office_id or DEFAULT_OFFICE_ID)
    if office is None:
        return
    sites = [site for site in get_storm_sites() if site.state == office.state]
    site = next((site for site in sites if site.id == OUTBREAK_SITE_ID), sites[0] if sites else None)
    ((prefix, title),) = BULLETIN_TYPES[text_type].titles_by_pil.items()
    midnight = get_midnight(day)
    for issued in list_times(midnight + 2.4 * HOUR, midnight + DAY, 4.5 * HOUR):
        paragraphs = [
            f"...Supercells are moving across the {office.name} forecast area...",
            f".DISCUSSION...\n{ENVIRONMENT}",
        ]
        if site and BULLETIN_TYPES[text_type].scope != "routine":
            paragraphs.append(format_storm_area(site, issued, issued + HOUR, 0.1))
        yield format_bulletin(office.id, prefix + office.id[1:], title, issued, paragraphs)


def create_bulletins(text_type: TextType, office_id: str | None, day: date) -> Iterator[str]:
    if text_type == "discussion":
        return create_discussions(day)
    if text_type == "outlook":
        return create_outlook_texts(day)
    return create_local_bulletins(text_type, office_id, day)
