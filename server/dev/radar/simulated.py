"""A radar feed that needs no network: every site scans the storms of `dev.storms` on a fixed schedule."""

import zlib
from collections.abc import Iterator
from dataclasses import dataclass
from datetime import datetime, timedelta

from couplet.clock import Clock
from couplet.radar.provider import CutEntry, PollResult, RadarProvider, VolumeEntry
from couplet.radar.schemas import ProductCode, RadarSite
from couplet.radar.sources import RadarSources
from couplet.radar.sweep import Sweep
from dev.radar.canvas import Geometry
from dev.radar.rendering import render_sweep
from dev.storms import EPOCH

CUT_DURATION = timedelta(seconds=18.75)
CUTS_PER_VOLUME = 16
VOLUME_DURATION = CUTS_PER_VOLUME * CUT_DURATION

SURVEILLANCE: tuple[ProductCode, ...] = ("REF", "ZDR", "CC", "PHI")
DOPPLER: tuple[ProductCode, ...] = ("VEL", "SW")
BATCH = SURVEILLANCE + DOPPLER
# Both patterns repeat the lowest tilt in the middle of the volume, as SAILS does.
PATTERNS: dict[str, list[tuple[float, tuple[ProductCode, ...]]]] = {
    "WSR-88D": [
        *((tilt_deg, half) for tilt_deg in (0.5, 0.9, 1.3) for half in (SURVEILLANCE, DOPPLER)),
        *((tilt_deg, BATCH) for tilt_deg in (1.8, 2.4)),
        *((0.5, half) for half in (SURVEILLANCE, DOPPLER)),
        *((tilt_deg, BATCH) for tilt_deg in (3.1, 4.0, 5.1, 6.4, 8.0, 10.0)),
    ],
    "TDWR": [
        (tilt_deg, ("REF", *DOPPLER))
        for tilt_deg in (
            0.3,
            1.0,
            2.0,
            3.0,
            4.5,
            6.0,
            8.0,
            10.0,
            0.3,
            12.0,
            15.0,
            18.0,
            21.0,
            24.0,
            28.0,
            32.0,
        )
    ],
}
GEOMETRIES = {"WSR-88D": Geometry(720, 1192, 2000, 250), "TDWR": Geometry(360, 600, 0, 150)}


@dataclass(frozen=True)
class SimulatedFeed:
    site: RadarSite
    get_time: Clock

    def poll_cuts(self, cursor: str) -> PollResult:
        end_number = self._get_cut_number(self.get_time())
        volume_number = (end_number - 1) // CUTS_PER_VOLUME
        start_number = int(cursor) if cursor else volume_number * CUTS_PER_VOLUME
        cuts = [self._create_cut(number) for number in range(start_number, end_number)]
        return PollResult(cuts, str(end_number), None if cursor else cuts[0].start_time)

    def list_volumes(self, start_time: datetime, end_time: datetime) -> Iterator[VolumeEntry]:
        number = self._get_cut_number(end_time) // CUTS_PER_VOLUME * CUTS_PER_VOLUME
        while (time := self._get_start_time(number)) >= start_time:
            if time < end_time:
                yield VolumeEntry(time, str(number))
            number -= CUTS_PER_VOLUME

    def list_cuts(self, volume: VolumeEntry) -> list[CutEntry]:
        start_number = int(volume.locator)
        end_number = min(start_number + CUTS_PER_VOLUME, self._get_cut_number(self.get_time()))
        return [self._create_cut(number) for number in range(start_number, end_number)]

    def load_sweep(self, cut: CutEntry, product_code: ProductCode) -> Sweep:
        return render_sweep(
            self.site, GEOMETRIES[self.site.network], product_code, cut.tilt_deg, cut.start_time
        )

    def _get_start_time(self, cut_number: int) -> datetime:
        phase = timedelta(seconds=zlib.crc32(self.site.id.encode()) % VOLUME_DURATION.seconds)
        return EPOCH + phase + cut_number * CUT_DURATION

    def _get_cut_number(self, time: datetime) -> int:
        """Return the number of the cut that is in progress at `time`."""
        return (time - self._get_start_time(0)) // CUT_DURATION

    def _create_cut(self, number: int) -> CutEntry:
        tilt_deg, product_codes = PATTERNS[self.site.network][number % CUTS_PER_VOLUME]
        start_time = self._get_start_time(number)
        return CutEntry(
            start_time=start_time, tilt_deg=tilt_deg, product_codes=product_codes, locator=str(number)
        )


def create_simulated_radar_sources(clock: Clock) -> RadarSources:
    provider = RadarProvider("simulated", "Simulated", lambda site, _: SimulatedFeed(site, clock))
    return RadarSources({"noaa": provider})
