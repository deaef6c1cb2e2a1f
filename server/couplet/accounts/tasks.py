from couplet.context import Context


def register_account_tasks(context: Context) -> None:
    pass
