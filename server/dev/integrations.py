from couplet.clock import Clock
from couplet.integrations import Integrations
from dev.accounts.fakes import create_fake_mailer
from dev.billing.fakes import create_fake_store_clients
from dev.reports.fakes import create_fake_report_destinations
from dev.settings import DevSettings


def create_fake_integrations(settings: DevSettings, clock: Clock) -> Integrations:
    return Integrations(
        stores=create_fake_store_clients(settings, clock),
        mailer=create_fake_mailer(settings),
        destinations=create_fake_report_destinations(),
    )
