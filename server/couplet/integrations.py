from dataclasses import dataclass

import httpx

from couplet.accounts.mailer import Mailer, create_mailer
from couplet.billing.stores import StoreClients, create_store_clients
from couplet.clock import Clock
from couplet.reports.destinations import ReportDestinations, create_report_destinations


@dataclass(frozen=True)
class Integrations:
    """The services that act on a user's behalf. Development uses fakes, also with live weather."""

    stores: StoreClients
    mailer: Mailer | None
    destinations: ReportDestinations


def create_integrations(http: httpx.Client, clock: Clock) -> Integrations:
    return Integrations(
        stores=create_store_clients(http, clock),
        mailer=create_mailer(),
        destinations=create_report_destinations(http),
    )
