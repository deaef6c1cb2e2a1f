from dataclasses import replace
from datetime import timedelta

import httpx
import pytest
from cryptography.hazmat.primitives.asymmetric import rsa

from couplet.billing.google.authentication import SIGNING_KEYS_URL
from couplet.billing.purchases import InvalidReceiptError
from couplet.billing.stores import create_store_clients
from dev.billing.fakes import create_fake_store_clients
from dev.billing.google_play import PURCHASES_URL
from tests.billing.stores import GooglePlay, fetch_entitlement, fetch_tier, post_receipts
from tests.responses import get_error
from tests.upstream.stalls import stall_upstream


@pytest.fixture
def integrations(integrations, settings, clock, upstream):
    return replace(integrations, stores=create_fake_store_clients(settings, clock, upstream))


@pytest.fixture
def play(client, context):
    return GooglePlay(client, context)


def fail_requests(upstream, path=""):
    upstream.add_handler(PURCHASES_URL + path, lambda _: httpx.Response(503))


def count_lookups(upstream):
    return sum("subscriptionsv2" in request.url.path for request in upstream.requests)


def test_purchase_gives_its_entitlement(client, play):
    expected = {"tier": 1, "period": "annual", "expiresAt": "2027-05-20T21:00:00Z", "source": "store"}
    assert fetch_entitlement(client, play.buy_product("tier1.annual")) == expected


@pytest.mark.parametrize(
    ("state", "expected_tier"),
    [("IN_GRACE_PERIOD", 2), ("CANCELED", 2), ("PENDING", 0), ("PAUSED", 0), ("ON_HOLD", 0), ("EXPIRED", 0)],
)
def test_state_decides_the_tier(client, play, state, expected_tier):
    assert fetch_tier(client, play.buy_product(google_state=state)) == expected_tier


def test_canceled_subscription_ends_at_its_expiry(client, clock, play):
    receipt = play.buy_product(google_state="CANCELED")
    clock.advance(days=30)
    assert fetch_tier(client, receipt) == 0


@pytest.mark.parametrize(("state", "expected"), [("ACTIVE", True), ("PENDING", False)])
def test_only_a_paid_purchase_is_acknowledged(client, play, state, expected):
    receipt = play.buy_product(google_state=state)
    post_receipts(client, receipt)
    assert play.get_purchase(receipt).is_acknowledged is expected


def test_failed_acknowledgement_is_repeated_on_the_next_request(client, upstream, play):
    receipt = play.buy_product()
    fail_requests(upstream, "/subscriptions/")
    post_receipts(client, receipt)
    del upstream.handlers[f"{PURCHASES_URL}/subscriptions/"]
    post_receipts(client, receipt)
    assert play.get_purchase(receipt).is_acknowledged


def test_notification_acknowledges_a_purchase_that_the_app_never_sent(play):
    receipt = play.buy_product()
    play.post_notification(receipt)
    assert play.get_purchase(receipt).is_acknowledged


def test_unknown_token_is_refused(client):
    assert get_error(post_receipts(client, {"store": "google", "value": "forged"})) == (
        422,
        "invalid_receipt",
    )


@pytest.mark.parametrize("value", ["", "..", "a/../../orders", "a?b", "a\n"])
def test_malformed_token_never_reaches_google(client, upstream, value):
    response = post_receipts(client, {"store": "google", "value": value})
    assert (response.status_code, upstream.requests) == (422, [])


def test_token_of_another_app_is_refused(context, play):
    google = replace(context.integrations.stores.google, package_name="org.example.other")
    with pytest.raises(InvalidReceiptError):
        google.verify_purchase(play.buy_product()["value"])


def test_test_purchase_is_refused(client, play):
    assert get_error(post_receipts(client, play.buy_product(is_test=True))) == (422, "invalid_receipt")


def test_lookups_of_unknown_tokens_are_rate_limited(client, monkeypatch):
    monkeypatch.setattr("couplet.billing.entitlements.GOOGLE_LOOKUP_LIMIT", "2/hour")
    responses = [post_receipts(client, {"store": "google", "value": "forged"}) for _ in range(3)]
    assert [response.status_code for response in responses] == [422, 422, 429]


def test_token_refresh_does_not_call_google(client, clock, upstream, play):
    receipt = play.buy_product()
    post_receipts(client, receipt)
    clock.advance(minutes=15)
    assert (fetch_tier(client, receipt), count_lookups(upstream)) == (2, 1)


def test_refund_without_a_notification_applies_within_6_hours(client, clock, play):
    receipt = play.buy_product()
    post_receipts(client, receipt)
    play.update_purchase(receipt, google_state="EXPIRED")
    clock.advance(hours=6)
    assert fetch_tier(client, receipt) == 0


