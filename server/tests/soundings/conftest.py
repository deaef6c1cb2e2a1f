import json

import pytest

from couplet.soundings.iem import decode_launch

FIELDS = ("pres", "hght", "tmpc", "dwpc", "drct", "sknt")
SUPERCELL_ROWS = [
    (970, 350, 28, 21, 160, 15),
    (925, 770, 24, 15, 180, 30),
    (850, 1510, 20, 8, 205, 35),
    (780, 2250, 15, 0, 220, 38),
    (700, 3150, 8, -5, 230, 40),
    (600, 4400, -2, -15, 235, 45),
    (500, 5830, -12, -25, 240, 50),
    (400, 7500, -24, -38, 245, 60),
    (300, 9540, -40, -52, 250, 70),
    (250, 10760, -49, -60, 250, 80),
    (200, 12200, -57, -68, 250, 85),
    (150, 14020, -57, -73, 255, 60),
    (100, 16550, -62, -80, 255, 30),
]


@pytest.fixture
def levels():
    """A complete supercell profile as IEM levels, for a test to damage."""
    return [dict(zip(FIELDS, row, strict=True)) for row in SUPERCELL_ROWS]


@pytest.fixture
def encode_response():
    def encode(levels, time="2026-05-20T12:00:00Z"):
        return json.dumps({"profiles": [{"station": "KOUN", "valid": time, "profile": levels}]}).encode()

    return encode


@pytest.fixture
def create_launch(encode_response):
    return lambda levels: decode_launch(encode_response(levels))
