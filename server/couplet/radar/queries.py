from typing import Annotated

from pydantic import Field

from couplet.errors import InvalidParameterError
from couplet.radar.archive.window import Window
from couplet.radar.frame_options import FrameOptions, round_storm_motion
from couplet.radar.schemas import ProductCode, ProviderId
from couplet.radar.watches import Selection
from couplet.schemas import ApiModel, UtcTime

DEFAULT_FRAME_COUNT = 10
DEFAULT_WINDOW_FRAME_COUNT = 50
MAX_STORM_SPEED_MPS = 60


class SiteQuery(ApiModel):
    site: str = Field(pattern=r"^[A-Za-z0-9]{3,8}$")
    provider: ProviderId | None = Field(None, description="Preferred. A site that lacks it ignores it.")


class FrameQuery(SiteQuery):
    data_saver: bool = Field(False, description="Send fewer, larger gates that keep the maxima.")
    motion_from_deg: float | None = Field(
        None, ge=0, le=360, description="Direction that the storm moves from, rounded to 5°. For SRV."
    )
    motion_speed_mps: float | None = Field(
        None, ge=0, le=MAX_STORM_SPEED_MPS, description="Storm speed, rounded to 0.5 m/s. For SRV."
    )

    def get_options(self, product_code: ProductCode) -> FrameOptions:
        if self.motion_from_deg is not None and self.motion_speed_mps is not None:
            motion = round_storm_motion(self.motion_from_deg, self.motion_speed_mps)
            return FrameOptions(is_data_saver=self.data_saver, storm_motion=motion)
        if product_code == "SRV":
            parameter = "motionFromDeg" if self.motion_from_deg is None else "motionSpeedMps"
            raise InvalidParameterError(parameter, "is required for product SRV")
        return FrameOptions(is_data_saver=self.data_saver)


class TiltQuery(FrameQuery):
    tilt: Annotated[float | None, Field(ge=-2, le=90, description="Degrees. Omit for the lowest.")] = None


class SelectionQuery(TiltQuery):
    product: ProductCode

    def get_selection(self) -> Selection:
        options = self.get_options(self.product).restrict_to(self.product)
        return Selection(product_code=self.product, tilt_deg=self.tilt, options=options)


class ScanQuery(SelectionQuery):
    since: UtcTime | None = None


class LoopQuery(SelectionQuery):
    count: int | None = Field(None, ge=1, description="By default 10 for a loop and 50 for a window.")
    start: UtcTime | None = Field(None, description="Selects an archive window, which needs tier 2.")
    end: UtcTime | None = Field(None, description="Inclusive, and at most 6 hours after `start`.")
    time: UtcTime | None = Field(None, description="The time that loads first. By default the middle.")

    def get_window(self) -> Window | None:
        """Return None for a request of the live loop."""
        if self.start is None and self.end is None:
            return None
        if self.start is None or self.end is None:
            parameter = "start" if self.start is None else "end"
            raise InvalidParameterError(parameter, "is required for an archive window")
        return Window(
            start_time=self.start,
            end_time=self.end,
            target_time=self.time or self.start + (self.end - self.start) / 2,
            selection=self.get_selection(),
            max_frame_count=self.count or DEFAULT_WINDOW_FRAME_COUNT,
        )


class ProductsQuery(SiteQuery):
    time: UtcTime | None = Field(None, description="Selects the archive, which needs tier 2.")


class MomentsQuery(TiltQuery):
    time: UtcTime = Field(description="The `scanTime` of a frame.")
    product: ProductCode = Field("REF", description="The `productCode` of that frame.")
    archive: bool = Field(False, description="True for a frame of an archive window.")


class ProfileQuery(FrameQuery):
    time: UtcTime = Field(description="The `scanTime` of a frame.")
    product: ProductCode
    archive: bool = Field(False, description="True for a frame of an archive window.")