def test_subscriber_keeps_the_tier_while_google_is_down(client, clock, upstream, play):
    receipt = play.buy_product()
    post_receipts(client, receipt)
    fail_requests(upstream)
    clock.advance(days=1)
    assert fetch_tier(client, receipt) == 2


def test_subscriber_keeps_the_tier_while_google_sends_garbage(client, clock, upstream, play):
    receipt = play.buy_product()
    post_receipts(client, receipt)
    upstream.add_handler(PURCHASES_URL, lambda _: httpx.Response(200, text="<html>"))
    clock.advance(days=1)
    assert fetch_tier(client, receipt) == 2


def test_subscriber_does_not_wait_for_a_stalled_google(client, clock, upstream, play):
    receipt = play.buy_product()
    post_receipts(client, receipt)
    clock.advance(days=1)
    with stall_upstream("Google Play"):
        assert (fetch_tier(client, receipt), count_lookups(upstream)) == (2, 1)


@pytest.mark.parametrize("content", [b"\xff", b"<html>", b"[]", b"{}"])
def test_unreadable_signing_keys_are_an_upstream_error(upstream, play, content):
    upstream.add_handler(SIGNING_KEYS_URL, lambda _: httpx.Response(200, content=content))
    assert get_error(play.post_notification(play.buy_product())) == (502, "invalid_upstream_data")


def test_new_purchase_is_not_called_invalid_while_google_is_down(client, upstream, play):
    fail_requests(upstream)
    assert get_error(post_receipts(client, play.buy_product())) == (502, "upstream_unavailable")


@pytest.mark.parametrize(("new_state", "expected_tier"), [("ACTIVE", 0), ("PENDING", 1)])
def test_paid_upgrade_revokes_the_linked_token(client, play, new_state, expected_tier):
    old_receipt = play.buy_product("tier1.annual")
    play.post_notification(play.buy_product(replaced_id=old_receipt["value"], google_state=new_state))
    assert fetch_tier(client, old_receipt) == expected_tier


def test_renewal_notification_extends_the_expiry(client, clock, play):
    receipt = play.buy_product()
    post_receipts(client, receipt)
    play.update_purchase(receipt, expires_at=clock() + timedelta(days=60))
    clock.advance(minutes=1)
    play.post_notification(receipt)
    assert fetch_entitlement(client, receipt)["expiresAt"] == "2026-07-19T21:00:00Z"


@pytest.mark.parametrize("kind", ["subscriptionNotification", "voidedPurchaseNotification"])
def test_revocation_notification_ends_the_tier(client, play, kind):
    receipt = play.buy_product()
    post_receipts(client, receipt)
    play.update_purchase(receipt, google_state="EXPIRED")
    play.post_notification(receipt, kind)
    assert fetch_tier(client, receipt) == 0


def test_repeated_notification_is_applied_once(upstream, play):
    receipt = play.buy_product()
    statuses = [play.post_notification(receipt, message_id=receipt["value"]).status_code for _ in range(2)]
    assert (statuses, count_lookups(upstream)) == ([200, 200], 1)


def test_failed_notification_is_applied_when_it_is_repeated(upstream, play):
    receipt = play.buy_product()
    fail_requests(upstream)
    first_status = play.post_notification(receipt, message_id=receipt["value"]).status_code
    del upstream.handlers[PURCHASES_URL]
    play.post_notification(receipt, message_id=receipt["value"])
    assert (first_status, play.get_purchase(receipt).is_acknowledged) == (502, True)


@pytest.mark.parametrize("kind", ["testNotification", "subscriptionNotification"])
def test_notification_without_a_known_purchase_is_accepted(play, kind):
    assert play.post_notification({"value": "unknown"}, kind).status_code == 200


@pytest.mark.parametrize(
    "token_fields",
    [
        {"key": rsa.generate_private_key(65537, 2048)},
        {"aud": "https://other.example.org"},
        {"iss": "https://other.example.org"},
        {"email": "other@example.org"},
        {"email_verified": False},
        {"exp": 1},
    ],
)
def test_notification_with_an_invalid_token_is_refused(play, token_fields):
    response = play.post_notification(play.buy_product(), headers=play.create_push_headers(**token_fields))
    assert get_error(response) == (401, "invalid_notification")


@pytest.mark.parametrize("headers", [{}, {"Authorization": "Bearer x"}])
def test_notification_without_a_token_is_refused(play, headers):
    assert get_error(play.post_notification(play.buy_product(), headers=headers)) == (
        401,
        "invalid_notification",
    )


def test_incomplete_google_settings_stop_startup(http, clock, monkeypatch):
    monkeypatch.setenv("GOOGLE_PLAY_PUSH_EMAIL", "push@example.org")
    with pytest.raises(SystemExit, match="GOOGLE_PLAY_KEY_FILE"):
        create_store_clients(http, clock)
