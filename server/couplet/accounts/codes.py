"""Single-use codes that prove access to a mailbox. Redis holds neither the address nor the code."""

import secrets
from datetime import timedelta

from couplet.accounts.schemas import RULES, CodePurpose
from couplet.context import Context
from couplet.digests import compute_keyed_digest
from couplet.errors import CoupletError

CODE_LIFETIME = timedelta(minutes=RULES.code_lifetime_min)


class InvalidCodeError(CoupletError):
    status_code = 422
    code = "invalid_code"
    parameter = "code"


def get_code_key(context: Context, purpose: CodePurpose, email: str) -> str:
    return f"couplet:account-code:{compute_keyed_digest(context.settings, f'{purpose} {email}')}"


def create_code(context: Context, purpose: CodePurpose, email: str) -> str:
    """Replaces the earlier code of the same purpose and address."""
    code = f"{secrets.randbelow(10**RULES.code_length):0{RULES.code_length}}"
    context.redis.set(
        get_code_key(context, purpose, email), compute_keyed_digest(context.settings, code), ex=CODE_LIFETIME
    )
    return code


def redeem_code(context: Context, purpose: CodePurpose, email: str, code: str) -> None:
    key = get_code_key(context, purpose, email)
    is_correct = context.redis.get(key) == compute_keyed_digest(context.settings, code).encode()
    # Of two concurrent requests, only one deletes the key.
    if not is_correct or not context.redis.delete(key):
        raise InvalidCodeError("code is wrong, used or expired")


def delete_codes(context: Context, email: str) -> None:
    context.redis.delete(
        get_code_key(context, "signUp", email), get_code_key(context, "resetPassword", email)
    )
