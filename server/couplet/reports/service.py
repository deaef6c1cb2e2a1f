from contextlib import suppress
from datetime import timedelta
from uuid import UUID

from kombu.exceptions import OperationalError as BrokerError

from couplet.cache.locks import load_once
from couplet.cache.shared import read_bytes
from couplet.context import Context
from couplet.errors import NotFoundError
from couplet.reports import store
from couplet.reports.forwarding import enqueue_report
from couplet.reports.payload import ReportPayload, encrypt_payload
from couplet.reports.schemas import CrowdMenu, ReportReceipt

MENU_KEY = "couplet:reports:menu"
MENU_LIFETIME = timedelta(hours=6)


def accept_report(context: Context, payload: ReportPayload) -> ReportReceipt:
    report_id = payload.report.id
    store.insert_report(context, report_id, encrypt_payload(context.settings, payload))
    # The row is committed, so the next sweep enqueues it when the broker is down now.
    with suppress(BrokerError):
        enqueue_report(context, report_id)
    return get_receipt(context, report_id)


def get_receipt(context: Context, report_id: UUID) -> ReportReceipt:
    if (receipt := store.find_receipt(context, report_id)) is None:
        raise NotFoundError(f"report {report_id} does not exist")
    return receipt


def load_crowd_menu(context: Context) -> CrowdMenu:
    mping = context.integrations.destinations.mping
    if mping.key is None:
        return CrowdMenu(is_enabled=False, categories=[])

    def read_menu() -> CrowdMenu | None:
        cached = read_bytes(context.redis, MENU_KEY)
        return None if cached is None else CrowdMenu.model_validate_json(cached)

    def fetch_menu() -> CrowdMenu:
        menu = mping.fetch_menu()
        context.redis.set(MENU_KEY, menu.model_dump_json(), ex=MENU_LIFETIME)
        return menu

    return load_once(context.redis, "reports:menu", read_menu, fetch_menu)
