from couplet.context import Context


def register_report_tasks(context: Context) -> None:
    pass
