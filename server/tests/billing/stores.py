"""Test doubles for the two stores, and shortcuts for a subscriber's requests."""

from dataclasses import dataclass
from uuid import uuid4

from fastapi.testclient import TestClient

from couplet.context import Context
from dev.billing.app_store import create_notification, create_transaction, get_epoch_ms, get_signing_chain
from dev.billing.fakes import get_ledger
from dev.billing.google_play import create_push_body, create_push_token
from dev.billing.purchases import create_purchase


def post_receipts(client, *receipts, headers=None):
    return client.post("/entitlement", json={"receipts": receipts}, headers=headers)


def fetch_entitlement(client, *receipts, headers=None):
    return post_receipts(client, *receipts, headers=headers).raise_for_status().json()["entitlement"]


def fetch_tier(client, *receipts, headers=None):
    return fetch_entitlement(client, *receipts, headers=headers)["tier"]


class AppleSubscription:
    """One subscription. Keyword arguments replace fields of its transaction."""

    def __init__(self, client, clock, product_id="tier2.monthly"):
        self.client = client
        self.clock = clock
        self.purchase = create_purchase("apple", product_id, clock())

    def start_period(self, product_id="tier2.monthly"):
        purchase = create_purchase("apple", product_id, self.clock())
        self.purchase = purchase.model_copy(update={"id": self.purchase.id})

    def create_receipt(self, chain=None, **fields):
        transaction = create_transaction(self.purchase, self.clock()) | fields
        return {"store": "apple", "value": (chain or get_signing_chain()).sign_payload(transaction)}

    def create_notification(self, notification_type, grace_period=None, data=None, chain=None, **fields):
        grace_end = self.clock() + grace_period if grace_period else None
        transaction = self.create_receipt(**fields)["value"]
        payload = create_notification(notification_type, transaction, self.clock(), grace_end)
        payload["data"].update(data or {})
        return {"signedPayload": (chain or get_signing_chain()).sign_payload(payload)}

    def create_refund(self, notification_type="REFUND", **fields):
        return self.create_notification(
            notification_type, revocationDate=get_epoch_ms(self.clock()), **fields
        )

    def post_notification(self, notification):
        return self.client.post("/notifications/apple", json=notification)


@dataclass
class GooglePlay:
    client: TestClient
    context: Context

    def buy_product(self, product_id="tier2.monthly", **fields):
        purchase = create_purchase("google", product_id, self.context.get_time()).model_copy(update=fields)
        get_ledger(self.context.settings).save_purchase(purchase)
        return {"store": "google", "value": purchase.id}

    def get_purchase(self, receipt):
        purchases = get_ledger(self.context.settings).list_purchases()
        return next(purchase for purchase in purchases if purchase.id == receipt["value"])

    def update_purchase(self, receipt, **fields):
        get_ledger(self.context.settings).save_purchase(self.get_purchase(receipt).model_copy(update=fields))

    def create_push_headers(self, key=None, **claims):
        return {"Authorization": f"Bearer {create_push_token(self.context.get_time(), key, **claims)}"}

    def post_notification(self, receipt, kind="subscriptionNotification", message_id=None, headers=None):
        body = create_push_body(kind, receipt["value"], message_id or uuid4().hex)
        headers = self.create_push_headers() if headers is None else headers
        return self.client.post("/notifications/google", json=body, headers=headers)
