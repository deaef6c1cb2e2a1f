from datetime import timedelta

import pytest

from couplet.radar.national.settings import get_national_settings
from dev.odim_builder import DatasetSpec, build_odim_file
from dev.radar.national_services import add_dmi_service

FILE_NAME_FORMATS = {"fikor": "%Y/%m/%d/fikor/%Y%m%d%H%M_fikor_PVOL.h5", "dksin": "dksin_%Y%m%d%H%M.vol.h5"}

pytestmark = pytest.mark.parametrize("site_id", FILE_NAME_FORMATS)


@pytest.fixture
def publish_volumes(radar, archive, upstream, clock, site_id):
    """The origin is ten minutes before midnight, 20 days ago."""
    radar.origin = (clock() - timedelta(days=20)).replace(hour=23, minute=50, second=0, microsecond=0)
    files = {}
    upstream.add_bucket(get_national_settings().fmi_url, files.copy)
    add_dmi_service(upstream, files.copy)

    def publish(*offsets_s, content=None):
        for time in map(radar.get_time, offsets_s):
            name = time.strftime(FILE_NAME_FORMATS[site_id])
            files[name] = content or build_odim_file(DatasetSpec(start_time=time, quantities=("DBZH",)))

    return publish


def test_window_across_midnight_has_the_volumes_of_both_days(archive, publish_volumes, site_id):
    publish_volumes(-600, 300, 600, 900, 2400)
    assert archive.list_offsets(archive.load(site=site_id)) == [900, 600, 300]


def test_unreadable_volume_is_skipped(archive, publish_volumes, site_id):
    publish_volumes(300, 1200)
    publish_volumes(900, content=b"not HDF5")
    assert archive.list_offsets(archive.load(site=site_id)) == [1200, 300]
