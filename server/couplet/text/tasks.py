from couplet.context import Context


def register_text_tasks(context: Context) -> None:
    pass
