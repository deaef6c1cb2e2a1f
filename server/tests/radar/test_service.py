import pytest

from couplet.radar.level3.settings import get_level3_settings
from dev.level3_builder import ProductSpec, build_product


@pytest.fixture
def publish_level3(radar):
    objects = {}
    radar.upstream.add_bucket(get_level3_settings().bucket_url, objects.copy)

    def publish(product_id, offset_s=-120, **fields):
        time = radar.get_time(offset_s)
        key = f"TLX_{product_id}_{time:%Y_%m_%d_%H_%M_%S}"
        objects[key] = build_product(ProductSpec(volume_time=time, **fields))

    return publish


def list_level3_urls(radar):
    return radar.list_requested_urls(get_level3_settings().bucket_url)


def test_products_add_those_that_level2_lacks(radar, publish_level3):
    radar.add_chunks(5, -120)
    publish_level3("N0K")
    publish_level3("N1K", tilt_deg=1.3)
    publish_level3("DVL")
    tilts = {product["code"]: product["tilts"] for product in radar.request("/products").json()}
    assert (tilts["REF"], tilts["KDP"], tilts["VIL"]) == ([0.5, 1.5, 2.4], [0.5, 1.3], [])


def test_level2_products_are_listed_while_level3_fails(radar):
    radar.add_chunks(5, -120)
    assert len(radar.request("/products").json()) == 7


def test_level2_loop_causes_no_level3_request(radar, publish_level3):
    radar.add_chunks(5, -120)
    radar.get_loop_offsets()
    radar.run_worker()
    assert list_level3_urls(radar) == []


def test_product_list_does_not_start_level3_polling(radar, publish_level3):
    radar.add_chunks(5, -120)
    publish_level3("N0K")
    radar.request("/products")
    radar.upstream.requests.clear()
    radar.run_worker(elapsed_s=100)
    assert list_level3_urls(radar) == []


def test_level3_serves_reflectivity_when_no_provider_has_level2(radar, publish_level3):
    publish_level3("N0B")
    assert radar.request().json()["providerId"] == "noaa-level3"


def test_level3_tilts_of_one_volume_are_different_frames(radar, publish_level3):
    publish_level3("N0B")
    publish_level3("N1B", tilt_deg=1.3)
    assert [radar.request(tilt=tilt).json()["tilt"] for tilt in (0.5, 1.3)] == [0.5, 1.3]


def test_moments_of_a_level3_frame_stay_at_its_tilt(radar, publish_level3):
    publish_level3("N0B")
    publish_level3("N1B", tilt_deg=1.3)
    time = radar.request().json()["scanTime"]
    assert [scan["tilt"] for scan in radar.request("/scan/moments", time=time, tilt=1.3).json()] == [1.3]


def test_profile_has_the_sweep_of_each_tilt_that_is_nearest_in_time(radar):
    radar.add_chunks(4, -240)
    radar.add_chunks(5, -120, chunk_count=7)
    scans = radar.request("/scan/profile", time=radar.get_time(-120).isoformat()).json()
    assert [(scan["tilt"], radar.get_offset(scan)) for scan in scans] == [
        (0.5, -120),
        (1.5, -80),
        (2.4, -140),
    ]


def test_profile_far_from_any_frame_is_404(radar):
    radar.add_chunks(5, -120)
    assert radar.request("/scan/profile", time=radar.get_time(-3600).isoformat()).status_code == 404
