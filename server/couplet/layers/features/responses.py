from collections.abc import Callable
from dataclasses import astuple
from datetime import timedelta
from functools import reduce

from fastapi import Response
from isal import igzip

from couplet.bbox import BoundingBox
from couplet.cache.shared import read_bytes
from couplet.context import Context
from couplet.layers.errors import OutOfCoverageError
from couplet.layers.features.layers import FeatureLayer
from couplet.layers.features.periods import Period, intersect_periods, merge_periods
from couplet.layers.features.query import FeatureQuery
from couplet.layers.features.schemas import DataPeriod, WindowMetadata
from couplet.layers.features.segments import SegmentSource, decode_records, floor_time, intersects_bbox
from couplet.layers.features.window import LoadedSegment, Window, load_window

RESPONSE_LIFETIME = timedelta(seconds=10)

Serializer = Callable[[FeatureLayer, Window, BoundingBox], bytes]


def create_metadata(layer: FeatureLayer, window: Window, included: list[LoadedSegment]) -> WindowMetadata:
    """A time has data only if every working source has data for it."""
    spans: dict[str, list[Period]] = {}
    for entry in included:
        spans.setdefault(entry.source_name, []).append((entry.segment.start, entry.segment.end))
    valid_time = min(included[0].segment.end, window.end)
    stalled = {name for name, periods in spans.items() if periods[0][1] < valid_time - layer.max_lag}
    working = [merge_periods(periods) for name, periods in spans.items() if name not in stalled]
    periods = reduce(intersect_periods, working, [(window.start - layer.max_lag, valid_time)])
    empty = {source.name for source in window.sources} - spans.keys() if window.is_complete else set()
    return WindowMetadata(
        valid_time=periods[-1][1] if periods else valid_time,
        periods=[DataPeriod(start=start, end=end) for start, end in periods],
        max_lag_s=int(layer.max_lag.total_seconds()),
        is_complete=window.is_complete,
        credit="; ".join(dict.fromkeys(source.credit for source in window.sources)),
        coverage=[astuple(source.coverage) for source in window.sources],
        unavailable_sources=sorted(window.unavailable_sources | stalled | empty),
    )


def serialize_features(layer: FeatureLayer, window: Window, bbox: BoundingBox) -> bytes:
    features: dict[bytes, bytes] = {}
    included = []
    for entry in window.segments:
        records = decode_records(entry.content)
        is_inside = intersects_bbox(
            bbox, records["west"], records["south"], records["east"], records["north"]
        )
        selected = records[is_inside & (records["time"] <= window.end.timestamp())]
        # A corrected report keeps its id, and the newer segment has the correction.
        features = dict(selected[["id", "json"]].tolist()) | features
        included.append(entry)
        if len(features) >= layer.max_record_count:
            break
    members = create_metadata(layer, window, included).model_dump_json().encode().removeprefix(b"{")
    return b'{"type":"FeatureCollection","features":[%b],%b' % (b",".join(features.values()), members)


def create_window_response(
    context: Context,
    layer: FeatureLayer,
    sources: list[SegmentSource],
    query: FeatureQuery,
    serialize: Serializer,
) -> Response:
    now = context.get_time()
    key = f"couplet:features:response:{layer.id}:{query}:{floor_time(now, RESPONSE_LIFETIME)}"
    if (body := read_bytes(context.redis, key)) is None:
        start, end = query.resolve_span(layer, now)
        area = query.bbox.to_geometry()
        covering = [source for source in sources if source.coverage.to_geometry().intersects(area)]
        if not covering:
            raise OutOfCoverageError(f"bbox is outside the coverage of the {layer.id} layer")
        window = load_window(context, layer, covering, start, end)
        body = igzip.compress(serialize(layer, window, query.bbox), compresslevel=3)
        if window.is_complete:
            context.redis.set(key, body, ex=RESPONSE_LIFETIME)
    return Response(body, media_type="application/json", headers={"Content-Encoding": "gzip"})
