from contextlib import suppress

from couplet.context import Context
from couplet.errors import CoupletError
from couplet.layers.features.layers import FEATURE_LAYERS, OBSERVATION_LAYER
from couplet.layers.features.window import load_window

SNAPSHOT_INTERVAL_S = 50
PRUNE_INTERVAL_S = 600


def register_feature_tasks(context: Context) -> None:
    @context.task_queue.task(name="features.snapshot_observations", shared=False)
    def snapshot_observations() -> None:
        """Build the history of observations, which the upstream does not keep."""
        now = context.get_time()
        # SegmentStore has logged the cause, and the next run tries again.
        with suppress(CoupletError):
            load_window(context, OBSERVATION_LAYER, [context.sources.features.observations], now, now)

    @context.task_queue.task(name="features.prune_caches", shared=False)
    def prune_caches() -> None:
        for layer in FEATURE_LAYERS:
            layer.get_cache(context.settings.cache_directory).prune()

    for task, interval_s in [(snapshot_observations, SNAPSHOT_INTERVAL_S), (prune_caches, PRUNE_INTERVAL_S)]:
        context.task_queue.add_periodic_task(interval_s, task.s(), expires=interval_s)
