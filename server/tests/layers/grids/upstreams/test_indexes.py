import pytest

from couplet.errors import DecodeError, NotFoundError
from couplet.layers.grids.catalog import get_dataset
from couplet.layers.grids.upstreams.indexes import FieldLocation, find_ecmwf_fields, find_noaa_fields

INDEX = b"""1:0:d=2026052018:TMP:2 mb:24 hour fcst:
2:100:d=2026052018:TMP:2 m above ground:24 hour fcst:
3.1:250:d=2026052018:UGRD:10 m above ground:24 hour fcst:
3.2:250:d=2026052018:VGRD:10 m above ground:24 hour fcst:
4:400:d=2026052018:APCP:surface:20-24 hour acc fcst:
5:500:d=2026052018:APCP:surface:0-1 day acc fcst:
"""


def test_range_ends_at_the_next_message():
    assert find_noaa_fields(INDEX, "temperature") == [FieldLocation(100, 250)]


def test_fields_of_one_message_share_its_range():
    assert find_noaa_fields(INDEX, "wind") == [FieldLocation(250, 400, 0), FieldLocation(250, 400, 1)]


def test_total_precipitation_is_the_accumulation_from_hour_zero():
    assert find_noaa_fields(INDEX, "precipitation-total") == [FieldLocation(500, None)]


@pytest.mark.parametrize(("find_fields", "index"), [(find_noaa_fields, INDEX), (find_ecmwf_fields, b"")])
def test_absent_field_is_a_gap(find_fields, index):
    with pytest.raises(NotFoundError):
        find_fields(index, "pressure")


@pytest.mark.parametrize("find_fields", [find_noaa_fields, find_ecmwf_fields])
def test_malformed_index_is_rejected(find_fields):
    with pytest.raises(DecodeError):
        find_fields(b"<html>\xff", "temperature")


@pytest.mark.parametrize(
    ("kind", "dataset_id", "name"),
    [
        ("analysis", "rtma", "analysis/rtma2p5_ru.t1100z.2dvaranl_ndfd.grb2.idx"),
        ("analysis", "rap", "models/rap.awp130pgrb.f06.idx"),
        ("model", "rap", "models/rap.awp130pgrb.f06.idx"),
        ("model", "hrrr", "models/hrrr.20260820.t00z.wrfsfcf01.grib2.idx"),
        ("model", "gfs", "models/gfs.t12z.pgrb2.1p00.f006.idx"),
        ("model", "ecmwf", "models/ifs.20261017000000-24h-oper-fc.index"),
    ],
)
def test_real_index_has_a_distinct_field_for_every_product(samples_directory, kind, dataset_id, name):
    index = (samples_directory / "layers" / name).read_bytes()
    find_fields = find_ecmwf_fields if dataset_id == "ecmwf" else find_noaa_fields
    product_ids = get_dataset(kind, dataset_id).product_ids
    assert len({find_fields(index, product_id)[0] for product_id in product_ids}) == len(product_ids)
