from http import HTTPStatus
from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Path, Request

from couplet.billing.access import BearerCredentials
from couplet.context import ContextDependency
from couplet.isolation import IsolatedRoute
from couplet.rate_limits import check_rate_limit, get_client_address
from couplet.reports import service, store
from couplet.reports.errors import SpotterTokenError
from couplet.reports.payload import ReportPayload
from couplet.reports.schemas import (
    CrowdMenu,
    Report,
    ReportReceipt,
    SpotterCredentials,
    SpotterPosition,
    SpotterSession,
)

# The limits for an address are high, because a mobile carrier puts many spotters behind one.
REPORTS_PER_ADDRESS = "60/minute"
REPORTS_PER_TOKEN = "10/minute"
SIGN_INS_PER_ADDRESS = "30/minute"
SIGN_INS_PER_USERNAME = "10/15 minutes"
POSITIONS_PER_ADDRESS = "600/minute"
POSITIONS_PER_TOKEN = "12/minute"
MAX_TOKEN_LENGTH = 512

router = APIRouter(route_class=IsolatedRoute)


def get_spotter_token(credentials: BearerCredentials) -> str:
    if credentials is None or len(credentials.credentials) > MAX_TOKEN_LENGTH:
        raise SpotterTokenError("Authorization must hold the Spotter Network token")
    return credentials.credentials


def check_position_limits(request: Request, context: ContextDependency, token: str) -> None:
    check_rate_limit(context, "position by address", get_client_address(request), POSITIONS_PER_ADDRESS)
    check_rate_limit(context, "position by token", token, POSITIONS_PER_TOKEN)


@router.post("/reports", status_code=HTTPStatus.ACCEPTED)
def submit_report(
    report: Report, request: Request, context: ContextDependency, credentials: BearerCredentials
) -> ReportReceipt:
    """Store a report for forwarding. A repeated `id` returns the first report's receipt."""
    if receipt := store.find_receipt(context, report.id):
        return receipt
    check_rate_limit(context, "report by address", get_client_address(request), REPORTS_PER_ADDRESS)
    token = ""
    if report.target == "spotter":
        token = get_spotter_token(credentials)
        check_rate_limit(context, "report by token", token, REPORTS_PER_TOKEN)
    return service.accept_report(context, ReportPayload(report=report, token=token))


@router.get("/reports/menu")
def get_crowd_menu(context: ContextDependency) -> CrowdMenu:
    """The report types of mPING."""
    return service.load_crowd_menu(context)


@router.get("/reports/{id}")
def get_report_receipt(
    report_id: Annotated[UUID, Path(alias="id")], context: ContextDependency
) -> ReportReceipt:
    return service.get_receipt(context, report_id)


@router.post("/spotter/sessions")
def sign_in_spotter(
    credentials: SpotterCredentials, request: Request, context: ContextDependency
) -> SpotterSession:
    """Exchange a Spotter Network password for its token. The server stores neither."""
    check_rate_limit(context, "spotter sign-in by address", get_client_address(request), SIGN_INS_PER_ADDRESS)
    username = credentials.username.casefold()
    check_rate_limit(context, "spotter sign-in by username", username, SIGN_INS_PER_USERNAME)
    return context.integrations.destinations.spotter_network.sign_in(credentials)


@router.post("/spotter/positions", status_code=HTTPStatus.NO_CONTENT)
def update_spotter_position(
    position: SpotterPosition, request: Request, context: ContextDependency, credentials: BearerCredentials
) -> None:
    """Pass a position on to Spotter Network without storing it."""
    token = get_spotter_token(credentials)
    check_position_limits(request, context, token)
    context.integrations.destinations.spotter_network.update_position(token, position)


@router.delete("/spotter/positions/{marker}", status_code=HTTPStatus.NO_CONTENT)
def deactivate_spotter_position(
    marker: int, request: Request, context: ContextDependency, credentials: BearerCredentials
) -> None:
    """Tell Spotter Network that the account has stopped sharing."""
    token = get_spotter_token(credentials)
    check_position_limits(request, context, token)
    context.integrations.destinations.spotter_network.deactivate_position(token, marker)
