"""Keeps the newest state of each subscription, in whichever order receipts and notifications arrive."""

from dataclasses import asdict
from uuid import UUID

from sqlalchemy import ColumnElement, exists, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session, aliased

from couplet.billing.features import FEATURE_TABLE
from couplet.billing.models import Subscription
from couplet.billing.purchases import PurchaseState
from couplet.billing.schemas import Entitlement
from couplet.context import Context

SHARING_TIER = FEATURE_TABLE.required_tiers["deviceSharing"]


def merge_state(subscription: Subscription, state: PurchaseState) -> None:
    if state.purchased_at < subscription.purchased_at:
        return
    is_new_period = state.purchased_at > subscription.purchased_at
    # Only notifications carry the grace period, so a receipt of the same period must not erase it.
    if is_new_period or state.grace_expires_at:
        subscription.grace_expires_at = state.grace_expires_at
    # A receipt that was signed before a refund still verifies; at equal times the refund wins.
    is_tied_withdrawal = state.reported_at == subscription.reported_at and state.expires_at is None
    if is_new_period or state.reported_at > subscription.reported_at or is_tied_withdrawal:
        subscription.product_id = state.product_id
        subscription.purchased_at = state.purchased_at
        subscription.reported_at = state.reported_at
        subscription.expires_at = state.expires_at
        subscription.is_family_shared = state.is_family_shared
        subscription.replaces_id = state.replaces_id or subscription.replaces_id


def save_state(database: Session, state: PurchaseState) -> None:
    values = asdict(state)
    values["id"] = values.pop("subscription_id")
    database.execute(insert(Subscription).values(values).on_conflict_do_nothing())
    subscription = database.get_one(Subscription, state.subscription_id, with_for_update=True)
    merge_state(subscription, state)
    # Google gives a changed plan a new token, which stays with the account of the old one.
    if state.replaces_id and subscription.account_id is None:
        replaced = database.get(Subscription, state.replaces_id)
        subscription.account_id = replaced.account_id if replaced else None


def get_entitlement(context: Context, subscription: Subscription) -> Entitlement | None:
    product = FEATURE_TABLE.products.get(subscription.product_id)
    if product is None or subscription.expires_at is None:
        return None
    if subscription.is_sandbox and not context.integrations.stores.accepts_sandbox:
        return None
    expires_at = max(subscription.expires_at, subscription.grace_expires_at or subscription.expires_at)
    if expires_at <= context.get_time():
        return None
    return Entitlement(
        tier=product.tier,
        period=product.period,
        expires_at=expires_at,
        source="family" if subscription.is_family_shared else "store",
    )


def find_active_subscriptions(
    context: Context, database: Session, condition: ColumnElement[bool]
) -> list[tuple[Subscription, Entitlement]]:
    is_replaced = exists().where(aliased(Subscription).replaces_id == Subscription.id)
    return [
        (subscription, entitlement)
        for subscription in database.scalars(select(Subscription).where(condition, ~is_replaced))
        if (entitlement := get_entitlement(context, subscription))
    ]


def is_shareable(entitlement: Entitlement) -> bool:
    """Only the buyer shares through an account; each family member would add five more devices."""
    return entitlement.tier >= SHARING_TIER and entitlement.source == "store"


def find_shared_entitlements(context: Context, database: Session, account_id: UUID) -> list[Entitlement]:
    subscriptions = find_active_subscriptions(context, database, Subscription.account_id == account_id)
    return [
        entitlement.model_copy(update={"source": "shared"})
        for _, entitlement in subscriptions
        if is_shareable(entitlement)
    ]
