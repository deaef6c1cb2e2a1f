import pytest

from couplet.bbox import BoundingBox
from couplet.errors import InvalidParameterError
from couplet.layers.errors import OutOfCoverageError
from couplet.layers.grids.catalog import get_datasets, select_dataset


def select_label(kind, product_id, lon, lat, model=None):
    bbox = BoundingBox((lon + 178) % 360 - 180, lat - 2, (lon + 182) % 360 - 180, lat + 2)
    return select_dataset(get_datasets(kind, model), product_id, bbox).label


@pytest.mark.parametrize(
    ("lon", "lat", "expected"),
    [
        (-97, 35, "GOES-East"),
        (-66, 18, "GOES-East"),
        (-122, 47, "GOES-West"),
        (-157, 21, "GOES-West"),
        (-150, 61, "GOES-West full disk"),
        (180, 52, "GOES-West full disk"),
        (-97, 56, "GOES-East full disk"),
    ],
)
def test_satellite_is_chosen_by_position(lon, lat, expected):
    assert select_label("satellite", "infrared", lon, lat) == expected


@pytest.mark.parametrize(
    ("lon", "lat", "expected"),
    [
        (-81.7, 24.6, "MRMS"),
        (-150, 61, "MRMS Alaska"),
        (-157, 21, "MRMS Hawaii"),
        (144.8, 13.5, "MRMS Guam"),
        (-66, 18, "MRMS Caribbean"),
        (-131, 40, "MRMS"),
    ],
)
def test_mosaic_region_is_chosen_by_position(lon, lat, expected):
    assert select_label("mosaic", "composite-reflectivity", lon, lat) == expected


@pytest.mark.parametrize(("product_id", "expected"), [("gust", "RTMA"), ("cape", "RAP analysis")])
def test_analysis_is_labelled_with_its_source(product_id, expected):
    assert select_label("analysis", product_id, -97, 35) == expected


def test_default_model_covers_the_area():
    assert select_label("model", "temperature", 10, 50) == "GFS"


@pytest.mark.parametrize(
    "arguments",
    [
        ("satellite", "infrared", 144.8, 13.5),
        ("mosaic", "precipitation-rate", 10, 50),
        ("contour", "rotation-track-1h", -150, 61),
        ("model", "temperature", 10, 50, "hrrr"),
    ],
)
def test_area_without_a_source_is_out_of_coverage(arguments):
    with pytest.raises(OutOfCoverageError):
        select_label(*arguments)


def test_product_that_the_model_lacks_is_rejected():
    with pytest.raises(InvalidParameterError, match="product"):
        select_label("model", "updraft-helicity", -97, 35, "gfs")
