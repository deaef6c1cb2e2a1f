"""Test doubles for the two stores, and shortcuts for a subscriber's requests."""

import json
from base64 import b64encode
from dataclasses import dataclass
from datetime import timedelta
from uuid import uuid4

import jwt
from fastapi.testclient import TestClient

from couplet.context import Context
from dev.billing.app_store import create_transaction, get_epoch_ms, get_signing_chain
from dev.billing.fakes import APP_APPLE_ID, get_ledger
from dev.billing.google_play import PUSH_AUDIENCE, PUSH_EMAIL, SIGNING_KEY_ID, get_private_key
from dev.billing.purchases import APP_ID, create_purchase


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
        signed_date = {"signedDate": get_epoch_ms(self.clock())}
        grace = {"gracePeriodExpiresDate": get_epoch_ms(self.clock() + grace_period)} if grace_period else {}
        payload = {
            "notificationType": notification_type,
            "notificationUUID": str(uuid4()),
            **signed_date,
            "data": {
                "bundleId": APP_ID,
                "appAppleId": APP_APPLE_ID,
                "environment": "Production",
                "signedTransactionInfo": self.create_receipt(**fields)["value"],
                "signedRenewalInfo": get_signing_chain().sign_payload(signed_date | grace),
                **(data or {}),
            },
        }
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
        default_claims = {
            "iss": "https://accounts.google.com",
            "aud": PUSH_AUDIENCE,
            "email": PUSH_EMAIL,
            "email_verified": True,
            "exp": self.context.get_time() + timedelta(hours=1),
        }
        token = jwt.encode(
            default_claims | claims,
            jwt.Key.load(key or get_private_key(), "RS256"),
            "RS256",
            {"kid": SIGNING_KEY_ID},
        )
        return {"Authorization": f"Bearer {token}"}

    def post_notification(self, receipt, kind="subscriptionNotification", message_id=None, headers=None):
        data = {"version": "1.0", "packageName": APP_ID, kind: {"purchaseToken": receipt["value"]}}
        message = {
            "messageId": message_id or uuid4().hex,
            "data": b64encode(json.dumps(data).encode()).decode(),
        }
        headers = self.create_push_headers() if headers is None else headers
        return self.client.post("/notifications/google", json={"message": message}, headers=headers)
