import pytest

from couplet.alerts.nws.hazards import parse_hazards
from couplet.alerts.schemas import Hazards


@pytest.mark.parametrize(
    ("tags", "expected"),
    [
        ({"maxHailSize": "2.75"}, Hazards(hail_in=2.75)),
        ({"maxHailSize": "Up to .75"}, Hazards(hail_in=0.75, is_hail_upper_bound=True)),
        ({"maxWindGust": "60 MPH"}, Hazards(wind_mph=60)),
        ({"maxWindGust": "Up to 50 MPH"}, Hazards(wind_mph=50, is_wind_upper_bound=True)),
        ({"maxWindGust": ">34KTS"}, Hazards(wind_mph=39)),
        ({"tornadoDetection": "POSSIBLE"}, Hazards(tornado="POSSIBLE")),
        ({"thunderstormDamageThreat": "DESTRUCTIVE"}, Hazards(damage_threat="DESTRUCTIVE")),
        ({"maxHailSize": "large", "eventMotionDescription": "soon...storm...260DEG...48KT..."}, Hazards()),
    ],
)
def test_tags_become_hazards(tags, expected):
    assert parse_hazards(tags, is_east_longitude=False) == expected


def test_motion_points_toward_the_destination_and_lists_lon_first():
    description = "2026-09-02T07:41:00-00:00...storm...260DEG...48KT...44.35,-91.37 44.17,-91.24"

    motion = parse_hazards({"eventMotionDescription": description}, is_east_longitude=False).motion

    assert (motion.heading_deg, motion.speed_mps) == (80, 24.7)
    assert motion.positions == [(-91.37, 44.35), (-91.24, 44.17)]
