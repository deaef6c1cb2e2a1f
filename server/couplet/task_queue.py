from celery import Celery

# Each queue has its own worker, so a bulk job never delays an alert or a live sweep.
# A task whose name starts with "live." goes to the live queue, and any other to the bulk queue.
LIVE_QUEUE = "live"
BULK_QUEUE = "bulk"


def create_task_queue(redis_url: str) -> Celery:
    task_queue = Celery("couplet", broker=redis_url, set_as_current=False)
    task_queue.conf.update(
        broker_transport_options={"global_keyprefix": "couplet:celery:"},
        task_default_queue=BULK_QUEUE,
        task_routes={"live.*": {"queue": LIVE_QUEUE}},
        task_ignore_result=True,
        worker_prefetch_multiplier=1,
    )
    return task_queue
