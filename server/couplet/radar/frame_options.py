"""What a request can change about the encoding of a sweep."""

from pydantic import BaseModel

from couplet.radar.schemas import ProductCode

# Requests for nearly the same motion share their frames.
DIRECTION_STEP_DEG = 5
SPEED_STEP_MPS = 0.5


class StormMotion(BaseModel, frozen=True):
    from_deg: float
    speed_mps: float


class FrameOptions(BaseModel, frozen=True):
    is_data_saver: bool = False
    storm_motion: StormMotion | None = None

    def restrict_to(self, product_code: ProductCode) -> "FrameOptions":
        """Drop the options that do not change the frames of `product_code`."""
        return self if product_code == "SRV" else FrameOptions(is_data_saver=self.is_data_saver)


DEFAULT_OPTIONS = FrameOptions()


def round_storm_motion(from_deg: float, speed_mps: float) -> StormMotion:
    return StormMotion(
        from_deg=round(from_deg / DIRECTION_STEP_DEG) * DIRECTION_STEP_DEG % 360,
        speed_mps=round(speed_mps / SPEED_STEP_MPS) * SPEED_STEP_MPS,
    )
