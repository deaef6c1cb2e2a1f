import numpy as np
import pytest

from couplet.errors import DecodeError, SizeLimitError
from couplet.layers.grids.decoders import abi
from couplet.layers.grids.decoders.files import decode_first_grid
from tests.layers.grids.builders import build_abi_file

# The worked example of the GOES-R Product User Guide, volume 3.
GUIDE_POINT = (-84.690932, 33.846162)
COUNTS = [[2500, 2600], [2700, 2800]]
PLANCK_CONSTANTS = {"planck_fk1": 10803.3, "planck_fk2": 1392.74, "planck_bc1": 0.0755, "planck_bc2": 0.99975}


def test_scan_angles_are_navigated_as_in_the_user_guide():
    geometry = decode_first_grid(build_abi_file(COUNTS)).geometry
    np.testing.assert_allclose(
        np.ravel(geometry.to_lon_lat(np.zeros(1), np.zeros(1))), GUIDE_POINT, atol=1e-5
    )


def test_imagery_is_scaled_to_kelvin():
    assert decode_first_grid(build_abi_file(COUNTS)).get_nearest_value(*GUIDE_POINT) == pytest.approx(250)


def test_fill_value_has_no_value():
    assert decode_first_grid(build_abi_file([[-1, 1], [1, 1]])).get_nearest_value(*GUIDE_POINT) is None


def test_point_beyond_the_limb_has_no_value():
    assert decode_first_grid(build_abi_file(COUNTS)).get_nearest_value(100, 0) is None


def test_infrared_radiance_becomes_brightness_temperature():
    radiance_at_300_k = 10803.3 / np.expm1(1392.74 / (0.0755 + 0.99975 * 300))
    content = build_abi_file(COUNTS, "Rad", scale=radiance_at_300_k / 2500, **PLANCK_CONSTANTS)
    assert decode_first_grid(content).get_nearest_value(*GUIDE_POINT) == pytest.approx(300, abs=0.01)


def test_visible_radiance_becomes_reflectance():
    content = build_abi_file(COUNTS, "Rad", band=2, kappa0=0.002)
    assert decode_first_grid(content).get_nearest_value(*GUIDE_POINT) == pytest.approx(0.5)


def test_thinned_image_keeps_its_navigation(monkeypatch):
    content = build_abi_file(np.arange(64).reshape(8, 8))
    lon, lat = decode_first_grid(content).geometry.to_lon_lat(np.array([6]), np.array([4]))
    monkeypatch.setattr(abi, "MAX_KEPT_CELL_COUNT", 16)
    thinned = decode_first_grid(content)
    assert (thinned.geometry.row_count, thinned.get_nearest_value(lon[0], lat[0])) == (4, pytest.approx(3.8))


def test_oversized_image_is_rejected(monkeypatch):
    monkeypatch.setattr(abi, "MAX_CELL_COUNT", 3)
    with pytest.raises(SizeLimitError):
        decode_first_grid(build_abi_file(COUNTS))


def test_other_netcdf_product_is_rejected():
    with pytest.raises(DecodeError, match="ABI"):
        decode_first_grid(build_abi_file(COUNTS, "flash_energy"))


def test_truncated_file_is_rejected():
    with pytest.raises(DecodeError, match="ABI"):
        decode_first_grid(build_abi_file(COUNTS)[:2000])
