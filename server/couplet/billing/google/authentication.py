"""Proves this server to the Play API, and Pub/Sub's pushes to this server."""

from datetime import timedelta
from functools import cache
from threading import Lock

import httpx
import jwt
from cachetools import TTLCache, cached

from couplet.billing.google.documents import AccessToken, ServiceAccountKey
from couplet.billing.purchases import InvalidNotificationError
from couplet.clock import Clock
from couplet.errors import DecodeError, UpstreamUnavailableError
from couplet.upstream.http import MEBIBYTE, fetch_bytes

TOKEN_URL = "https://oauth2.googleapis.com/token"
SIGNING_KEYS_URL = "https://www.googleapis.com/oauth2/v3/certs"
SCOPE = "https://www.googleapis.com/auth/androidpublisher"
ISSUERS = ["https://accounts.google.com", "accounts.google.com"]
# An access token lasts an hour, and Google publishes a signing key long before it uses it.
CACHE_DURATION_S = 30 * 60


@cache
def load_private_key(pem: str) -> jwt.Key:
    """Cached, because OpenSSL's check of an RSA key costs far more than a signature."""
    return jwt.Key.load(pem, "RS256")


class GoogleAuthenticator:
    def __init__(
        self, http: httpx.Client, clock: Clock, key: ServiceAccountKey, push_audience: str, push_email: str
    ) -> None:
        self.http = http
        self.get_time = clock
        self.key = key
        self.push_audience = push_audience
        self.push_email = push_email
        self.get_access_token = cached(TTLCache(1, CACHE_DURATION_S), lock=Lock())(self._fetch_access_token)
        self.get_signing_keys = cached(TTLCache(1, CACHE_DURATION_S), lock=Lock())(self._fetch_signing_keys)

    def verify_push_token(self, token: str) -> None:
        try:
            key = self.get_signing_keys()[jwt.get_unverified_header(token)["kid"]]
            claims = jwt.decode(
                token,
                key,
                ["RS256"],
                audience=self.push_audience,
                issuer=ISSUERS,
                options={"verify_exp": False, "verify_iat": False, "require": ["exp"]},
            )
        except (jwt.InvalidTokenError, KeyError) as error:
            raise InvalidNotificationError(
                "Google did not sign the bearer token for this audience"
            ) from error
        if claims["exp"] <= self.get_time().timestamp():
            raise InvalidNotificationError("the bearer token has expired")
        # Any Google Cloud project can get a signed token for this audience.
        if claims.get("email") != self.push_email or claims.get("email_verified") is not True:
            raise InvalidNotificationError("the bearer token is not from GOOGLE_PLAY_PUSH_EMAIL")

    def _fetch_signing_keys(self) -> jwt.PyJWKSet:
        content = fetch_bytes(self.http, SIGNING_KEYS_URL, MEBIBYTE)
        try:
            return jwt.PyJWKSet.from_json(content.decode())
        except (ValueError, AttributeError, jwt.PyJWTError) as error:
            raise DecodeError(f"{SIGNING_KEYS_URL} did not answer with a JWK set") from error

    def _fetch_access_token(self) -> str:
        now = self.get_time()
        claims = {
            "iss": self.key.client_email,
            "scope": SCOPE,
            "aud": TOKEN_URL,
            "iat": now,
            "exp": now + timedelta(hours=1),
        }
        assertion = jwt.encode(claims, load_private_key(self.key.private_key.get_secret_value()), "RS256")
        form = {"grant_type": "urn:ietf:params:oauth:grant-type:jwt-bearer", "assertion": assertion}
        try:
            response = self.http.post(TOKEN_URL, data=form).raise_for_status()
            return AccessToken.model_validate_json(response.content).access_token
        except (httpx.HTTPError, ValueError) as error:
            raise UpstreamUnavailableError(f"{TOKEN_URL} failed with {type(error).__name__}") from error
