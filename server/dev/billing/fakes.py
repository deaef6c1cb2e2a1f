from couplet.billing.stores import StoreClients
from couplet.clock import Clock
from dev.settings import DevSettings


def create_fake_store_clients(settings: DevSettings, clock: Clock) -> StoreClients:
    return StoreClients()
