from celery import Celery

from couplet.accounts.tasks import register_account_tasks
from couplet.alerts.tasks import register_alert_tasks
from couplet.basemaps.tasks import register_basemap_tasks
from couplet.billing.tasks import register_billing_tasks
from couplet.context import Context
from couplet.layers.features.tasks import register_feature_tasks
from couplet.layers.grids.tasks import register_grid_tasks
from couplet.radar.tasks import register_radar_tasks
from couplet.reports.tasks import register_report_tasks
from couplet.soundings.tasks import register_sounding_tasks


def create_worker(context: Context) -> Celery:
    """Add every domain's tasks and beat schedule to the context's task queue."""
    register_radar_tasks(context)
    register_alert_tasks(context)
    register_grid_tasks(context)
    register_feature_tasks(context)
    register_sounding_tasks(context)
    register_basemap_tasks(context)
    register_account_tasks(context)
    register_billing_tasks(context)
    register_report_tasks(context)
    return context.task_queue
