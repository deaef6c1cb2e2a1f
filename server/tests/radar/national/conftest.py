from types import SimpleNamespace

import pytest

from couplet.cache.disk import DiskCache
from couplet.radar.national.providers import create_national_providers
from couplet.radar.provider import MAX_DATA_AGE


@pytest.fixture
def open_feed(http, clock, tmp_path):
    providers = {provider.id: provider for provider in create_national_providers(http, clock)}
    downloads = DiskCache(tmp_path, 2**30, MAX_DATA_AGE)
    return lambda provider_id, site_id: providers[provider_id].open_feed(
        SimpleNamespace(id=site_id), downloads
    )
