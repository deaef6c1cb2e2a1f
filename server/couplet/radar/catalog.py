"""Selects frames from the cuts of one site."""

from collections.abc import Collection, Iterable
from datetime import datetime, timedelta

from couplet.radar.product_codes import VOLUME_PRODUCT_CODES, ProductCode
from couplet.radar.provider import CutEntry

# Longer than the slowest scan pattern, so the window holds every current tilt.
CURRENT_PATTERN_WINDOW = timedelta(minutes=12)
# Measured angles of one tilt differ by a tenth of a degree; distinct tilts by at least two tenths.
TILT_TOLERANCE_DEG = 0.15
MAX_SPLIT_CUT_INTERVAL = timedelta(minutes=2)

# The start time of the newest cut, by product and tilt.
NewestTimes = dict[ProductCode, dict[float, datetime]]


def get_source_product_code(product_code: ProductCode) -> ProductCode:
    """Return the product of the cuts from which `product_code` is computed."""
    return "VEL" if product_code == "SRV" else product_code


def is_same_tilt(first_deg: float, second_deg: float) -> bool:
    return abs(first_deg - second_deg) < TILT_TOLERANCE_DEG


def find_nearest_tilt(tilts_deg: Collection[float], tilt_deg: float | None) -> float | None:
    """Return the tilt nearest to `tilt_deg`, or the lowest when it is None."""
    if tilt_deg is None:
        return min(tilts_deg, default=None)
    return min(tilts_deg, key=lambda candidate: (abs(candidate - tilt_deg), candidate), default=None)


class Catalog:
    def __init__(self, cuts: Iterable[CutEntry]) -> None:
        # A cut that was read both from chunks and from the archive is one frame. Level III cuts of
        # several tilts and products share their time.
        unique_cuts = {(cut.start_time, cut.tilt_deg, cut.product_codes): cut for cut in cuts}
        self.cuts = sorted(unique_cuts.values(), key=lambda cut: cut.start_time, reverse=True)
        self.newest_times = self._collect_newest_times()

    def find_tilt(self, product_code: ProductCode, tilt_deg: float | None) -> float | None:
        return find_nearest_tilt(self.newest_times.get(product_code, {}), tilt_deg)

    def has_tilt(self, product_code: ProductCode, tilt_deg: float | None) -> bool:
        nearest_deg = self.find_tilt(product_code, tilt_deg)
        return nearest_deg is not None and (tilt_deg is None or is_same_tilt(nearest_deg, tilt_deg))

    def select_cuts(self, product_code: ProductCode, tilt_deg: float | None) -> list[CutEntry]:
        """Return the frames of the tilt that `find_tilt` chooses, newest first."""
        nearest_deg = self.find_tilt(product_code, tilt_deg)
        if nearest_deg is None:
            return []
        source_code = get_source_product_code(product_code)
        cuts_by_time = {
            cut.start_time: cut
            for cut in self.cuts
            if source_code in cut.product_codes and is_same_tilt(cut.tilt_deg, nearest_deg)
        }
        return list(cuts_by_time.values())

    def select_split_cut(
        self, time: datetime, tilt_deg: float | None, product_code: ProductCode = "REF"
    ) -> list[CutEntry]:
        """Return the cuts of one tilt that began at `time`, and the other half of a split cut."""
        matches = [cut for cut in self.cuts if abs(cut.start_time - time) < timedelta(seconds=1)]
        if product_code in VOLUME_PRODUCT_CODES:
            return [cut for cut in matches if product_code in cut.product_codes]
        matches = [cut for cut in matches if VOLUME_PRODUCT_CODES.isdisjoint(cut.product_codes)]
        if tilt_deg is None:
            tilt_deg = min((cut.tilt_deg for cut in matches), default=0)
        matches = [cut for cut in matches if is_same_tilt(cut.tilt_deg, tilt_deg)]
        if len(matches) != 1:
            return matches
        # The surveillance half has the reflectivity and precedes the Doppler half.
        other_index = self.cuts.index(matches[0]) + (-1 if "REF" in matches[0].product_codes else 1)
        if 0 <= other_index < len(self.cuts) and is_split_cut(matches[0], self.cuts[other_index]):
            matches.append(self.cuts[other_index])
        return matches

    def select_profile(self, product_code: ProductCode, time: datetime) -> list[CutEntry]:
        """Return the cut of each tilt that is nearest to `time`, lowest first."""
        profile: list[CutEntry] = []
        for cut in sorted(self.cuts, key=lambda cut: abs(cut.start_time - time)):
            if abs(cut.start_time - time) > CURRENT_PATTERN_WINDOW:
                break
            is_new_tilt = not any(is_same_tilt(cut.tilt_deg, other.tilt_deg) for other in profile)
            if is_new_tilt and get_source_product_code(product_code) in cut.product_codes:
                profile.append(cut)
        return sorted(profile, key=lambda cut: cut.tilt_deg)

    def _collect_newest_times(self) -> NewestTimes:
        newest_times: NewestTimes = {}
        for cut in self.cuts:
            if self.cuts[0].start_time - cut.start_time > CURRENT_PATTERN_WINDOW:
                break
            for product_code in cut.product_codes:
                times = newest_times.setdefault(product_code, {})
                if not any(is_same_tilt(tilt_deg, cut.tilt_deg) for tilt_deg in times):
                    times[cut.tilt_deg] = cut.start_time
        if "VEL" in newest_times:
            newest_times["SRV"] = newest_times["VEL"]
        return newest_times


def is_split_cut(first: CutEntry, second: CutEntry) -> bool:
    return (
        is_same_tilt(first.tilt_deg, second.tilt_deg)
        and abs(first.start_time - second.start_time) < MAX_SPLIT_CUT_INTERVAL
        and set(first.product_codes).isdisjoint(second.product_codes)
    )
