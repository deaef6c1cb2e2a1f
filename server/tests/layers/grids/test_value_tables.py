import numpy as np
import pytest

from couplet.layers.grids.products import PRODUCTS
from couplet.layers.grids.value_tables import REFLECTIVITY, SIMULATED_REFLECTIVITY, VECTOR_COMPONENT

TABLES = {product.table for product in PRODUCTS.values()} | {VECTOR_COMPONENT}


def test_every_table_has_254_ascending_values():
    assert all(len(table.values) == 254 and (np.diff(table.values) > 0).all() for table in TABLES)


def test_rounding_error_is_at_most_half_a_step():
    for table in TABLES:
        values = np.linspace(max(table.values[0], table.detection_limit + 0.01), table.values[-1], 1999)
        errors = np.abs(table.decode(np.rint(table.encode(values))) - values)
        assert (errors <= [table.get_step(value) / 2 + 1e-9 for value in values]).all()


@pytest.mark.parametrize(
    ("product_id", "lowest", "highest"),
    [
        ("temperature", -89, 57),
        ("infrared", -100, 70),
        ("pressure", 870, 1084),
        ("hail-size", 1, 254),
        ("precipitation-24h", 0.1, 1300),
        ("cape", 0, 10_000),
        ("wind", 0, 100),
        ("hail-probability", 1, 100),
        ("low-level-rotation", -60, 150),
    ],
)
def test_table_spans_the_physical_extremes(product_id, lowest, highest):
    values = PRODUCTS[product_id].table.values
    assert values[0] <= lowest and highest <= values[-1]


def test_no_coverage_and_no_echo_have_their_own_codes():
    assert REFLECTIVITY.encode(np.array([np.nan, -np.inf, -32])).tolist() == [0, 1, 2]


def test_reflectivity_floor_of_a_model_is_no_echo():
    assert SIMULATED_REFLECTIVITY.encode(np.array([-20.0, -10.0])).tolist() == [1, 1]
