import re
from datetime import UTC, datetime, timedelta
from pathlib import Path

import httpx

from couplet.clock import Clock
from couplet.layers.features.settings import FeatureSettings
from dev.fake_upstream import FakeUpstream

METAR_SAMPLE_TIME = datetime(2026, 10, 13, tzinfo=UTC)
METAR_SAMPLE_LIFETIME = timedelta(hours=1)
GLM_NAME_PATTERN = re.compile(r"_G(?P<satellite>\d\d)_s(?P<year>\d{4})(?P<day>\d{3})(?P<hour>\d\d)")


def add_glm_samples(upstream: FakeUpstream, directory: Path, url_template: str) -> None:
    buckets: dict[int, dict[str, Path]] = {satellite: {} for satellite in range(16, 20)}
    for path in directory.glob("*.nc"):
        if match := GLM_NAME_PATTERN.search(path.name):
            key = f"GLM-L2-LCFA/{match['year']}/{match['day']}/{match['hour']}/{path.name}"
            buckets[int(match["satellite"])][key] = path
    for satellite, objects in buckets.items():
        upstream.add_bucket(url_template.format(satellite=satellite), objects.copy)


def add_feature_samples(upstream: FakeUpstream, samples_directory: Path, clock: Clock) -> None:
    settings = FeatureSettings()
    directory = samples_directory / "layers"

    def serve_metars(_: httpx.Request) -> httpx.Response:
        if not METAR_SAMPLE_TIME <= clock() < METAR_SAMPLE_TIME + METAR_SAMPLE_LIFETIME:
            return httpx.Response(404)
        return httpx.Response(
            200, content=(directory / "observations/metars.cache.2026-10-13.csv.gz").read_bytes()
        )

    storm_files = {
        f"ProbSevere/{path.name.split('_')[2]}/{path.name}": path
        for path in directory.glob("probsevere/*.json")
    }
    upstream.add_handler(settings.metar_url, serve_metars)
    upstream.add_bucket(settings.probsevere_bucket_url, storm_files.copy)
    add_glm_samples(upstream, directory / "lightning", settings.glm_bucket_url_template)
    # There is no sample of either ground network, which the app shows as a gap.
    for url in (settings.fmi_lightning_url, settings.dmi_lightning_url):
        upstream.add_handler(url, lambda _: httpx.Response(404))
