from fastapi import APIRouter, Depends, Response

from couplet.billing.access import require_feature
from couplet.context import ContextDependency
from couplet.isolation import IsolatedRoute
from couplet.layers.features.layers import OBSERVATION_LAYER, PROBABILITY_LAYER
from couplet.layers.features.query import QueryDependency
from couplet.layers.features.responses import create_window_response, serialize_features
from couplet.layers.features.schemas import ObservationCollection, ProbabilityCollection

router = APIRouter(tags=["features"], route_class=IsolatedRoute)


@router.get(
    "/layer/observation",
    response_model=ObservationCollection,
    dependencies=[Depends(require_feature("observation"))],
)
def get_observations(query: QueryDependency, context: ContextDependency) -> Response:
    """The surface reports that were current at any time from `start` to `time`."""
    sources = [context.sources.features.observations]
    return create_window_response(context, OBSERVATION_LAYER, sources, query, serialize_features)


@router.get(
    "/layer/probability",
    response_model=ProbabilityCollection,
    dependencies=[Depends(require_feature("probability"))],
)
def get_probabilities(query: QueryDependency, context: ContextDependency) -> Response:
    """The ProbSevere storm outlines that were current at any time from `start` to `time`."""
    sources = [context.sources.features.probabilities]
    return create_window_response(context, PROBABILITY_LAYER, sources, query, serialize_features)
