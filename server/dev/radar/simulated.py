"""A radar feed that needs no network: every site scans the storms of `dev.storms` on a fixed schedule."""

import zlib
from collections.abc import Iterator
from dataclasses import dataclass, replace
from datetime import UTC, datetime, timedelta

from couplet.clock import Clock
from couplet.radar.data_plan.service import DATA_PLAN_PROVIDER_ID, DataPlanService, connect_data_plan
from couplet.radar.provider import CutEntry, PollResult, RadarProvider, VolumeEntry
from couplet.radar.schemas import ProductCode, RadarSite
from couplet.radar.sites import get_bundled_sites
from couplet.radar.sources import BASE_FEED_ID, DERIVED_FEED_ID, RadarSources, create_archives
from couplet.radar.sweep import Sweep
from couplet.upstream.http import create_http_client
from dev.fake_upstream import FakeUpstream
from dev.radar.canvas import SCALES
from dev.radar.data_plan import URL_TEMPLATE, add_data_plan
from dev.radar.derived import render_derived_sweep
from dev.radar.patterns import DERIVED_PATTERNS, GEOMETRIES, PATTERNS, Pattern
from dev.radar.rendering import render_sweep
from dev.storms import EPOCH

VOLUME_DURATION = timedelta(minutes=5)
# The real radars were upgraded from 2011 to 2013.
DUAL_POLARIZATION_START_TIME = datetime(2012, 1, 1, tzinfo=UTC)
DUAL_POLARIZATION_PRODUCT_CODES = {"ZDR", "CC", "PHI", "KDP", "HCA", "HHC"}


@dataclass(frozen=True)
class SimulatedFeed:
    site: RadarSite
    get_time: Clock
    pattern: Pattern

    def poll_cuts(self, cursor: str) -> PollResult:
        end_number = self._get_cut_number(self.get_time())
        volume_number = (end_number - 1) // len(self.pattern)
        start_number = int(cursor) if cursor else volume_number * len(self.pattern)
        cuts = [self._create_cut(number) for number in range(start_number, end_number)]
        return PollResult(cuts, str(end_number), None if cursor else cuts[0].start_time)

    def list_volumes(self, start_time: datetime, end_time: datetime) -> Iterator[VolumeEntry]:
        number = self._get_cut_number(end_time) // len(self.pattern) * len(self.pattern)
        while (time := self._get_start_time(number)) >= start_time:
            if time < end_time:
                yield VolumeEntry(time, str(number))
            number -= len(self.pattern)

    def list_cuts(self, volume: VolumeEntry) -> list[CutEntry]:
        start_number = int(volume.locator)
        end_number = min(start_number + len(self.pattern), self._get_cut_number(self.get_time()))
        return [self._create_cut(number) for number in range(start_number, end_number)]

    def load_sweep(self, cut: CutEntry, product_code: ProductCode) -> Sweep:
        if product_code not in SCALES:
            return render_derived_sweep(self.site, product_code, cut.tilt_deg, cut.start_time)
        return render_sweep(
            self.site, GEOMETRIES[self.site.network], product_code, cut.tilt_deg, cut.start_time
        )

    def _get_cut_duration(self) -> timedelta:
        return VOLUME_DURATION / len(self.pattern)

    def _get_start_time(self, cut_number: int) -> datetime:
        phase = timedelta(seconds=zlib.crc32(self.site.id.encode()) % VOLUME_DURATION.seconds)
        return EPOCH + phase + cut_number * self._get_cut_duration()

    def _get_cut_number(self, time: datetime) -> int:
        """Return the number of the cut that is in progress at `time`."""
        return (time - self._get_start_time(0)) // self._get_cut_duration()

    def _create_cut(self, number: int) -> CutEntry:
        tilt_deg, product_codes = self.pattern[number % len(self.pattern)]
        start_time = self._get_start_time(number)
        if start_time < DUAL_POLARIZATION_START_TIME:
            product_codes = tuple(
                code for code in product_codes if code not in DUAL_POLARIZATION_PRODUCT_CODES
            )
        return CutEntry(
            start_time=start_time, tilt_deg=tilt_deg, product_codes=product_codes, locator=str(number)
        )


def create_simulated_data_plan(clock: Clock, provider: RadarProvider) -> DataPlanService:
    """Keys are checked against the stand-in server, and the frames are simulated."""
    upstream = FakeUpstream()
    add_data_plan(upstream)
    service = connect_data_plan(
        create_http_client("simulation", upstream), clock, "Simulated plan", URL_TEMPLATE
    )
    plan_provider = replace(provider, id=DATA_PLAN_PROVIDER_ID, name=service.name)
    return replace(service, create_provider=lambda _: plan_provider)


def create_simulated_radar_sources(clock: Clock) -> RadarSources:
    def create_provider(patterns: dict[str, Pattern]) -> RadarProvider:
        return RadarProvider(
            "simulated", "Simulated", lambda site, _: SimulatedFeed(site, clock, patterns[site.network])
        )

    feed_ids = {feed_id for site in get_bundled_sites() for feed_id in site.provider_ids} | {BASE_FEED_ID}
    providers = dict.fromkeys(feed_ids, create_provider(PATTERNS))
    providers[DERIVED_FEED_ID] = create_provider(DERIVED_PATTERNS)
    return RadarSources(
        providers,
        lambda: {site.id: clock() for site in get_bundled_sites()},
        create_archives(providers),
        create_simulated_data_plan(clock, providers["noaa"]),
    )
