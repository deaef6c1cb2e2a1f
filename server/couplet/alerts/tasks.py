from couplet.alerts.polling import POLL_INTERVAL, SUPPLEMENT_TASK_NAME, load_supplements, poll_feed
from couplet.context import Context


def register_alert_tasks(context: Context) -> None:
    feeds_by_id = {feed.id: feed for feed in context.sources.alerts.feeds}
    interval_s = POLL_INTERVAL.total_seconds()

    @context.task_queue.task(name="live.alerts.poll_feed", shared=False)
    def run_feed_poll(feed_id: str) -> None:
        poll_feed(context, feeds_by_id[feed_id])

    @context.task_queue.task(name=SUPPLEMENT_TASK_NAME, shared=False)
    def run_supplement_load() -> None:
        load_supplements(context)

    for feed_id in feeds_by_id:
        context.task_queue.add_periodic_task(
            interval_s, run_feed_poll.s(feed_id), name=f"alerts.poll_feed.{feed_id}", expires=interval_s
        )
