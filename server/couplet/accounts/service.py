from uuid import UUID

from passlib.context import CryptContext
from sqlalchemy import delete, select, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from couplet.accounts.codes import InvalidCodeError, delete_codes, redeem_code
from couplet.accounts.models import Account, AccountSession
from couplet.accounts.schemas import SessionTokens, VerifiedCredentials
from couplet.accounts.sessions import start_session
from couplet.context import Context
from couplet.errors import CoupletError

# Plain bcrypt would ignore everything after a password's 72nd byte.
PASSWORD_CONTEXT = CryptContext(schemes=["bcrypt_sha256"])


class InvalidCredentialsError(CoupletError):
    status_code = 401
    code = "invalid_credentials"

    def __init__(self) -> None:
        super().__init__("the email address or the password is wrong")


def find_account(context: Context, email: str) -> Account | None:
    with Session(context.database) as database:
        return database.scalar(select(Account).where(Account.email == email))


def check_password(account: Account | None, password: str) -> Account:
    # Without a hash, passlib verifies a dummy one, so an unknown address takes as long as a known one.
    is_correct = PASSWORD_CONTEXT.verify(password, account.password_hash if account else None)
    if account is None or not is_correct:
        raise InvalidCredentialsError
    return account


def create_account(context: Context, credentials: VerifiedCredentials) -> SessionTokens:
    """The password arrives with the code, so nobody can set one for an address before its owner does."""
    redeem_code(context, "signUp", credentials.email, credentials.code)
    password_hash = PASSWORD_CONTEXT.hash(credentials.password)
    statement = insert(Account).values(email=credentials.email, password_hash=password_hash)
    with Session(context.database) as database, database.begin():
        account_id = database.scalar(statement.on_conflict_do_nothing().returning(Account.id))
        if account_id is None:
            raise InvalidCodeError("code was issued before the account existed")
        return start_session(context, database, account_id)


def reset_password(context: Context, credentials: VerifiedCredentials) -> SessionTokens:
    """Signs out every device."""
    redeem_code(context, "resetPassword", credentials.email, credentials.code)
    password_hash = PASSWORD_CONTEXT.hash(credentials.password)
    statement = update(Account).where(Account.email == credentials.email).values(password_hash=password_hash)
    with Session(context.database) as database, database.begin():
        account_id = database.scalar(statement.returning(Account.id))
        if account_id is None:
            raise InvalidCodeError("code was issued for an account that has been deleted")
        database.execute(delete(AccountSession).where(AccountSession.account_id == account_id))
        return start_session(context, database, account_id)


def sign_in(context: Context, email: str, password: str) -> SessionTokens:
    account = check_password(find_account(context, email), password)
    is_unchanged = (Account.id == account.id) & (Account.password_hash == account.password_hash)
    with Session(context.database) as database, database.begin():
        # A reset or deletion may have finished while the hash was being verified.
        if database.scalar(select(Account.id).where(is_unchanged).with_for_update()) is None:
            raise InvalidCredentialsError
        return start_session(context, database, account.id)


def delete_account(context: Context, account_id: UUID, password: str) -> None:
    """The foreign keys delete its sessions and devices, and detach its subscriptions."""
    with Session(context.database) as database:
        stored_account = database.get(Account, account_id)
    account = check_password(stored_account, password)
    with context.database.begin() as connection:
        connection.execute(delete(Account).where(Account.id == account_id))
    delete_codes(context, account.email)
