import httpx

from couplet.clock import Clock


class StoreClients:
    pass


def create_store_clients(http: httpx.Client, clock: Clock) -> StoreClients:
    return StoreClients()
