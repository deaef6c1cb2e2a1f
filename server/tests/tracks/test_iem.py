import httpx
import pytest

from couplet.tracks.iem import TrackArchiveSettings

HEADER = (
    "VALID,STORM_ID,NEXRAD,AZIMUTH,RANGE,TVS,MESO,POSH,POH,MAX_SIZE,"
    "VIL,MAX_DBZ,MAZ_DBZ_H,TOP,DRCT,SKNT,LAT,LON"
)
SUPERCELL = "201305202016,M0,TLX,268,22,TVS,13,80,100,2.25,62,67,12.1,41.2,270,20,35.32,-97.52"
DISTANT_NEW_CELL = "201305202020,A1,TLX,0,300,NONE,NONE,0,0,0.0,8,45,20.0,25.0,0,0,38.03,-97.28"
WINDOW = {"site": "KTLX", "since": "2013-05-20T20:00:00Z", "end": "2013-05-20T21:00:00Z"}


@pytest.fixture
def get_tracks(client, upstream, create_tier_headers):
    def serve_table(*lines):
        response = httpx.Response(200, text="\n".join(lines))
        upstream.add_handler(TrackArchiveSettings().track_archive_url, lambda _: response)
        return client.get("/tracks", params=WINDOW, headers=create_tier_headers(2))

    return serve_table


def get_first_track(response):
    return response.json()["volumes"][0]["tracks"][0]


def test_row_gives_the_attributes_of_a_cell(get_tracks):
    track = get_first_track(get_tracks(HEADER, SUPERCELL))
    assert (track["tvs"], track["mesoRank"], track["hailSizeMm"], track["topM"]) == (True, 13, 57.15, 12558)


def test_forecast_follows_the_motion(get_tracks):
    position = get_first_track(get_tracks(HEADER, SUPERCELL))["positions"][-1]
    assert (position["time"], position["lon"]) == ("2013-05-20T21:16:00Z", pytest.approx(-97.11, abs=0.01))


def test_new_cell_has_no_motion(get_tracks):
    track = get_first_track(get_tracks(HEADER, DISTANT_NEW_CELL))
    assert (track["motion"], len(track["positions"])) == (None, 1)


def test_hail_beyond_the_range_of_the_algorithm_is_unknown(get_tracks):
    assert get_first_track(get_tracks(HEADER, DISTANT_NEW_CELL))["hailProb"] is None


def test_rows_are_grouped_by_volume_without_duplicates(get_tracks):
    volumes = get_tracks(HEADER, SUPERCELL, SUPERCELL, DISTANT_NEW_CELL).json()["volumes"]
    assert [len(volume["tracks"]) for volume in volumes] == [1, 1]


def test_no_match_gives_no_volume(get_tracks):
    assert get_tracks("ERROR: no results found for your query").json()["volumes"] == []


@pytest.mark.parametrize("lines", [["<html>"], ["<html>", "<body>"]])
def test_error_page_is_not_an_empty_result(get_tracks, lines):
    assert get_tracks(*lines).json()["code"] == "invalid_upstream_data"
