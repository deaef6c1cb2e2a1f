from datetime import UTC, date, datetime

import pytest

from couplet.errors import DecodeError
from couplet.text.bulletins import decode_bulletin, merge_corrections
from couplet.text.client import decode_bulletins
from dev.text.replay import encode_bulletins
from tests.text.text_files import create_discussion, create_outlook_text

DAY = date(2026, 5, 20)
WARNING = """WFUS54 {office} 201940
TOR{office[1]}{office[2]}{office[3]}
OKC027-109-202015-

* Tornado Warning for...
  Northern Cleveland County in central Oklahoma...
  Southern Oklahoma County...

LAT...LON 3520 9770 3540 10010
      3545 9740
TIME...MOT...LOC 1940Z 245DEG 17KT 3526 9762
"""


def decode(text, text_type="discussion", day=DAY):
    return decode_bulletin(text, text_type, day, "Test")


def get_longitudes(product):
    return {lon for lon, _ in product.area_polygon[0][0]}


def test_discussion_fields_are_read():
    product = decode(create_discussion())
    assert (product.title, product.office) == ("Mesoscale Discussion 655", "Storm Prediction Center")
    assert (product.area_names, product.summary) == ("Central Oklahoma", "Severe potential, Watch likely")
    assert product.watch_probability_percent == 80


def test_packed_longitude_regains_its_leading_digit():
    assert get_longitudes(decode(create_discussion())) == {-97, -100.5}


def test_expiry_can_be_in_the_next_year():
    product = decode(create_discussion(stamp="312330", end_stamp="010115"), day=date(2025, 12, 31))
    assert product.expires == datetime(2026, 1, 1, 1, 15, tzinfo=UTC)


def test_outlook_headline_spans_lines():
    summary = decode(create_outlook_text("201630"), "outlook").summary
    assert summary == "THERE IS A SLIGHT RISK OF SEVERE THUNDERSTORMS ACROSS THE SOUTHERN PLAINS"


def test_warning_has_its_area_and_expiry():
    product = decode(WARNING.format(office="KOUN"), "tornadoWarning")
    assert get_longitudes(product) == {-97.7, -100.1, -97.4}
    assert product.area_names == "Northern Cleveland County in central Oklahoma, Southern Oklahoma County"
    assert product.expires == datetime(2026, 5, 20, 20, 15, tzinfo=UTC)


def test_guam_longitudes_are_east():
    assert min(get_longitudes(decode(WARNING.format(office="PGUM"), "tornadoWarning"))) > 0


def test_malformed_polygon_keeps_the_text():
    product = decode("ACUS11 KWNS 202035\nSWOMCD\n\nLAT...LON 35009700 35009700 35009700")
    assert product.area_polygon is None


def test_correction_replaces_the_text_and_keeps_the_issue_time():
    original = decode(create_discussion())
    correction = decode(create_discussion(stamp="202050", suffix="COR", area="Kansas"))
    (merged,) = merge_corrections([correction, original])
    assert (merged.area_names, merged.issued) == ("Kansas", original.issued)


def test_unreadable_bulletin_is_skipped_and_reported():
    batch = decode_bulletins(encode_bulletins(["noise", create_discussion()]).encode(), "discussion", DAY, "")
    assert (len(batch.items), batch.is_complete) == (1, False)


@pytest.mark.parametrize("content", [b"", b"<html>Maintenance</html>", b"noise\x03"])
def test_error_page_is_not_an_empty_list(content):
    with pytest.raises(DecodeError):
        decode_bulletins(content, "discussion", DAY, "")
