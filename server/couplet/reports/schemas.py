from typing import Annotated, Literal, Self
from uuid import UUID

from pydantic import Field, SecretStr, field_validator, model_validator

from couplet.schemas import ApiModel, UtcTime

MAX_NOTES_LENGTH = 500

Latitude = Annotated[float, Field(ge=-90, le=90)]
Longitude = Annotated[float, Field(ge=-180, le=180)]

SpotterReportType = Literal[
    "tornado", "funnelCloud", "wallCloud", "rotation", "hail", "wind", "flashFlood", "flood", "other"
]
ReportFailure = Literal[
    "too_old",
    "time_in_future",
    "may_have_been_received",
    "token_revoked",
    "reporting_not_permitted",
    "rejected",
    "destination_unreachable",
    "destination_disabled",
    "payload_unreadable",
]


class BaseReport(ApiModel):
    id: UUID
    time: UtcTime
    lat: Latitude
    lon: Longitude


class SpotterReport(BaseReport):
    target: Literal["spotter"]
    type: SpotterReportType
    hail_size_mm: float | None = Field(None, gt=0, le=250)
    wind_speed_mps: float | None = Field(None, gt=0, le=150)
    is_wind_measured: bool = False
    has_damage: bool = False
    has_injury: bool = False
    is_time_exact: bool = False
    is_gps_position: bool = False
    notes: str = Field("", max_length=MAX_NOTES_LENGTH)

    @model_validator(mode="after")
    def check_magnitudes(self) -> Self:
        if (self.type == "hail") != (self.hail_size_mm is not None):
            raise ValueError("hailSizeMm is required for type hail and invalid for any other type")
        if (self.type == "wind") != (self.wind_speed_mps is not None):
            raise ValueError("windSpeedMps is required for type wind and invalid for any other type")
        return self


class CrowdReport(BaseReport):
    target: Literal["crowd"]
    description_id: int = Field(ge=0, lt=2**31, description="An option of `GET /reports/menu`.")


Report = Annotated[SpotterReport | CrowdReport, Field(discriminator="target")]


class ReportReceipt(ApiModel):
    id: UUID
    status: Literal["queued", "sent", "failed"] = Field(description="`sent`: the destination accepted it.")
    failure: ReportFailure | None


class CrowdOption(ApiModel):
    id: int
    name: str


class CrowdCategory(ApiModel):
    name: str
    options: list[CrowdOption]


class CrowdMenu(ApiModel):
    is_enabled: bool = Field(description="False when the operator has no mPING key.")
    categories: list[CrowdCategory] = Field(description="In mPING's order, which apps must keep.")


class SpotterCredentials(ApiModel):
    username: str = Field(min_length=1, max_length=254)
    password: SecretStr = Field(min_length=1, max_length=254)

    @field_validator("password")
    @classmethod
    def check_encoding(cls, password: SecretStr) -> SecretStr:
        """Pydantic refuses an unpaired surrogate in a constrained `str`, but not in a SecretStr."""
        try:
            password.get_secret_value().encode()
        except UnicodeEncodeError:
            raise ValueError("is not valid Unicode") from None
        return password


class SpotterSession(ApiModel):
    token: str
    marker: int = Field(description="The account's public identifier.")
    can_report: bool


class SpotterPosition(ApiModel):
    time: UtcTime
    lat: Latitude
    lon: Longitude
    speed_mps: float | None = Field(None, ge=0, le=400)
    heading_deg: float | None = Field(None, ge=0, le=360)
