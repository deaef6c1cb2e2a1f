from couplet.context import Context


def register_billing_tasks(context: Context) -> None:
    pass
