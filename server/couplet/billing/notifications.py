"""Applies the stores' server notifications. The state decides, so every type takes the same path."""

from contextlib import suppress

from pydantic import ValidationError
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from couplet.billing.google.documents import DeveloperNotification, PubSubMessage
from couplet.billing.models import StoreNotification
from couplet.billing.purchases import InvalidReceiptError, PurchaseState
from couplet.billing.subscriptions import save_state
from couplet.context import Context


def save_notification(context: Context, notification_id: str, state: PurchaseState | None) -> None:
    statement = insert(StoreNotification).values(id=notification_id, received_at=context.get_time())
    with Session(context.database) as database, database.begin():
        is_new = database.scalar(statement.on_conflict_do_nothing().returning(StoreNotification.id))
        if is_new and state:
            save_state(database, state)


def apply_apple_notification(context: Context, signed_payload: str) -> None:
    save_notification(context, *context.integrations.stores.apple.verify_notification(signed_payload))


def fetch_notified_state(context: Context, message: PubSubMessage) -> PurchaseState | None:
    google = context.integrations.stores.get_google_client()
    # Pub/Sub repeats a refused message for days, and these would never become valid.
    with suppress(ValidationError, InvalidReceiptError):
        notification = DeveloperNotification.model_validate_json(message.data)
        purchase = notification.subscription_notification or notification.voided_purchase_notification
        if purchase and notification.package_name == google.package_name:
            return google.verify_purchase(purchase.purchase_token)
    return None


def apply_google_notification(context: Context, message: PubSubMessage) -> None:
    notification_id = f"google:{message.message_id}"
    with Session(context.database) as database:
        if database.get(StoreNotification, notification_id):
            return
    save_notification(context, notification_id, fetch_notified_state(context, message))
