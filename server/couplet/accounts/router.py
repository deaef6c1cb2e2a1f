from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Form, Request, Response
from sqlalchemy.orm import Session

from couplet.accounts import devices, service
from couplet.accounts.schemas import (
    CodeRequest,
    DeletionRequest,
    DeviceRegistration,
    Email,
    Password,
    RefreshRequest,
    RegisteredDevice,
    SessionTokens,
    VerifiedCredentials,
)
from couplet.accounts.sessions import SessionDependency, end_session, refresh_session
from couplet.accounts.tasks import enqueue_code_mail
from couplet.context import Context, ContextDependency
from couplet.isolation import IsolatedRoute
from couplet.rate_limits import check_rate_limit, get_client_address

# By action: the limit for one client address, and the limits for one email address.
ATTEMPT_LIMITS = {
    "mail": ("30/hour", ["3/15 minutes", "10/day"]),
    "code": ("60/hour", ["5/15 minutes", "20/day"]),
    "password": ("60/15 minutes", ["10/15 minutes"]),
}
REGISTRATION_LIMIT = "120/hour"

router = APIRouter(tags=["accounts"], route_class=IsolatedRoute)


def count_attempt(context: Context, request: Request, action: str, identity: str) -> None:
    client_limit, identity_limits = ATTEMPT_LIMITS[action]
    check_rate_limit(context, f"{action}_by_client", get_client_address(request), client_limit)
    for limit in identity_limits:
        check_rate_limit(context, action, identity, limit)


@router.post("/account/codes", status_code=202, response_class=Response)
def request_code(body: CodeRequest, request: Request, context: ContextDependency) -> None:
    """Mail a code. The response is the same whether or not the address has an account."""
    count_attempt(context, request, "mail", body.email)
    enqueue_code_mail(context, body.purpose, body.email)


@router.post("/account", status_code=201)
def create_account(body: VerifiedCredentials, request: Request, context: ContextDependency) -> SessionTokens:
    count_attempt(context, request, "code", body.email)
    return service.create_account(context, body)


@router.post("/account/password")
def reset_password(body: VerifiedCredentials, request: Request, context: ContextDependency) -> SessionTokens:
    count_attempt(context, request, "code", body.email)
    return service.reset_password(context, body)


@router.post("/account/deletion", status_code=204)
def delete_account(
    body: DeletionRequest, request: Request, session: SessionDependency, context: ContextDependency
) -> None:
    count_attempt(context, request, "password", str(session.account_id))
    service.delete_account(context, session.account_id, body.password)


@router.post("/account/session")
def sign_in(
    email: Annotated[Email, Form()],
    password: Annotated[Password, Form()],
    request: Request,
    context: ContextDependency,
) -> SessionTokens:
    count_attempt(context, request, "password", email)
    return service.sign_in(context, email, password)


@router.post("/account/session/refresh")
def rotate_session_tokens(body: RefreshRequest, context: ContextDependency) -> SessionTokens:
    """A refresh token works once. Using it again ends the session."""
    return refresh_session(context, body)


@router.delete("/account/session", status_code=204)
def sign_out(session: SessionDependency, context: ContextDependency) -> None:
    with Session(context.database) as database, database.begin():
        end_session(database, session.id)


@router.get("/devices")
def list_devices(session: SessionDependency, context: ContextDependency) -> list[RegisteredDevice]:
    return devices.list_devices(context, session.account_id)


@router.post("/devices")
def register_device(
    body: DeviceRegistration, session: SessionDependency, context: ContextDependency
) -> RegisteredDevice:
    """Idempotent. Answers 409 for a sixth device, and 403 unless the account holds tier 2."""
    check_rate_limit(context, "device_registration", str(session.id), REGISTRATION_LIMIT)
    return devices.register_device(context, session, body)


@router.delete("/devices/{device_id}", status_code=204)
def remove_device(device_id: UUID, session: SessionDependency, context: ContextDependency) -> None:
    devices.remove_device(context, session, device_id)
