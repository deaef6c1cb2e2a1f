"""Which products exist for which area. A dataset is one upstream grid of one layer kind."""

from collections.abc import Callable
from dataclasses import dataclass
from datetime import UTC, datetime, timedelta

from couplet.bbox import BoundingBox
from couplet.layers.grids.schemas import GridKind, GridProductId, ModelId

MAX_ZOOM = 7
# GOES-West's Pacific sector ends near 108 W, so the two sectors meet west of the satellites' midpoint.
GOES_BOUNDARY_LON = -112


@dataclass(frozen=True)
class RunSchedule:
    interval_h: int
    # The last forecast hour of the run that starts at the given UTC hour.
    get_last_hour: Callable[[int], int]


@dataclass(frozen=True)
class Dataset:
    kind: GridKind
    id: str
    label: str
    credit: str
    bounds: BoundingBox
    product_ids: tuple[GridProductId, ...]
    max_age: timedelta
    max_zoom: int = MAX_ZOOM
    # The area for which the dataset is chosen, where that is smaller than `bounds`.
    preferred_bounds: BoundingBox | None = None
    schedule: RunSchedule | None = None


GLOBAL_BOUNDS = BoundingBox(-180, -90, 180, 90)
HRRR_BOUNDS = BoundingBox(-134.1, 21.1, -60.9, 52.7)
RAP_BOUNDS = BoundingBox(-139.9, 16.2, -57.3, 58.4)
RTMA_BOUNDS = BoundingBox(-138.4, 19.2, -59, 57.1)
MRMS_REGIONS = {
    "conus": ("MRMS", BoundingBox(-130, 20, -60, 55)),
    "alaska": ("MRMS Alaska", BoundingBox(-176, 50, -126, 72)),
    "hawaii": ("MRMS Hawaii", BoundingBox(-164, 15, -151, 26)),
    "guam": ("MRMS Guam", BoundingBox(140, 9, 150, 18)),
    "carib": ("MRMS Caribbean", BoundingBox(-90, 10, -60, 25)),
}

SATELLITE_PRODUCTS: tuple[GridProductId, ...] = ("infrared", "visible", "water-vapor")
MOSAIC_PRODUCTS: tuple[GridProductId, ...] = (
    "composite-reflectivity",
    "lowest-reflectivity",
    "precipitation-rate",
    "precipitation-1h",
    "precipitation-24h",
)
HAIL_PRODUCTS: tuple[GridProductId, ...] = (
    "hail-size",
    "hail-swath-1h",
    "hail-swath-24h",
    "hail-probability",
)
ROTATION_PRODUCTS: tuple[GridProductId, ...] = (
    "low-level-rotation",
    "mid-level-rotation",
    "rotation-track-1h",
    "rotation-track-24h",
)
SURFACE_PRODUCTS: tuple[GridProductId, ...] = ("temperature", "dewpoint", "wind")
RAP_ANALYSIS_PRODUCTS: tuple[GridProductId, ...] = (
    "cape",
    "cin",
    "helicity-1km",
    "helicity-3km",
    "shear-6km",
)
FORECAST_PRODUCTS: tuple[GridProductId, ...] = (*SURFACE_PRODUCTS, "pressure", "precipitation-total")
NCEP_PRODUCTS: tuple[GridProductId, ...] = ("simulated-reflectivity", *FORECAST_PRODUCTS, "cape")
STORM_SCALE_PRODUCTS: tuple[GridProductId, ...] = (*NCEP_PRODUCTS, "updraft-helicity")


def create_satellite(dataset_id: str, label: str, bounds: BoundingBox, preferred: BoundingBox) -> Dataset:
    max_age = timedelta(minutes=40)
    return Dataset(
        "satellite",
        dataset_id,
        label,
        "NOAA NESDIS",
        bounds,
        SATELLITE_PRODUCTS,
        max_age,
        MAX_ZOOM,
        preferred,
    )


