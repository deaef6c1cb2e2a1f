from pydantic_settings import BaseSettings

TIGER_URL = "https://www2.census.gov/geo/tiger/TIGER2025"


class BasemapSettings(BaseSettings):
    """URL templates. A request supplies only the validated integers `z`, `x` and `y`."""

    usgs_imagery_url: str = (
        "https://basemap.nationalmap.gov/arcgis/rest/services/USGSImageryOnly/MapServer/tile/{z}/{y}/{x}"
    )
    blue_marble_url: str = (
        "https://gibs.earthdata.nasa.gov/wmts/epsg3857/best/BlueMarble_NextGeneration"
        "/default/GoogleMapsCompatible_Level8/{z}/{y}/{x}.jpeg"
    )
    tiger_states_url: str = TIGER_URL + "/STATE/tl_2025_us_state.zip"
    tiger_roads_url: str = TIGER_URL + "/PRISECROADS/tl_2025_{state_fips}_prisecroads.zip"
