from couplet.context import Context


def register_alert_tasks(context: Context) -> None:
    pass
