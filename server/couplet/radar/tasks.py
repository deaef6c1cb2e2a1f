from couplet.context import Context


def register_radar_tasks(context: Context) -> None:
    pass
