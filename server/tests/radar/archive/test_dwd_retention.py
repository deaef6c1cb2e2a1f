from datetime import timedelta

import pytest

from couplet.radar.archive.tasks import RETAIN_SITES_TASK
from couplet.radar.national.dwd import DIRECTORIES
from couplet.radar.national.dwd_retention import MAX_VOLUME_COUNT_PER_RUN
from couplet.radar.national.settings import get_national_settings
from couplet.sources import create_upstream_sources
from dev.odim_builder import DatasetSpec, build_odim_file
from dev.radar.national_services import add_file_server


@pytest.fixture
def directory(tmp_path):
    return tmp_path / "dwd"


@pytest.fixture
def sources(http, clock, directory, monkeypatch):
    monkeypatch.setattr(get_national_settings(), "dwd_retention_directory", directory)
    return create_upstream_sources(http, clock)


@pytest.fixture
def files(upstream):
    files = {}
    add_file_server(upstream, get_national_settings().dwd_url, files.copy)
    return files


@pytest.fixture
def publish(files, radar, archive, clock):
    radar.origin = clock() - timedelta(hours=1)

    def publish_sweep(offset_s, content=None):
        start_time = radar.get_time(offset_s)
        end_time = start_time + timedelta(seconds=30)
        name = f"ras07-vol5minng01_sweeph5onem_dbzh_05-{end_time:%Y%m%d%H%M%S}00-isn-10873-hd5"
        path = f"{DIRECTORIES['REF'][0].format('isn')}/{name}"
        files[path] = content or build_odim_file(DatasetSpec(start_time=start_time, quantities=("DBZH",)))

    return publish_sweep


@pytest.fixture
def run_job(context):
    return context.task_queue.signature(RETAIN_SITES_TASK).delay


def list_retained_files(directory):
    return list(directory.rglob("*-hd5"))


def test_retained_sweep_is_served_after_dwd_has_deleted_it(
    archive, publish, files, run_job, clock, create_tier_headers
):
    publish(150)
    run_job()
    files.clear()
    clock.advance(days=29)
    archive.headers = create_tier_headers(2)
    assert archive.list_offsets(archive.load(site="deisn")) == [150]


def test_sweep_that_is_not_retained_yet_comes_from_dwd(archive, publish):
    publish(150)
    assert archive.list_offsets(archive.load(site="deisn")) == [150]


def test_sweep_is_downloaded_once(publish, run_job, upstream):
    publish(150)
    run_job()
    run_job()
    assert sum(request.url.path.endswith("-hd5") for request in upstream.requests) == 1


def test_backlog_is_spread_over_runs(publish, run_job, directory):
    for index in range(MAX_VOLUME_COUNT_PER_RUN + 1):
        publish(150 + 300 * index)
    run_job()
    first_count = len(list_retained_files(directory))
    run_job()
    assert len(list_retained_files(directory)) == first_count + 1


def test_volume_in_progress_is_left_for_a_later_run(publish, run_job, directory):
    publish(3450)
    run_job()
    assert list_retained_files(directory) == []


def test_error_page_is_not_retained(publish, run_job, directory):
    publish(150, content=b"<html>")
    publish(450)
    run_job()
    assert len(list_retained_files(directory)) == 1


@pytest.mark.parametrize(("day_count", "expected_count"), [(30, 1), (31, 0)])
def test_job_prunes_after_30_days(publish, run_job, directory, clock, day_count, expected_count):
    publish(150)
    run_job()
    clock.advance(days=day_count)
    run_job()
    assert len(list_retained_files(directory)) == expected_count
