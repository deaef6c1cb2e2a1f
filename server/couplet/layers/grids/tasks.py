from couplet.context import Context
from couplet.layers.grids.caches import get_pyramid_cache, get_tile_cache
from couplet.layers.grids.frames import Frame
from couplet.layers.grids.loading import LOAD_TASK_NAME, LOAD_TIMEOUT_S, load_frame
from couplet.layers.grids.schemas import GridKind, GridProductId

PRUNE_INTERVAL_S = 120


def register_grid_tasks(context: Context) -> None:
    task_queue = context.task_queue

    @task_queue.task(name=LOAD_TASK_NAME, shared=False, time_limit=LOAD_TIMEOUT_S)
    def load_grid_frame(kind: GridKind, dataset_id: str, product_id: GridProductId, stamp: str) -> None:
        load_frame(context, Frame.parse(kind, dataset_id, product_id, stamp))

    @task_queue.task(name="grids.prune_caches", shared=False)
    def prune_grid_caches() -> None:
        get_pyramid_cache(context).prune()
        get_tile_cache(context).prune()

    task_queue.add_periodic_task(PRUNE_INTERVAL_S, prune_grid_caches.s(), expires=PRUNE_INTERVAL_S)
