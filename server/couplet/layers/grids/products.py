from dataclasses import dataclass
from datetime import timedelta

from couplet.layers.grids import levels
from couplet.layers.grids import value_tables as tables
from couplet.layers.grids.schemas import ContourLevel, GridProductId


@dataclass(frozen=True)
class Product:
    name: str
    table: tables.ValueTable
    levels: tuple[ContourLevel, ...] = ()
    # Resampling keeps the maximum cell. Other products are averaged and interpolated.
    keeps_maxima: bool = False
    # The source gives u and v, and the value is their magnitude.
    is_vector: bool = False
    # The product covers the time before its forecast hour, so it has no hour 0.
    is_interval: bool = False
    # Added to the dataset's `max_age` for a product that is published late or seldom.
    extra_age: timedelta = timedelta()


def create_hail_product(name: str, extra_age: timedelta = timedelta()) -> Product:
    return Product(name, tables.HAIL_SIZE, levels.HAIL_SIZE, keeps_maxima=True, extra_age=extra_age)


def create_rotation_product(name: str, extra_age: timedelta = timedelta()) -> Product:
    return Product(
        name, tables.AZIMUTHAL_SHEAR, levels.AZIMUTHAL_SHEAR, keeps_maxima=True, extra_age=extra_age
    )


PRODUCTS: dict[GridProductId, Product] = {
    "infrared": Product("Clean infrared", tables.BRIGHTNESS_TEMPERATURE),
    "visible": Product("Visible", tables.REFLECTANCE),
    "water-vapor": Product("Water vapor", tables.BRIGHTNESS_TEMPERATURE),
    "composite-reflectivity": Product("Composite reflectivity", tables.REFLECTIVITY, keeps_maxima=True),
    "lowest-reflectivity": Product("Lowest-altitude reflectivity", tables.REFLECTIVITY, keeps_maxima=True),
    "precipitation-rate": Product("Precipitation rate", tables.PRECIPITATION_RATE, keeps_maxima=True),
    "precipitation-1h": Product("1-hour precipitation", tables.MEASURED_PRECIPITATION, keeps_maxima=True),
    "precipitation-24h": Product(
        "24-hour precipitation",
        tables.MEASURED_PRECIPITATION,
        keeps_maxima=True,
        extra_age=timedelta(hours=3),
    ),
    "simulated-reflectivity": Product(
        "Simulated reflectivity", tables.SIMULATED_REFLECTIVITY, keeps_maxima=True
    ),
    "temperature": Product("Temperature", tables.TEMPERATURE, levels.TEMPERATURE),
    "dewpoint": Product("Dewpoint", tables.TEMPERATURE, levels.TEMPERATURE),
    "wind": Product("Wind", tables.SPEED, levels.SPEED, is_vector=True),
    "gust": Product("Wind gust", tables.SPEED, levels.SPEED),
    "pressure": Product("Sea-level pressure", tables.PRESSURE, levels.PRESSURE),
    "precipitation-total": Product(
        "Total precipitation", tables.FORECAST_PRECIPITATION, levels.PRECIPITATION, is_interval=True
    ),
    "cape": Product("Surface-based CAPE", tables.CAPE, levels.CAPE),
    "mucape": Product("Most-unstable CAPE", tables.CAPE, levels.CAPE),
    "cin": Product("Surface-based CIN", tables.CIN, levels.CIN),
    "helicity-1km": Product("0\N{EN DASH}1 km helicity", tables.HELICITY, levels.HELICITY),
    "helicity-3km": Product("0\N{EN DASH}3 km helicity", tables.HELICITY, levels.HELICITY),
    "shear-6km": Product("0\N{EN DASH}6 km shear", tables.SPEED, levels.SPEED, is_vector=True),
    "updraft-helicity": Product(
        "2\N{EN DASH}5 km updraft helicity", tables.UPDRAFT_HELICITY, keeps_maxima=True, is_interval=True
    ),
    "hail-size": create_hail_product("Hail size"),
    "hail-swath-1h": create_hail_product("1-hour hail swath"),
    "hail-swath-24h": create_hail_product("24-hour hail swath", timedelta(hours=1)),
    "hail-probability": Product(
        "Severe hail probability", tables.PROBABILITY, levels.HAIL_PROBABILITY, keeps_maxima=True
    ),
    "low-level-rotation": create_rotation_product("0\N{EN DASH}2 km azimuthal shear"),
    "mid-level-rotation": create_rotation_product("3\N{EN DASH}6 km azimuthal shear"),
    "rotation-track-1h": create_rotation_product("1-hour rotation track"),
    "rotation-track-24h": create_rotation_product("24-hour rotation track", timedelta(hours=1)),
}
