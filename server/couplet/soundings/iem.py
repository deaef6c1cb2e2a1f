"""The rawinsonde archive of the Iowa Environmental Mesonet."""

from dataclasses import dataclass
from datetime import UTC, date, datetime
from typing import TypeVar

import httpx
from pydantic import BaseModel, Field, ValidationError
from pydantic_settings import BaseSettings, SettingsConfigDict

from couplet.errors import DecodeError, NotFoundError
from couplet.soundings.launch import Launch, ReportedLevel
from couplet.soundings.schemas import SoundingStation
from couplet.units import MPS_PER_KNOT
from couplet.upstream.http import MEBIBYTE, fetch_bytes

PROVIDER_NAME = "Iowa Environmental Mesonet"
MAX_RESPONSE_BYTE_COUNT = 4 * MEBIBYTE
MAX_LEVEL_COUNT = 10_000
# An ID with this prefix joins the records of several stations, which are also listed separately.
VIRTUAL_STATION_PREFIX = "_"

Document = TypeVar("Document", bound=BaseModel)


class IemSettings(BaseSettings):
    model_config = SettingsConfigDict(env_prefix="SOUNDING_")

    profile_url: str = "https://mesonet.agron.iastate.edu/json/raob.py"
    times_url: str = "https://mesonet.agron.iastate.edu/api/1/raobs_by_year.json"
    stations_url: str = "https://mesonet.agron.iastate.edu/geojson/network/RAOB.geojson"


class IemLevel(BaseModel):
    pres: float | None
    hght: float | None
    tmpc: float | None
    dwpc: float | None
    drct: float | None
    sknt: float | None


class IemFlight(BaseModel):
    station: str
    valid: datetime

    def get_time(self) -> datetime:
        """IEM's times are UTC, with or without a zone suffix."""
        return self.valid.replace(tzinfo=self.valid.tzinfo or UTC)


class IemProfile(IemFlight):
    profile: list[IemLevel] = Field(max_length=MAX_LEVEL_COUNT)


class IemProfiles(BaseModel):
    profiles: list[IemProfile]


class IemFlights(BaseModel):
    data: list[IemFlight]


class IemStationProperties(BaseModel):
    sname: str
    state: str | None
    country: str | None
    archive_end: date | None


class IemPoint(BaseModel):
    coordinates: tuple[float, float]


class IemStation(BaseModel):
    id: str
    properties: IemStationProperties
    geometry: IemPoint


class IemStations(BaseModel):
    features: list[IemStation] = Field(min_length=1)


def parse_document(model: type[Document], content: bytes) -> Document:
    try:
        return model.model_validate_json(content)
    except ValidationError as error:
        problem = error.errors()[0]
        location = ".".join(map(str, problem["loc"])) or "document"
        raise DecodeError(f"invalid IEM sounding response at {location}: {problem['msg']}") from error


def decode_launch(content: bytes) -> Launch:
    profiles = parse_document(IemProfiles, content).profiles
    if not profiles or not profiles[0].profile:
        raise NotFoundError("the IEM response holds no sounding")
    levels = [
        ReportedLevel(row.pres, row.hght, row.tmpc, row.dwpc, row.drct, row.sknt and row.sknt * MPS_PER_KNOT)
        for row in profiles[0].profile
    ]
    return Launch(profiles[0].station, profiles[0].get_time(), levels)


@dataclass
class IemProvider:
    http: httpx.Client
    settings: IemSettings
    name: str = PROVIDER_NAME

    def fetch_stations(self) -> list[SoundingStation]:
        content = fetch_bytes(self.http, self.settings.stations_url, MAX_RESPONSE_BYTE_COUNT)
        return [
            SoundingStation(
                id=station.id,
                name=station.properties.sname,
                state=station.properties.state,
                country=station.properties.country,
                lon=station.geometry.coordinates[0],
                lat=station.geometry.coordinates[1],
                last_launch_date=station.properties.archive_end,
            )
            for station in parse_document(IemStations, content).features
            if not station.id.startswith(VIRTUAL_STATION_PREFIX)
        ]

    def fetch_times(self, station_id: str, year: int) -> list[datetime]:
        params: dict[str, str | int] = {"station": station_id, "year": year}
        content = fetch_bytes(self.http, self.settings.times_url, MAX_RESPONSE_BYTE_COUNT, params)
        return [flight.get_time() for flight in parse_document(IemFlights, content).data]

    def fetch_launch(self, station_id: str, time: datetime) -> Launch:
        params = {"station": station_id, "ts": f"{time:%Y-%m-%dT%H:%M:%SZ}"}
        return decode_launch(
            fetch_bytes(self.http, self.settings.profile_url, MAX_RESPONSE_BYTE_COUNT, params)
        )
