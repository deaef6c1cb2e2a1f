from datetime import UTC, datetime

import pytest

from couplet.radar.sites import load_site
from couplet.tracks.service import get_track_page
from dev.radar.format_replay import add_format_samples
from dev.storms import get_site_storms
from dev.tracks.simulated import SimulatedTrackProvider


def test_a_simulated_mesocyclone_is_at_its_storm(context, clock):
    site, provider = load_site(context.database, "KTLX"), SimulatedTrackProvider()
    [*_, listing] = provider.list_volumes(site, datetime(2026, 5, 20, 20, tzinfo=UTC), clock())
    storm = max(get_site_storms(site, listing.time), key=lambda storm: storm.get_intensity(listing.time))
    [track] = [
        track for track in provider.fetch_volume(site, listing).tracks if track.id.startswith(storm.id)
    ]
    [circulation] = track.circulations
    assert (circulation.lon, circulation.lat) == pytest.approx(storm.get_position(listing.time), abs=1e-4)


def test_the_moore_replay_has_the_real_tracks(context, clock, upstream, samples_directory):
    clock.time = datetime(2013, 5, 20, 20, 21, tzinfo=UTC)
    add_format_samples(upstream, samples_directory, clock)
    [volume] = get_track_page(context, load_site(context.database, "KTLX"), None).volumes
    assert len(volume.tracks) == 22
    assert sum(len(track.tvs_positions) for track in volume.tracks) == 4
