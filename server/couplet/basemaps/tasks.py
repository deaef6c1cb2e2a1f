from couplet.basemaps.caches import get_shape_cache, get_tile_cache
from couplet.basemaps.loading import LOAD_TASK_NAME, LOAD_TIMEOUT_S, load_shape_set
from couplet.context import Context

PRUNE_INTERVAL_S = 300


def register_basemap_tasks(context: Context) -> None:
    @context.task_queue.task(name=LOAD_TASK_NAME, shared=False, time_limit=LOAD_TIMEOUT_S)
    def load_shapes(set_id: str) -> None:
        load_shape_set(context, set_id)

    @context.task_queue.task(name="basemaps.prune_caches", shared=False)
    def prune_caches() -> None:
        for cache in (get_tile_cache(context), get_shape_cache(context)):
            cache.prune()

    context.task_queue.add_periodic_task(PRUNE_INTERVAL_S, prune_caches.s(), expires=PRUNE_INTERVAL_S)
