import pytest
from pydantic import ValidationError

from couplet.settings import Settings
from dev.settings import DevSettings

OTHER_SETTINGS = {"database_url": "", "redis_url": "", "cache_directory": ".", "operator_contact": ""}


@pytest.mark.parametrize(
    "secret",
    [
        "a" * 63 + "b",
        "0123456789abcdef" * 2,
        "change-me-before-the-first-deployment",
        DevSettings.model_fields["token_secret"].default.get_secret_value(),
    ],
)
def test_production_refuses_a_weak_secret(secret):
    with pytest.raises(ValidationError, match="predictable"):
        Settings(token_secret=secret, **OTHER_SETTINGS)


def test_production_refuses_a_missing_secret(monkeypatch):
    monkeypatch.delenv("TOKEN_SECRET", raising=False)
    with pytest.raises(ValidationError, match="token_secret"):
        Settings(**OTHER_SETTINGS)


def test_production_accepts_a_random_secret():
    secret = "9f2c41d87be05a3367c1f4e8b29d0a75"
    assert Settings(token_secret=secret, **OTHER_SETTINGS).token_secret.get_secret_value() == secret
