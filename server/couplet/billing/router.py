from fastapi import APIRouter, Depends, Request, Response

from couplet.accounts.sessions import OptionalSessionDependency
from couplet.billing.access import BearerCredentials
from couplet.billing.entitlements import resolve_entitlement, verify_receipt
from couplet.billing.google.documents import PubSubPush
from couplet.billing.notifications import apply_apple_notification, apply_google_notification
from couplet.billing.purchases import InvalidNotificationError
from couplet.billing.schemas import AppleNotificationRequest, EntitlementRequest, EntitlementResponse
from couplet.context import ContextDependency
from couplet.isolation import IsolatedRoute
from couplet.rate_limits import get_client_address

router = APIRouter(tags=["billing"], route_class=IsolatedRoute)


@router.post("/entitlement")
def verify_entitlement(
    body: EntitlementRequest, request: Request, session: OptionalSessionDependency, context: ContextDependency
) -> EntitlementResponse:
    """Exchange a device's receipts, and optionally its account's access token, for a tier token."""
    client_address = get_client_address(request)
    subscription_ids = [verify_receipt(context, receipt, client_address) for receipt in body.receipts]
    return resolve_entitlement(context, subscription_ids, session)


@router.post("/notifications/apple", response_class=Response)
def receive_apple_notification(body: AppleNotificationRequest, context: ContextDependency) -> None:
    """App Store Server Notifications, version 2."""
    apply_apple_notification(context, body.signed_payload)


def authenticate_push(credentials: BearerCredentials, context: ContextDependency) -> None:
    if credentials is None:
        raise InvalidNotificationError("the request has no bearer token")
    context.integrations.stores.get_google_client().authenticator.verify_push_token(credentials.credentials)


@router.post("/notifications/google", response_class=Response, dependencies=[Depends(authenticate_push)])
def receive_google_notification(body: PubSubPush, context: ContextDependency) -> None:
    """Google Play's real-time developer notifications, pushed by Pub/Sub with an OIDC token."""
    apply_google_notification(context, body.message)
