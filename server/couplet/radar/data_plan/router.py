from fastapi import APIRouter, Response

from couplet.context import ContextDependency
from couplet.errors import NotFoundError
from couplet.isolation import IsolatedRoute
from couplet.radar.data_plan.access import SubscriptionDependency
from couplet.radar.frames import SUBSCRIBER_DATA_PATH_PREFIX, get_frame_cache
from couplet.radar.schemas import DataPlanAccount
from couplet.responses import create_immutable_response

router = APIRouter(route_class=IsolatedRoute)


@router.get("/data-plan/account")
def get_data_plan_account(subscription: SubscriptionDependency, response: Response) -> DataPlanAccount:
    """Check the data plan key that the bearer header carries."""
    response.headers["Cache-Control"] = "no-store"
    return DataPlanAccount(provider_name=subscription.provider.name)


@router.get(
    SUBSCRIBER_DATA_PATH_PREFIX + "{name}",
    response_class=Response,
    responses={200: {"content": {"application/octet-stream": {}}}},
)
async def get_data_plan_scan_data(
    context: ContextDependency, subscription: SubscriptionDependency, name: str
) -> Response:
    """Return the data of a frame that was loaded with the key in the bearer header."""
    cache_key = subscription.subscriber_id + SUBSCRIBER_DATA_PATH_PREFIX + name
    data = await get_frame_cache(context).read_async(cache_key)
    if data is None:
        raise NotFoundError("the scan data has expired or does not belong to this key")
    return create_immutable_response(data, is_public=False)
