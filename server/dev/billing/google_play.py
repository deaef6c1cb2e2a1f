"""Answers as Google's token endpoint, its signing key list and the Play API do."""

import json
from base64 import b64encode
from dataclasses import dataclass
from datetime import datetime, timedelta
from functools import cache
from urllib.parse import parse_qs

import httpx
import jwt
from cryptography.hazmat.primitives import serialization
from cryptography.hazmat.primitives.asymmetric import rsa
from jwt.algorithms import RSAAlgorithm
from pydantic import SecretStr

from couplet.billing.google.authentication import SCOPE, SIGNING_KEYS_URL, TOKEN_URL
from couplet.billing.google.client import API_URL
from couplet.billing.google.documents import ServiceAccountKey
from dev.billing.purchases import APP_ID, FakePurchase, PurchaseLedger
from dev.fake_upstream import FakeUpstream

ACCESS_TOKEN = "fake-access-token"
SIGNING_KEY_ID = "fake-key"
PUSH_AUDIENCE = "https://api.example.org/notifications/google"
PUSH_EMAIL = "push@example.org"
PURCHASES_URL = f"{API_URL}/{APP_ID}/purchases"


@cache
def get_private_key() -> rsa.RSAPrivateKey:
    """Serves as the service account's key and as Google's signing key."""
    return rsa.generate_private_key(public_exponent=65537, key_size=2048)


def get_service_account_key() -> ServiceAccountKey:
    pem = get_private_key().private_bytes(
        serialization.Encoding.PEM, serialization.PrivateFormat.PKCS8, serialization.NoEncryption()
    )
    return ServiceAccountKey(client_email="play@example.org", private_key=SecretStr(pem.decode()))


def issue_access_token(request: httpx.Request) -> httpx.Response:
    assertion = parse_qs(request.content.decode())["assertion"][0]
    claims = jwt.decode(
        assertion,
        jwt.Key.load(get_private_key().public_key(), "RS256"),
        ["RS256"],
        audience=TOKEN_URL,
        options={"verify_exp": False, "verify_iat": False, "require": ["iss", "iat", "exp"]},
    )
    if claims["scope"] != SCOPE:
        return httpx.Response(400, json={"error": "invalid_scope"})
    return httpx.Response(
        200, json={"access_token": ACCESS_TOKEN, "expires_in": 3599, "token_type": "Bearer"}
    )


def list_signing_keys(_: httpx.Request) -> httpx.Response:
    key = RSAAlgorithm.to_jwk(get_private_key().public_key(), as_dict=True)
    return httpx.Response(200, json={"keys": [{**key, "kid": SIGNING_KEY_ID, "alg": "RS256", "use": "sig"}]})


def create_push_token(now: datetime, key: rsa.RSAPrivateKey | None = None, **claims: object) -> str:
    """Return the OIDC token of a Pub/Sub push. `claims` replace those of a valid token."""
    valid_claims = {
        "iss": "https://accounts.google.com",
        "aud": PUSH_AUDIENCE,
        "email": PUSH_EMAIL,
        "email_verified": True,
        "exp": now + timedelta(hours=1),
    }
    signing_key = jwt.Key.load(key or get_private_key(), "RS256")
    return jwt.encode(valid_claims | claims, signing_key, "RS256", {"kid": SIGNING_KEY_ID})


def create_push_body(kind: str, purchase_token: str, message_id: str) -> dict[str, object]:
    data = {"version": "1.0", "packageName": APP_ID, kind: {"purchaseToken": purchase_token}}
    return {"message": {"messageId": message_id, "data": b64encode(json.dumps(data).encode()).decode()}}


def describe_purchase(purchase: FakePurchase) -> dict[str, object]:
    acknowledgement = "ACKNOWLEDGED" if purchase.is_acknowledged else "PENDING"
    document: dict[str, object] = {
        "kind": "androidpublisher#subscriptionPurchaseV2",
        "subscriptionState": f"SUBSCRIPTION_STATE_{purchase.google_state}",
        "acknowledgementState": f"ACKNOWLEDGEMENT_STATE_{acknowledgement}",
        "linkedPurchaseToken": purchase.replaced_id,
        "testPurchase": {} if purchase.is_test else None,
        "lineItems": [{"productId": purchase.product_id, "expiryTime": purchase.expires_at.isoformat()}],
    }
    return {name: value for name, value in document.items() if value is not None}


@dataclass(frozen=True)
class FakePlayApi:
    ledger: PurchaseLedger

    def __call__(self, request: httpx.Request) -> httpx.Response:
        if request.headers.get("Authorization") != f"Bearer {ACCESS_TOKEN}":
            return httpx.Response(401)
        route = (request.method, str(request.url).removeprefix(PURCHASES_URL))
        for purchase in self.ledger.list_purchases():
            if route == ("GET", f"/subscriptionsv2/tokens/{purchase.id}"):
                return httpx.Response(200, json=describe_purchase(purchase))
            if route == ("POST", f"/subscriptions/{purchase.product_id}/tokens/{purchase.id}:acknowledge"):
                self.ledger.save_purchase(purchase.model_copy(update={"is_acknowledged": True}))
                return httpx.Response(204)
        return httpx.Response(400, json={"error": {"code": 400, "message": "Invalid Value"}})


def add_google_handlers(upstream: FakeUpstream, ledger: PurchaseLedger) -> None:
    upstream.add_handler(TOKEN_URL, issue_access_token)
    upstream.add_handler(SIGNING_KEYS_URL, list_signing_keys)
    upstream.add_handler(API_URL, FakePlayApi(ledger))
