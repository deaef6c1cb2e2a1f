"""A session is one sign-in. Its access tokens last 15 minutes; each of its refresh tokens works once."""

from datetime import timedelta
from typing import Annotated
from uuid import UUID

from fastapi import Depends
from pydantic import BaseModel
from sqlalchemy import delete
from sqlalchemy.orm import Session

from couplet.accounts.models import AccountSession
from couplet.accounts.schemas import RefreshRequest, SessionTokens
from couplet.billing.access import BearerCredentials
from couplet.billing.tokens import TOKEN_LIFETIME, InvalidTokenError, decode_token, encode_token
from couplet.context import Context, ContextDependency

ACCESS_AUDIENCE = "couplet-access"
REFRESH_AUDIENCE = "couplet-refresh"
# Long enough for a tablet that is used only in the storm season.
SESSION_LIFETIME = timedelta(days=400)


class SessionClaims(BaseModel):
    session_id: UUID
    generation: int


def issue_session_tokens(context: Context, session: AccountSession) -> SessionTokens:
    claims = SessionClaims(session_id=session.id, generation=session.generation)
    return SessionTokens(
        access_token=encode_token(context, ACCESS_AUDIENCE, claims, context.get_time() + TOKEN_LIFETIME),
        refresh_token=encode_token(context, REFRESH_AUDIENCE, claims, session.expires_at),
    )


def start_session(context: Context, database: Session, account_id: UUID) -> SessionTokens:
    expires_at = context.get_time() + SESSION_LIFETIME
    session = AccountSession(account_id=account_id, generation=0, expires_at=expires_at)
    database.add(session)
    database.flush()
    return issue_session_tokens(context, session)


def end_session(database: Session, session_id: UUID) -> None:
    """Also frees the slot of the session's device."""
    database.execute(delete(AccountSession).where(AccountSession.id == session_id))


def refresh_session(context: Context, request: RefreshRequest) -> SessionTokens:
    claims = decode_token(context, REFRESH_AUDIENCE, SessionClaims, request.refresh_token)
    with Session(context.database) as database, database.begin():
        session = database.get(AccountSession, claims.session_id, with_for_update=True)
        if session is None:
            raise InvalidTokenError("the session has ended")
        if claims.generation == session.generation:
            session.generation += 1
            session.last_request_id = request.request_id
            session.expires_at = context.get_time() + SESSION_LIFETIME
            return issue_session_tokens(context, session)
        is_same_request = request.request_id is not None and request.request_id == session.last_request_id
        if is_same_request and claims.generation == session.generation - 1:
            return issue_session_tokens(context, session)
        # Two parties hold this session's tokens, and either may have stolen them.
        end_session(database, session.id)
    raise InvalidTokenError("the refresh token was used twice, so the session has ended")


def find_session(context: ContextDependency, credentials: BearerCredentials) -> AccountSession | None:
    if credentials is None:
        return None
    claims = decode_token(context, ACCESS_AUDIENCE, SessionClaims, credentials.credentials)
    with Session(context.database) as database:
        session = database.get(AccountSession, claims.session_id)
    if session is None:
        raise InvalidTokenError("the session has ended")
    return session


OptionalSessionDependency = Annotated[AccountSession | None, Depends(find_session)]


async def require_session(session: OptionalSessionDependency) -> AccountSession:
    if session is None:
        raise InvalidTokenError("the request has no access token")
    return session


SessionDependency = Annotated[AccountSession, Depends(require_session)]
