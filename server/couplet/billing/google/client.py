import hashlib
import re
from dataclasses import dataclass
from datetime import UTC, datetime

import httpx
from pydantic import ValidationError

from couplet.billing.google.authentication import GoogleAuthenticator
from couplet.billing.google.documents import SubscriptionPurchase
from couplet.billing.purchases import InvalidReceiptError, PurchaseState
from couplet.clock import Clock
from couplet.errors import DecodeError, UpstreamUnavailableError

API_URL = "https://androidpublisher.googleapis.com/androidpublisher/v3/applications"
# The token becomes a path segment of an authorized request.
TOKEN_PATTERN = re.compile(r"[\w-][\w.-]{0,2000}", re.ASCII)
# A canceled subscription runs until its expiryTime.
GRANTING_STATES = {f"SUBSCRIPTION_STATE_{name}" for name in ("ACTIVE", "IN_GRACE_PERIOD", "CANCELED")}
UNPAID_STATES = {f"SUBSCRIPTION_STATE_{name}" for name in ("PENDING", "PENDING_PURCHASE_CANCELED")}
UNKNOWN_TOKEN_STATUSES = (httpx.codes.BAD_REQUEST, httpx.codes.NOT_FOUND, httpx.codes.GONE)
# The Play API always reports the current period, so only `reported_at` orders its states.
PURCHASE_TIME = datetime.fromtimestamp(0, UTC)


def get_subscription_id(purchase_token: str) -> str:
    """The token is a credential, so only its hash is stored."""
    return f"google:{hashlib.sha256(purchase_token.encode(errors='replace')).hexdigest()}"


@dataclass(frozen=True)
class GooglePlayClient:
    http: httpx.Client
    get_time: Clock
    package_name: str
    authenticator: GoogleAuthenticator

    def verify_purchase(self, purchase_token: str) -> PurchaseState:
        """Read the current state, and acknowledge a new purchase, which Google otherwise refunds."""
        reported_at = self.get_time()
        purchase = self._fetch_purchase(purchase_token)
        item = max(purchase.line_items, key=lambda item: item.expiry_time or PURCHASE_TIME)
        is_granted = purchase.subscription_state in GRANTING_STATES
        if is_granted and purchase.acknowledgement_state == "ACKNOWLEDGEMENT_STATE_PENDING":
            self._acknowledge_purchase(item.product_id, purchase_token)
        linked_token = (
            None if purchase.subscription_state in UNPAID_STATES else purchase.linked_purchase_token
        )
        return PurchaseState(
            subscription_id=get_subscription_id(purchase_token),
            product_id=item.product_id,
            purchased_at=PURCHASE_TIME,
            reported_at=reported_at,
            expires_at=item.expiry_time if is_granted else None,
            is_sandbox=purchase.test_purchase is not None,
            replaces_id=get_subscription_id(linked_token) if linked_token else None,
        )

    def _fetch_purchase(self, purchase_token: str) -> SubscriptionPurchase:
        if not TOKEN_PATTERN.fullmatch(purchase_token):
            raise InvalidReceiptError("the purchase token is malformed")
        response = self._send_request("GET", f"subscriptionsv2/tokens/{purchase_token}")
        if response.status_code in UNKNOWN_TOKEN_STATUSES:
            raise InvalidReceiptError(f"Google Play has no such purchase for {self.package_name}")
        if not response.is_success:
            raise UpstreamUnavailableError(f"the Play API answered with status {response.status_code}")
        try:
            return SubscriptionPurchase.model_validate_json(response.content)
        except ValidationError as error:
            raise DecodeError("the Play API's answer is not a subscription purchase") from error

    def _acknowledge_purchase(self, product_id: str, purchase_token: str) -> None:
        path = f"subscriptions/{product_id}/tokens/{purchase_token}:acknowledge"
        response = self._send_request("POST", path, body={})
        # 409 means that the app's request and Google's notification are acknowledging at the same time.
        if not response.is_success and response.status_code != httpx.codes.CONFLICT:
            raise UpstreamUnavailableError(f"the acknowledgement failed with status {response.status_code}")

    def _send_request(self, method: str, path: str, body: object = None) -> httpx.Response:
        url = f"{API_URL}/{self.package_name}/purchases/{path}"
        headers = {"Authorization": f"Bearer {self.authenticator.get_access_token()}"}
        try:
            return self.http.request(method, url, headers=headers, json=body)
        except httpx.HTTPError as error:
            raise UpstreamUnavailableError(f"the Play API failed with {type(error).__name__}") from None
