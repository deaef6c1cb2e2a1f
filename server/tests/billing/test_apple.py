from dataclasses import replace
from datetime import timedelta

import jwt
import pytest

from couplet.billing.apple.signed_data import INTERMEDIATE_OID, LEAF_OID
from couplet.billing.purchases import InvalidReceiptError
from couplet.billing.stores import create_store_clients
from couplet.billing.tokens import verify_tier_token
from dev.billing.app_store import (
    VALIDITY_START,
    SigningChain,
    create_identity,
    create_signing_chain,
    get_signing_chain,
)
from tests.billing.stores import AppleSubscription, fetch_entitlement, fetch_tier, post_receipts
from tests.responses import get_error

CHAIN = get_signing_chain()
OTHER_CHAIN = create_signing_chain()


def create_chain_under(intermediate):
    return SigningChain(create_identity("Leaf", intermediate, LEAF_OID, False), intermediate, CHAIN.root)


EXPIRED_LEAF = create_identity(
    "Leaf", CHAIN.intermediate, LEAF_OID, False, VALIDITY_START + timedelta(days=1)
)
FORGED_CHAINS = {
    "another root": OTHER_CHAIN,
    "the pinned root after another chain": replace(OTHER_CHAIN, root=CHAIN.root),
    "a leaf of another intermediate": replace(CHAIN, leaf=OTHER_CHAIN.leaf),
    "another key than the leaf's": replace(CHAIN, leaf=replace(CHAIN.leaf, key=OTHER_CHAIN.leaf.key)),
    "a leaf without the marker": replace(
        CHAIN, leaf=create_identity("Leaf", CHAIN.intermediate, None, False)
    ),
    "an expired leaf": replace(CHAIN, leaf=EXPIRED_LEAF),
    "an intermediate without the marker": create_chain_under(create_identity("Other", CHAIN.root)),
    "an intermediate that is no authority": create_chain_under(
        create_identity("Other", CHAIN.root, INTERMEDIATE_OID, False)
    ),
}


@pytest.fixture
def apple(client, clock):
    return AppleSubscription(client, clock)


def test_receipt_gives_its_entitlement(client, apple):
    expected = {"tier": 2, "period": "monthly", "expiresAt": "2026-06-19T21:00:00Z", "source": "store"}
    assert fetch_entitlement(client, apple.create_receipt()) == expected


def test_receipt_gives_a_token_of_its_tier(client, context, apple):
    response = post_receipts(client, apple.create_receipt(productId="tier1.annual"))
    assert verify_tier_token(context, response.json()["tierToken"]["token"]) == 1


def test_no_receipt_gives_no_token(client):
    assert post_receipts(client).json()["tierToken"] is None


def test_highest_tier_of_several_receipts_applies(client, clock, apple):
    tier_1_receipt = AppleSubscription(client, clock, "tier1.annual").create_receipt()
    assert fetch_tier(client, tier_1_receipt, apple.create_receipt()) == 2


@pytest.mark.parametrize(("product_id", "expected_tier"), [("tier1.annual", 1), ("tier2.annual", 2)])
def test_family_member_gets_the_shared_tier(client, apple, product_id, expected_tier):
    receipt = apple.create_receipt(productId=product_id, inAppOwnershipType="FAMILY_SHARED")
    entitlement = fetch_entitlement(client, receipt)
    assert (entitlement["tier"], entitlement["source"]) == (expected_tier, "family")


@pytest.mark.parametrize("name", FORGED_CHAINS)
def test_forged_receipt_is_refused(client, apple, name):
    assert get_error(post_receipts(client, apple.create_receipt(FORGED_CHAINS[name]))) == (
        422,
        "invalid_receipt",
    )


def test_receipt_with_an_edited_payload_is_refused(client, apple):
    header, _, signature = apple.create_receipt(productId="tier1.annual")["value"].split(".")
    payload = apple.create_receipt()["value"].split(".")[1]
    receipt = {"store": "apple", "value": f"{header}.{payload}.{signature}"}
    assert get_error(post_receipts(client, receipt)) == (422, "invalid_receipt")


def test_unsigned_receipt_is_refused(client, apple):
    signed = jwt.decode_complete(apple.create_receipt()["value"], options={"verify_signature": False})
    value = jwt.encode(signed["payload"], None, "none", {"x5c": signed["header"]["x5c"]})
    assert get_error(post_receipts(client, {"store": "apple", "value": value})) == (422, "invalid_receipt")


@pytest.mark.parametrize(
    "value",
    ["", "a.b.c", "é", jwt.encode({}, jwt.Key.load(CHAIN.leaf.key, "ES256"), "ES256", {"x5c": ["AA=="] * 3})],
    ids=["empty", "no JSON", "no ASCII", "no certificates"],
)
def test_malformed_receipt_is_refused(client, value):
    assert get_error(post_receipts(client, {"store": "apple", "value": value})) == (422, "invalid_receipt")


@pytest.mark.parametrize(
    "fields", [{"bundleId": "org.example.other"}, {"environment": "Xcode"}, {"environment": "Sandbox"}]
)
def test_receipt_of_another_app_or_environment_is_refused(client, apple, fields):
    assert get_error(post_receipts(client, apple.create_receipt(**fields))) == (422, "invalid_receipt")


