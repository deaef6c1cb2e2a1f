from dataclasses import dataclass
from typing import Literal

from pydantic import Field

from couplet.billing.apple.signed_data import APPLE_ROOT_FINGERPRINT, SignedPayload, decode_signed_data
from couplet.billing.purchases import InvalidNotificationError, InvalidReceiptError, PurchaseState
from couplet.schemas import ApiModel, UtcTime


class Transaction(SignedPayload):
    bundle_id: str
    # Apple does not sign the Xcode and LocalTesting environments.
    environment: Literal["Production", "Sandbox"]
    original_transaction_id: str
    product_id: str
    purchase_date: UtcTime
    expires_date: UtcTime | None = None
    revocation_date: UtcTime | None = None
    is_upgraded: bool = False
    in_app_ownership_type: str


class RenewalInfo(SignedPayload):
    grace_period_expires_date: UtcTime | None = None


class NotificationData(ApiModel):
    bundle_id: str
    app_apple_id: int | None = None
    signed_transaction_info: str | None = None
    signed_renewal_info: str | None = None


class Notification(SignedPayload):
    notification_uuid: str = Field(alias="notificationUUID")
    data: NotificationData | None = None


@dataclass(frozen=True)
class AppleVerifier:
    bundle_id: str
    app_apple_id: int | None
    root_fingerprint: bytes = APPLE_ROOT_FINGERPRINT

    def verify_transaction(self, signed_transaction: str, signed_renewal: str | None = None) -> PurchaseState:
        transaction = decode_signed_data(signed_transaction, Transaction, self.root_fingerprint)
        if transaction.bundle_id != self.bundle_id:
            raise InvalidReceiptError(f"the transaction's bundleId is not {self.bundle_id}")
        renewal = signed_renewal and decode_signed_data(signed_renewal, RenewalInfo, self.root_fingerprint)
        is_withdrawn = transaction.revocation_date is not None or transaction.is_upgraded
        return PurchaseState(
            subscription_id=f"apple:{transaction.environment}:{transaction.original_transaction_id}",
            product_id=transaction.product_id,
            purchased_at=transaction.purchase_date,
            reported_at=transaction.signed_date,
            expires_at=None if is_withdrawn else transaction.expires_date,
            is_sandbox=transaction.environment == "Sandbox",
            is_family_shared=transaction.in_app_ownership_type == "FAMILY_SHARED",
            grace_expires_at=renewal.grace_period_expires_date if renewal else None,
        )

    def verify_notification(self, signed_payload: str) -> tuple[str, PurchaseState | None]:
        """Return the notification's ID and the state that it carries, whatever its type."""
        try:
            notification = decode_signed_data(signed_payload, Notification, self.root_fingerprint)
            state = self._read_notification_data(notification.data) if notification.data else None
        except InvalidReceiptError as error:
            raise InvalidNotificationError(str(error)) from error
        return f"apple:{notification.notification_uuid}", state

    def _read_notification_data(self, data: NotificationData) -> PurchaseState | None:
        # Sandbox notifications have no appAppleId.
        has_other_id = data.app_apple_id and self.app_apple_id and data.app_apple_id != self.app_apple_id
        if data.bundle_id != self.bundle_id or has_other_id:
            raise InvalidReceiptError("the notification's bundleId or appAppleId is another app's")
        if data.signed_transaction_info is None:
            return None
        return self.verify_transaction(data.signed_transaction_info, data.signed_renewal_info)
