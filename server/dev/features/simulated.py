from functools import partial

from couplet.bbox import WORLD_BBOX
from couplet.clock import Clock
from couplet.layers.features.metar import list_snapshots
from couplet.layers.features.probsevere import MRMS_CONUS
from couplet.layers.features.sources import FeatureSources
from couplet.lightning.glm import EAST_COVERAGE, WEST_COVERAGE
from couplet.lightning.ground_networks import DMI_COVERAGE, FMI_COVERAGE
from dev.features.lightning import create_storm_strikes, list_strike_segments
from dev.features.observations import create_observation_records
from dev.features.probabilities import create_probability_records, list_probability_segments
from dev.features.source import SimulatedSource

# (name, coverage, has_peak_current)
LIGHTNING_NETWORKS = [
    ("Simulated east", EAST_COVERAGE, False),
    ("Simulated west", WEST_COVERAGE, False),
    ("Simulated Finland", FMI_COVERAGE, True),
    ("Simulated Denmark", DMI_COVERAGE, True),
]


def create_simulated_feature_sources(clock: Clock) -> FeatureSources:
    return FeatureSources(
        observations=SimulatedSource(
            clock, "Simulated METAR", WORLD_BBOX, list_snapshots, create_observation_records
        ),
        probabilities=SimulatedSource(
            clock, "Simulated ProbSevere", MRMS_CONUS, list_probability_segments, create_probability_records
        ),
        lightning=[
            SimulatedSource(
                clock, name, area, list_strike_segments, partial(create_storm_strikes, area, has_peak_current)
            )
            for name, area, has_peak_current in LIGHTNING_NETWORKS
        ],
    )
