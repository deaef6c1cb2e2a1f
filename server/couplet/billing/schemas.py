from typing import Literal

from pydantic import Field

from couplet.billing.features import BillingPeriod, Tier
from couplet.billing.tokens import TierToken
from couplet.schemas import ApiModel, UtcTime

SharingStatus = Literal["noSubscription", "heldByAnotherAccount", "deviceNotRegistered", "active"]


class Receipt(ApiModel):
    store: Literal["apple", "google"]
    value: str = Field(
        max_length=12_000, description="Apple's signed transaction or Google's purchase token."
    )


class EntitlementRequest(ApiModel):
    receipts: list[Receipt] = Field(max_length=5)


class Entitlement(ApiModel):
    tier: Tier
    period: BillingPeriod | None
    expires_at: UtcTime | None
    source: Literal["store", "family", "shared"]


class EntitlementResponse(ApiModel):
    entitlement: Entitlement
    tier_token: TierToken | None = Field(description="Null for tier 0.")
    sharing: SharingStatus | None = Field(description="Null without an account's access token.")


class AppleNotificationRequest(ApiModel):
    signed_payload: str
