import pytest

from tests.layers.grids.builders import build_abi_file, request_value

CONTENT = build_abi_file([[2500, 2500], [2500, 2500]])


def publish_scan(buckets, product, band, satellite, stamp="20261402056"):
    name = f"OR_{product}-M6C{band:02}_G{satellite}_s{stamp}173_e{stamp}557_c{stamp}599.nc"
    buckets[f"goes{satellite}"][f"{product}/{stamp[:4]}/{stamp[4:7]}/{stamp[7:9]}/{name}"] = CONTENT


@pytest.mark.parametrize(
    ("query", "scan"),
    [
        ("product=infrared", ("ABI-L2-CMIPC", 13, 19)),
        ("product=visible", ("ABI-L2-CMIPC", 2, 19)),
        ("product=water-vapor&bbox=-125,40,-120,45", ("ABI-L2-CMIPC", 9, 18)),
        ("product=visible&bbox=-155,58,-145,64", ("ABI-L2-CMIPF", 1, 18)),
        ("product=infrared", ("ABI-L1b-RadC", 13, 19)),
    ],
)
def test_scan_is_found_under_its_key(subscriber, buckets, query, scan):
    publish_scan(buckets, *scan)
    assert subscriber.get(f"/layer/satellite?{query}").json()["validTime"] == "2026-05-20T20:56:17Z"


def test_archive_uses_the_satellite_of_that_date(subscriber, buckets):
    publish_scan(buckets, "ABI-L2-CMIPC", 13, 16, "20240012056")
    assert subscriber.get("/layer/satellite?time=2024-01-01T21:00:00Z").status_code == 200


def test_tile_holds_brightness_temperature_in_celsius(subscriber, buckets):
    publish_scan(buckets, "ABI-L2-CMIPC", 13, 19)
    layer = subscriber.get("/layer/satellite").json()
    assert (
        request_value(subscriber, layer["frames"][0]["tilePath"], layer["valueTable"], -84.68, 33.84) == -23
    )
