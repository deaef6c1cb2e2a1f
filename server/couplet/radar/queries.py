from typing import Annotated

from pydantic import BaseModel, Field

from couplet.radar.schemas import ProductCode
from couplet.schemas import UtcTime

DEFAULT_FRAME_COUNT = 10


class SiteQuery(BaseModel):
    site: str = Field(pattern=r"^[A-Za-z0-9]{3,8}$")


class TiltQuery(SiteQuery):
    tilt: Annotated[float | None, Field(ge=-2, le=90, description="Degrees. Omit for the lowest.")] = None


class ScanQuery(TiltQuery):
    product: ProductCode
    since: UtcTime | None = None


class LoopQuery(TiltQuery):
    product: ProductCode
    count: int = Field(DEFAULT_FRAME_COUNT, ge=1)


class MomentsQuery(TiltQuery):
    time: UtcTime = Field(description="The `scanTime` of a frame.")
