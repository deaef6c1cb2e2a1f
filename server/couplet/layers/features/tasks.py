from couplet.context import Context


def register_feature_tasks(context: Context) -> None:
    pass
