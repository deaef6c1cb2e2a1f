from pydantic_settings import BaseSettings


class GridSettings(BaseSettings):
    """Bucket URLs and key templates. `time` is a UTC datetime, and `hour` is the forecast hour."""

    goes_url: str = "https://noaa-goes{satellite}.s3.amazonaws.com"
    goes_key_prefix: str = "{product}/{time:%Y/%j/%H}/OR_{product}-M6C{band:02}_G{satellite}_s"
    mrms_url: str = "https://noaa-mrms-pds.s3.amazonaws.com"
    mrms_key: str = "{region}/{directory}/{time:%Y%m%d}/MRMS_{directory}_{time:%Y%m%d}-{clock}.grib2.gz"
    rtma_url: str = "https://noaa-rtma-pds.s3.amazonaws.com"
    rtma_keys: list[str] = ["rtma2p5.{time:%Y%m%d}/rtma2p5.t{time:%H}z.2dvaranl_ndfd.grb2_wexp"]
    hrrr_url: str = "https://noaa-hrrr-bdp-pds.s3.amazonaws.com"
    hrrr_keys: list[str] = ["hrrr.{time:%Y%m%d}/conus/hrrr.t{time:%H}z.wrfsfcf{hour:02}.grib2"]
    rap_url: str = "https://noaa-rap-pds.s3.amazonaws.com"
    rap_keys: list[str] = ["rap.{time:%Y%m%d}/rap.t{time:%H}z.awp130pgrbf{hour:02}.grib2"]
    rrfs_url: str = "https://noaa-rrfs-ops-pds.s3.amazonaws.com"
    rrfs_keys: list[str] = ["rrfs.{time:%Y%m%d/%H}/rrfs.t{time:%H}z.2dfld.3km.f{hour:03}.conus.grib2"]
    gfs_url: str = "https://noaa-gfs-bdp-pds.s3.amazonaws.com"
    gfs_keys: list[str] = ["gfs.{time:%Y%m%d/%H}/atmos/gfs.t{time:%H}z.pgrb2.0p25.f{hour:03}"]
    ecmwf_url: str = "https://ecmwf-forecasts.s3.eu-central-1.amazonaws.com"
    ecmwf_keys: list[str] = [
        "{time:%Y%m%d/%H}z/ifs/0p25/oper/{time:%Y%m%d%H}0000-{hour}h-oper-fc.grib2",
        "{time:%Y%m%d/%H}z/ifs/0p1/oper/{time:%Y%m%d%H}0000-{hour}h-oper-fc-sfc.grib2",
    ]

    def get_model_location(self, dataset_id: str) -> tuple[str, list[str]]:
        """Return the bucket URL and the key templates, in the order in which they are tried."""
        return getattr(self, f"{dataset_id}_url"), getattr(self, f"{dataset_id}_keys")
