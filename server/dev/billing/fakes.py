from couplet.billing.apple.verifier import AppleVerifier
from couplet.billing.google.authentication import GoogleAuthenticator
from couplet.billing.google.client import GooglePlayClient
from couplet.billing.stores import StoreClients
from couplet.clock import Clock
from couplet.settings import Settings
from couplet.upstream.http import create_http_client
from dev.billing.app_store import APP_APPLE_ID, get_signing_chain
from dev.billing.google_play import PUSH_AUDIENCE, PUSH_EMAIL, add_google_handlers, get_service_account_key
from dev.billing.purchases import APP_ID, PurchaseLedger
from dev.fake_upstream import FakeUpstream


def get_ledger(settings: Settings) -> PurchaseLedger:
    return PurchaseLedger(settings.cache_directory / "purchases")


def create_fake_store_clients(
    settings: Settings, clock: Clock, upstream: FakeUpstream | None = None
) -> StoreClients:
    """The production verifiers, with a generated root pinned and a fake Google behind them."""
    upstream = upstream or FakeUpstream()
    add_google_handlers(upstream, get_ledger(settings))
    http = create_http_client(settings.operator_contact, upstream)
    authenticator = GoogleAuthenticator(http, clock, get_service_account_key(), PUSH_AUDIENCE, PUSH_EMAIL)
    return StoreClients(
        apple=AppleVerifier(APP_ID, APP_APPLE_ID, get_signing_chain().get_root_fingerprint()),
        google=GooglePlayClient(http, clock, APP_ID, authenticator),
        accepts_sandbox=False,
    )
