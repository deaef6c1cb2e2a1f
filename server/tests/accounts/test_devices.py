from concurrent.futures import ThreadPoolExecutor
from uuid import uuid4

import pytest

from tests.billing.stores import GooglePlay, fetch_entitlement, fetch_tier, post_receipts
from tests.responses import get_error


def register_devices(user, device_count):
    return [user.register_device().raise_for_status().json()["id"] for _ in range(device_count)]


def fetch_sharing(client, user, *receipts):
    return post_receipts(client, *receipts, headers=user.headers).json()["sharing"]


def test_registered_device_gets_the_tier_without_a_receipt(client, subscriber):
    headers = subscriber.start_session()
    subscriber.register_device(headers)
    entitlement = fetch_entitlement(client, headers=headers)
    assert (entitlement["tier"], entitlement["source"]) == (2, "shared")


def test_unregistered_device_gets_no_tier(client, subscriber):
    subscriber.register_device()
    body = post_receipts(client, headers=subscriber.start_session()).json()
    assert (body["entitlement"]["tier"], body["sharing"]) == (0, "deviceNotRegistered")


def test_buying_device_shows_its_own_subscription(client, apple, subscriber):
    subscriber.register_device()
    assert fetch_entitlement(client, apple.create_receipt(), headers=subscriber.headers)["source"] == "store"


def test_refund_ends_the_shared_tier(client, apple, subscriber):
    subscriber.register_device()
    apple.post_notification(apple.create_refund())
    assert fetch_tier(client, headers=subscriber.headers) == 0


def test_changed_google_plan_stays_with_the_account(client, context, user):
    play = GooglePlay(client, context)
    monthly_receipt = play.buy_product()
    post_receipts(client, monthly_receipt, headers=user.headers)
    user.register_device()
    play.post_notification(play.buy_product("tier2.annual", replaced_id=monthly_receipt["value"]))
    assert fetch_entitlement(client, headers=user.headers)["period"] == "annual"


@pytest.mark.parametrize("fields", [{"productId": "tier1.annual"}, {"inAppOwnershipType": "FAMILY_SHARED"}])
def test_tier_1_and_family_purchases_are_not_shared(client, apple, user, fields):
    assert fetch_sharing(client, user, apple.create_receipt(**fields)) == "noSubscription"


def test_purchase_that_another_account_holds_is_not_attached(client, apple, subscriber, user):
    assert fetch_sharing(client, user, apple.create_receipt()) == "heldByAnotherAccount"
    assert fetch_sharing(client, subscriber) == "deviceNotRegistered"


def test_registration_needs_tier_2(user):
    assert get_error(user.register_device()) == (403, "feature_locked")


def test_sixth_device_is_refused(subscriber):
    register_devices(subscriber, 5)
    response = subscriber.register_device()
    assert (response.status_code, response.json()["message"]) == (
        409,
        "Device limit reached \N{EN DASH} remove a device.",
    )


def test_concurrent_registrations_stop_at_five(subscriber):
    sessions = [subscriber.start_session() for _ in range(10)]
    with ThreadPoolExecutor(len(sessions)) as executor:
        statuses = sorted(
            response.status_code for response in executor.map(subscriber.register_device, sessions)
        )
    assert (statuses, len(subscriber.list_devices())) == ([200] * 5 + [409] * 5, 5)


def test_registering_a_device_again_is_idempotent_at_the_limit(subscriber):
    device_ids = register_devices(subscriber, 5)
    response = subscriber.register_device(device_id=device_ids[0])
    assert (response.status_code, len(subscriber.list_devices())) == (200, 5)


def test_two_sessions_cannot_share_one_device_slot(client, subscriber):
    (device_id,) = register_devices(subscriber, 1)
    new_headers = subscriber.start_session()
    subscriber.register_device(new_headers, device_id)
    assert fetch_tier(client, headers=new_headers) == 2
    assert post_receipts(client, headers=subscriber.headers).status_code == 401


def test_removal_frees_a_slot(client, subscriber):
    device_ids = register_devices(subscriber, 5)
    client.delete(f"/devices/{device_ids[0]}", headers=subscriber.headers)
    assert subscriber.register_device().status_code == 200


def test_removed_device_is_signed_out(client, subscriber):
    headers = subscriber.start_session()
    device_id = subscriber.register_device(headers).json()["id"]
    client.delete(f"/devices/{device_id}", headers=subscriber.headers)
    assert get_error(post_receipts(client, headers=headers)) == (401, "invalid_token")


def test_device_that_removes_itself_loses_the_tier(client, subscriber):
    (device_id,) = register_devices(subscriber, 1)
    client.delete(f"/devices/{device_id}", headers=subscriber.headers)
    assert fetch_tier(client, headers=subscriber.headers) == 0


def test_sign_out_frees_the_slot(client, subscriber):
    headers = subscriber.start_session()
    subscriber.register_device(headers).raise_for_status()
    client.delete("/account/session", headers=headers)
    assert subscriber.list_devices() == []


def test_another_account_sees_no_device(subscriber, user):
    register_devices(subscriber, 1)
    assert user.list_devices() == []


def test_another_account_cannot_remove_a_device(client, subscriber, user):
    (device_id,) = register_devices(subscriber, 1)
    response = client.delete(f"/devices/{device_id}", headers=user.headers)
    assert (response.status_code, len(subscriber.list_devices())) == (404, 1)


@pytest.mark.parametrize("name", [" ", "a\x00b", "a" * 61])
def test_invalid_device_name_is_refused(subscriber, name):
    assert subscriber.register_device(device_id=str(uuid4()), name=name).json()["parameter"] == "name"
