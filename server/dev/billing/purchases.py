"""The fake stores' record of purchases: one file for each, so that it survives a restart."""

from dataclasses import dataclass
from datetime import datetime, timedelta
from pathlib import Path
from uuid import uuid4

from pydantic import BaseModel

from couplet.billing.features import FEATURE_TABLE
from couplet.billing.stores import StoreSettings

APP_ID = str(StoreSettings.model_fields["app_id"].default)
PERIOD_DURATIONS = {"annual": timedelta(days=365), "monthly": timedelta(days=30)}


class FakePurchase(BaseModel):
    # Apple's originalTransactionId, or Google's purchase token.
    id: str
    # The store account, such as an Apple Account.
    customer: str
    product_id: str
    purchased_at: datetime
    expires_at: datetime
    replaced_id: str | None = None
    google_state: str = "ACTIVE"
    is_acknowledged: bool = False
    is_test: bool = False


def create_purchase(customer: str, product_id: str, now: datetime) -> FakePurchase:
    expires_at = now + PERIOD_DURATIONS[FEATURE_TABLE.products[product_id].period]
    return FakePurchase(
        id=uuid4().hex, customer=customer, product_id=product_id, purchased_at=now, expires_at=expires_at
    )


@dataclass(frozen=True)
class PurchaseLedger:
    directory: Path

    def save_purchase(self, purchase: FakePurchase) -> None:
        self.directory.mkdir(parents=True, exist_ok=True)
        temporary_path = self.directory / f"{uuid4()}.tmp"
        temporary_path.write_text(purchase.model_dump_json())
        temporary_path.replace(self.directory / f"{purchase.id}.json")

    def list_purchases(self) -> list[FakePurchase]:
        return [FakePurchase.model_validate_json(path.read_text()) for path in self.directory.glob("*.json")]

    def find_current_purchase(self, customer: str, now: datetime) -> FakePurchase | None:
        purchases = [purchase for purchase in self.list_purchases() if purchase.customer == customer]
        newest = max(purchases, key=lambda purchase: purchase.purchased_at, default=None)
        return newest if newest and newest.expires_at > now else None
