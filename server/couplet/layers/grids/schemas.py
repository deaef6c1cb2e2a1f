from typing import Literal

from pydantic import Field

from couplet.schemas import ApiModel, UtcTime

GridKind = Literal["satellite", "mosaic", "analysis", "model", "contour"]
ModelId = Literal["hrrr", "rap", "rrfs", "gfs", "ecmwf"]
GridProductId = Literal[
    "infrared",
    "visible",
    "water-vapor",
    "composite-reflectivity",
    "lowest-reflectivity",
    "precipitation-rate",
    "precipitation-1h",
    "precipitation-24h",
    "temperature",
    "dewpoint",
    "wind",
    "gust",
    "cape",
    "mucape",
    "cin",
    "helicity-1km",
    "helicity-3km",
    "shear-6km",
    "simulated-reflectivity",
    "pressure",
    "precipitation-total",
    "updraft-helicity",
    "hail-size",
    "hail-swath-1h",
    "hail-swath-24h",
    "hail-probability",
    "low-level-rotation",
    "mid-level-rotation",
    "rotation-track-1h",
    "rotation-track-24h",
]
GridUnit = Literal["dBZ", "°C", "m/s", "mm", "mm/h", "hPa", "%", "J/kg", "m²/s²", "0.001/s"]
IsolineUnit = Literal[GridUnit, "°F", "mph", "in"]
Position = tuple[float, float]
Component = Literal["value", "u", "v"]


class GridQuery(ApiModel):
    time: UtcTime | None = Field(None, description="Defaults to now.")
    since: UtcTime | None = Field(None, description="Start of a loop, at most 12 hours before `time`.")
    bbox: str | None = Field(None, description="West,south,east,north. Chooses the region or satellite.")
    product: GridProductId | None = None
    model: ModelId | None = Field(None, description="Defaults to the first model that covers `bbox`.")
    run: UtcTime | None = Field(None, description="Defaults to the newest run.")


class GridProduct(ApiModel):
    id: GridProductId
    name: str
    unit: GridUnit
    has_isolines: bool
    has_barbs: bool


class ForecastModel(ApiModel):
    id: ModelId
    name: str
    product_ids: list[GridProductId]


class GridOptions(ApiModel):
    products: list[GridProduct] = Field(description="The first is the default.")
    models: list[ForecastModel] = Field(description="Empty unless the kind is `model`.")


class GridFrame(ApiModel):
    """Each path is a root-relative template with `{z}`, `{x}` and `{y}`."""

    valid_time: UtcTime
    forecast_hour: int
    tile_path: str
    isoline_path: str | None
    u_tile_path: str | None = Field(description="Eastward component of the barbs.")
    v_tile_path: str | None = Field(description="Component of the barbs toward true north.")


class ModelRun(ApiModel):
    time: UtcTime
    is_complete: bool


class Forecast(ApiModel):
    model: ModelId
    run: ModelRun = Field(description="The run that the frames belong to.")
    runs: list[ModelRun] = Field(description="Newest first.")
    incomplete_run_time: UtcTime | None = Field(description="The incomplete run that `run` replaces.")


class ContourLevel(ApiModel):
    value: float = Field(description="In the layer's unit.")
    level: float = Field(description="The same value in `unit`, where it is a round number.")
    unit: IsolineUnit


class GridLayer(ApiModel):
    kind: GridKind
    product: GridProduct
    products: list[GridProduct]
    source_label: str
    credit: str
    unit: GridUnit
    value_table: list[float | None] = Field(
        description="256 ascending values by code. Codes 0 (no coverage) and 1 (nothing detected) are null."
    )
    barb_value_table: list[float | None] | None = Field(description="The table of u and v tiles, in m/s.")
    contour_levels: list[ContourLevel] = Field(description="The thresholds of the kind `contour`.")
    bounds: tuple[float, float, float, float] = Field(
        description="West, south, east, north. West exceeds east across the antimeridian."
    )
    max_zoom: int = Field(description="Tiles above this zoom add no detail.")
    valid_time: UtcTime = Field(description="The time of the frame for the requested `time`.")
    max_age_s: int = Field(description="How long after its valid time an observed frame may be shown.")
    frames: list[GridFrame] = Field(description="Oldest first.")
    forecast: Forecast | None


class IsolineGeometry(ApiModel):
    type: Literal["MultiLineString"] = "MultiLineString"
    coordinates: list[list[Position]]


class Isoline(ApiModel):
    type: Literal["Feature"] = "Feature"
    geometry: IsolineGeometry
    properties: ContourLevel


class IsolineCollection(ApiModel):
    type: Literal["FeatureCollection"] = "FeatureCollection"
    features: list[Isoline]
