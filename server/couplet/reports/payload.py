"""Encrypts a report and its token for the time that they spend in the database."""

import base64

from cryptography.fernet import Fernet
from cryptography.hazmat.primitives.hashes import SHA256
from cryptography.hazmat.primitives.kdf.hkdf import HKDF
from pydantic import BaseModel, Field

from couplet.reports.schemas import Report
from couplet.settings import Settings


class ReportPayload(BaseModel):
    report: Report = Field(repr=False)
    # Empty for a crowd report.
    token: str = Field(repr=False)


def create_cipher(settings: Settings) -> Fernet:
    derivation = HKDF(SHA256(), length=32, salt=None, info=b"couplet report payload")
    key = derivation.derive(settings.token_secret.get_secret_value().encode())
    return Fernet(base64.urlsafe_b64encode(key))


def encrypt_payload(settings: Settings, payload: ReportPayload) -> bytes:
    return create_cipher(settings).encrypt(payload.model_dump_json().encode())


def decrypt_payload(settings: Settings, encrypted_payload: bytes) -> ReportPayload:
    """Raises InvalidToken when `token_secret` has changed since the encryption."""
    return ReportPayload.model_validate_json(create_cipher(settings).decrypt(encrypted_payload))
