"""Verifies the JWS that the App Store signs transactions, renewal information and notifications with."""

from base64 import b64decode
from datetime import datetime
from functools import lru_cache
from typing import Literal, TypeVar

import jwt
from cryptography import x509
from cryptography.exceptions import InvalidSignature, UnsupportedAlgorithm
from cryptography.hazmat.primitives.asymmetric.ec import EllipticCurvePublicKey
from cryptography.hazmat.primitives.hashes import SHA256
from pydantic import BaseModel

from couplet.billing.purchases import InvalidReceiptError
from couplet.schemas import ApiModel, UtcTime

# SHA-256 of Apple Root CA - G3, which expires on 2039-04-30.
APPLE_ROOT_FINGERPRINT = bytes.fromhex("63343ABFB89A6A03EBB57E9B3F5FA7BE7C4F5C756F3017B3A8C488C3653E9179")
LEAF_OID = x509.ObjectIdentifier("1.2.840.113635.100.6.11.1")
INTERMEDIATE_OID = x509.ObjectIdentifier("1.2.840.113635.100.6.2.1")

# ValueError includes pydantic's ValidationError and the errors of base64 and DER parsing.
VERIFICATION_ERRORS = (
    jwt.PyJWTError,
    InvalidSignature,
    UnsupportedAlgorithm,
    x509.ExtensionNotFound,
    x509.InvalidVersion,
    TypeError,
    ValueError,
)


class SignedHeader(BaseModel):
    alg: Literal["ES256"]
    x5c: tuple[str, str, str]


class SignedPayload(ApiModel):
    signed_date: UtcTime


Payload = TypeVar("Payload", bound=SignedPayload)


@lru_cache(maxsize=8)
def verify_chain(x5c: tuple[str, str, str], root_fingerprint: bytes) -> tuple[x509.Certificate, ...]:
    leaf, intermediate, root = (x509.load_der_x509_certificate(b64decode(text)) for text in x5c)
    if root.fingerprint(SHA256()) != root_fingerprint:
        raise InvalidReceiptError("the certificate chain does not end at the pinned root")
    intermediate.verify_directly_issued_by(root)
    leaf.verify_directly_issued_by(intermediate)
    if not intermediate.extensions.get_extension_for_class(x509.BasicConstraints).value.ca:
        raise InvalidReceiptError("the intermediate certificate is not a certificate authority")
    # Without these markers, any certificate that Apple issued to a developer could sign a receipt.
    intermediate.extensions.get_extension_for_oid(INTERMEDIATE_OID)
    leaf.extensions.get_extension_for_oid(LEAF_OID)
    return leaf, intermediate, root


def is_valid_at(certificate: x509.Certificate, time: datetime) -> bool:
    return certificate.not_valid_before_utc <= time <= certificate.not_valid_after_utc


def decode_signed_data(signed_data: str, payload_type: type[Payload], root_fingerprint: bytes) -> Payload:
    try:
        header = SignedHeader.model_validate(jwt.get_unverified_header(signed_data))
        chain = verify_chain(header.x5c, root_fingerprint)
        public_key = chain[0].public_key()
        if not isinstance(public_key, EllipticCurvePublicKey):
            raise InvalidReceiptError("the leaf certificate has no elliptic curve key")
        key = jwt.Key.load(public_key, header.alg)
        payload = payload_type.model_validate(jwt.decode(signed_data, key, [header.alg]))
    except VERIFICATION_ERRORS as error:
        raise InvalidReceiptError(f"the signed data failed with {type(error).__name__}") from error
    if not all(is_valid_at(certificate, payload.signed_date) for certificate in chain):
        raise InvalidReceiptError("a certificate was not valid at signedDate")
    return payload
