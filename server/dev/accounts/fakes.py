from couplet.accounts.mailer import Mailer
from couplet.clock import Clock
from dev.settings import DevSettings


def create_fake_mailer(settings: DevSettings, clock: Clock) -> Mailer:
    return Mailer()
