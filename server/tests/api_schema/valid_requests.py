"""One request that succeeds for each operation. Generated values replace parts of it."""

import json
from base64 import b64encode
from dataclasses import dataclass, field
from datetime import timedelta
from functools import cached_property
from uuid import uuid4

from couplet.accounts.codes import create_code
from couplet.billing.tokens import issue_tier_token
from dev.billing.purchases import APP_ID
from dev.radar.data_plan import VALID_KEY
from dev.reports.spotter_network import MARKERS, TEST_PASSWORD, get_test_token
from tests.billing.stores import AppleSubscription, GooglePlay, post_receipts

BBOX = "-99,34,-96,37"
PASSWORD = "correct horse battery"
TEXT_ID = "202405062200-KOUN-WFUS54-TOROUN"
TILE = {"z": 7, "x": 29, "y": 50}


@dataclass
class ApiRequest:
    path: dict = field(default_factory=dict)
    query: dict = field(default_factory=dict)
    body: object = None
    headers: dict = field(default_factory=dict)


def create_bearer(token):
    return {"Authorization": f"Bearer {token}"}


class ValidRequests:
    def __init__(self, client, context):
        self.client, self.context, self.now = client, context, context.get_time()
        self.tier_headers = create_bearer(issue_tier_token(context, 2).token)

    def create_request(self, method, path):
        """A code, session or device that an earlier request may have used up is created again."""
        if path.startswith(("/account", "/devices")):
            return self._create_account_request(method, path)
        if path.startswith(("/entitlement", "/notifications")):
            return self._create_billing_request(path)
        if path.startswith(("/reports", "/spotter")):
            return self._create_report_request(path)
        if path.startswith("/data-plan"):
            name = self._fetch_scan(provider="dataPlan")["dataPath"].rpartition("/")[2]
            return ApiRequest({"name": name}, headers=create_bearer(VALID_KEY))
        return ApiRequest(self._get_path(path), self._get_query(path), headers=self.tier_headers)

    def _fetch_scan(self, **params):
        headers = create_bearer(VALID_KEY) if params else None
        response = self.client.get(
            "/scan", params={"site": "KTLX", "product": "REF", **params}, headers=headers
        )
        return response.raise_for_status().json()

    @cached_property
    def _frame(self):
        layer = self.client.get("/layer/contour", headers=self.tier_headers).raise_for_status().json()
        parts = layer["frames"][0]["tilePath"].split("/")[2:7]
        return dict(zip(("kind", "dataset", "product", "stamp", "component"), parts, strict=True))

    def _get_path(self, path):
        if "{stamp}" in path:
            return self._frame | TILE
        if path == "/scan/data/{name}":
            return {"name": self._fetch_scan()["dataPath"].rpartition("/")[2]}
        return {"kind": "contour", "text_id": TEXT_ID, **TILE}

    def _get_query(self, path):
        """A route ignores the parameters of the others."""
        query = {"site": "KTLX", "station": "KOUN", "bbox": BBOX}
        if path.startswith("/scan"):
            query["product"] = "REF"
        if path in ("/scan/moments", "/scan/profile"):
            query["time"] = self._fetch_scan()["scanTime"]
        if path == "/alerts/history":
            query |= {"start": (self.now - timedelta(minutes=10)).isoformat(), "end": self.now.isoformat()}
        return query

    def _create_credentials(self, purpose, email):
        return {"email": email, "password": PASSWORD, "code": create_code(self.context, purpose, email)}

    def _create_account_request(self, method, path):
        email = f"{uuid4().hex}@example.org"
        credentials = self._create_credentials("signUp", email)
        if path == "/account":
            return ApiRequest(body=credentials)
        tokens = self.client.post("/account", json=credentials).raise_for_status().json()
        headers = create_bearer(tokens["accessToken"])
        device = {"id": str(uuid4()), "name": "Pixel 9", "platform": "android"}
        if path.startswith("/devices"):
            receipt = AppleSubscription(self.client, self.context.get_time).create_receipt()
            post_receipts(self.client, receipt, headers=headers).raise_for_status()
            self.client.post("/devices", json=device, headers=headers).raise_for_status()
        bodies = {
            "POST /account/codes": {"email": email, "purpose": "resetPassword"},
            "POST /account/password": self._create_credentials("resetPassword", email),
            "POST /account/deletion": {"password": PASSWORD},
            "POST /account/session": {"email": email, "password": PASSWORD},
            "POST /account/session/refresh": {"refreshToken": tokens["refreshToken"]},
            "POST /devices": device,
        }
        return ApiRequest({"device_id": device["id"]}, body=bodies.get(f"{method} {path}"), headers=headers)

    def _create_billing_request(self, path):
        apple, play = (
            AppleSubscription(self.client, self.context.get_time),
            GooglePlay(self.client, self.context),
        )
        if path == "/notifications/apple":
            return ApiRequest(body=apple.create_notification("DID_RENEW"))
        receipt = play.buy_product()
        if path == "/entitlement":
            return ApiRequest(body={"receipts": [apple.create_receipt(), receipt]})
        data = {"packageName": APP_ID, "subscriptionNotification": {"purchaseToken": receipt["value"]}}
        message = {"messageId": uuid4().hex, "data": b64encode(json.dumps(data).encode()).decode()}
        return ApiRequest(body={"message": message}, headers=play.create_push_headers())

    def _create_report_request(self, path):
        headers = create_bearer(get_test_token("spotter"))
        position = {"time": self.now.isoformat(), "lat": 35.2, "lon": -97.4}
        report = {**position, "id": str(uuid4()), "target": "spotter", "type": "tornado", "notes": "Rope"}
        if path == "/reports/{id}":
            self.client.post("/reports", json=report, headers=headers).raise_for_status()
        bodies = {
            "/reports": report,
            "/spotter/sessions": {"username": "spotter", "password": TEST_PASSWORD},
            "/spotter/positions": position,
        }
        return ApiRequest({"id": report["id"], "marker": MARKERS["spotter"]}, {}, bodies.get(path), headers)
