from celery import Celery

from couplet.alerts.tasks import register_alert_tasks
from couplet.context import Context
from couplet.layers.features.tasks import register_feature_tasks
from couplet.layers.grids.tasks import register_grid_tasks
from couplet.radar.tasks import register_radar_tasks
from couplet.soundings.tasks import register_sounding_tasks


def create_worker(context: Context) -> Celery:
    """Add every domain's tasks and beat schedule to the context's task queue."""
    register_radar_tasks(context)
    register_alert_tasks(context)
    register_grid_tasks(context)
    register_feature_tasks(context)
    register_sounding_tasks(context)
    return context.task_queue
