from couplet.context import Context
from couplet.soundings.service import get_body_cache

PRUNE_INTERVAL_S = 3600


def register_sounding_tasks(context: Context) -> None:
    @context.task_queue.task(name="soundings.prune_cache", shared=False)
    def prune_cache() -> None:
        get_body_cache(context).prune()

    context.task_queue.add_periodic_task(PRUNE_INTERVAL_S, prune_cache.s(), expires=PRUNE_INTERVAL_S)
