from dataclasses import dataclass
from datetime import UTC, datetime, timedelta
from typing import Protocol, Self

from couplet.errors import InvalidParameterError
from couplet.layers.grids.catalog import get_barb_product_id, get_dataset
from couplet.layers.grids.datasets import Dataset
from couplet.layers.grids.grid import Grid
from couplet.layers.grids.products import PRODUCTS, Product
from couplet.layers.grids.schemas import GridKind, GridProductId

STAMP_FORMAT = "%Y%m%dT%H%M%S"
MAX_FORECAST_HOUR = 384


@dataclass(frozen=True)
class Frame:
    """One field of one upstream file. `time` is the observation time, or the run time of a model."""

    dataset: Dataset
    product_id: GridProductId
    time: datetime
    forecast_hour: int = 0

    @classmethod
    def parse(cls, kind: GridKind, dataset_id: str, product_id: GridProductId, stamp: str) -> Self:
        """Build the frame from the four segments of its `key`."""
        dataset = get_dataset(kind, dataset_id)
        barb_product_ids = [get_barb_product_id(kind, listed_id) for listed_id in dataset.product_ids]
        if product_id not in (*dataset.product_ids, *barb_product_ids):
            raise InvalidParameterError("product", f"the dataset {dataset.id} has no {product_id}")
        time_text, _, hour_text = stamp.partition("f")
        try:
            time = datetime.strptime(time_text, STAMP_FORMAT).replace(tzinfo=UTC)
            forecast_hour = int(hour_text)
        except ValueError:
            raise InvalidParameterError("stamp", "expected YYYYMMDDTHHMMSSf and a forecast hour") from None
        if not 0 <= forecast_hour <= (MAX_FORECAST_HOUR if dataset.schedule else 0):
            raise InvalidParameterError("stamp", f"the dataset {dataset.id} has no such forecast hour")
        return cls(dataset, product_id, time, forecast_hour)

    @property
    def key(self) -> str:
        stamp = f"{self.time:{STAMP_FORMAT}}f{self.forecast_hour}"
        return f"{self.dataset.kind}/{self.dataset.id}/{self.product_id}/{stamp}"

    @property
    def product(self) -> Product:
        return PRODUCTS[self.product_id]

    @property
    def valid_time(self) -> datetime:
        return self.time + timedelta(hours=self.forecast_hour)


class GridSource(Protocol):
    def list_frames(self, dataset: Dataset, product_id: GridProductId, hour: datetime) -> list[Frame]:
        """Return the published frames whose `time` is in the 60 minutes from `hour`."""

    def fetch_grids(self, frame: Frame) -> list[Grid]:
        """Return the frame's grid, or u and v for a vector product. Raises NotFoundError for a gap."""
