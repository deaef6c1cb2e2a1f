import httpx

from couplet.clock import Clock


class Mailer:
    pass


def create_mailer(http: httpx.Client, clock: Clock) -> Mailer:
    return Mailer()
