import pytest
from shapely import Point

from couplet.bbox import parse_bbox
from couplet.errors import InvalidParameterError


@pytest.mark.parametrize("text", ["", "1,2,3", "a,b,c,d", "nan,0,1,1", "0,5,1,4", "-181,0,0,1", "0,0,0,1"])
def test_invalid_bbox_is_refused_by_name(text):
    with pytest.raises(InvalidParameterError, match=r"^bbox:"):
        parse_bbox(text)


def test_bbox_across_the_antimeridian_excludes_longitude_0():
    geometry = parse_bbox("170,50,-170,60").to_geometry()
    assert [geometry.intersects(Point(lon, 55)) for lon in (179, -179, 0)] == [True, True, False]


def test_center_of_a_bbox_across_the_antimeridian():
    assert parse_bbox("170,50,-160,60").get_center() == (-175, 55)
