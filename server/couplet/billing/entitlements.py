from datetime import timedelta

from sqlalchemy import exists, select, update
from sqlalchemy.orm import Session

from couplet.accounts.models import AccountSession, Device
from couplet.billing.google.client import get_subscription_id
from couplet.billing.models import Subscription
from couplet.billing.purchases import InvalidReceiptError, PurchaseState
from couplet.billing.schemas import Entitlement, EntitlementResponse, Receipt, SharingStatus
from couplet.billing.subscriptions import (
    find_active_subscriptions,
    find_shared_entitlements,
    get_entitlement,
    is_shareable,
    save_state,
)
from couplet.billing.tokens import issue_tier_token
from couplet.context import Context
from couplet.errors import DecodeError, UpstreamUnavailableError
from couplet.rate_limits import check_rate_limit
from couplet.upstream.slots import hold_upstream_slot

BASE_ENTITLEMENT = Entitlement(tier=0, period=None, expires_at=None, source="store")
# Notifications keep the stored state current; this bounds the effect of a lost one.
GOOGLE_RECHECK_INTERVAL = timedelta(hours=6)
# Each lookup uses the app's daily quota of Play API calls.
GOOGLE_LOOKUP_LIMIT = "120/hour"


def record_state(context: Context, state: PurchaseState) -> None:
    if state.is_sandbox and not context.integrations.stores.accepts_sandbox:
        raise InvalidReceiptError("the purchase is a test purchase, and STORE_ACCEPTS_SANDBOX is false")
    with Session(context.database) as database, database.begin():
        save_state(database, state)


def verify_google_receipt(context: Context, purchase_token: str, client_address: str) -> str:
    subscription_id = get_subscription_id(purchase_token)
    with Session(context.database) as database:
        stored = database.get(Subscription, subscription_id)
    is_active = stored is not None and get_entitlement(context, stored) is not None
    if stored and is_active and context.get_time() - stored.reported_at < GOOGLE_RECHECK_INTERVAL:
        return subscription_id
    if not is_active:
        check_rate_limit(context, "google_lookup", client_address, GOOGLE_LOOKUP_LIMIT)
    try:
        with hold_upstream_slot("Google Play"):
            state = context.integrations.stores.get_google_client().verify_purchase(purchase_token)
        record_state(context, state)
    except (UpstreamUnavailableError, DecodeError):
        # A subscriber keeps the period that was paid for while Google is down.
        if not is_active:
            raise
    return subscription_id


def verify_receipt(context: Context, receipt: Receipt, client_address: str) -> str:
    """Store what the receipt proves, and return its subscription's ID."""
    if receipt.store == "google":
        return verify_google_receipt(context, receipt.value, client_address)
    state = context.integrations.stores.apple.verify_transaction(receipt.value)
    record_state(context, state)
    return state.subscription_id


def share_subscriptions(
    context: Context, database: Session, session: AccountSession, shareable_ids: list[str]
) -> tuple[SharingStatus, list[Entitlement]]:
    """Attach the subscriptions that no account holds, and return what the account gives this device."""
    if shareable_ids:
        is_unattached = Subscription.id.in_(shareable_ids) & Subscription.account_id.is_(None)
        database.execute(update(Subscription).where(is_unattached).values(account_id=session.account_id))
    entitlements = find_shared_entitlements(context, database, session.account_id)
    if not entitlements:
        return ("heldByAnotherAccount" if shareable_ids else "noSubscription"), []
    if not database.scalar(select(exists().where(Device.session_id == session.id))):
        return "deviceNotRegistered", []
    return "active", entitlements


def resolve_entitlement(
    context: Context, subscription_ids: list[str], session: AccountSession | None
) -> EntitlementResponse:
    sharing = None
    with Session(context.database) as database, database.begin():
        owned = find_active_subscriptions(context, database, Subscription.id.in_(subscription_ids))
        entitlements = [entitlement for _, entitlement in owned]
        if session:
            shareable_ids = [subscription.id for subscription, item in owned if is_shareable(item)]
            sharing, shared_entitlements = share_subscriptions(context, database, session, shareable_ids)
            entitlements += shared_entitlements
    if not entitlements:
        return EntitlementResponse(entitlement=BASE_ENTITLEMENT, tier_token=None, sharing=sharing)
    # Among equals `max` returns the first, which is the device's own purchase.
    best = max(entitlements, key=lambda entitlement: (entitlement.tier, entitlement.expires_at))
    tier_token = issue_tier_token(context, best.tier, best.expires_at)
    return EntitlementResponse(entitlement=best, tier_token=tier_token, sharing=sharing)
