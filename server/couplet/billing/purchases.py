"""What a store says about a subscription, in a form that is the same for both stores."""

from dataclasses import dataclass
from datetime import datetime

from couplet.errors import CoupletError


class InvalidReceiptError(CoupletError):
    status_code = 422
    code = "invalid_receipt"


class InvalidNotificationError(CoupletError):
    status_code = 401
    code = "invalid_notification"


@dataclass(frozen=True)
class PurchaseState:
    subscription_id: str
    product_id: str
    purchased_at: datetime
    # When the store signed or reported this state.
    reported_at: datetime
    # None for a purchase that grants nothing: refunded, upgraded, paused or unpaid.
    expires_at: datetime | None
    is_sandbox: bool
    is_family_shared: bool = False
    grace_expires_at: datetime | None = None
    replaces_id: str | None = None
