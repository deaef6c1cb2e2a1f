import io

import mapbox_vector_tile
import pytest
from PIL import Image

from dev.sources import create_simulated_sources


@pytest.fixture
def sources(clock):
    return create_simulated_sources(clock)


def test_imagery_is_blue_over_the_gulf(client, create_tier_headers):
    response = client.get("/basemap/imagery/9/128/217", headers=create_tier_headers(2))
    red, green, blue = Image.open(io.BytesIO(response.content)).getpixel((128, 128))
    assert blue > green > red


def test_oklahoma_city_has_numbered_highways(client, create_tier_headers):
    response = client.get("/basemap/roads/9/117/202", headers=create_tier_headers(2))
    shields = mapbox_vector_tile.decode(response.content)["shield"]["features"]
    assert {"kind": "interstate", "name": "35"} in [shield["properties"] for shield in shields]
