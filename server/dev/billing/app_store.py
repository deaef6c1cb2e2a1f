"""Signs as the App Store does, with a certificate chain that is generated in this process."""

from base64 import b64encode
from collections.abc import Mapping
from dataclasses import dataclass
from datetime import UTC, datetime
from functools import cache
from typing import Any
from uuid import uuid4

import jwt
from cryptography import x509
from cryptography.hazmat.primitives.asymmetric import ec
from cryptography.hazmat.primitives.hashes import SHA256
from cryptography.hazmat.primitives.serialization import Encoding

from couplet.billing.apple.signed_data import INTERMEDIATE_OID, LEAF_OID
from dev.billing.purchases import APP_ID, FakePurchase

APP_APPLE_ID = 1234567890
# Covers every replay time.
VALIDITY_START = datetime(1990, 1, 1, tzinfo=UTC)
VALIDITY_END = datetime(2100, 1, 1, tzinfo=UTC)
DER_NULL = b"\x05\x00"


@dataclass(frozen=True)
class Identity:
    certificate: x509.Certificate
    key: ec.EllipticCurvePrivateKey


def create_identity(
    name: str,
    issuer: Identity | None = None,
    marker: x509.ObjectIdentifier | None = None,
    is_authority: bool = True,
    valid_until: datetime = VALIDITY_END,
) -> Identity:
    key = ec.generate_private_key(ec.SECP256R1())
    subject = x509.Name.from_rfc4514_string(f"CN={name}")
    builder = (
        x509.CertificateBuilder()
        .subject_name(subject)
        .issuer_name(issuer.certificate.subject if issuer else subject)
        .public_key(key.public_key())
        .serial_number(x509.random_serial_number())
        .not_valid_before(VALIDITY_START)
        .not_valid_after(valid_until)
        .add_extension(x509.BasicConstraints(is_authority, None), critical=True)
    )
    if marker:
        builder = builder.add_extension(x509.UnrecognizedExtension(marker, DER_NULL), critical=False)
    return Identity(builder.sign(issuer.key if issuer else key, SHA256()), key)


@dataclass(frozen=True)
class SigningChain:
    leaf: Identity
    intermediate: Identity
    root: Identity

    def get_root_fingerprint(self) -> bytes:
        return self.root.certificate.fingerprint(SHA256())

    def sign_payload(self, payload: Mapping[str, object]) -> str:
        certificates = [identity.certificate for identity in (self.leaf, self.intermediate, self.root)]
        x5c = [b64encode(certificate.public_bytes(Encoding.DER)).decode() for certificate in certificates]
        return jwt.encode(dict(payload), jwt.Key.load(self.leaf.key, "ES256"), "ES256", headers={"x5c": x5c})


def create_signing_chain() -> SigningChain:
    root = create_identity("Fake root")
    intermediate = create_identity("Fake intermediate", root, INTERMEDIATE_OID)
    leaf = create_identity("Fake leaf", intermediate, LEAF_OID, is_authority=False)
    return SigningChain(leaf, intermediate, root)


@cache
def get_signing_chain() -> SigningChain:
    return create_signing_chain()


def get_epoch_ms(time: datetime) -> int:
    return round(time.timestamp() * 1000)


def create_transaction(purchase: FakePurchase, signed_at: datetime) -> dict[str, object]:
    return {
        "bundleId": APP_ID,
        "environment": "Production",
        "type": "Auto-Renewable Subscription",
        "transactionId": f"{purchase.id}.{get_epoch_ms(purchase.purchased_at)}",
        "originalTransactionId": purchase.id,
        "productId": purchase.product_id,
        "inAppOwnershipType": "PURCHASED",
        "purchaseDate": get_epoch_ms(purchase.purchased_at),
        "expiresDate": get_epoch_ms(purchase.expires_at),
        "signedDate": get_epoch_ms(signed_at),
    }


def create_notification(
    notification_type: str, signed_transaction: str, signed_at: datetime, grace_end: datetime | None = None
) -> dict[str, Any]:
    signed_date = {"signedDate": get_epoch_ms(signed_at)}
    grace = {"gracePeriodExpiresDate": get_epoch_ms(grace_end)} if grace_end else {}
    return {
        "notificationType": notification_type,
        "notificationUUID": str(uuid4()),
        **signed_date,
        "data": {
            "bundleId": APP_ID,
            "appAppleId": APP_APPLE_ID,
            "environment": "Production",
            "signedTransactionInfo": signed_transaction,
            "signedRenewalInfo": get_signing_chain().sign_payload(signed_date | grace),
        },
    }
