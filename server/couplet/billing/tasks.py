from datetime import timedelta

from sqlalchemy import delete

from couplet.billing.models import StoreNotification
from couplet.context import Context

PRUNE_INTERVAL_S = 3600
# Apple retries for 3 days, and Pub/Sub for 7.
NOTIFICATION_RETENTION = timedelta(days=30)


def register_billing_tasks(context: Context) -> None:
    @context.task_queue.task(name="billing.prune_notifications", shared=False)
    def prune_notifications() -> None:
        oldest_time = context.get_time() - NOTIFICATION_RETENTION
        with context.database.begin() as connection:
            connection.execute(delete(StoreNotification).where(StoreNotification.received_at < oldest_time))

    context.task_queue.add_periodic_task(PRUNE_INTERVAL_S, prune_notifications.s(), expires=PRUNE_INTERVAL_S)
