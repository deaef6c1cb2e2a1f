from dataclasses import replace
from datetime import UTC, datetime, timedelta

import numpy as np
import pytest

from couplet.bbox import BoundingBox
from couplet.errors import NotFoundError
from couplet.layers.grids.catalog import get_dataset
from couplet.layers.grids.encoding import get_values
from couplet.layers.grids.frames import Frame
from dev.grids.atmosphere import Atmosphere
from dev.grids.simulated import SimulatedGridSource
from dev.storms import get_storms

TIME = datetime(2026, 5, 20, 20, tzinfo=UTC)
SOURCE = SimulatedGridSource(lambda: TIME + timedelta(hours=1))
STORM = max(
    (storm for storm in get_storms(TIME) if storm.site.id == "KTLX"), key=lambda s: s.get_intensity(TIME)
)
DATASET_KEYS = [("satellite", "east"), ("mosaic", "conus"), ("contour", "conus"), ("analysis", "rtma")]
DATASET_KEYS += [("analysis", "rap"), ("model", "hrrr")]


def fetch_oklahoma_grid(kind, dataset_id, product_id):
    dataset = replace(get_dataset(kind, dataset_id), bounds=BoundingBox(-100, 33, -95, 38))
    hour = int(kind == "model")
    return SOURCE.fetch_grids(Frame(dataset, product_id, TIME - timedelta(hours=hour), hour))[0]


@pytest.mark.parametrize(
    ("kind", "dataset_id", "product_id"),
    [(*key, product_id) for key in DATASET_KEYS for product_id in get_dataset(*key).product_ids],
)
def test_every_product_has_a_varying_field(kind, dataset_id, product_id):
    values = get_values(fetch_oklahoma_grid(kind, dataset_id, product_id))
    assert np.ptp(values[np.isfinite(values)]) > 1


def test_mosaic_has_a_strong_echo_beside_the_mesocyclone():
    lon, lat = STORM.get_position(TIME)
    grid = fetch_oklahoma_grid("mosaic", "conus", "composite-reflectivity")
    assert grid.get_nearest_value(lon, lat + 0.075) > 50


def test_anvil_covers_the_storm():
    assert (
        fetch_oklahoma_grid("satellite", "east", "infrared").get_nearest_value(*STORM.get_position(TIME))
        < -45
    )


def test_rotation_track_follows_the_mesocyclone():
    grid = fetch_oklahoma_grid("contour", "conus", "rotation-track-1h")
    assert grid.get_nearest_value(*STORM.get_position(TIME - timedelta(minutes=5))) > 10


def test_dryline_lies_west_of_central_oklahoma():
    atmosphere = Atmosphere(np.array([-103, -97], np.float32), np.array([[35]], np.float32), TIME)
    [[west_dewpoint_c, east_dewpoint_c]] = atmosphere.dewpoint_c
    assert east_dewpoint_c - west_dewpoint_c > 12


def test_future_frame_is_a_gap():
    frame = Frame(get_dataset("mosaic", "conus"), "composite-reflectivity", TIME + timedelta(hours=2))
    with pytest.raises(NotFoundError):
        SOURCE.fetch_grids(frame)
