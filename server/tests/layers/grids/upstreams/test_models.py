import json

import numpy as np
import pytest

from tests.layers.grids.builders import build_indexed_file, build_lat_lon_message, request_value

TEMPERATURE = build_lat_lon_message(np.full((2, 2), 298.15))
FIELDS = {
    "UGRD:10 m above ground:anl": build_lat_lon_message(np.full((2, 2), -3), parameter=(0, 2, 2)),
    "TMP:2 m above ground:anl": TEMPERATURE,
    "CAPE:surface:anl": build_lat_lon_message(np.full((2, 2), 2500), parameter=(0, 7, 6)),
    "VGRD:10 m above ground:anl": build_lat_lon_message(np.full((2, 2), 4), parameter=(0, 2, 3)),
}
RTMA_KEY = "rtma2p5.20260520/rtma2p5.t20z.2dvaranl_ndfd.grb2_wexp"


def request_layer_value(client, url, path_name="tilePath", table_name="valueTable"):
    layer = client.get(url).raise_for_status().json()
    return request_value(client, layer["frames"][-1][path_name], layer[table_name], -98, 36)


@pytest.mark.parametrize(
    ("query", "bucket", "key"),
    [
        ("analysis?", "rtma-pds", RTMA_KEY),
        ("model?model=hrrr&", "hrrr-bdp-pds", "hrrr.20260520/conus/hrrr.t19z.wrfsfcf18.grib2"),
        ("model?model=rap&", "rap-pds", "rap.20260520/rap.t19z.awp130pgrbf21.grib2"),
        ("model?model=rrfs&", "rrfs-ops-pds", "rrfs.20260520/18/rrfs.t18z.2dfld.3km.f084.conus.grib2"),
        ("model?model=gfs&", "gfs-bdp-pds", "gfs.20260520/12/atmos/gfs.t12z.pgrb2.0p25.f384"),
    ],
)
def test_each_noaa_source_is_read_from_its_key(subscriber, buckets, query, bucket, key):
    buckets[bucket].update(build_indexed_file(key, FIELDS))
    assert request_layer_value(subscriber, f"/layer/{query}product=temperature") == 25


@pytest.mark.parametrize(
    "name", ["0p25/oper/20260520120000-240h-oper-fc", "0p1/oper/20260520120000-240h-oper-fc-sfc"]
)
def test_ecmwf_is_read_at_either_resolution(subscriber, buckets, name):
    entry = {"param": "2t", "levtype": "sfc", "_offset": 5, "_length": len(TEMPERATURE)}
    buckets["ecmwf"][f"20260520/12z/ifs/{name}.index"] = json.dumps(entry).encode()
    buckets["ecmwf"][f"20260520/12z/ifs/{name}.grib2"] = b"other" + TEMPERATURE + b"fields"
    assert request_layer_value(subscriber, "/layer/model?model=ecmwf") == 25


def test_only_the_bytes_of_the_field_are_requested(subscriber, buckets, upstream):
    buckets["rtma-pds"].update(build_indexed_file(RTMA_KEY, FIELDS))
    subscriber.get("/layer/analysis")
    start = len(FIELDS["UGRD:10 m above ground:anl"])
    ranges = [
        request.headers.get("Range") for request in upstream.requests if request.url.path.endswith("wexp")
    ]
    assert ranges == [f"bytes={start}-{start + len(TEMPERATURE) - 1}"]


def test_rap_analysis_uses_only_hour_zero(subscriber, buckets):
    for key in ("rap.t19z.awp130pgrbf00.grib2", "rap.t20z.awp130pgrbf01.grib2"):
        buckets["rap-pds"].update(build_indexed_file(f"rap.20260520/{key}", FIELDS))
    assert subscriber.get("/layer/analysis?product=cape").json()["validTime"] == "2026-05-20T19:00:00Z"


def test_barbs_of_a_scalar_product_are_the_wind_of_the_same_file(subscriber, buckets):
    buckets["rap-pds"].update(build_indexed_file("rap.20260520/rap.t20z.awp130pgrbf00.grib2", FIELDS))
    components = [
        request_layer_value(subscriber, "/layer/analysis?product=cape", path_name, "barbValueTable")
        for path_name in ("uTilePath", "vTilePath")
    ]
    assert components == [-3, 4]
