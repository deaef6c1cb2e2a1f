from couplet.context import Context


def register_grid_tasks(context: Context) -> None:
    pass
