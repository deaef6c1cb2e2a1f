"""Only the owner of a mailbox learns whether its address has an account."""

from couplet.accounts.codes import create_code
from couplet.accounts.mailer import Mail
from couplet.accounts.schemas import RULES, CodePurpose
from couplet.accounts.service import find_account
from couplet.context import Context

CLOSING = "If you did not ask for this, ignore this message. Nothing has changed."


def compose_code_mail(context: Context, purpose: CodePurpose, email: str) -> Mail:
    has_account = find_account(context, email) is not None
    if purpose == "signUp" and has_account:
        subject = "You already have a Couplet account"
        text = 'Sign in with this address. If you need a new password, choose "Forgot password" in Couplet.'
    elif purpose == "resetPassword" and not has_account:
        subject = "This address has no Couplet account"
        text = "There is no password to reset. Try another address, or create an account in Couplet."
    else:
        code = create_code(context, purpose, email)
        action = "finish creating your account" if purpose == "signUp" else "set your new password"
        subject = f"{code} is your Couplet code"
        text = f"Enter {code} in Couplet to {action}. The code works for {RULES.code_lifetime_min} minutes."
    return Mail(email, subject, f"{text}\n\n{CLOSING}\n")
