import asyncio

from sqlalchemy import delete

from couplet.accounts.codes import CODE_LIFETIME
from couplet.accounts.mailer import Mailer
from couplet.accounts.mails import compose_code_mail
from couplet.accounts.models import AccountSession
from couplet.accounts.schemas import CodePurpose
from couplet.context import Context
from couplet.errors import ServiceUnavailableError, UpstreamUnavailableError

SEND_CODE_TASK = "accounts.send_code"
PRUNE_INTERVAL_S = 3600


def get_mailer(context: Context) -> Mailer:
    if context.integrations.mailer is None:
        raise ServiceUnavailableError("MAIL_SERVER is not set")
    return context.integrations.mailer


def enqueue_code_mail(context: Context, purpose: CodePurpose, email: str) -> None:
    """The worker looks the address up, so the request takes the same time for every address."""
    get_mailer(context)
    # `argsrepr` keeps the address out of Celery's logs.
    signature = context.task_queue.signature(SEND_CODE_TASK, args=(purpose, email))
    signature.apply_async(expires=CODE_LIFETIME.total_seconds(), argsrepr=purpose)


def register_account_tasks(context: Context) -> None:
    @context.task_queue.task(
        name=SEND_CODE_TASK, shared=False, autoretry_for=(UpstreamUnavailableError,), retry_backoff=10
    )
    def send_code(purpose: CodePurpose, email: str) -> None:
        asyncio.run(get_mailer(context).send_mail(compose_code_mail(context, purpose, email)))

    @context.task_queue.task(name="accounts.prune_sessions", shared=False)
    def prune_sessions() -> None:
        with context.database.begin() as connection:
            connection.execute(delete(AccountSession).where(AccountSession.expires_at < context.get_time()))

    context.task_queue.add_periodic_task(PRUNE_INTERVAL_S, prune_sessions.s(), expires=PRUNE_INTERVAL_S)