def test_production_refuses_the_development_chain(http, clock, apple):
    with pytest.raises(InvalidReceiptError, match="pinned root"):
        create_store_clients(http, clock).apple.verify_transaction(apple.create_receipt()["value"])


@pytest.mark.parametrize(
    "fields", [{"revocationDate": 1779310800000}, {"isUpgraded": True}, {"productId": "other"}]
)
def test_revoked_upgraded_or_unknown_product_grants_nothing(client, apple, fields):
    assert fetch_tier(client, apple.create_receipt(**fields)) == 0


def test_expired_receipt_grants_nothing(client, clock, apple):
    receipt = apple.create_receipt()
    clock.advance(days=30)
    assert fetch_tier(client, receipt) == 0


def test_renewal_extends_an_older_receipt(client, clock, apple):
    receipt = apple.create_receipt()
    clock.advance(days=30)
    apple.start_period()
    apple.post_notification(apple.create_notification("DID_RENEW"))
    assert fetch_tier(client, receipt) == 2


def test_upgrade_raises_the_tier(client, clock):
    apple = AppleSubscription(client, clock, "tier1.annual")
    receipt = apple.create_receipt()
    clock.advance(days=1)
    apple.start_period("tier2.monthly")
    apple.post_notification(apple.create_notification("DID_CHANGE_RENEWAL_PREF"))
    assert fetch_tier(client, receipt) == 2


@pytest.mark.parametrize(("day_count", "expected_tier"), [(15, 2), (16, 0)])
def test_grace_period_keeps_the_tier_until_it_ends(client, clock, apple, day_count, expected_tier):
    clock.advance(days=30)
    apple.post_notification(apple.create_notification("DID_FAIL_TO_RENEW", timedelta(days=16)))
    clock.advance(days=day_count)
    assert fetch_tier(client, apple.create_receipt()) == expected_tier


@pytest.mark.parametrize(
    ("notification_type", "ownership"), [("REFUND", "PURCHASED"), ("REVOKE", "FAMILY_SHARED")]
)
def test_receipt_signed_before_a_revocation_grants_nothing(
    client, clock, apple, notification_type, ownership
):
    receipt = apple.create_receipt(inAppOwnershipType=ownership)
    post_receipts(client, receipt)
    clock.advance(days=1)
    apple.post_notification(apple.create_refund(notification_type, inAppOwnershipType=ownership))
    assert fetch_tier(client, receipt) == 0


def test_late_notification_does_not_undo_a_refund(client, clock, apple):
    receipt, subscribed = apple.create_receipt(), apple.create_notification("SUBSCRIBED")
    clock.advance(days=1)
    apple.post_notification(apple.create_refund())
    apple.post_notification(subscribed)
    assert fetch_tier(client, receipt) == 0


def test_repeated_refund_does_not_undo_its_reversal(client, clock, apple):
    receipt, refund = apple.create_receipt(), apple.create_refund()
    apple.post_notification(refund)
    clock.advance(days=1)
    apple.post_notification(apple.create_notification("REFUND_REVERSED"))
    assert (apple.post_notification(refund).status_code, fetch_tier(client, receipt)) == (200, 2)


def test_refund_of_an_earlier_period_keeps_the_current_one(client, clock, apple):
    first_period = apple.purchase
    clock.advance(days=30)
    apple.start_period()
    receipt = apple.create_receipt()
    clock.advance(days=1)
    apple.purchase = first_period
    apple.post_notification(apple.create_refund())
    assert fetch_tier(client, receipt) == 2


def test_sandbox_notification_leaves_a_production_subscription_alone(client, clock, apple):
    receipt = apple.create_receipt()
    clock.advance(days=1)
    apple.post_notification(apple.create_refund(environment="Sandbox"))
    assert fetch_tier(client, receipt) == 2


@pytest.mark.parametrize(
    "fields",
    [{"chain": OTHER_CHAIN}, {"data": {"bundleId": "org.example.other"}}, {"data": {"appAppleId": 1}}],
)
def test_forged_or_wrong_app_notification_is_refused(apple, fields):
    assert get_error(apple.post_notification(apple.create_refund(**fields))) == (401, "invalid_notification")


def test_notification_with_a_forged_transaction_is_refused(apple):
    data = {"signedTransactionInfo": apple.create_receipt(OTHER_CHAIN)["value"]}
    assert get_error(apple.post_notification(apple.create_refund(data=data))) == (401, "invalid_notification")


def test_notification_without_a_transaction_is_accepted(apple):
    notification = apple.create_notification("TEST", data={"signedTransactionInfo": None})
    assert apple.post_notification(notification).status_code == 200


class TestAcceptedSandbox:
    @pytest.fixture
    def integrations(self, integrations):
        return replace(integrations, stores=replace(integrations.stores, accepts_sandbox=True))

    def test_sandbox_receipt_gives_its_tier(self, client, apple):
        assert fetch_tier(client, apple.create_receipt(environment="Sandbox")) == 2