def create_mrms_datasets(region: str, label: str, bounds: BoundingBox) -> list[Dataset]:
    contour_products = HAIL_PRODUCTS if region == "alaska" else HAIL_PRODUCTS + ROTATION_PRODUCTS
    max_age = timedelta(minutes=15)
    return [
        Dataset("mosaic", region, label, "NOAA NSSL", bounds, MOSAIC_PRODUCTS, max_age),
        Dataset("contour", region, label, "NOAA NSSL", bounds, contour_products, max_age),
    ]


def create_analysis(
    dataset_id: str, label: str, bounds: BoundingBox, product_ids: tuple[GridProductId, ...], max_zoom: int
) -> Dataset:
    return Dataset(
        "analysis", dataset_id, label, "NOAA NCEP", bounds, product_ids, timedelta(hours=3), max_zoom
    )


def create_model(
    model: ModelId,
    bounds: BoundingBox,
    product_ids: tuple[GridProductId, ...],
    max_zoom: int,
    schedule: RunSchedule,
    credit: str = "NOAA NCEP",
) -> Dataset:
    return Dataset(
        "model", model, model.upper(), credit, bounds, product_ids, timedelta(), max_zoom, schedule=schedule
    )


MODELS: dict[ModelId, Dataset] = {
    "hrrr": create_model(
        "hrrr", HRRR_BOUNDS, STORM_SCALE_PRODUCTS, 6, RunSchedule(1, lambda hour: 18 if hour % 6 else 48)
    ),
    "rap": create_model(
        "rap", RAP_BOUNDS, NCEP_PRODUCTS, 5, RunSchedule(1, lambda hour: 51 if hour % 6 == 3 else 21)
    ),
    "rrfs": create_model(
        "rrfs", HRRR_BOUNDS, STORM_SCALE_PRODUCTS, 6, RunSchedule(3, lambda hour: 18 if hour % 6 else 84)
    ),
    "gfs": create_model("gfs", GLOBAL_BOUNDS, NCEP_PRODUCTS, 4, RunSchedule(6, lambda _: 384)),
    "ecmwf": create_model(
        "ecmwf",
        GLOBAL_BOUNDS,
        (*FORECAST_PRODUCTS, "mucape"),
        4,
        RunSchedule(6, lambda hour: 90 if hour % 12 else 240),
        credit="ECMWF, CC BY 4.0",
    ),
}

# In order of preference within a kind.
DATASETS = [
    create_satellite(
        "east", "GOES-East", BoundingBox(-135, 14, -52, 57), BoundingBox(GOES_BOUNDARY_LON, 17, -63, 50)
    ),
    create_satellite(
        "west", "GOES-West", BoundingBox(175, 14, -89, 54), BoundingBox(-161, 17, GOES_BOUNDARY_LON, 50)
    ),
    create_satellite(
        "east-disk",
        "GOES-East full disk",
        BoundingBox(-156, -81, 6, 81),
        BoundingBox(GOES_BOUNDARY_LON, -70, -10, 70),
    ),
    create_satellite(
        "west-disk",
        "GOES-West full disk",
        BoundingBox(142, -81, -56, 81),
        BoundingBox(160, -70, GOES_BOUNDARY_LON, 72),
    ),
    *(dataset for region, area in MRMS_REGIONS.items() for dataset in create_mrms_datasets(region, *area)),
    create_analysis("rtma", "RTMA", RTMA_BOUNDS, (*SURFACE_PRODUCTS, "gust"), 6),
    create_analysis("rap", "RAP analysis", RAP_BOUNDS, RAP_ANALYSIS_PRODUCTS, 5),
    *MODELS.values(),
]

CONTOUR_ARCHIVE_LENGTH = timedelta(days=30)
# The first dates from which the buckets hold the keys that the sources read.
ARCHIVE_STARTS: dict[GridKind, datetime] = {
    "satellite": datetime(2019, 4, 3, tzinfo=UTC),
    "mosaic": datetime(2020, 10, 14, tzinfo=UTC),
    "analysis": datetime(2021, 3, 23, tzinfo=UTC),
    "model": datetime(2021, 3, 23, tzinfo=UTC),
}


def get_archive_start(kind: GridKind, now: datetime) -> datetime:
    return now - CONTOUR_ARCHIVE_LENGTH if kind == "contour" else ARCHIVE_STARTS[kind]
