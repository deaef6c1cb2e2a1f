from couplet.context import Context


def register_archive_tasks(context: Context) -> None:
    pass
