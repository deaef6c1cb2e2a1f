import hmac

from couplet.settings import Settings


def compute_keyed_digest(settings: Settings, text: str) -> str:
    """Return an HMAC under `token_secret`, so that a stored digest does not reveal a guessable `text`."""
    secret = settings.token_secret.get_secret_value().encode()
    return hmac.digest(secret, text.encode(errors="replace"), "sha256").hex()
