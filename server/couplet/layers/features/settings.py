from pydantic_settings import BaseSettings


class FeatureSettings(BaseSettings):
    metar_url: str = "https://aviationweather.gov/data/cache/metars.cache.csv.gz"
    probsevere_bucket_url: str = "https://noaa-mrms-pds.s3.amazonaws.com"
    glm_bucket_url_template: str = "https://noaa-goes{satellite}.s3.amazonaws.com"
    fmi_lightning_url: str = "https://opendata.fmi.fi/wfs"
    dmi_lightning_url: str = "https://opendataapi.dmi.dk/v2/lightningdata/collections/observation/items"
