from dataclasses import dataclass
from datetime import datetime, timedelta
from typing import get_args

from couplet.clock import Clock
from couplet.errors import NotFoundError
from couplet.layers.grids.datasets import Dataset, RunSchedule
from couplet.layers.grids.frames import Frame
from couplet.layers.grids.grid import Grid
from couplet.layers.grids.schemas import GridKind, GridProductId
from couplet.layers.grids.sources import GridSources
from dev.grids.forecast import create_forecast_grids
from dev.grids.mosaic import create_mosaic_grid
from dev.grids.satellite import create_satellite_grid

INTERVALS_MIN = {"satellite": 5, "mosaic": 2, "contour": 2, "analysis": 60}
DELAYS_MIN = {"satellite": 2, "mosaic": 1, "contour": 1, "analysis": 45}
MODEL_DELAYS_MIN = {"hrrr": 50, "rap": 50, "rrfs": 100, "gfs": 210, "ecmwf": 420}
# A run's hours appear one by one during this time, so the newest run is often incomplete.
RUN_PUBLICATION_TIME = timedelta(minutes=40)


def get_forecast_hours(model: str, last_hour: int) -> list[int]:
    if model == "ecmwf":
        return [hour for hour in range(0, last_hour + 1, 3) if hour <= 144 or hour % 6 == 0]
    return [hour for hour in range(last_hour + 1) if hour <= 120 or hour % 3 == 0]


@dataclass(frozen=True)
class SimulatedGridSource:
    get_time: Clock

    def list_frames(self, dataset: Dataset, product_id: GridProductId, hour: datetime) -> list[Frame]:
        if dataset.schedule:
            forecast_hours = self._list_forecast_hours(dataset.id, dataset.schedule, hour)
            return [Frame(dataset, product_id, hour, forecast_hour) for forecast_hour in forecast_hours]
        interval_min = 30 if product_id.endswith("24h") else INTERVALS_MIN[dataset.kind]
        newest_time = self.get_time() - timedelta(minutes=DELAYS_MIN[dataset.kind])
        times = (hour + timedelta(minutes=minute) for minute in range(0, 60, interval_min))
        return [Frame(dataset, product_id, time) for time in times if time <= newest_time]

    def fetch_grids(self, frame: Frame) -> list[Grid]:
        if frame not in self.list_frames(
            frame.dataset, frame.product_id, frame.time.replace(minute=0, second=0)
        ):
            raise NotFoundError(f"the simulation has no frame {frame.key}")
        if frame.dataset.kind == "satellite":
            return [create_satellite_grid(frame)]
        if frame.dataset.kind in ("mosaic", "contour"):
            return [create_mosaic_grid(frame)]
        return create_forecast_grids(frame)

    def _list_forecast_hours(self, model: str, schedule: RunSchedule, run_time: datetime) -> list[int]:
        last_hour = schedule.get_last_hour(run_time.hour)
        elapsed = self.get_time() - run_time - timedelta(minutes=MODEL_DELAYS_MIN[model])
        last_published_hour = last_hour * (elapsed / RUN_PUBLICATION_TIME)
        return [hour for hour in get_forecast_hours(model, last_hour) if hour <= last_published_hour]


def create_simulated_grid_sources(clock: Clock) -> GridSources:
    return GridSources(dict.fromkeys(get_args(GridKind), SimulatedGridSource(clock)), "Simulated")
