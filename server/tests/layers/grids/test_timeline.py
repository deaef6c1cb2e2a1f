import pytest


@pytest.fixture
def publish_run(buckets):
    def publish(run_hour, last_hour):
        for hour in range(last_hour + 1):
            buckets["hrrr-bdp-pds"][f"hrrr.20260520/conus/hrrr.t{run_hour}z.wrfsfcf{hour:02}.grib2.idx"] = b""

    return publish


@pytest.fixture
def request_layer(subscriber):
    return lambda **parameters: subscriber.get("/layer/model", params=parameters).json()


def test_newest_complete_run_is_the_default(publish_run, request_layer):
    publish_run(19, 18)
    publish_run(20, 18)
    forecast = request_layer()["forecast"]
    assert (forecast["run"]["time"], forecast["incompleteRunTime"]) == ("2026-05-20T20:00:00Z", None)


@pytest.mark.parametrize("parameters", [{}, {"run": "2026-05-20T20:00:00Z"}], ids=["default", "requested"])
def test_incomplete_run_falls_back_and_says_so(publish_run, request_layer, parameters):
    publish_run(19, 18)
    publish_run(20, 7)
    forecast = request_layer(**parameters)["forecast"]
    assert forecast["run"]["time"] == "2026-05-20T19:00:00Z"
    assert forecast["incompleteRunTime"] == "2026-05-20T20:00:00Z"


def test_extended_run_is_incomplete_at_hour_18(publish_run, request_layer):
    publish_run(17, 18)
    publish_run(18, 18)
    assert [run["isComplete"] for run in request_layer()["forecast"]["runs"]] == [False, True]


def test_incomplete_run_is_served_when_there_is_no_other(publish_run, request_layer):
    publish_run(20, 2)
    assert [frame["forecastHour"] for frame in request_layer()["frames"]] == [0, 1, 2]


def test_requested_run_is_served_beside_the_full_run_list(publish_run, request_layer):
    publish_run(18, 48)
    publish_run(20, 18)
    layer = request_layer(run="2026-05-20T18:00:00Z")
    assert (len(layer["frames"]), len(layer["forecast"]["runs"])) == (49, 2)


@pytest.mark.parametrize("run", ["2026-05-20T20:00:00Z", "2026-05-20T19:30:00Z"])
def test_unpublished_run_is_a_gap(publish_run, request_layer, run):
    publish_run(19, 18)
    assert request_layer(run=run)["code"] == "not_found"


def test_time_selects_the_nearest_forecast_hour(publish_run, request_layer):
    publish_run(20, 18)
    assert request_layer(time="2026-05-21T02:40:00Z")["validTime"] == "2026-05-21T03:00:00Z"


def test_time_after_the_run_is_out_of_range(publish_run, request_layer):
    publish_run(20, 18)
    assert request_layer(time="2026-05-21T15:00:00Z")["code"] == "time_out_of_range"


def test_accumulation_has_no_hour_zero(publish_run, request_layer):
    publish_run(20, 18)
    assert request_layer(product="precipitation-total")["frames"][0]["forecastHour"] == 1
