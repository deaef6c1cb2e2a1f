"""Reads a Level II volume lazily: whole, as a growing byte prefix, or as real-time chunks."""

import struct
from collections import deque
from collections.abc import Iterator
from datetime import datetime

from couplet.errors import DecodeError, SizeLimitError
from couplet.radar.level2 import messages
from couplet.radar.level2.container import Container
from couplet.radar.level2.cuts import (
    END_OF_CUT_STATUSES,
    END_OF_VOLUME_STATUS,
    START_OF_CUT_STATUSES,
    Cut,
    SplitCutFilter,
    build_sweep,
    compute_median_elevation,
)
from couplet.radar.level2.legacy_radials import decode_legacy_radial
from couplet.radar.level2.radials import BlockLayout, Radial, SitePosition, decode_radial, decode_radial_site
from couplet.radar.product_codes import ProductCode
from couplet.radar.sweep import Sweep

MAX_CUT_RADIAL_COUNT = 1024
MAX_CUT_COUNT = 64
# Beyond this difference from the radials, the coverage pattern does not describe the cut.
PATTERN_TOLERANCE_DEG = 0.5
SAME_TILT_TOLERANCE_DEG = 0.2


def round_tilt(elevation_deg: float) -> float:
    # Adding zero turns -0.0 into 0.0.
    return round(elevation_deg, 1) + 0.0


class Level2Reader:
    """Call `feed` with consecutive pieces of one volume, and `read_sweeps` whenever sweeps are needed.

    The attributes describe what has been read so far, and stay None where the file does not state them.
    """

    def __init__(self, content: bytes = b"") -> None:
        self.site_id: str | None = None
        self.volume_time: datetime | None = None
        self.position: SitePosition | None = None
        self.coverage_pattern: messages.CoveragePattern | None = None
        self.has_ended = False
        # The cuts that `read_sweeps` passed over because their first or last radial is missing.
        self.incomplete_cuts: list[Cut] = []
        self._container = Container()
        self._messages = messages.MessageBuffer()
        self._layout: BlockLayout | None = None
        self._radials: list[Radial] = []
        self._cut_tilts_deg: list[float] = []
        self._split_cut_filter = SplitCutFilter()
        self._unread_sweeps: deque[tuple[Cut, ProductCode]] = deque()
        self._error: DecodeError | None = None
        self.feed(content)

    @property
    def tilts_deg(self) -> list[float]:
        """The distinct tilts of the coverage pattern and of the cuts read so far, ascending."""
        planned = self.coverage_pattern.elevations_deg if self.coverage_pattern else []
        return sorted({*map(round_tilt, planned), *self._cut_tilts_deg})

    def feed(self, data: bytes) -> None:
        self._container.file.feed(data)

    def read_sweeps(self) -> Iterator[Sweep]:
        """Yield the complete sweeps not yielded before, in time order. The caller may stop at any sweep."""
        while True:
            while self._unread_sweeps:
                yield build_sweep(*self._unread_sweeps.popleft())
            if (cut := self.read_cut()) is None:
                return
            if cut.is_complete:
                products = self._split_cut_filter.select_products(cut)
                self._unread_sweeps.extend((cut, product) for product in products)
            else:
                self.incomplete_cuts.append(cut)

    def read_cut(self) -> Cut | None:
        """Return the next cut that has ended, or None at the end of the input or of the volume."""
        if self._error:
            raise self._error
        try:
            return self._assemble_cut()
        except struct.error as error:
            self._error = DecodeError(f"a Level II message is shorter than its layout: {error}")
        except DecodeError as error:
            self._error = error
        raise self._error

    def finish(self) -> Cut | None:
        """Declare the input fully read, and return the cut in progress, if any.

        Raises DecodeError unless the input ends with the volume or between two records or messages.
        """
        if self.has_ended:
            return None
        if self._container.file.input_byte_count == 0:
            raise DecodeError("the file is empty")
        if self.volume_time is None and self.site_id is None:
            raise DecodeError("the file has neither a Level II volume header nor a complete record")
        if self._container.file.is_truncated() or not self._messages.is_empty():
            raise DecodeError(f"the volume is truncated after {len(self._cut_tilts_deg)} cuts")
        return self._close_cut() if self._radials else None

    def _assemble_cut(self) -> Cut | None:
        while not self.has_ended and (radial := self._read_radial()):
            if self._radials and (
                radial.status in START_OF_CUT_STATUSES or radial.cut_number != self._radials[0].cut_number
            ):
                interrupted_cut = self._close_cut()
                self._radials.append(radial)
                return interrupted_cut
            self._radials.append(radial)
            if len(self._radials) > MAX_CUT_RADIAL_COUNT:
                raise SizeLimitError(f"cut {radial.cut_number} has more than {MAX_CUT_RADIAL_COUNT} radials")
            if radial.status in END_OF_CUT_STATUSES:
                self.has_ended = radial.status == END_OF_VOLUME_STATUS
                return self._close_cut()
        return None

    def _read_radial(self) -> Radial | None:
        while message := self._read_message():
            message_type, body = message
            if message_type == messages.RADIAL_MESSAGE:
                if self.position is None:
                    site_id, self.position = decode_radial_site(body)
                    self.site_id = self.site_id or site_id
                if self._layout is None or not self._layout.matches(body):
                    self._layout = BlockLayout(body)
                return decode_radial(body, self._layout)
            if message_type == messages.LEGACY_RADIAL_MESSAGE:
                return decode_legacy_radial(body)
            if message_type == messages.COVERAGE_PATTERN_MESSAGE:
                self.coverage_pattern = messages.decode_coverage_pattern(body)
        return None

    def _read_message(self) -> tuple[int, bytes] | None:
        while (message := self._messages.pop_message()) is None:
            block = self._container.read_block()
            if self.volume_time is None and self._container.volume_header:
                self.site_id, self.volume_time = messages.decode_volume_header(self._container.volume_header)
            if block is None:
                return None
            self._messages.extend(block)
        return message

    def _close_cut(self) -> Cut:
        if len(self._cut_tilts_deg) == MAX_CUT_COUNT:
            raise SizeLimitError(f"the volume has more than {MAX_CUT_COUNT} cuts")
        radials, self._radials = self._radials, []
        tilt_deg = self._find_nominal_tilt(radials[0].cut_number, compute_median_elevation(radials))
        self._cut_tilts_deg.append(tilt_deg)
        return Cut(radials, tilt_deg)

    def _find_nominal_tilt(self, cut_number: int, elevation_deg: float) -> float:
        planned = self.coverage_pattern.elevations_deg if self.coverage_pattern else []
        if 1 <= cut_number <= len(planned):
            planned_deg = planned[cut_number - 1]
            if abs(planned_deg - elevation_deg) <= PATTERN_TOLERANCE_DEG:
                return round_tilt(planned_deg)
        for tilt_deg in self._cut_tilts_deg:
            if abs(tilt_deg - elevation_deg) <= SAME_TILT_TOLERANCE_DEG:
                return tilt_deg
        return round_tilt(elevation_deg)


def read_level2_sweeps(content: bytes) -> Iterator[Sweep]:
    """Yield the complete sweeps of a whole file. A truncated file raises DecodeError after the last one."""
    reader = Level2Reader(content)
    yield from reader.read_sweeps()
    reader.finish()
