"""The Spotter Network API. Every call is a POST, and the token is the body field `id`."""

from collections.abc import Mapping
from dataclasses import dataclass
from datetime import UTC, datetime
from typing import TypeVar

import httpx
from pydantic import BaseModel, Field, ValidationError

from couplet.errors import DecodeError, UpstreamUnavailableError
from couplet.reports.delivery import SINGLE_USE_HEADERS, post_report
from couplet.reports.errors import (
    DeliveryError,
    SpotterCredentialsError,
    SpotterSuspendedError,
    SpotterTokenError,
)
from couplet.reports.schemas import (
    ReportFailure,
    SpotterCredentials,
    SpotterPosition,
    SpotterReport,
    SpotterReportType,
    SpotterSession,
)
from couplet.units import MM_PER_INCH, MPS_PER_MPH

TYPE_FLAGS: dict[SpotterReportType, str] = {
    "tornado": "tornado",
    "funnelCloud": "funnelcloud",
    "wallCloud": "wallcloud",
    "rotation": "rotation",
    "hail": "hail",
    "wind": "wind",
    "flashFlood": "flashflood",
    "flood": "flood",
    "other": "other",
}
FAILURES_BY_STATUS: dict[int, ReportFailure] = {401: "token_revoked", 403: "reporting_not_permitted"}


class Reply(BaseModel):
    success: bool = True


class LoginReply(Reply):
    id: str
    marker: int
    can_report: bool = Field(alias="CanReport")


class ListedPosition(BaseModel):
    marker: int
    unix: datetime
    lat: float
    lon: float


class PositionsReply(Reply):
    positions: list[ListedPosition]


ReplyType = TypeVar("ReplyType", bound=Reply)


def format_time(time: datetime) -> str:
    return time.astimezone(UTC).strftime("%Y-%m-%d %H:%M:%S")


def create_report_body(report: SpotterReport, token: str) -> dict[str, object]:
    return {
        "id": token,
        "report_type": "S",
        "stamp": format_time(report.time),
        "stamp_exact": int(report.is_time_exact),
        "lat": report.lat,
        "lon": report.lon,
        "gps": int(report.is_gps_position),
        "narrative": report.notes,
        **{flag: int(report_type == report.type) for report_type, flag in TYPE_FLAGS.items()},
        "damage": int(report.has_damage),
        "injury": int(report.has_injury),
        "hailsize": round((report.hail_size_mm or 0) / MM_PER_INCH, 2),
        "windspeed": round((report.wind_speed_mps or 0) / MPS_PER_MPH),
        "windmeasure": int(report.is_wind_measured),
        "nwschat": 1,
        "twitter": 0,
    }


@dataclass(frozen=True)
class SpotterNetworkClient:
    http: httpx.Client
    base_url: str

    def sign_in(self, credentials: SpotterCredentials) -> SpotterSession:
        body = {"username": credentials.username, "password": credentials.password.get_secret_value()}
        try:
            reply = self._post("/login", body, LoginReply)
        except SpotterTokenError:
            raise SpotterCredentialsError("Spotter Network refused the username or password") from None
        return SpotterSession(token=reply.id, marker=reply.marker, can_report=reply.can_report)

    def update_position(self, token: str, position: SpotterPosition, is_active: bool = True) -> None:
        body = {
            "id": token,
            "report_at": format_time(position.time),
            "lat": position.lat,
            "lon": position.lon,
            # The unit of `elev` is undocumented, and the API's own example sends 0.
            "elev": 0,
            "mph": round((position.speed_mps or 0) / MPS_PER_MPH, 1),
            "dir": round(position.heading_deg or 0) % 360,
            "active": int(is_active),
            "gps": 1,
        }
        self._post("/positions/update", body, Reply)

    def deactivate_position(self, token: str, marker: int) -> None:
        """An update needs coordinates. Spotter Network's own copy is used, so the device sends none."""
        reply = self._post("/positions", {"id": token, "markers": [marker]}, PositionsReply)
        if listed := next((position for position in reply.positions if position.marker == marker), None):
            position = SpotterPosition(time=listed.unix, lat=listed.lat, lon=listed.lon)
            self.update_position(token, position, is_active=False)

    def send_report(self, report: SpotterReport, token: str) -> None:
        url = f"{self.base_url}/report/severe"
        response = post_report(self.http, url, create_report_body(report, token), FAILURES_BY_STATUS)
        try:
            reply = Reply.model_validate_json(response.content)
        except ValidationError:
            raise DeliveryError("may_have_been_received") from None
        if not reply.success:
            raise DeliveryError("rejected")

    def _post(self, path: str, body: Mapping[str, object], reply_type: type[ReplyType]) -> ReplyType:
        url = self.base_url + path
        try:
            response = self.http.post(url, json=body, headers=SINGLE_USE_HEADERS)
        except httpx.HTTPError as error:
            raise UpstreamUnavailableError(f"{url} failed with {type(error).__name__}") from error
        if response.status_code == httpx.codes.UNAUTHORIZED:
            raise SpotterTokenError("Spotter Network refused the token")
        if response.status_code == httpx.codes.FORBIDDEN:
            raise SpotterSuspendedError("Spotter Network has suspended the account")
        if not response.is_success:
            raise UpstreamUnavailableError(f"{url} answered with status {response.status_code}")
        try:
            reply = reply_type.model_validate_json(response.content)
        except ValidationError:
            # The validation error quotes the reply, which can hold a token or a position.
            raise DecodeError(f"{url} answered with an unexpected body") from None
        if not reply.success:
            raise UpstreamUnavailableError(f"{url} answered with success false")
        return reply
