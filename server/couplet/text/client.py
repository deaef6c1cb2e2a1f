"""Fetches bulletins, reports and outlooks from the Iowa Environmental Mesonet, SPC and WPC."""

import logging
from concurrent.futures import ThreadPoolExecutor
from dataclasses import dataclass
from datetime import date, datetime

import httpx
from pydantic_settings import BaseSettings, SettingsConfigDict

from couplet.errors import DecodeError, NotFoundError
from couplet.text.bulletins import decode_bulletin
from couplet.text.catalog import BULLETIN_TYPES, LAST_CATEGORICAL_DAY
from couplet.text.outlooks import decode_archived_outlook, decode_rainfall_outlook, decode_spc_outlook
from couplet.text.provider import Batch
from couplet.text.schemas import Outlook, OutlookKey, StormReportFeature, TextProduct, TextType
from couplet.text.storm_reports import decode_storm_reports
from couplet.upstream.http import MEBIBYTE, fetch_bytes

MAX_RESPONSE_BYTE_COUNT = 24 * MEBIBYTE
MAX_BULLETIN_COUNT = 2000
SPC_FILE_SUFFIXES = {"convective": "cat", "tornado": "torn", "hail": "hail", "wind": "wind"}
ARCHIVE_CATEGORIES = {"convective": "CATEGORICAL", "tornado": "TORNADO", "hail": "HAIL", "wind": "WIND"}
# The archive names each issuance by an hour, for each outlook day.
CONVECTIVE_CYCLES = {1: (6, 13, 16, 20, 1), 2: (7, 17), 3: (8, 20)}
EXTENDED_CYCLES = (10,)
FIRE_CYCLES = {1: (7, 17), 2: (8, 18)}
# Until then, day 2 had one probability for all hazards.
DAY_2_HAZARD_START = date(2020, 1, 31)

logger = logging.getLogger(__name__)


class TextSettings(BaseSettings):
    model_config = SettingsConfigDict(env_prefix="TEXT_")

    bulletin_url: str = "https://mesonet.agron.iastate.edu/cgi-bin/afos/retrieve.py"
    storm_report_url: str = "https://mesonet.agron.iastate.edu/geojson/lsr.geojson"
    outlook_archive_url: str = "https://mesonet.agron.iastate.edu/api/1/nws/spc_outlook.geojson"
    spc_url: str = "https://www.spc.noaa.gov/products"
    rainfall_url: str = (
        "https://mapservices.weather.noaa.gov/vector/rest/services/hazards/wpc_precip_hazards/MapServer"
    )


def decode_bulletins(content: bytes, text_type: TextType, day: date, credit: str) -> Batch[TextProduct]:
    text = content.decode(errors="replace")
    if text.startswith("ERROR: Could not Find"):
        return Batch[TextProduct](items=[])
    parts = text.split("\x03")[:-1]
    products = []
    for part in parts:
        try:
            products.append(decode_bulletin(part, text_type, day, credit))
        except DecodeError as error:
            logger.warning("Skipped a bulletin of type %s from %s: %s", text_type, day, error)
    if not products:
        raise DecodeError("the response has neither a readable bulletin nor a report of no match")
    is_complete = len(products) == len(parts) < MAX_BULLETIN_COUNT
    return Batch[TextProduct](items=products, is_complete=is_complete)


def get_archive_cycles(key: OutlookKey) -> tuple[int, ...]:
    return (FIRE_CYCLES if key.type == "fire" else CONVECTIVE_CYCLES).get(key.day, EXTENDED_CYCLES)


@dataclass
class UpstreamTextProvider:
    http: httpx.Client
    settings: TextSettings
    credit: str = "NOAA National Weather Service; Iowa Environmental Mesonet"

    def fetch_bulletins(self, text_type: TextType, office_id: str | None, day: date) -> Batch[TextProduct]:
        params = {
            "limit": str(MAX_BULLETIN_COUNT),
            "pil": ",".join(BULLETIN_TYPES[text_type].titles_by_pil),
            "sdate": f"{day}T00:00Z",
            # The service's documentation calls edate exclusive, and its query includes it.
            "edate": f"{day}T23:59:59Z",
            "fmt": "text",
            **({"center": office_id} if office_id else {}),
        }
        return decode_bulletins(self._fetch(self.settings.bulletin_url, params), text_type, day, self.credit)

    def fetch_storm_reports(self, start: datetime, end: datetime) -> Batch[StormReportFeature]:
        params = {"sts": f"{start:%Y-%m-%dT%H:%MZ}", "ets": f"{end:%Y-%m-%dT%H:%MZ}"}
        batch = decode_storm_reports(self._fetch(self.settings.storm_report_url, params))
        batch.items = [report for report in batch.items if start <= report.properties.time < end]
        return batch

    def fetch_newest_outlooks(self, key: OutlookKey) -> Batch[Outlook]:
        if key.type == "rainfall":
            params = {"where": "1=1", "outFields": "*", "f": "geojson"}
            content = self._fetch(f"{self.settings.rainfall_url}/{key.day - 1}/query", params)
            outlooks = [decode_rainfall_outlook(content)]
        elif key.type == "fire":
            outlooks = [self._fetch_spc(f"fire_wx/day{key.day}fw_{part}") for part in ("windrh", "dryt")]
        elif key.day <= LAST_CATEGORICAL_DAY:
            outlooks = [self._fetch_spc(f"outlook/day{key.day}otlk_{SPC_FILE_SUFFIXES[key.type]}")]
        else:
            outlooks = [self._fetch_extended_outlook(key.day)]
        return Batch[Outlook](items=outlooks)

    def fetch_archived_outlooks(self, key: OutlookKey, valid_date: date) -> Batch[Outlook]:
        is_hazard = key.type in ("tornado", "hail", "wind")
        if key.type == "rainfall" or (is_hazard and key.day == 2 and valid_date < DAY_2_HAZARD_START):
            return Batch[Outlook](items=[])
        category = ARCHIVE_CATEGORIES.get(key.type) if key.day <= LAST_CATEGORICAL_DAY else None

        def fetch_cycle(cycle: int) -> Outlook | None:
            params = {
                "day": str(key.day),
                "valid": str(valid_date),
                "cycle": str(cycle),
                "outlook_type": "F" if key.type == "fire" else "C",
            }
            return decode_archived_outlook(self._fetch(self.settings.outlook_archive_url, params), category)

        with ThreadPoolExecutor() as executor:
            return Batch[Outlook](items=[*filter(None, executor.map(fetch_cycle, get_archive_cycles(key)))])

    def _fetch_extended_outlook(self, day: int) -> Outlook:
        try:
            return self._fetch_spc(f"outlook/day{day}otlk_prob")
        except NotFoundError:
            return self._fetch_spc(f"exper/day4-8/day{day}prob")

    def _fetch_spc(self, path: str) -> Outlook:
        return decode_spc_outlook(self._fetch(f"{self.settings.spc_url}/{path}.lyr.geojson"))

    def _fetch(self, url: str, params: dict[str, str] | None = None) -> bytes:
        return fetch_bytes(self.http, url, MAX_RESPONSE_BYTE_COUNT, params)
