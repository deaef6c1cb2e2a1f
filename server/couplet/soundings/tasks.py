from couplet.context import Context


def register_sounding_tasks(context: Context) -> None:
    pass
