import numpy as np
from fastapi import APIRouter, Depends, Response

from couplet.bbox import BoundingBox
from couplet.billing.access import require_feature
from couplet.context import ContextDependency
from couplet.isolation import IsolatedRoute
from couplet.layers.features.layers import LIGHTNING_LAYER, FeatureLayer
from couplet.layers.features.query import QueryDependency
from couplet.layers.features.responses import create_metadata, create_window_response
from couplet.layers.features.segments import decode_records
from couplet.layers.features.window import Window
from couplet.lightning.schemas import LightningStrikes
from couplet.lightning.strikes import select_strikes

router = APIRouter(tags=["lightning"], route_class=IsolatedRoute)


def serialize_strikes(layer: FeatureLayer, window: Window, bbox: BoundingBox) -> bytes:
    batches = []
    strike_count = 0
    for entry in window.segments:
        batches.append(select_strikes(decode_records(entry.content), bbox))
        strike_count += len(batches[-1])
        if strike_count >= layer.max_record_count:
            break
    strikes = np.concatenate(batches)
    strikes = strikes[
        (strikes["time"] >= window.start.timestamp()) & (strikes["time"] <= window.end.timestamp())
    ]
    strikes = strikes[np.argsort(strikes["time"])]
    body = LightningStrikes(
        **dict(create_metadata(layer, window, window.segments[: len(batches)])),
        timestamps=strikes["time"].astype(int).tolist(),
        lon=strikes["lon"].astype(float).round(3).tolist(),
        lat=strikes["lat"].astype(float).round(3).tolist(),
        # Pydantic writes NaN as null.
        peak_ka=strikes["peak_ka"].astype(float).round(1).tolist(),
    )
    return body.model_dump_json().encode()


@router.get(
    "/lightning", response_model=LightningStrikes, dependencies=[Depends(require_feature("lightning"))]
)
def get_lightning(query: QueryDependency, context: ContextDependency) -> Response:
    """The strikes from `start`, by default 30 minutes before `time`, to `time`."""
    sources = context.sources.features.lightning
    return create_window_response(context, LIGHTNING_LAYER, sources, query, serialize_strikes)
