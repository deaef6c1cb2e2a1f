"""The part of a store that a device talks to. The app's `FakeStore` calls it."""

from typing import Literal

from fastapi import APIRouter

from couplet.billing.features import FEATURE_TABLE
from couplet.context import Context, ContextDependency
from couplet.errors import NotFoundError
from couplet.schemas import ApiModel
from dev.billing.app_store import create_transaction, get_signing_chain
from dev.billing.fakes import get_ledger
from dev.billing.purchases import FakePurchase, create_purchase

StoreName = Literal["apple", "google"]

router = APIRouter(prefix="/stores/{store}/customers/{customer}")


class PurchaseRequest(ApiModel):
    product_id: str


class DevicePurchase(ApiModel):
    id: str
    product_id: str
    receipt: str
    is_pending: bool = False


def create_device_purchase(context: Context, store: StoreName, purchase: FakePurchase) -> DevicePurchase:
    transaction = create_transaction(purchase, context.get_time())
    receipt = get_signing_chain().sign_payload(transaction) if store == "apple" else purchase.id
    return DevicePurchase(id=purchase.id, product_id=purchase.product_id, receipt=receipt)


@router.get("/purchases")
def list_current_purchases(
    store: StoreName, customer: str, context: ContextDependency
) -> list[DevicePurchase]:
    current = get_ledger(context.settings).find_current_purchase(f"{store} {customer}", context.get_time())
    return [create_device_purchase(context, store, current)] if current else []


@router.post("/purchases")
def buy_product(
    store: StoreName, customer: str, body: PurchaseRequest, context: ContextDependency
) -> DevicePurchase:
    if body.product_id not in FEATURE_TABLE.products:
        raise NotFoundError(f"productId {body.product_id} is not for sale")
    ledger = get_ledger(context.settings)
    purchase = create_purchase(f"{store} {customer}", body.product_id, context.get_time())
    # A changed plan keeps its ID at Apple, and gets a new token that links to the old one at Google.
    if current := ledger.find_current_purchase(purchase.customer, context.get_time()):
        purchase = purchase.model_copy(update={"id" if store == "apple" else "replaced_id": current.id})
    ledger.save_purchase(purchase)
    return create_device_purchase(context, store, purchase)
