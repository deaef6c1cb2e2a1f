"""The parts of Google's JSON documents that the server reads."""

from pydantic import Base64Bytes, BaseModel, Field, SecretStr

from couplet.schemas import ApiModel, UtcTime


class ServiceAccountKey(BaseModel):
    client_email: str
    private_key: SecretStr


class AccessToken(BaseModel):
    access_token: str


class LineItem(ApiModel):
    product_id: str
    expiry_time: UtcTime | None = None


class SubscriptionPurchase(ApiModel):
    subscription_state: str
    acknowledgement_state: str | None = None
    linked_purchase_token: str | None = None
    test_purchase: dict[str, object] | None = None
    line_items: list[LineItem] = Field(min_length=1)


class PurchaseReference(ApiModel):
    purchase_token: str


class DeveloperNotification(ApiModel):
    package_name: str
    subscription_notification: PurchaseReference | None = None
    voided_purchase_notification: PurchaseReference | None = None


class PubSubMessage(ApiModel):
    message_id: str = Field(pattern=r"^[\w-]{1,100}$")
    data: Base64Bytes


class PubSubPush(ApiModel):
    message: PubSubMessage
